import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Confirms a step that needs no network. Other props go to the confirming Button. */
export function DecisionSheet({ title, body, cancelLabel, onClose, ...buttonProps }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondary">{body}</Text>
      <Column gap="xs">
        <Button variant="danger" {...buttonProps} />
        <Button variant="plain" label={cancelLabel} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
