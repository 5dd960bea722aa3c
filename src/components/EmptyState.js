import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

/** A centered message. `action` holds the props of its Button. */
export function EmptyState({ icon, tone, title, body, action, children }) {
  return (
    <Column gap="md" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.body}>
        {body}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xxl },
  body: { maxWidth: 320 },
  action: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xxl },
});
