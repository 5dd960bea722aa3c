import { getAverageRating, getCompletionRate, hasFigures } from '@vouchline/domain/taskFigures';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionPlaceholder } from '../../components/SectionPlaceholder';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { listRecentWeeks } from './recentWeeks';

export const TREND_WEEK_COUNT = 5;

function WeekFigure({ label, value }) {
  return (
    <Column accessible>
      <Text variant="amount">{value}</Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Column>
  );
}

export function WeeklyTrend({ query }) {
  const { t } = useTranslation('members');
  const { formatBalance, formatCalendarDate, formatNumber, formatPercent, formatRating } =
    useFormat();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(null);

  if (!query.data) return <SectionPlaceholder query={query} height={260} />;

  const weeks = listRecentWeeks(query.data, today, TREND_WEEK_COUNT);
  if (!weeks.some(hasFigures)) {
    return (
      <RowGroup>
        <ListRow
          icon={ChartColumn}
          tone="neutral"
          title={t('trend.emptyTitle')}
          subtitle={t('trend.emptyBody', { weekCount: TREND_WEEK_COUNT })}
        />
      </RowGroup>
    );
  }

  const week = weeks.find(({ startDate }) => startDate === selectedDate) ?? weeks.at(-1);
  const bars = weeks.map(({ startDate, jobsCompleted }) => ({
    key: startDate,
    value: jobsCompleted,
    label: formatCalendarDate(startDate, 'shortDate'),
    valueLabel: t('jobCount', { count: jobsCompleted, number: formatNumber(jobsCompleted) }),
  }));

  return (
    <Card>
      <Text variant="bodyStrong">
        {t('trend.week', { date: formatCalendarDate(week.startDate, 'dayMonth') })}
      </Text>
      <Row isWrapping justify="space-between">
        <WeekFigure
          label={t('figures.completion')}
          value={formatPercent(getCompletionRate(week))}
        />
        <WeekFigure label={t('trend.rating')} value={formatRating(getAverageRating(week))} />
        <WeekFigure label={t('trend.share')} value={formatBalance(week.earnedAmount)} />
      </Row>
      <BarChart
        label={t('trend.chartLabel')}
        bars={bars}
        selectedKey={week.startDate}
        onSelect={setSelectedDate}
        height={80}
      />
    </Card>
  );
}
