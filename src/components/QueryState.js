import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useConnectivity';
import { useServices } from '../hooks/useServices';
import { reconnectQueries } from '../stores/queryStore';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

function LoadFailure() {
  const { t } = useTranslation();
  const { database } = useServices();
  const isOnline = useIsOnline();
  const message = isOnline
    ? { icon: CloudAlert, title: t('states.errorTitle'), body: t('states.errorBody') }
    : { icon: WifiOff, title: t('states.offline'), body: t('states.offlineBody') };
  const action = { label: t('actions.retry'), onPress: () => reconnectQueries(database) };

  return <EmptyState tone="warning" action={action} {...message} />;
}

/** Renders the loading, error or not-found state of `query`, or else `children(data)`. */
export function QueryState({ query, skeleton, children }) {
  const { t } = useTranslation();

  if (query.data === undefined) {
    return query.isDisconnected ? <LoadFailure /> : <Skeleton>{skeleton}</Skeleton>;
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('states.notFoundTitle')}
        body={t('states.notFoundBody')}
      />
    );
  }
  return children(query.data);
}
