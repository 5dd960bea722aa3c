import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** Text on it uses the colors `onHero` and `onHeroSecondary`. */
export function HeroCard({ style, ...props }) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.card, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.screen, borderRadius: RADII.card },
});
