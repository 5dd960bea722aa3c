import { i18n } from '../../i18n';
import { createFormatters } from '../formatters';

const NOW = new Date('2026-03-31T21:30:00Z');

function buildFormatters({ language = 'en', ...overrides } = {}) {
  const settings = { currency: 'KES', timeZone: 'Africa/Nairobi', ...overrides };
  return createFormatters({ t: i18n.getFixedT(language), language, ...settings });
}

test.each([
  ['en', '1 April 2026'],
  ['fr', '1 avril 2026'],
  ['sw', '1 Aprili 2026'],
])("formats an instant in the cluster's zone in %s", (language, expected) => {
  expect(buildFormatters({ language }).formatDate(NOW, 'longDate')).toBe(expected);
});

test('formats a calendar date as the same day west of UTC', () => {
  const { formatCalendarDate } = buildFormatters({ timeZone: 'America/Bogota' });

  expect(formatCalendarDate('1990-03-01')).toBe('1 March 1990');
});

test.each([
  ['en', 1, '1 day ago'],
  ['en', 2, '2 days ago'],
  ['fr', 2, 'il y a 2 jours'],
])('pluralizes days in %s for %d', (language, dayCount, expected) => {
  const time = new Date(NOW - dayCount * 86_400_000);

  expect(buildFormatters({ language }).formatTimeAgo(time, NOW)).toBe(expected);
});

test('formats an unknown figure as a dash, not as zero', () => {
  expect(buildFormatters().formatPercent(null)).toBe('—');
});

test('conceals a balance when amounts are hidden', () => {
  expect(buildFormatters({ areAmountsHidden: true }).formatBalance(500)).toBe('••••');
});
