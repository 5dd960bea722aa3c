import { findCodeViolation, normalizeCode } from '../codes.js';

const EXPIRES_AT = new Date('2026-06-01T12:00:00Z');

test.each(['k7qm4xpd', ' K7QM 4XPD ', 'k7qm-4xpd', 'K7QM–4XPD'])('normalizes "%s"', (text) => {
  expect(normalizeCode(text)).toBe('K7QM4XPD');
});

test('an active code is valid until its expiry time', () => {
  const code = { status: 'active', expiresAt: EXPIRES_AT };

  expect(findCodeViolation(code, new Date(EXPIRES_AT - 1))).toBeNull();
});

test('an active code is expired at its expiry time', () => {
  const code = { status: 'active', expiresAt: EXPIRES_AT };

  expect(findCodeViolation(code, EXPIRES_AT)).toBe('code_expired');
});
