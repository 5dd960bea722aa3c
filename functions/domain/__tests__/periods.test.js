import {
  addPeriods,
  getDayStartTime,
  getLocalDate,
  getLocalTime,
  getPeriodStart,
} from '../periods.js';

test.each([
  ['2026-03-31T21:30:00Z', 'Africa/Nairobi', '2026-04-01', '00:30:00'],
  ['2026-03-31T21:30:00Z', 'Africa/Lagos', '2026-03-31', '22:30:00'],
  ['2026-01-01T03:04:05Z', 'America/Bogota', '2025-12-31', '22:04:05'],
])('%s in %s is %s %s', (time, timeZone, expectedDate, expectedTime) => {
  expect(getLocalDate(new Date(time), timeZone)).toBe(expectedDate);
  expect(getLocalTime(new Date(time), timeZone)).toBe(expectedTime);
});

test.each([
  ['2026-03-01', 'day', '2026-03-01'],
  ['2026-03-01', 'week', '2026-02-23'],
  ['2026-03-02', 'week', '2026-03-02'],
  ['2026-03-31', 'month', '2026-03-01'],
])('%s is in the %s that starts on %s', (date, period, expected) => {
  expect(getPeriodStart(date, period)).toBe(expected);
});

test.each([
  ['2028-02-28', 1, 'day', '2028-02-29'],
  ['2026-01-05', -1, 'week', '2025-12-29'],
  ['2026-01-01', -13, 'month', '2024-12-01'],
  ['2026-01-31', 1, 'month', '2026-02-28'],
])('%s plus %d %s is %s', (date, count, period, expected) => {
  expect(addPeriods(date, period, count)).toBe(expected);
});

test.each([
  ['2026-04-01', 'Africa/Nairobi', '2026-03-31T21:00:00Z'],
  ['2026-04-01', 'Asia/Kathmandu', '2026-03-31T18:15:00Z'],
  ['2026-04-01', 'Pacific/Kiritimati', '2026-03-31T10:00:00Z'],
  // Daylight saving skips this midnight.
  ['2026-09-06', 'America/Santiago', '2026-09-06T04:00:00Z'],
])('%s starts in %s at %s', (date, timeZone, expectedTime) => {
  expect(getDayStartTime(date, timeZone)).toEqual(new Date(expectedTime));
});
