import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormTextField } from '../../components/FormTextField';
import { Column } from '../../components/Layout';
import { MutationButton } from '../../components/MutationButton';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { ConfirmEmailSheet } from '../signIn/ConfirmEmailSheet';
import { formatPhoneNumber } from '../signIn/recipient';
import { useNameForm } from '../signIn/useNameForm';

function EmailConfirmation() {
  const { t } = useTranslation('settings');
  const { email, emailVerified } = useUser();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleConfirmed() {
    setIsSheetOpen(false);
    showToast(t('profile.emailConfirmed'));
  }

  return (
    <>
      {Boolean(email) && !emailVerified && (
        <Notice tone="warning" icon={MailWarning} message={t('profile.emailUnconfirmed')}>
          <Button
            isCompact
            label={t('profile.confirmEmail')}
            onPress={() => setIsSheetOpen(true)}
          />
        </Notice>
      )}
      {isSheetOpen && (
        <ConfirmEmailSheet onConfirmed={handleConfirmed} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation('settings');
  const { manager } = useAccount();
  const { email, phoneNumber } = useUser();
  const { formatDate } = useFormat();
  const showToast = useToast();
  const { isDirty, fieldProps, buttonProps } = useNameForm(() => showToast(t('profile.saved')));

  return (
    <Screen
      title={t('profile.title')}
      footer={isDirty && <MutationButton label={t('actions.save')} {...buttonProps} />}
    >
      <Column align="center">
        <Avatar name={manager.displayName} tone="accent" size={80} />
      </Column>
      <FormTextField {...fieldProps} />

      <SectionLabel>{t('profile.signIn')}</SectionLabel>
      <RowGroup dividerInset="text">
        {phoneNumber && (
          <DetailRow label={t('profile.phone')} value={formatPhoneNumber(phoneNumber)} />
        )}
        {email && <DetailRow label={t('profile.email')} value={email} />}
      </RowGroup>
      <EmailConfirmation />

      <SectionLabel>{t('profile.cluster')}</SectionLabel>
      <RowGroup dividerInset="text">
        <DetailRow label={t('profile.currency')} value={manager.currency} />
        <DetailRow label={t('profile.timeZone')} value={manager.timeZone.replaceAll('_', ' ')} />
        <DetailRow label={t('profile.joined')} value={formatDate(manager.createdAt, 'longDate')} />
      </RowGroup>
      <Text variant="caption" color="secondary">
        {t('profile.clusterHint')}
      </Text>

      <DiscardGuard
        isActive={isDirty}
        title={t('profile.discardTitle')}
        body={t('profile.discardBody')}
        label={t('profile.discard')}
        cancelLabel={t('profile.keepEditing')}
      />
    </Screen>
  );
}
