import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { useColors } from '../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();
  const { haptics } = useServices();

  function selectValue(nextValue) {
    haptics.signalSelection();
    onChange(nextValue);
  }

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.surface }]}>
              <Text variant="bodyStrong" color={isSelected ? 'text' : 'secondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.field },
  target: { flexGrow: 1, flexShrink: 1, minWidth: '25%', minHeight: SIZES.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.tile - 1,
  },
});
