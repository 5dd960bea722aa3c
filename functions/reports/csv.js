import { NUMBER_FORMATS } from '@vouchline/domain/languages';
import { formatDecimal } from '@vouchline/domain/money';
import { getLocalDate, getLocalTime } from '@vouchline/domain/periods';
import { stringify } from 'csv-stringify/sync';
import { translate } from '../lib/translate.js';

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

/** Returns the functions that turn stored values into cells for one manager. */
export function createCellFormatter({ language, currency, timeZone }) {
  const labels = new Map();
  return {
    formatAmount: (amount) => Number(formatDecimal(amount, currency)),
    formatTime: (time) => `${getLocalDate(time, timeZone)} ${getLocalTime(time, timeZone)}`,
    formatPercent: (rate) => (rate === null ? null : Number((rate * 100).toFixed(4))),
    // Cached, because a translation costs more than the rest of a row.
    formatLabel(key) {
      if (!labels.has(key)) labels.set(key, translate(language, `reports:${key}`));
      return labels.get(key);
    },
  };
}
