import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DecisionSheet } from '../../components/DecisionSheet';
import { useMutation } from '../../hooks/useMutation';
import { useSignOut } from '../../hooks/useSignOut';

/** Stays enabled offline, so that a manager can always leave a borrowed phone. */
export function SignOutButton({ style }) {
  const { t } = useTranslation('settings');
  const signOut = useMutation(useSignOut());
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="outline"
        icon={LogOut}
        label={t('actions.signOut')}
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      {isConfirming && (
        <DecisionSheet
          title={t('signOut.title')}
          body={t('signOut.body')}
          label={t('signOut.submit')}
          cancelLabel={t('actions.cancel')}
          isPending={signOut.isPending}
          onPress={() => signOut.run()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
