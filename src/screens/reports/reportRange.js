import { addPeriods, getPeriodStart } from '@vouchline/domain/periods';

export const RANGE_PRESETS = ['last30Days', 'thisWeek', 'thisMonth', 'lastMonth', 'thisYear'];

/** Returns `{ from, to }`, both included. `today` is the date in the cluster's time zone. */
export function getPresetRange(preset, today) {
  const monthStart = getPeriodStart(today, 'month');
  const ranges = {
    last30Days: { from: addPeriods(today, 'day', -29), to: today },
    thisWeek: { from: getPeriodStart(today, 'week'), to: today },
    thisMonth: { from: monthStart, to: today },
    lastMonth: { from: addPeriods(monthStart, 'month', -1), to: addPeriods(monthStart, 'day', -1) },
    thisYear: { from: `${today.slice(0, 4)}-01-01`, to: today },
  };
  return ranges[preset];
}
