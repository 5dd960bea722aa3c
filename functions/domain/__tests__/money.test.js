import { applyRate, formatDecimal, formatMoney } from '../money.js';

test('applies a rate without float truncation', () => {
  expect(applyRate(1500, 0.018)).toBe(27);
});

test('rounds a share down', () => {
  expect(applyRate(39, 0.05)).toBe(1);
});

test.each([
  [5_000_000, 'NGN', 'en', '₦50,000'],
  [1999, 'NGN', 'en', '₦19.99'],
  [-45_000, 'NGN', 'en', '−₦450'],
  [123_450, 'NGN', 'fr', '1\u00a0234,50\u00a0₦'],
  [7500, 'XOF', 'en', 'CFA\u00a07,500'],
  [1005, 'KWD', 'en', 'KD\u00a01.005'],
  [150, 'IDR', 'en', 'Rp\u00a01.50'],
])('formats %d %s in language %s as %s', (amount, currency, language, expected) => {
  expect(formatMoney(amount, { currency, language })).toBe(expected);
});

test.each([
  [-25_000, 'NGN', '-250.00'],
  [5, 'KWD', '0.005'],
  [7500, 'XOF', '7500'],
])('formats %d %s as the decimal %s', (amount, currency, expected) => {
  expect(formatDecimal(amount, currency)).toBe(expected);
});
