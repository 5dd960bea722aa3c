import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

function toWidth(value, max) {
  return `${max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0}%`;
}

/** Decorative: the figures are always in the text beside it. `addedValue` previews an increase. */
export function ProgressBar({ value, max, addedValue = 0, color = 'chart' }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.inset }]}>
      <View style={{ width: toWidth(value, max), backgroundColor: colors[color] }} />
      {addedValue > 0 && (
        <View style={{ width: toWidth(addedValue, max), backgroundColor: colors.heroAccent }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', gap: 2, borderRadius: RADII.pill, overflow: 'hidden' },
});
