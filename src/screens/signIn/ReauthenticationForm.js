import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { useUser } from '../../hooks/useSession';
import { ReauthenticationByCode } from './ReauthenticationByCode';
import { ReauthenticationByPassword } from './ReauthenticationByPassword';
import { formatRecipient, getUserRecipient } from './recipient';

/** Signs the same account in again, by a code or by its password. It never switches accounts. */
export function ReauthenticationForm({ onConfirmed }) {
  const { t } = useTranslation('signIn');
  const user = useUser();
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  const recipient = getUserRecipient(user);

  return (
    <Column gap="xs">
      <Column gap="lg">
        {isUsingPassword ? (
          <ReauthenticationByPassword email={user.email} onConfirmed={onConfirmed} />
        ) : (
          <ReauthenticationByCode
            recipient={recipient}
            explanation={t('confirmIdentity.byCode', { address: formatRecipient(recipient) })}
            onConfirmed={onConfirmed}
          />
        )}
      </Column>
      {user.hasPassword && (
        <Button
          variant="plain"
          label={t(isUsingPassword ? 'useCode' : 'usePassword')}
          onPress={() => setIsUsingPassword(!isUsingPassword)}
        />
      )}
    </Column>
  );
}
