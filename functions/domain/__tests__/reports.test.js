import { createReportSchema, findReportRangeViolation } from '../reports.js';

test.each([
  ['2026-06-01', '2026-06-01', null],
  ['2026-01-01', '2027-01-01', null],
  ['2026-01-01', '2027-01-02', 'report_range_too_long'],
  ['2026-06-02', '2026-06-01', 'report_range_reversed'],
])('the range %s to %s has violation=%s', (from, to, expected) => {
  expect(findReportRangeViolation({ from, to })).toBe(expected);
});

test.each(['2026-02-30', '1/6/2026', '0026-06-01'])('rejects the date %s', (from) => {
  const { error } = createReportSchema.safeParse({ type: 'activity', from, to: '2026-06-30' });

  expect(error.issues[0]).toMatchObject({ path: ['from'], message: 'date_invalid' });
});
