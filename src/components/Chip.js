import { ScrollView, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected = false, trailingIcon, onPress }) {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  // A chip with a trailing icon opens a picker; any other is one choice of a group.
  const semantics = trailingIcon ? {} : { role: 'radio', 'aria-checked': isSelected };

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target} {...semantics}>
      <Row gap="xs" style={[styles.chip, surface]}>
        <Text variant="captionStrong" color={foreground}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={foreground} />}
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: { paddingHorizontal: 14, paddingVertical: 9, borderWidth: 1, borderRadius: RADII.pill },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
