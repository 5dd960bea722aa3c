import { getCurrencyExponent, getCurrencySymbol } from './currency.js';
import { NUMBER_FORMATS } from './languages.js';

/** Largest amount of one payment or task, in minor units. */
export const MAX_AMOUNT = 100_000_000_000;

/** Rates have at most six decimal places. */
export const RATE_SCALE = 1_000_000;

/** Returns floor(amount × rate) in integer arithmetic; as floats, 1500 × 0.018 floors to 26. */
export function applyRate(amount, rate) {
  return Number((BigInt(amount) * BigInt(Math.round(rate * RATE_SCALE))) / BigInt(RATE_SCALE));
}

export function toMinorUnits(majorUnits, currency) {
  return majorUnits * 10 ** getCurrencyExponent(currency);
}

function splitDigits(amount, currency) {
  const exponent = getCurrencyExponent(currency);
  const digits = String(Math.abs(amount)).padStart(exponent + 1, '0');
  const separatorIndex = digits.length - exponent;
  return { whole: digits.slice(0, separatorIndex), fraction: digits.slice(separatorIndex) };
}

/** Formats minor units as a locale-independent decimal: -25000 NGN is "-250.00". */
export function formatDecimal(amount, currency) {
  const { whole, fraction } = splitDigits(amount, currency);
  const sign = amount < 0 ? '-' : '';
  return fraction ? `${sign}${whole}.${fraction}` : `${sign}${whole}`;
}

/** Formats the magnitude without a symbol, in a form that `parseAmount` accepts. */
export function formatAmount(amount, { currency, language }) {
  const { decimalSeparator, groupSeparator } = NUMBER_FORMATS[language];
  const { whole, fraction } = splitDigits(amount, currency);
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return Number(fraction) ? `${groupedWhole}${decimalSeparator}${fraction}` : groupedWhole;
}

function getSign(amount, hasPlusSign) {
  if (amount < 0) return '−';
  return hasPlusSign && amount > 0 ? '+' : '';
}

export function formatMoney(amount, { currency, language, hasPlusSign = false }) {
  const sign = getSign(amount, hasPlusSign);
  const magnitude = formatAmount(amount, { currency, language });
  const symbol = getCurrencySymbol(currency);
  if (!NUMBER_FORMATS[language].isSymbolFirst) return `${sign}${magnitude}\u00a0${symbol}`;

  const spacing = /[A-Za-z]$/.test(symbol) ? '\u00a0' : '';
  return `${sign}${symbol}${spacing}${magnitude}`;
}
