import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONES } from '../constants/theme';
import { useTone } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function Notice({ tone = 'primary', icon, message, detail, children, ...props }) {
  const { background } = useTone(tone);
  const color = TONES[tone].foreground;

  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: background }]} {...props}>
      <Row gap="md" align={detail ? 'flex-start' : 'center'}>
        <Icon icon={icon} color={color} />
        <Column isFlexible>
          <Text variant="captionStrong" color={color}>
            {message}
          </Text>
          {Boolean(detail) && (
            <Text variant="caption" color={color}>
              {detail}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: SPACING.sm + 2, borderRadius: RADII.field },
});
