import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** The content of a DecisionSheet, for a Sheet that is already open. */
export function DecisionPrompt({ body, cancelLabel, onCancel, ...buttonProps }) {
  return (
    <>
      <Text color="secondary">{body}</Text>
      <Column gap="xs">
        <Button variant="danger" {...buttonProps} />
        <Button variant="plain" label={cancelLabel} onPress={onCancel} />
      </Column>
    </>
  );
}

/** Confirms a step that needs no network. Other props go to the confirming Button. */
export function DecisionSheet({ title, onClose, ...promptProps }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <DecisionPrompt onCancel={onClose} {...promptProps} />
    </Sheet>
  );
}
