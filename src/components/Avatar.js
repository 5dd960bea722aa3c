import { TONES } from '../constants/theme';
import { getInitials } from '../utils/names';
import { IconTile } from './IconTile';
import { Text } from './Text';

const AVATAR_TONES = ['primary', 'accent', 'warning'];
const LARGE_SIZE = 56;

function getToneForName(name) {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length];
}

export function Avatar({ name, size = 40, tone = getToneForName(name) }) {
  return (
    <IconTile tone={tone} size={size}>
      <Text
        variant={size >= LARGE_SIZE ? 'amountLarge' : 'bodyStrong'}
        color={TONES[tone].foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </IconTile>
  );
}
