import { tzOffset } from '@date-fns/tz';
import { NUMBER_FORMATS } from '@vouchline/domain/languages';
import { formatDecimal } from '@vouchline/domain/money';
import { stringify } from 'csv-stringify/sync';
import { translate } from '../lib/translate.js';

/** A zone's offset changes only on a quarter hour. */
const OFFSET_INTERVAL_SECONDS = 900;

/** A spreadsheet in a locale with a decimal comma splits columns on semicolons. */
export function formatCsv(rows, { language, hasBom = false }) {
  const { decimalSeparator } = NUMBER_FORMATS[language];
  return stringify(rows, {
    bom: hasBom,
    delimiter: decimalSeparator === ',' ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[,;\t\r\n]/,
    cast: { number: (number) => String(number).replace('.', decimalSeparator) },
  });
}

function memoize(compute) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
}

/** Returns the functions that turn stored values into cells for one manager. */
export function createCellFormatter({ language, currency, timeZone }) {
  // A translation or a zone lookup costs more than the rest of a row.
  const formatLabel = memoize((key) => translate(language, `reports:${key}`));
  const getOffsetSeconds = memoize(
    (intervalIndex) =>
      tzOffset(timeZone, new Date(intervalIndex * OFFSET_INTERVAL_SECONDS * 1000)) * 60,
  );

  function formatTime({ seconds }) {
    const localSeconds = seconds + getOffsetSeconds(Math.floor(seconds / OFFSET_INTERVAL_SECONDS));
    return new Date(localSeconds * 1000).toISOString().slice(0, 19).replace('T', ' ');
  }

  return {
    formatLabel,
    formatTime,
    formatAmount: (amount) => Number(formatDecimal(amount, currency)),
    formatPercent: (rate) => (rate === null ? null : Number((rate * 100).toFixed(4))),
  };
}
