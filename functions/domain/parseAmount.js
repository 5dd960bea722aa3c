import { getCurrencyExponent, getCurrencySymbol } from './currency.js';
import { NUMBER_FORMATS } from './languages.js';
import { MAX_AMOUNT } from './money.js';

const MAX_TEXT_LENGTH = 40;
const UNGROUPED_DIGITS = /^\d*$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([ ,.']\d{3})+$/;

function removeCurrency(text, currency) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(getCurrencySymbol(currency).toUpperCase(), '')
    .replace(/\s+/g, ' ')
    .replaceAll('’', "'")
    .trim();
}

/**
 * Parses a typed or pasted amount into minor units.
 * Returns `{ amount }`, or `{ error }` with the code of the cause. Ambiguous text is an error.
 */
export function parseAmount(text, { currency, language }) {
  if (text.trim().length > MAX_TEXT_LENGTH) return { error: 'amount_above_maximum' };

  const numberText = removeCurrency(text, currency);
  if (numberText === '') return { error: 'amount_required' };
  if (/^[-−(]/.test(numberText)) return { error: 'amount_negative' };
  if (!/^[\d ,.']*\d[\d ,.']*$/.test(numberText)) return { error: 'amount_not_numeric' };

  const { decimalSeparator } = NUMBER_FORMATS[language];
  const [whole, fraction = '', ...extraParts] = numberText.split(decimalSeparator);
  const isWholeValid = UNGROUPED_DIGITS.test(whole) || GROUPED_DIGITS.test(whole);
  if (!isWholeValid || !UNGROUPED_DIGITS.test(fraction) || extraParts.length > 0) {
    return { error: 'amount_ambiguous' };
  }

  const exponent = getCurrencyExponent(currency);
  // Two zero decimals are harmless in a whole-unit currency; three may be a thousands group.
  const significantFraction = /^00?$/.test(fraction) ? '' : fraction;
  if (significantFraction.length > exponent) {
    return { error: exponent === 0 ? 'amount_not_whole' : 'amount_too_precise' };
  }

  const amount = Number(whole.replace(/\D/g, '') + significantFraction.padEnd(exponent, '0'));
  if (amount === 0) return { error: 'amount_zero' };
  if (amount > MAX_AMOUNT) return { error: 'amount_above_maximum' };
  return { amount };
}
