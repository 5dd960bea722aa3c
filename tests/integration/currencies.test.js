import { formatDecimal } from '@vouchline/domain/money';
import { parseAmount } from '@vouchline/domain/parseAmount';
import { callAction, readRecord } from '../../dev/server.js';
import { auditLedger } from '../../functions/audit/auditLedger.js';
import { startBondCheckoutAction } from '../../functions/bonds/startBondCheckout.js';
import { configurePlatform, createUnfundedManager } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { creditEarning, linkBankAccount, requestWithdrawal } from './support/money.js';
import { useSimulator } from './support/simulator.js';

const simulator = useSimulator();

test.each([
  { currency: 'XOF', bond: 7500, typedPayout: '19', payout: 19, balance: '356' },
  { currency: 'NGN', bond: 750_000, typedPayout: '19.99', payout: 1999, balance: '355.01' },
  { currency: 'KWD', bond: 7_500_000, typedPayout: '1.005', payout: 1005, balance: '373.995' },
])(
  'in $currency, a bond and a task of 7,500 and a payout of $typedPayout leave $balance',
  async ({ currency, bond, typedPayout, payout, balance }) => {
    const parseText = (text) => parseAmount(text, { currency, language: 'en' }).amount;
    await configurePlatform({
      currency,
      minimumBond: parseText('5,000'),
      minimumPayout: parseText('1'),
    });
    const managerId = await createUnfundedManager();

    const checkout = await callAction(startBondCheckoutAction, managerId, {
      amount: parseText('7,500'),
    });
    await simulator.payments.completePayment(checkout.transactionId);
    const { applicantId } = await createActiveMember(managerId);
    await creditEarning(applicantId, parseText('7,500'));
    await linkBankAccount(managerId);
    const withdrawalId = await requestWithdrawal(managerId, parseText(typedPayout));
    await simulator.payments.completePayment(withdrawalId);

    expect(simulator.payments.listPayments({ managerId })).toMatchObject([
      { amount: bond, currency },
      { amount: payout, currency },
    ]);
    const { availableBalance } = await readRecord('wallets', managerId);
    expect(formatDecimal(availableBalance, currency)).toBe(balance);
    expect(await auditLedger(managerId)).toEqual([]);
  },
);
