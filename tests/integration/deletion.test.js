import { randomUUID } from 'node:crypto';
import { addDays, addHours } from 'date-fns';
import { callAction, readRecord, sendEvent } from '../../dev/server.js';
import { cancelAccountDeletionAction } from '../../functions/deletion/cancelAccountDeletion.js';
import { eraseDeletedManagers } from '../../functions/deletion/eraseDeletedManagers.js';
import { requestAccountDeletionAction } from '../../functions/deletion/requestAccountDeletion.js';
import { collections } from '../../functions/lib/collections.js';
import { auth } from '../../functions/lib/firebase.js';
import { suspendMemberAction } from '../../functions/members/changeMemberStatus.js';
import {
  configurePlatform,
  createFundedManager,
  createUnfundedManager,
  startTopUp,
} from './support/managers.js';
import { createActiveMember, createCode, createPendingRequest } from './support/members.js';

const BOND_AMOUNT = 5_000_000;

let managerId;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createUnfundedManager();
});

// Keeps each test's manager out of a later test's run of the erasure job.
afterEach(() => collections.managers.doc(managerId).delete());

function requestDeletion(input, now) {
  return callAction(requestAccountDeletionAction, managerId, input, now);
}

function cancelDeletion() {
  return callAction(cancelAccountDeletionAction, managerId);
}

function readManager() {
  return readRecord('managers', managerId);
}

/** Leaves the manager active, so that they can hold codes and requests, with no money. */
async function fundAndForfeitBond() {
  managerId = await createFundedManager(BOND_AMOUNT);
  await sendEvent('bond.penalized', { managerId, amount: BOND_AMOUNT, reason: 'Lost goods' });
}

test('a request sets the status and an erasure time in 30 days', async () => {
  const now = new Date();

  await requestDeletion({}, now);

  expect(await readManager()).toMatchObject({
    status: 'deletion_requested',
    erasureAt: addHours(now, 30 * 24),
  });
});

test('rejects a request while a bond is held', async () => {
  managerId = await createFundedManager();

  await expect(requestDeletion()).rejects.toMatchObject({ details: { reason: 'bond_held' } });
});

test('rejects a request while a payment is unsettled', async () => {
  await startTopUp(managerId, BOND_AMOUNT);

  await expect(requestDeletion()).rejects.toMatchObject({ details: { reason: 'payment_pending' } });
});

test('a request revokes active codes and expires pending requests', async () => {
  await fundAndForfeitBond();
  const code = await createCode(managerId);
  const { requestId } = await createPendingRequest(managerId);

  await requestDeletion();

  expect(await readRecord('codes', code)).toMatchObject({ status: 'revoked' });
  expect(await readRecord('requests', requestId)).toMatchObject({ status: 'expired' });
});

test('a replayed request leaves the codes that were created after a cancellation', async () => {
  await fundAndForfeitBond();
  const idempotencyKey = randomUUID();
  await requestDeletion({ idempotencyKey });
  await cancelDeletion();
  const code = await createCode(managerId);

  await requestDeletion({ idempotencyKey });

  expect(await readRecord('codes', code)).toMatchObject({ status: 'active' });
});

test('a cancellation restores the status and prevents erasure', async () => {
  await requestDeletion();

  await cancelDeletion();
  await eraseDeletedManagers({ now: addDays(new Date(), 31) });

  expect(await readManager()).toMatchObject({ status: 'pending_bond', erasureAt: null });
});

test('a cancellation does not lift a restriction', async () => {
  managerId = await createFundedManager(BOND_AMOUNT);
  const { memberId } = await createActiveMember(managerId);
  await sendEvent('bond.penalized', { managerId, amount: BOND_AMOUNT, reason: 'Lost goods' });
  await callAction(suspendMemberAction, managerId, { memberId, reason: 'Lost the goods.' });
  await requestDeletion();

  await cancelDeletion();

  expect(await readManager()).toMatchObject({ status: 'restricted' });
});

test('nothing is erased before 30 days', async () => {
  await requestDeletion();

  await eraseDeletedManagers({ now: addDays(new Date(), 29) });

  expect(await readManager()).toMatchObject({ status: 'deletion_requested' });
});

test('money that arrives after the request postpones erasure by seven days', async () => {
  const payment = { transactionId: await startTopUp(managerId, BOND_AMOUNT), amount: BOND_AMOUNT };
  await sendEvent('payment.completed', { ...payment, status: 'failed' });
  await requestDeletion();
  await sendEvent('payment.completed', { ...payment, status: 'succeeded' });
  const now = addDays(new Date(), 31);

  await eraseDeletedManagers({ now });

  expect(await readManager()).toMatchObject({ erasureAt: addHours(now, 7 * 24) });
  expect(await auth.getUser(managerId)).toMatchObject({ uid: managerId });
});

describe('an erasure that was interrupted after deleting the Auth user', () => {
  beforeEach(async () => {
    await requestDeletion();
    await collections.managers.doc(managerId).update({ erasureStartedAt: new Date() });
    await auth.deleteUser(managerId);
  });

  test('cannot be cancelled', () =>
    expect(cancelDeletion()).rejects.toMatchObject({ details: { reason: 'erasure_started' } }));

  test('is completed by the next run', async () => {
    await eraseDeletedManagers({ now: addDays(new Date(), 31) });

    expect(await readManager()).toBeNull();
  });
});
