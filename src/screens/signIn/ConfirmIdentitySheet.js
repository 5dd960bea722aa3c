import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useUser } from '../../hooks/useSession';
import { ReauthenticationByCode } from './ReauthenticationByCode';
import { ReauthenticationByPassword } from './ReauthenticationByPassword';
import { formatRecipient, getUserRecipient } from './recipient';

/**
 * Signs the same account in again, for an action that failed with `recent_sign_in_required`.
 * `onConfirmed` does not close the sheet; the caller unmounts it.
 */
export function ConfirmIdentitySheet({ onConfirmed, onClose }) {
  const { t } = useTranslation('signIn');
  const user = useUser();
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  const recipient = getUserRecipient(user);

  return (
    <Sheet hasUnsavedInput title={t('confirmIdentity.title')} onClose={onClose}>
      {isUsingPassword ? (
        <ReauthenticationByPassword email={user.email} onConfirmed={onConfirmed} />
      ) : (
        <ReauthenticationByCode
          recipient={recipient}
          explanation={t('confirmIdentity.byCode', { address: formatRecipient(recipient) })}
          onConfirmed={onConfirmed}
        />
      )}
      {user.hasPassword && (
        <Button
          isCompact
          variant="plain"
          label={t(isUsingPassword ? 'useCode' : 'usePassword')}
          onPress={() => setIsUsingPassword(!isUsingPassword)}
        />
      )}
    </Sheet>
  );
}
