import maxBy from 'lodash/maxBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart';
import { useFormat } from '../../hooks/useFormat';
import { listBarDates, sumDays } from './earningsPeriod';

/** A tap shows the bar's amount; in the day view it also changes the day. */
export function EarningsChart({ period, date, today, dayTotals, onChangeDate }) {
  const { t } = useTranslation('earnings');
  const { formatBalance, formatCalendarDate, formatWeekday } = useFormat();
  const [tappedKey, setTappedKey] = useState(null);

  function formatDates(dates, style) {
    const boundaryDates = new Set([dates[0], dates.at(-1)]);
    return [...boundaryDates].map((day) => formatCalendarDate(day, style)).join('–');
  }

  const bars = listBarDates(date, period).map((dates) => {
    const value = sumDays(dayTotals, dates).earnedAmount;
    return {
      key: dates[0],
      value,
      label: period === 'month' ? formatDates(dates, 'day') : formatWeekday(dates[0]),
      valueLabel: formatBalance(value),
      description: `${formatDates(dates, 'dayMonth')}: ${formatBalance(value)}`,
      isDisabled: dates[0] > today,
    };
  });

  if (period === 'day') {
    return <BarChart label={t('chart')} bars={bars} selectedKey={date} onSelect={onChangeDate} />;
  }
  const selectedBar = bars.find(({ key }) => key === tappedKey) ?? maxBy(bars, 'value');
  return (
    <BarChart
      label={t('chart')}
      bars={bars}
      selectedKey={selectedBar.key}
      onSelect={setTappedKey}
    />
  );
}
