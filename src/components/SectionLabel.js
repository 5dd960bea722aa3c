import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { Text } from './Text';

export function SectionLabel({ children }) {
  return (
    <Text role="heading" variant="label" color="secondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACING.sm } });
