import { parse } from 'csv-parse/sync';
import { Timestamp } from 'firebase-admin/firestore';
import { createCellFormatter, formatCsv } from '../csv.js';

test.each(['=2+3', '+2+3', '-2+3', '@SUM(A1)'])('the formula %s stays text', (name) => {
  expect(formatCsv([[name]], { language: 'en' })).toBe(`'${name}\r\n`);
});

test('a negative amount stays a number', () => {
  expect(formatCsv([[-250]], { language: 'en' })).toBe('-250\r\n');
});

test('text with accents, quotes, a comma and a line break is one intact cell', () => {
  const name = 'Ọláolú "Ola" Adé,\nJr';

  expect(parse(formatCsv([[name, 1]], { language: 'en' }))).toEqual([[name, '1']]);
});

test('French uses semicolons and a decimal comma', () => {
  expect(formatCsv([['Retrait', -12.5]], { language: 'fr' })).toBe('Retrait;"-12,5"\r\n');
});

test.each([
  ['XOF', 1999],
  ['NGN', 19.99],
  ['KWD', 1.999],
])('1999 minor units of %s are %d major units', (currency, expected) => {
  expect(createCellFormatter({ currency }).formatAmount(1999)).toBe(expected);
});

test.each([
  ['2026-03-31T21:30:00Z', 'Africa/Nairobi', '2026-04-01 00:30:00'],
  ['2026-03-29T00:59:59Z', 'Europe/Paris', '2026-03-29 01:59:59'],
  ['2026-03-29T01:00:00Z', 'Europe/Paris', '2026-03-29 03:00:00'],
])('%s in %s is %s', (time, timeZone, expected) => {
  const timestamp = Timestamp.fromDate(new Date(time));

  expect(createCellFormatter({ timeZone }).formatTime(timestamp)).toBe(expected);
});
