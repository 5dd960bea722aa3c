import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { Row } from './Layout';
import { Text } from './Text';

/** A label and its value, for a RowGroup with `dividerInset="text"`. */
export function DetailRow({ label, value, color }) {
  return (
    <Row accessible gap="lg" style={styles.row}>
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
  row: { minHeight: 46, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm + 2 },
  label: { maxWidth: '55%' },
  value: { flex: 1, minWidth: 0 },
});
