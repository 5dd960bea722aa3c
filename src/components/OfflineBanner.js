import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useIsOnline } from '../hooks/useConnectivity';
import { useFormat } from '../hooks/useFormat';
import { useNow } from '../hooks/useNow';
import { Notice } from './Notice';

function Banner({ message }) {
  return (
    <View style={styles.banner}>
      <Notice role="status" aria-live="polite" tone="warning" icon={WifiOff} message={message} />
    </View>
  );
}

function StaleDataBanner({ syncedAt, isOnline }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useNow();

  const isToday = formatDate(syncedAt, 'longDate') === formatDate(now, 'longDate');
  const time = formatDate(syncedAt, isToday ? 'time' : 'dateTime');
  return (
    <Banner message={t(isOnline ? 'states.reconnectingSince' : 'states.offlineSince', { time })} />
  );
}

/** Shown while offline or reconnecting, with the age of the data of `query` if there is any. */
export function OfflineBanner({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query?.isDisconnected && query.syncedAt) {
    return <StaleDataBanner syncedAt={query.syncedAt} isOnline={isOnline} />;
  }
  // A query without data shows its own offline state.
  return isOnline || query ? null : <Banner message={t('states.offline')} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
});
