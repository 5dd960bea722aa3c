import { ERASURE_DELAY_DAYS } from '@vouchline/domain/deletion';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { MutationButton } from '../../components/MutationButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCallable } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import { ReauthenticationForm } from '../signIn/ReauthenticationForm';

export function RequestDeletionSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const deletionRequest = useCallable('requestAccountDeletion');
  const [isConfirmingIdentity, setIsConfirmingIdentity] = useState(false);

  async function requestDeletion() {
    setIsConfirmingIdentity(false);
    const { isSuccess, error } = await deletionRequest.run();
    if (error?.reason === 'recent_sign_in_required') {
      deletionRequest.reset();
      setIsConfirmingIdentity(true);
    }
    if (!isSuccess) return;
    showToast(t('deletion.requested'));
    onClose();
  }

  // Both steps render one Sheet, because iOS cannot present a modal while another is closing.
  if (isConfirmingIdentity) {
    return (
      <Sheet hasUnsavedInput title={t('signIn:confirmIdentity.title')} onClose={onClose}>
        <ReauthenticationForm onConfirmed={requestDeletion} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('deletion.confirmTitle')} onClose={onClose}>
      <Text color="secondary">{t('deletion.confirmBody', { days: ERASURE_DELAY_DAYS })}</Text>
      <Column gap="xs">
        <MutationButton
          mutation={deletionRequest}
          namespace="settings"
          variant="danger"
          label={t('deletion.confirm')}
          onPress={requestDeletion}
        />
        <Button variant="plain" label={t('actions.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
