import { Screen } from '../../components/Screen';
import { useAccount, useClusterCounters } from '../../hooks/useAccount';
import { useIsCollectionEmpty } from '../../hooks/useAlerts';
import { PushPrompt } from '../activity/PushPrompt';
import { AlertList } from './AlertList';
import { BondUsageCard } from './BondUsageCard';
import { CounterTiles } from './CounterTiles';
import { FirstSteps } from './FirstSteps';
import { HomeHeader } from './HomeHeader';
import { ReliabilityRow } from './ReliabilityRow';
import { WeekEarningsCard } from './WeekEarningsCard';

/** Each section renders from its own query, so that none waits for another. */
export function HomeScreen() {
  const { manager, bond } = useAccount();
  const countersQuery = useClusterCounters();
  const counters = countersQuery.data;

  const canVouch = manager.status === 'active' && bond.status !== 'release_requested';
  const hasNoActiveMember = counters?.activeAgentCount + counters?.activeRiderCount === 0;
  const isNewCluster = useIsCollectionEmpty('members', {
    isEnabled: canVouch && hasNoActiveMember,
  });

  return (
    <Screen header={<HomeHeader />} query={counters && countersQuery}>
      <WeekEarningsCard />
      <CounterTiles counters={counters} />
      <BondUsageCard />
      <AlertList isHiddenWhenEmpty={isNewCluster} />
      {isNewCluster && <FirstSteps pendingRequestCount={counters.pendingRequestCount} />}
      <PushPrompt />
      <ReliabilityRow />
    </Screen>
  );
}
