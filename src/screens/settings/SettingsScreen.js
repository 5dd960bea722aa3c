import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { MoneyRows } from './MoneyRows';
import { PreferenceRows } from './PreferenceRows';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { manager, bond } = useAccount();
  const { formatDate } = useFormat();
  const { device } = useServices();
  const openDeletion = () => navigation.navigate('DeleteAccount');

  return (
    <Screen title={t('title')}>
      {manager.status === 'deletion_requested' && (
        <Notice
          tone="danger"
          icon={CalendarClock}
          message={t('deletion.notice', { date: formatDate(manager.erasureAt, 'longDate') })}
        >
          <Button isCompact variant="danger" label={t('deletion.review')} onPress={openDeletion} />
        </Notice>
      )}
      <ProfileCard onPress={() => navigation.navigate('Profile')} />

      {bond.status !== 'unfunded' && (
        <>
          <SectionLabel>{t('sections.money')}</SectionLabel>
          <MoneyRows />
        </>
      )}

      <SectionLabel>{t('sections.preferences')}</SectionLabel>
      <PreferenceRows />

      <SectionLabel>{t('sections.account')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon={Smartphone}
          title={t('rows.devices')}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow icon={Trash} tone="danger" title={t('deletion.title')} onPress={openDeletion} />
      </RowGroup>

      <SignOutButton style={styles.signOut} />
      <Text variant="caption" color="secondary" align="center">
        {t('version', { version: device.getAppVersion() })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ signOut: { marginTop: SPACING.sm } });
