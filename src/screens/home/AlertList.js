import mapValues from 'lodash/mapValues';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useAlertQueries } from '../../hooks/useAlerts';
import { useNow } from '../../hooks/useNow';
import { combineQueries } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { useConfirmedTime } from '../../hooks/useTasks';
import { reconnectQueries } from '../../stores/queryStore';
import { AlertRow } from './AlertRow';
import { listAlerts } from './alerts';

function FailureRow() {
  const { t } = useTranslation('home');
  const { database } = useServices();
  return (
    <ListRow
      icon={CloudAlert}
      tone="warning"
      title={t('alerts.failed.title')}
      subtitle={t('alerts.failed.detail')}
      onPress={() => reconnectQueries(database)}
    />
  );
}

/** Each alert is shown as soon as its own query answers; "all clear" requires every query. */
export function AlertList({ isHiddenWhenEmpty }) {
  const { t } = useTranslation('home');
  const { manager, bond } = useAccount();
  const queries = useAlertQueries();
  const now = useNow();
  const confirmedTime = useConfirmedTime(queries.taskStalled, now);

  const context = { manager, bond, now, confirmedTime };
  const alerts = listAlerts(mapValues(queries, 'data'), context);
  const { data, isDisconnected } = combineQueries(queries);
  const isEmpty = alerts.length === 0;
  const hasFailed = !data && isDisconnected;
  if (isEmpty && isHiddenWhenEmpty) return null;

  return (
    <>
      <SectionLabel>{t('alerts.title')}</SectionLabel>
      {isEmpty && !data && !hasFailed ? (
        <Skeleton>
          <SkeletonRows rowCount={1} />
        </Skeleton>
      ) : (
        <RowGroup>
          {alerts.map((alert) => (
            <AlertRow key={alert.key} alert={alert} context={context} />
          ))}
          {hasFailed && <FailureRow />}
          {isEmpty && data && (
            <ListRow
              icon={CircleCheck}
              tone="success"
              title={t('alerts.clear.title')}
              subtitle={t(isDisconnected ? 'alerts.clear.staleDetail' : 'alerts.clear.detail')}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
