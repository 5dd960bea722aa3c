import { Text } from './Text';

// At the hero size, a longer amount does not fit one line on a 320-point screen.
const MAX_HERO_LENGTH = 11;

export function HeroAmount({ children, ...props }) {
  return (
    <Text
      variant={children.length > MAX_HERO_LENGTH ? 'amountLarge' : 'amountHero'}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}
    >
      {children}
    </Text>
  );
}
