import { listDeletionBlockers } from '../deletion.js';

function buildAccount({ counters, bond, wallet, hasPendingPayment = false }) {
  return {
    counters: { activeAgentCount: 0, activeRiderCount: 0, ...counters },
    bond: { amount: 0, ...bond },
    wallet: { availableBalance: 0, pendingBalance: 0, pendingWithdrawal: null, ...wallet },
    hasPendingPayment,
  };
}

test.each([
  [[], {}],
  [[], { wallet: { availableBalance: -500 } }],
  [['members_active'], { counters: { activeRiderCount: 1 } }],
  [['earnings_pending'], { wallet: { pendingBalance: 1 } }],
  [['payment_pending'], { hasPendingPayment: true }],
  [['payment_pending'], { wallet: { pendingWithdrawal: { amount: 1 } } }],
  [['bond_held', 'balance_available'], { bond: { amount: 1 }, wallet: { availableBalance: 1 } }],
])('lists %j for %j', (expectedBlockers, overrides) => {
  expect(listDeletionBlockers(buildAccount(overrides))).toEqual(expectedBlockers);
});
