import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { ReauthenticationForm } from './ReauthenticationForm';

/**
 * For an action that failed with `recent_sign_in_required`. `onConfirmed` does not close the
 * sheet; the caller unmounts it.
 */
export function ConfirmIdentitySheet({ onConfirmed, onClose }) {
  const { t } = useTranslation('signIn');
  return (
    <Sheet hasUnsavedInput title={t('confirmIdentity.title')} onClose={onClose}>
      <ReauthenticationForm onConfirmed={onConfirmed} />
    </Sheet>
  );
}
