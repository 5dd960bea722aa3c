import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { ACCOUNT_HOLDER_NAME } from '../../dev/platform-simulator/platformApi.js';
import { callAction, listRecords, readRecord } from '../../dev/server.js';
import { auditLedger } from '../../functions/audit/auditLedger.js';
import { payoutTokens } from '../../functions/wallet/payoutTokens.js';
import { requestWithdrawalAction } from '../../functions/wallet/requestWithdrawal.js';
import { expectLog } from './support/logs.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import {
  linkBankAccount,
  listWalletTxns,
  reconcileAllPayments,
  releaseBond,
  requestWithdrawal,
  sendPaymentResult,
} from './support/money.js';
import { useSimulator } from './support/simulator.js';

const BALANCE = 5_000_000;

const simulator = useSimulator();
let managerId;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createFundedManager(BALANCE);
  await releaseBond(managerId);
  await linkBankAccount(managerId);
});
afterEach(async () => {
  jest.restoreAllMocks();
  expect(await auditLedger(managerId)).toEqual([]);
});

const readWallet = () => readRecord('wallets', managerId);
const listPayouts = () => simulator.payments.listPayments({ managerId, kind: 'payout' });

function mockPlatformReply(body, status = 200) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(Response.json(body, { status }));
}

describe('payout account', () => {
  test("stores the holder's name and a masked number, without the number or token", async () => {
    expect((await readWallet()).payoutAccount).toEqual({
      providerCode: 'harbour-bank',
      providerName: 'Harbour Bank',
      type: 'bank',
      maskedNumber: '•••• 6789',
      holderName: ACCOUNT_HOLDER_NAME,
      linkedAt: expect.any(Date),
    });
  });

  test('logs the link with the masked number', async () => {
    expect(await listRecords('activityEvents', managerId)).toContainEqual(
      expect.objectContaining({
        type: 'payout_account_linked',
        params: { maskedNumber: '•••• 6789' },
      }),
    );
  });

  test.each([
    [{ accountNumber: '0123450000' }, 'account_not_found'],
    [{ providerCode: 'other-bank' }, 'provider_unknown'],
  ])('rejects %j as %s', async (overrides, reason) => {
    await expect(linkBankAccount(managerId, overrides)).rejects.toMatchObject({
      details: { reason },
    });
  });

  test('reports a reply without holderName as platform_unavailable', async () => {
    mockPlatformReply({ payoutToken: 'acct_1' });

    await expect(linkBankAccount(managerId)).rejects.toMatchObject({
      details: { reason: 'platform_unavailable' },
    });
  });

  test('cannot change while a withdrawal is pending', async () => {
    await requestWithdrawal(managerId, 100_000);

    await expect(linkBankAccount(managerId)).rejects.toMatchObject({
      details: { reason: 'withdrawal_pending' },
    });
  });
});

test('a withdrawal reserves its amount and starts one payout, also when replayed', async () => {
  const idempotencyKey = randomUUID();
  const transactionId = await requestWithdrawal(managerId, 1_000_000, { idempotencyKey });
  await requestWithdrawal(managerId, 1_000_000, { idempotencyKey });

  expect(await readWallet()).toMatchObject({
    availableBalance: 4_000_000,
    pendingWithdrawal: { transactionId, amount: 1_000_000 },
  });
  expect(listPayouts()).toMatchObject([{ transactionId, amount: 1_000_000, currency: 'NGN' }]);
});

test.each([
  ['succeeded', 4_000_000],
  ['declined', BALANCE],
])('a payout that is %s leaves availableBalance=%d', async (result, availableBalance) => {
  const transactionId = await requestWithdrawal(managerId, 1_000_000);

  await simulator.payments.completePayment(transactionId, result);

  expect(await readWallet()).toMatchObject({ availableBalance, pendingWithdrawal: null });
});

test('a payout that the platform refuses is failed at once', async () => {
  simulator.payments.setControls(managerId, { result: 'refused' });

  const transactionId = await requestWithdrawal(managerId, 1_000_000);

  expect(await readRecord('walletTxns', transactionId)).toMatchObject({
    status: 'failed',
    reason: 'payment_declined',
  });
});

test.each([
  [99_999, { reason: 'amount_below_minimum', minimum: 100_000 }],
  [BALANCE + 1, { reason: 'amount_above_balance', maximum: BALANCE }],
])('rejects amount=%d with %j and writes nothing', async (amount, details) => {
  await expect(requestWithdrawal(managerId, amount)).rejects.toMatchObject({ details });
  expect(await listWalletTxns(managerId, 'withdrawal')).toEqual([]);
});

test('one of two concurrent withdrawals of 70% of the balance is accepted', async () => {
  const outcomes = await Promise.allSettled([
    requestWithdrawal(managerId, 3_500_000),
    requestWithdrawal(managerId, 3_500_000),
  ]);

  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await readWallet()).toMatchObject({ availableBalance: 1_500_000 });
});

test('a success after a failure deducts again and keeps a newer withdrawal pending', async () => {
  const firstId = await requestWithdrawal(managerId, 3_500_000);
  await sendPaymentResult(firstId, 'failed');
  const secondId = await requestWithdrawal(managerId, 3_500_000);

  await sendPaymentResult(firstId, 'succeeded');

  expect(await readWallet()).toMatchObject({
    availableBalance: -2_000_000,
    pendingWithdrawal: { transactionId: secondId },
  });
});

test('a payout whose reply is lost stays pending until reconciled, and is paid once', async () => {
  expectLog(/is unconfirmed/);
  simulator.payments.setControls(managerId, { isReplyLost: true, isWebhookLost: true });
  const transactionId = await requestWithdrawal(managerId, 1_000_000);
  await simulator.payments.completePayment(transactionId);
  expect(await readRecord('walletTxns', transactionId)).toMatchObject({ status: 'pending' });

  await reconcileAllPayments();

  expect(await readRecord('walletTxns', transactionId)).toMatchObject({ status: 'succeeded' });
  expect(listPayouts()).toHaveLength(1);
});

test('reconciliation submits a payout that the platform never received', async () => {
  const interruptedAction = { ...requestWithdrawalAction, afterCommit: null };
  const { transactionId } = await callAction(interruptedAction, managerId, { amount: 1_000_000 });

  await reconcileAllPayments();

  expect(listPayouts()).toMatchObject([{ transactionId, amount: 1_000_000 }]);
});

test('a payout whose reply lacks providerRef is accepted and stays pending', async () => {
  expectLog(/is unconfirmed/);
  mockPlatformReply({});

  const transactionId = await requestWithdrawal(managerId, 1_000_000);

  expect(await readWallet()).toMatchObject({ pendingWithdrawal: { transactionId } });
});

test('reconciliation fails a payout that the platform has no record of and answers with 400', async () => {
  expectLog(/status=400/);
  await payoutTokens.doc(managerId).update({ payoutToken: '' });
  await requestWithdrawal(managerId, 1_000_000);

  await reconcileAllPayments();

  expect(await readWallet()).toMatchObject({ availableBalance: BALANCE, pendingWithdrawal: null });
});

test('the final balance after a release can be withdrawn under the minimum', async () => {
  await sendPaymentResult(await requestWithdrawal(managerId, BALANCE - 250), 'succeeded');

  await requestWithdrawal(managerId, 250);

  expect(await readWallet()).toMatchObject({ availableBalance: 0 });
});

test('a payment result for a record that is not a payment is not found', async () => {
  const [release] = await listWalletTxns(managerId, 'bond_release');

  expect(await sendPaymentResult(release.id, 'succeeded')).toMatchObject({ status: 404 });
});
