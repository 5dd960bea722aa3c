import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../constants/theme';
import { useTone } from '../hooks/useTheme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }) {
  const { foreground, background } = useTone(tone);
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <View style={[styles.dot, { backgroundColor: foreground }]} />
      <Text variant="small" color={TONES[tone].foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
