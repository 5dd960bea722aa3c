import { randomUUID } from 'node:crypto';
import { callAction, listRecords, readRecord, sendEvent } from '../../dev/server.js';
import { startBondCheckoutAction } from '../../functions/bonds/startBondCheckout.js';
import { auth } from '../../functions/lib/firebase.js';
import { reconcilePayments } from '../../functions/payments/reconcilePayments.js';
import { configurePlatform, createUnfundedManager, startTopUp } from './support/managers.js';
import { reconcileAllPayments, sendPaymentResult } from './support/money.js';
import { useSimulator } from './support/simulator.js';

const AMOUNT = 5_000_000;

const simulator = useSimulator();
let managerId;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createUnfundedManager();
});

const readBond = () => readRecord('bonds', managerId);

function startCheckout(overrides) {
  return callAction(startBondCheckoutAction, managerId, { amount: AMOUNT, ...overrides });
}

test('a checkout records a pending top-up and leaves the bond unfunded', async () => {
  const { transactionId, checkoutUrl } = await startCheckout();

  expect(checkoutUrl).toBe(`${simulator.url}/checkout/${transactionId}`);
  expect(await readRecord('walletTxns', transactionId)).toMatchObject({
    amount: AMOUNT,
    status: 'pending',
    providerRef: simulator.payments.findPayment(transactionId).providerRef,
  });
  expect(await readBond()).toMatchObject({ amount: 0, status: 'unfunded' });
});

test('a paid checkout activates the bond and the manager', async () => {
  const { transactionId } = await startCheckout();

  await simulator.payments.completePayment(transactionId);

  expect(await readBond()).toMatchObject({ amount: AMOUNT, status: 'active' });
  expect(await readRecord('managers', managerId)).toMatchObject({ status: 'active' });
});

test('a declined checkout fails the top-up and logs the reason', async () => {
  const { transactionId } = await startCheckout();

  await simulator.payments.completePayment(transactionId, 'declined');

  expect(await readRecord('walletTxns', transactionId)).toMatchObject({ status: 'failed' });
  expect(await listRecords('activityEvents', managerId)).toMatchObject([
    { type: 'bond_topup_failed', params: { amount: AMOUNT, reason: 'payment_declined' } },
  ]);
});

test('a checkout that the platform refuses is failed at once', async () => {
  simulator.payments.setControls(managerId, { result: 'refused' });

  await expect(startCheckout()).rejects.toMatchObject({ details: { reason: 'checkout_failed' } });
  expect(await listRecords('walletTxns', managerId)).toMatchObject([{ status: 'failed' }]);
});

test.each([
  [AMOUNT + 0.5, { field: 'amount', reason: 'amount_not_integer' }],
  [-AMOUNT, { field: 'amount', reason: 'amount_not_positive' }],
  [AMOUNT - 1, { reason: 'amount_below_minimum', minimum: AMOUNT }],
  [100_000_000_001, { reason: 'amount_above_maximum', maximum: 100_000_000_000 }],
])('rejects amount=%d with %j and writes nothing', async (amount, details) => {
  await expect(startCheckout({ amount })).rejects.toMatchObject({ details });
  expect(await listRecords('walletTxns', managerId)).toEqual([]);
});

test('rejects a password account whose email is not confirmed', async () => {
  await auth.updateUser(managerId, { password: randomUUID(), emailVerified: false });

  await expect(startCheckout()).rejects.toMatchObject({
    details: { reason: 'email_not_confirmed' },
  });
});

test('a retry after a lost reply returns the same checkout', async () => {
  const idempotencyKey = randomUUID();
  simulator.payments.setControls(managerId, { isReplyLost: true });
  await expect(startCheckout({ idempotencyKey })).rejects.toMatchObject({ code: 'unavailable' });
  simulator.payments.setControls(managerId);

  const { transactionId } = await startCheckout({ idempotencyKey });

  expect(simulator.payments.listPayments({ managerId })).toMatchObject([{ transactionId }]);
});

test.each([
  ['one event id', ['first', 'first']],
  ['two event ids', ['first', 'second']],
])('a success that is delivered twice under %s is credited once', async (description, suffixes) => {
  const transactionId = await startTopUp(managerId, AMOUNT);

  for (const suffix of suffixes) {
    await sendPaymentResult(transactionId, 'succeeded', { eventId: `${transactionId}-${suffix}` });
  }

  expect(await readBond()).toMatchObject({ amount: AMOUNT });
});

test.each([
  ['succeeded', 'failed'],
  ['failed', 'succeeded'],
])('a top-up that is reported %s and then %s has succeeded', async (...statuses) => {
  const transactionId = await startTopUp(managerId, AMOUNT);

  for (const status of statuses) await sendPaymentResult(transactionId, status);

  expect(await readRecord('walletTxns', transactionId)).toMatchObject({
    status: 'succeeded',
    reason: null,
  });
  expect(await readBond()).toMatchObject({ amount: AMOUNT });
});

test('a result with another amount is a conflict and credits nothing', async () => {
  const transactionId = await startTopUp(managerId, AMOUNT);

  const data = { transactionId, status: 'succeeded', amount: AMOUNT - 1, providerRef: 'pay_1' };
  const reply = await sendEvent('payment.completed', data);

  expect(reply).toEqual({ status: 409, body: { reason: 'amount_mismatch' } });
  expect(await readBond()).toMatchObject({ amount: 0 });
});

test('reconciliation credits a top-up whose webhook was lost', async () => {
  simulator.payments.setControls(managerId, { isWebhookLost: true });
  await simulator.payments.completePayment((await startCheckout()).transactionId);

  await reconcileAllPayments();

  expect(await readBond()).toMatchObject({ amount: AMOUNT, status: 'active' });
});

test('reconciliation leaves an open checkout pending', async () => {
  const { transactionId } = await startCheckout();

  await reconcileAllPayments();

  expect(await readRecord('walletTxns', transactionId)).toMatchObject({ status: 'pending' });
});

test('reconciliation fails a top-up that the platform never received', async () => {
  const transactionId = await startTopUp(managerId, AMOUNT);

  await reconcileAllPayments();

  expect(await readRecord('walletTxns', transactionId)).toMatchObject({
    status: 'failed',
    reason: 'checkout_expired',
  });
});

test('reconciliation skips a top-up whose submission may still be running', async () => {
  const transactionId = await startTopUp(managerId, AMOUNT);

  await reconcilePayments({ now: new Date() });

  expect(await readRecord('walletTxns', transactionId)).toMatchObject({ status: 'pending' });
});
