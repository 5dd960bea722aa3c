import { ERASURE_DELAY_DAYS } from '@vouchline/domain/deletion';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCallable } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import { ConfirmIdentitySheet } from '../signIn/ConfirmIdentitySheet';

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

  return (
    <ConfirmSheet
      title={t('deletion.confirmTitle')}
      body={t('deletion.confirmBody', { days: ERASURE_DELAY_DAYS })}
      mutation={deletionRequest}
      namespace="settings"
      label={t('deletion.confirm')}
      onPress={requestDeletion}
      onClose={onClose}
    >
      {isConfirmingIdentity && (
        <ConfirmIdentitySheet
          onConfirmed={requestDeletion}
          onClose={() => setIsConfirmingIdentity(false)}
        />
      )}
    </ConfirmSheet>
  );
}
