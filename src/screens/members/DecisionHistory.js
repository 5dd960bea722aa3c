import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionPlaceholder } from '../../components/SectionPlaceholder';
import { useFormat } from '../../hooks/useFormat';

const DECISION_APPEARANCES = {
  request_approved: { icon: UserCheck, tone: 'success' },
  member_suspended: { icon: CirclePause, tone: 'warning' },
  member_reinstated: { icon: CirclePlay, tone: 'success' },
  member_removed: { icon: UserX, tone: 'danger' },
  member_limit_changed: { icon: Gauge, tone: 'primary' },
  bond_penalized: { icon: ShieldAlert, tone: 'danger' },
};

export function DecisionHistory({ query }) {
  const { t } = useTranslation('members');
  const { formatBalance, formatDate, formatMoney } = useFormat();

  function getTitle(type, { amount }) {
    const formatAmount = type === 'bond_penalized' ? formatBalance : formatMoney;
    return t(`decisions.${type}`, { amount: formatAmount(amount) });
  }

  if (!query.data) return <SectionPlaceholder query={query} height={62} />;
  return (
    <>
      <RowGroup>
        {query.data.map(({ id, type, params, createdAt }) => (
          <ListRow
            key={id}
            accessible
            {...DECISION_APPEARANCES[type]}
            title={getTitle(type, params)}
            subtitle={[params.reason, formatDate(createdAt, 'longDateTime')]
              .filter(Boolean)
              .join('\n')}
          />
        ))}
      </RowGroup>
      {query.hasMore && query.isLive && (
        <Button isCompact variant="plain" label={t('decisions.more')} onPress={query.loadMore} />
      )}
    </>
  );
}
