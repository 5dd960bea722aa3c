import { findApprovalViolation, maskIdNumber } from '../requests.js';

const NOW = new Date('2026-06-01T12:00:00Z');

// The capacity is 300,000 and the next member's limit is 20,000.
function buildApproval({ manager, bond, request }) {
  return {
    manager: { status: 'active', ...manager },
    bond: { status: 'active', amount: 100_000, capacityPerUnit: 300, usedCapacity: 0, ...bond },
    config: { memberLimitRate: 0.2 },
    request: {
      status: 'pending',
      kycResult: 'verified',
      expiresAt: new Date('2026-06-02'),
      ...request,
    },
  };
}

test('allows an approval that fills the capacity exactly', () => {
  const approval = buildApproval({ bond: { usedCapacity: 280_000 } });

  expect(findApprovalViolation(approval, NOW)).toBeNull();
});

test.each([
  ['capacity_exceeded', { bond: { usedCapacity: 280_001 } }],
  ['bond_release_requested', { bond: { status: 'release_requested' } }],
  ['bond_not_funded', { bond: { amount: 0, status: 'forfeited_partial' } }],
  ['bond_not_funded', { manager: { status: 'pending_bond' } }],
  ['manager_restricted', { manager: { status: 'restricted' } }],
  ['deletion_requested', { manager: { status: 'deletion_requested' } }],
  ['kyc_pending', { request: { kycResult: 'pending' } }],
  ['kyc_failed', { request: { kycResult: 'failed' } }],
  ['request_expired', { request: { expiresAt: NOW } }],
  ['request_already_decided', { request: { status: 'declined' } }],
])('rejects approval with %s for %j', (expectedReason, overrides) => {
  expect(findApprovalViolation(buildApproval(overrides), NOW)).toBe(expectedReason);
});

test.each([
  ['7012 345-48 21', '•••• 4821'],
  ['a1234b', '•••• 34B'],
  ['1234', '•••• 34'],
])('masks the ID number %s as %s', (idNumber, expected) => {
  expect(maskIdNumber(idNumber)).toBe(expected);
});
