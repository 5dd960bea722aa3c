import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { Row } from './Layout';
import { Text } from './Text';

/** A label and its value, for a RowGroup with `dividerInset="text"`. */
export function DetailRow({ label, value, color }) {
  return (
    <Row accessible isWrapping gap={null} style={styles.row}>
      <Text variant="caption" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="amount" color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    alignContent: 'center',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  label: { flexShrink: 1 },
  // A value that does not fit beside its label takes the next line, so that no number is split.
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
