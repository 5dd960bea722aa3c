import {
  addPeriods,
  getDayStartTime,
  getLocalDate,
  getPeriodStart,
  PERIODS,
} from '@vouchline/domain/periods';
import Coins from 'lucide-react-native/icons/coins';
import Download from 'lucide-react-native/icons/download';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount } from '../../hooks/useAccount';
import { useEarningList } from '../../hooks/useEarnings';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { EarningRow } from './EarningRow';
import { MemberContributions } from './MemberContributions';
import { PeriodCard } from './PeriodCard';

function usePeriodEntries({ period, startDate, today }) {
  const { timeZone } = useAccount().manager;
  const timeRange = useMemo(() => {
    const nextStartDate = addPeriods(startDate, period, 1);
    return {
      startTime: getDayStartTime(startDate, timeZone),
      endTime: nextStartDate > today ? null : getDayStartTime(nextStartDate, timeZone),
    };
  }, [period, startDate, today, timeZone]);
  return useEarningList(timeRange);
}

export function EarningsScreen({ navigation }) {
  const { t } = useTranslation('earnings');
  const { manager, config } = useAccount();
  const { formatDayTitle, formatPercent } = useFormat();
  const now = useNow();
  const [period, setPeriod] = useState('week');
  // Null follows the current day.
  const [pastDate, setPastDate] = useState(null);

  const today = getLocalDate(now, manager.timeZone);
  const date = pastDate ?? today;
  const startDate = getPeriodStart(date, period);
  const query = usePeriodEntries({ period, startDate, today });
  const changeDate = (nextDate) => setPastDate(nextDate < today ? nextDate : null);

  return (
    <Screen
      isList
      title={t('title')}
      query={query}
      action={
        <IconButton
          icon={Download}
          label={t('reports')}
          onPress={() => navigation.navigate('Reports')}
        />
      }
      toolbar={
        <SegmentedControl
          label={t('period')}
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}.name`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <QueryList
        isGrouped
        getSectionTitle={({ createdAt }) => formatDayTitle(createdAt, today, 'dayMonth')}
        query={query}
        header={
          <>
            <PeriodCard period={period} date={date} today={today} onChangeDate={changeDate} />
            <MemberContributions period={period} startDate={startDate} />
          </>
        }
        emptyState={
          <EmptyState
            icon={Coins}
            title={t(`periods.${period}.empty`)}
            body={t('emptyBody', { rate: formatPercent(config.shareRate, 4) })}
          />
        }
        renderItem={(earning) => (
          <EarningRow
            earning={earning}
            isOverdue={earning.status === 'pending' && earning.availableAt <= now}
          />
        )}
      />
    </Screen>
  );
}
