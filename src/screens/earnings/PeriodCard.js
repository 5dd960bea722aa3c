import { addPeriods, getLocalDate } from '@vouchline/domain/periods';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { HeroAmount } from '../../components/HeroAmount';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { SectionPlaceholder } from '../../components/SectionPlaceholder';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useClusterDays } from '../../hooks/usePeriodTotals';
import { UNKNOWN_FIGURE } from '../../utils/formatters';
import { EarningsChart } from './EarningsChart';
import { listBarDates, listPeriodDates, sumDays } from './earningsPeriod';

const MAX_DAYS_PER_MONTH = 31;
const CHART_HEIGHT = 152;

/** The current day, week and month share one query without a date, so it stays cached offline. */
function useChartDays({ period, date, today }) {
  const chartDates = listBarDates(date, period).flat();
  const lastDate = chartDates.at(-1);
  return useClusterDays(
    lastDate < today ? { limit: chartDates.length, lastDate } : { limit: MAX_DAYS_PER_MONTH },
  );
}

function formatPeriod(formatCalendarDate, period, dates) {
  if (period === 'day') return formatCalendarDate(dates[0], 'longDate');
  if (period === 'month') return formatCalendarDate(dates[0], 'monthYear');
  return `${formatCalendarDate(dates[0], 'shortDate')} – ${formatCalendarDate(dates.at(-1), 'mediumDate')}`;
}

export function PeriodCard({ period, date, today, onChangeDate }) {
  const { t } = useTranslation('earnings');
  const { manager } = useAccount();
  const { formatBalance, formatCalendarDate } = useFormat();
  const query = useChartDays({ period, date, today });
  const dayTotals = query.data;

  const dates = listPeriodDates(date, period);
  const figures = dayTotals && sumDays(dayTotals, dates);
  const firstDate = getLocalDate(manager.createdAt, manager.timeZone);
  const movePeriod = (count) => onChangeDate(addPeriods(date, period, count));

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Text variant="captionStrong" color="secondary" style={styles.title}>
          {formatPeriod(formatCalendarDate, period, dates)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t(`periods.${period}.previous`)}
          isDisabled={dates[0] <= firstDate}
          onPress={() => movePeriod(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t(`periods.${period}.next`)}
          isDisabled={dates.at(-1) >= today}
          onPress={() => movePeriod(1)}
        />
      </Row>
      <Column accessible aria-live="polite" style={styles.total}>
        <HeroAmount>{formatBalance(figures?.earnedAmount)}</HeroAmount>
        <Text variant="caption" color="secondary">
          {figures ? t('jobCount', { count: figures.jobsCompleted }) : UNKNOWN_FIGURE}
        </Text>
      </Column>
      {dayTotals ? (
        <EarningsChart
          period={period}
          date={date}
          today={today}
          dayTotals={dayTotals}
          onChangeDate={onChangeDate}
        />
      ) : (
        <SectionPlaceholder query={query} height={CHART_HEIGHT} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  header: { gap: 0, marginRight: -SPACING.md },
  title: { flex: 1 },
  total: { marginBottom: SPACING.xs },
});
