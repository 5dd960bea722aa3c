import currencies from 'currency-codes/data.js';
import getSymbolFromCurrency from 'currency-symbol-map';

const EXPONENTS = new Map(currencies.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(currency) {
  return EXPONENTS.has(currency);
}

/** Returns the ISO 4217 exponent. `Intl` is not a source: it reports 0 for IDR, COP and IQD. */
export function getCurrencyExponent(currency) {
  if (!isCurrencyCode(currency)) throw new Error(`currency=${currency} is not an ISO 4217 code`);
  return EXPONENTS.get(currency);
}

export function getCurrencySymbol(currency) {
  return getSymbolFromCurrency(currency) ?? currency;
}
