import { useNavigation } from '@react-navigation/native';
import { listBondReleaseBlockers } from '@vouchline/domain/bonds';
import { EARNING_HOLD_HOURS } from '@vouchline/domain/earnings';
import { useTranslation } from 'react-i18next';
import { Checklist } from '../../components/Checklist';
import { useFormat } from '../../hooks/useFormat';

export function ReleaseChecklist({ wallet, counters }) {
  const { t } = useTranslation('bond', { keyPrefix: 'release.checks' });
  const { formatBalance } = useFormat();
  const navigation = useNavigation();
  const blockers = listBondReleaseBlockers({ wallet, counters });

  function buildItem(key, values, onPress) {
    if (!blockers.includes(key)) return { key, isDone: true, title: t(`${key}.done`) };
    return {
      key,
      title: t(`${key}.blocking`, values),
      subtitle: t(`${key}.advice`, values),
      onPress,
    };
  }

  const items = [
    buildItem(
      'members_active',
      { count: counters.activeAgentCount + counters.activeRiderCount },
      () => navigation.popTo('Tabs', { screen: 'Members' }),
    ),
    buildItem('tasks_live', { count: counters.liveTaskCount }, () =>
      navigation.popTo('Tabs', { screen: 'Live' }),
    ),
    buildItem(
      'earnings_pending',
      { amount: formatBalance(wallet.pendingBalance), hours: EARNING_HOLD_HOURS },
      () => navigation.navigate('Earnings'),
    ),
  ];
  return <Checklist items={items} />;
}
