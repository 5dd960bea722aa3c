import { findBondReleaseViolation, findTopUpViolation, listBondReleaseBlockers } from '../bonds.js';
import { MAX_AMOUNT } from '../money.js';

const IDLE_COUNTERS = { activeAgentCount: 0, activeRiderCount: 0, liveTaskCount: 0 };

test.each([
  ['unfunded', 0, 49_999, 'amount_below_minimum'],
  ['unfunded', 0, 50_000, null],
  ['released', 0, 49_999, 'amount_below_minimum'],
  ['active', 50_000, 1, null],
  ['forfeited_partial', 10_000, 1, null],
  ['active', 50_000, MAX_AMOUNT - 50_000, null],
  ['active', 50_000, MAX_AMOUNT - 49_999, 'amount_above_maximum'],
  ['release_requested', 50_000, 50_000, 'bond_release_requested'],
])(
  'a bond that is %s with amount=%d and a top-up of %d gives %s',
  (status, amount, topUp, expected) => {
    const cluster = { manager: {}, bond: { status, amount }, config: { minimumBond: 50_000 } };

    expect(findTopUpViolation(cluster, topUp)).toBe(expected);
  },
);

test('rejects a top-up while deletion is requested', () => {
  const cluster = { manager: { status: 'deletion_requested' }, bond: {}, config: {} };

  expect(findTopUpViolation(cluster, 50_000)).toBe('deletion_requested');
});

test('lists every release blocker', () => {
  const counters = { ...IDLE_COUNTERS, activeRiderCount: 1, liveTaskCount: 1 };

  expect(listBondReleaseBlockers({ counters, wallet: { pendingBalance: 500 } })).toEqual([
    'members_active',
    'tasks_live',
    'earnings_pending',
  ]);
});

test.each([
  ['active', 50_000, null],
  ['forfeited_partial', 10_000, null],
  ['forfeited_partial', 0, 'bond_not_funded'],
  ['release_requested', 50_000, 'bond_release_requested'],
])('the release of a bond that is %s with amount=%d gives %s', (status, amount, expected) => {
  const release = { counters: IDLE_COUNTERS, wallet: { pendingBalance: 0 } };

  expect(findBondReleaseViolation({ ...release, bond: { status, amount } })).toBe(expected);
});
