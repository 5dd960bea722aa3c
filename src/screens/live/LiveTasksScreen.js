import Activity from 'lucide-react-native/icons/activity';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useConfirmedTime, useLiveTasks } from '../../hooks/useTasks';
import { getElapsedMinutes } from './elapsedTime';
import { groupTasksByFilter } from './liveFilters';
import { LiveTaskCard } from './LiveTaskCard';
import { StalledThresholdSheet } from './StalledThresholdSheet';

const TICK_INTERVAL_MS = 5000;

function ConnectionBadge({ query }) {
  const { t } = useTranslation('live');
  if (query.isLive) return <Badge tone="success" label={t('connection.live')} />;
  if (query.isDisconnected) return <Badge tone="warning" label={t('connection.reconnecting')} />;
  return <Badge label={t('connection.connecting')} />;
}

function FilterChips({ tasksByFilter, filter, onChange }) {
  const { t } = useTranslation('live');
  const { formatNumber } = useFormat();
  return (
    <ChipRow>
      {Object.entries(tasksByFilter).map(([name, tasks]) => (
        <Chip
          key={name}
          label={`${t(`filters.${name}`)} ${formatNumber(tasks.length)}`}
          isSelected={name === filter}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
}

/** The selected filter is the route param `filter`, so that Home can open the stalled tasks. */
export function LiveTasksScreen({ navigation, route }) {
  const { t } = useTranslation('live');
  const { stalledTaskMinutes } = useAccount().manager;
  const query = useLiveTasks();
  const now = useNow(TICK_INTERVAL_MS);
  const confirmedTime = useConfirmedTime(query, now);
  const [isEditingThreshold, setIsEditingThreshold] = useState(false);

  const tasksByFilter = groupTasksByFilter(query.data ?? [], stalledTaskMinutes, confirmedTime);
  const filter = Object.hasOwn(tasksByFilter, route.params?.filter) ? route.params.filter : 'all';
  const setFilter = (name) => navigation.setParams({ filter: name });
  const hasTasks = tasksByFilter.all.length > 0;

  const emptyState = hasTasks ? (
    <EmptyState
      icon={ListFilter}
      tone="neutral"
      title={t('noMatch.title')}
      body={t('noMatch.body')}
      action={{ label: t('noMatch.action'), onPress: () => setFilter('all') }}
    />
  ) : (
    <EmptyState
      icon={Activity}
      title={t('empty.title')}
      body={t('empty.body')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Members' }),
      }}
    />
  );

  return (
    <Screen
      isRoot
      isList
      title={t('title')}
      query={query}
      action={
        <Row gap={null} style={styles.actions}>
          <ConnectionBadge query={query} />
          <IconButton
            icon={Timer}
            label={t('threshold.title')}
            onPress={() => setIsEditingThreshold(true)}
          />
        </Row>
      }
      toolbar={
        hasTasks && (
          <FilterChips tasksByFilter={tasksByFilter} filter={filter} onChange={setFilter} />
        )
      }
    >
      <QueryList
        key={filter}
        query={query}
        items={tasksByFilter[filter]}
        emptyState={emptyState}
        renderItem={(task) => (
          <LiveTaskCard
            task={task}
            elapsedMinutes={getElapsedMinutes(task.assignedAt, now)}
            isStalled={tasksByFilter.stalled.includes(task)}
          />
        )}
      />
      {isEditingThreshold && <StalledThresholdSheet onClose={() => setIsEditingThreshold(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexShrink: 1, marginRight: -SPACING.md } });
