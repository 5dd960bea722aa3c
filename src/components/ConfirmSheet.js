import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column } from './Layout';
import { MutationButton } from './MutationButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** States the consequence of a mutation before it runs. Other props go to its MutationButton. */
export function ConfirmSheet({ title, body, onClose, hasUnsavedInput, children, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose} hasUnsavedInput={hasUnsavedInput}>
      <Text color="secondary">{body}</Text>
      {children}
      <Column gap="xs">
        <MutationButton variant="danger" {...buttonProps} />
        <Button variant="plain" label={t('actions.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
