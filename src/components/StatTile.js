import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Place two in a Row with `align="stretch"`. */
export function StatTile({ value, label, icon, onPress }) {
  return (
    <Card accessible gap="xs" onPress={onPress} style={styles.tile}>
      <Row justify="space-between">
        <Text variant="title" style={styles.value}>
          {value}
        </Text>
        <Icon icon={icon} color="primary" />
      </Row>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingVertical: 12 },
  value: { flexShrink: 1 },
});
