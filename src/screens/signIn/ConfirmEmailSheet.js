import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { useUser } from '../../hooks/useSession';
import { ReauthenticationByCode } from './ReauthenticationByCode';

/**
 * Confirms a password account's email by code. The call carries the session, so the server keeps
 * the password. `onConfirmed` does not close the sheet; the caller unmounts it.
 */
export function ConfirmEmailSheet({ onConfirmed, onClose }) {
  const { t } = useTranslation('signIn');
  const { email } = useUser();

  return (
    <Sheet hasUnsavedInput title={t('confirmEmail.title')} onClose={onClose}>
      <ReauthenticationByCode
        recipient={{ channel: 'email', address: email }}
        explanation={t('confirmEmail.body', { email })}
        onConfirmed={onConfirmed}
      />
    </Sheet>
  );
}
