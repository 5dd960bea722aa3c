import { formatMoney } from '@vouchline/domain/money';
import { addPeriods, getLocalDate } from '@vouchline/domain/periods';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import memoize from 'lodash/memoize';

export const UNKNOWN_FIGURE = '—';

const HIDDEN_AMOUNT = '••••';
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const LOCALES = { en: 'en-GB', fr: 'fr-FR', sw: 'sw-KE' };

const TIME = { hour: '2-digit', minute: '2-digit', hour12: false };

const DATE_STYLES = {
  time: TIME,
  timeWithSeconds: { ...TIME, second: '2-digit' },
  weekdayTime: { weekday: 'short', ...TIME },
  day: { day: 'numeric' },
  shortDate: { day: 'numeric', month: 'short' },
  mediumDate: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', ...TIME },
  longDateTime: { day: 'numeric', month: 'short', year: 'numeric', ...TIME },
  monthYear: { month: 'long', year: 'numeric' },
};

const joinArguments = (...values) => JSON.stringify(values);

// Constructing an Intl formatter takes milliseconds on Hermes, and every row formats something.
const getDateFormat = memoize(
  (language, timeZone, style) =>
    new Intl.DateTimeFormat(LOCALES[language], { ...DATE_STYLES[style], timeZone }),
  joinArguments,
);

const getNumberFormat = memoize(
  (language, options) => new Intl.NumberFormat(LOCALES[language], options),
  joinArguments,
);

function toLargestUnit(minuteCount) {
  if (minuteCount < MINUTES_PER_HOUR) return { unit: 'minutes', count: minuteCount };
  if (minuteCount < MINUTES_PER_DAY)
    return { unit: 'hours', count: Math.floor(minuteCount / MINUTES_PER_HOUR) };
  return { unit: 'days', count: Math.floor(minuteCount / MINUTES_PER_DAY) };
}

function formatDuration(t, minuteCount) {
  const { unit, count } = toLargestUnit(minuteCount);
  return t(`duration.${unit}`, { count });
}

export function createFormatters({ t, language, currency, timeZone, areAmountsHidden }) {
  function formatNumber(value, options) {
    return Number.isFinite(value)
      ? getNumberFormat(language, options).format(value)
      : UNKNOWN_FIGURE;
  }

  function formatCurrencyAmount(amount, options) {
    if (!Number.isFinite(amount)) return UNKNOWN_FIGURE;
    return formatMoney(amount, { currency, language, ...options });
  }

  /** Formats a `YYYY-MM-DD` string, which is the same day in every time zone. */
  function formatCalendarDate(date, style = 'longDate') {
    return getDateFormat(language, 'UTC', style).format(new Date(`${date}T12:00:00Z`));
  }

  return {
    formatNumber,
    formatMoney: formatCurrencyAmount,

    /** Formats the manager's own money, which the "hide amounts" switch conceals. */
    formatBalance: (amount, options) =>
      areAmountsHidden ? HIDDEN_AMOUNT : formatCurrencyAmount(amount, options),

    formatPercent: (rate, maximumFractionDigits = 0) =>
      formatNumber(rate, { style: 'percent', maximumFractionDigits }),

    formatRating: (rating) =>
      formatNumber(rating, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),

    /** Formats an instant in the cluster's time zone. */
    formatDate: (time, style = 'shortDate') =>
      getDateFormat(language, timeZone, style).format(time),

    formatCalendarDate,
    /** `Intl` has no short weekday names in Swahili. */
    formatWeekday: (date) => t(`weekdays.${new Date(`${date}T12:00:00Z`).getUTCDay()}`),
    /** Names the day of `time` for a section title. `today` is a `YYYY-MM-DD` string. */
    formatDayTitle(time, today, style) {
      const date = getLocalDate(time, timeZone);
      if (date === today) return t('days.today');
      if (date === addPeriods(today, 'day', -1)) return t('days.yesterday');
      return formatCalendarDate(date, style);
    },

    formatTimeAgo(time, now) {
      const minuteCount = differenceInMinutes(now, time);
      if (minuteCount < 1) return t('duration.justNow');
      const { unit, count } = toLargestUnit(minuteCount);
      return t(`duration.ago.${unit}`, { count });
    },

    /** Rounds to the nearest day above one day, so that a new 14-day code reads "14 days". */
    formatTimeLeft(time, now) {
      const minuteCount = Math.max(1, differenceInMinutes(time, now));
      if (minuteCount < MINUTES_PER_DAY) return formatDuration(t, minuteCount);
      return t('duration.days', { count: Math.round(minuteCount / MINUTES_PER_DAY) });
    },

    formatDuration: (minuteCount) => formatDuration(t, minuteCount),
  };
}
