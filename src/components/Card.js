import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Touchable } from './Touchable';

export function Card({ gap = 'md', onPress, style, ...props }) {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { gap: SPACING[gap], backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.card },
});
