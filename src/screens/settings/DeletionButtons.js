import { findDeletionCancellationViolation } from '@vouchline/domain/deletion';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../components/MutationButton';
import { useAccount } from '../../hooks/useAccount';
import { useCallable } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errorMessage';

// This button only opens the confirmation sheet, which owns the mutation.
const IDLE_MUTATION = {};

export function RequestDeletionButton({ blockers, onPress }) {
  const { t } = useTranslation('settings');
  return (
    <MutationButton
      mutation={IDLE_MUTATION}
      variant="danger"
      label={t('deletion.request')}
      disabledReason={blockers.length > 0 && t('deletion.stepsLeft', { count: blockers.length })}
      onPress={onPress}
    />
  );
}

export function CancelDeletionButton() {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const cancellation = useCallable('cancelAccountDeletion');
  const violation = findDeletionCancellationViolation(useAccount().manager);

  async function cancelDeletion() {
    const { isSuccess } = await cancellation.run();
    if (isSuccess) showToast(t('deletion.cancelled'));
  }

  return (
    <MutationButton
      mutation={cancellation}
      namespace="settings"
      label={t('deletion.cancel')}
      disabledReason={violation && getErrorMessage(t, violation)}
      onPress={cancelDeletion}
    />
  );
}
