import { MAX_AMOUNT } from '../money.js';
import {
  findWithdrawalViolation,
  formatAccountNumber,
  linkPayoutAccountSchema,
} from '../wallet.js';

function buildWithdrawal({ bondAmount = 50_000, ...wallet }) {
  return {
    wallet: { availableBalance: 5000, pendingWithdrawal: null, payoutAccount: {}, ...wallet },
    bond: { amount: bondAmount },
    config: { minimumPayout: 1000 },
  };
}

function parseAccountNumber(accountNumber) {
  const { data, error } = linkPayoutAccountSchema.safeParse({
    providerCode: 'bank',
    accountNumber,
  });
  return data?.accountNumber ?? error.issues[0].message;
}

test.each([
  [1000, {}, null],
  [5000, {}, null],
  [999, {}, 'amount_below_minimum'],
  [5001, {}, 'amount_above_balance'],
  [1000, { availableBalance: -500 }, 'amount_above_balance'],
  [MAX_AMOUNT + 1, { availableBalance: 2 * MAX_AMOUNT }, 'amount_above_maximum'],
  [1000, { payoutAccount: null }, 'payout_account_missing'],
  [1000, { pendingWithdrawal: { amount: 1000 } }, 'withdrawal_pending'],
  [400, { availableBalance: 400 }, 'amount_below_minimum'],
  [400, { availableBalance: 400, bondAmount: 0 }, null],
  [399, { availableBalance: 400, bondAmount: 0 }, 'amount_below_minimum'],
])('a withdrawal of %d with %j gives %s', (amount, overrides, expected) => {
  expect(findWithdrawalViolation(buildWithdrawal(overrides), amount)).toBe(expected);
});

test.each([
  [' 012 345-6789 ', '0123456789'],
  ['\u202a0123.4567.89\u202c', '0123456789'],
  ['０１２３４５６７８９', '0123456789'],
  ['sn08 sn01 0015 2000 0485 0000 3035', 'SN08SN0100152000048500003035'],
  ['   ', 'account_number_required'],
  ['12345', 'account_number_invalid'],
  ['my account', 'account_number_invalid'],
  ['1'.repeat(25), 'account_number_invalid'],
])('parses the account number %j as %s', (text, expected) => {
  expect(parseAccountNumber(text)).toBe(expected);
});

test.each(['0803 000 0142', '+234 (0) 803-000-0142', '2348030000142'])(
  'formats the mobile money number %j in E.164',
  (text) => {
    const context = { provider: { type: 'mobile_money' }, config: { defaultCountry: 'NG' } };

    expect(formatAccountNumber(parseAccountNumber(text), context)).toBe('+2348030000142');
  },
);

test('keeps a bank account number that resembles a phone number', () => {
  const context = { provider: { type: 'bank' }, config: { defaultCountry: 'NG' } };

  expect(formatAccountNumber('8030000142', context)).toBe('8030000142');
});
