import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useConnectivity';
import { getErrorMessage } from '../utils/errorMessage';
import { Button } from './Button';
import { Column } from './Layout';
import { Notice } from './Notice';
import { Text } from './Text';

/**
 * The button of a mutation, with its working, failed, disabled and offline states. A failure is
 * translated from `namespace`; `errorMessage` replaces that text, and null hides it.
 */
export function MutationButton({
  mutation,
  namespace,
  label,
  disabledReason,
  errorMessage,
  ...buttonProps
}) {
  const { t } = useTranslation(namespace);
  const isOnline = useIsOnline();
  const { error, isPending, canRetry } = mutation;
  const reason = isOnline ? disabledReason : t('states.offline');

  return (
    <Column gap="sm">
      {error && errorMessage !== null && (
        <Notice
          role="alert"
          tone="danger"
          icon={CircleAlert}
          message={errorMessage ?? getErrorMessage(t, error.reason, error.details)}
        />
      )}
      {Boolean(reason) && (
        <Text variant="caption" color="secondary" align="center">
          {reason}
        </Text>
      )}
      <Button
        label={canRetry ? t('actions.retry') : label}
        isPending={isPending}
        isDisabled={Boolean(reason) && !isPending}
        {...buttonProps}
      />
    </Column>
  );
}
