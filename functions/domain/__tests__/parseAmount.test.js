import * as fc from 'fast-check';
import { LANGUAGES } from '../languages.js';
import { formatMoney, MAX_AMOUNT } from '../money.js';
import { parseAmount } from '../parseAmount.js';

test.each([
  ['7,500', 'XOF', 'en', 7500],
  ['7,500.00', 'XOF', 'en', 7500],
  ['7,500', 'NGN', 'en', 750_000],
  ['19.99', 'NGN', 'en', 1999],
  ['₦ 50,000.00', 'NGN', 'en', 5_000_000],
  ['ngn 50000', 'NGN', 'en', 5_000_000],
  ['50 000', 'NGN', 'en', 5_000_000],
  [' 50000 ', 'NGN', 'en', 5_000_000],
  ['12,50', 'NGN', 'fr', 1250],
  ['50\u202f000,5', 'NGN', 'fr', 5_000_050],
  ['1.005', 'KWD', 'en', 1005],
])('parses "%s" in %s and language %s as %d', (text, currency, language, amount) => {
  expect(parseAmount(text, { currency, language })).toEqual({ amount });
});

test.each([
  ['', 'NGN', 'en', 'amount_required'],
  ['12,50', 'NGN', 'en', 'amount_ambiguous'],
  ['12.50', 'NGN', 'fr', 'amount_ambiguous'],
  ['1.005', 'NGN', 'en', 'amount_too_precise'],
  ['50.000', 'NGN', 'en', 'amount_too_precise'],
  ['7.5', 'XOF', 'en', 'amount_not_whole'],
  ['-5', 'NGN', 'en', 'amount_negative'],
  ['1e6', 'NGN', 'en', 'amount_not_numeric'],
  ['0', 'NGN', 'en', 'amount_zero'],
  ['1,000,000,001', 'NGN', 'en', 'amount_above_maximum'],
])('rejects "%s" in %s and language %s with %s', (text, currency, language, error) => {
  expect(parseAmount(text, { currency, language })).toEqual({ error });
});

test('parses every formatted amount back to its value', () => {
  const formatArbitrary = fc.record({
    currency: fc.constantFrom('XOF', 'NGN', 'KES', 'KWD'),
    language: fc.constantFrom(...LANGUAGES),
  });

  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT }), formatArbitrary, (amount, format) => {
      expect(parseAmount(formatMoney(amount, format), format)).toEqual({ amount });
    }),
  );
});
