import { callAction, readRecord, sendEvent } from '../../dev/server.js';
import { auditLedger } from '../../functions/audit/auditLedger.js';
import {
  cancelBondReleaseAction,
  requestBondReleaseAction,
} from '../../functions/bonds/releaseBond.js';
import { collections } from '../../functions/lib/collections.js';
import { suspendMemberAction } from '../../functions/members/changeMemberStatus.js';
import { listOutboxEvents } from './support/database.js';
import {
  configurePlatform,
  createFundedManager,
  startTopUp,
  topUpBond,
} from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { createTaskSender, penalizeBond, releaseBond, sendPaymentResult } from './support/money.js';

const BOND_AMOUNT = 5_000_000;

let managerId;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createFundedManager(BOND_AMOUNT);
});
afterEach(async () => {
  expect(await auditLedger(managerId)).toEqual([]);
});

const readBond = () => readRecord('bonds', managerId);
const readManagerStatus = async () => (await readRecord('managers', managerId)).status;
const readAvailableBalance = async () => (await readRecord('wallets', managerId)).availableBalance;
const requestRelease = () => callAction(requestBondReleaseAction, managerId);
const cancelRelease = () => callAction(cancelBondReleaseAction, managerId);
const approveRelease = () => sendEvent('bond.release_approved', { managerId });

/** Returns the sender of a task whose member is suspended before any event of it arrives. */
async function createSuspendedMemberTask() {
  const { memberId, applicantId } = await createActiveMember(managerId);
  const sender = createTaskSender(applicantId, 10_000);
  const suspensionTime = new Date(Date.now() + 1000);
  const input = { memberId, reason: 'Closing the cluster' };
  await callAction(suspendMemberAction, managerId, input, suspensionTime);
  return sender;
}

test('a release request is enqueued for the platform with its amount', async () => {
  await requestRelease();

  expect(await listOutboxEvents(managerId)).toMatchObject([
    { type: 'bond.release_requested', data: { amount: BOND_AMOUNT, currency: 'NGN' } },
  ]);
});

test('an approved release moves the bond to the available balance', async () => {
  await releaseBond(managerId);

  expect(await readBond()).toMatchObject({ amount: 0, status: 'released' });
  expect(await readAvailableBalance()).toBe(BOND_AMOUNT);
  expect(await readManagerStatus()).toBe('pending_bond');
});

test('an active member blocks the request', async () => {
  await createActiveMember(managerId);

  await expect(requestRelease()).rejects.toMatchObject({ details: { reason: 'members_active' } });
});

test("a suspended member's live task blocks the request", async () => {
  await (await createSuspendedMemberTask()).sendVersion(1, 'in_progress');

  await expect(requestRelease()).rejects.toMatchObject({ details: { reason: 'tasks_live' } });
});

test('an earning that arrives after the request blocks the approval', async () => {
  const { sendVersion } = await createSuspendedMemberTask();
  await requestRelease();
  await sendVersion(1, 'verified');

  expect(await approveRelease()).toEqual({ status: 409, body: { reason: 'earnings_pending' } });
});

test('an approval after a cancellation is a conflict', async () => {
  await requestRelease();
  await cancelRelease();

  expect(await approveRelease()).toMatchObject({ status: 409 });
  expect(await readBond()).toMatchObject({ amount: BOND_AMOUNT, status: 'active' });
});

test('a penalty during the request lowers the released amount', async () => {
  await requestRelease();
  await penalizeBond(managerId, 1_000_000);

  await approveRelease();

  expect(await readAvailableBalance()).toBe(4_000_000);
});

test('a penalty during the request sets the status that a cancellation restores', async () => {
  await requestRelease();
  await penalizeBond(managerId, 1_000_000);

  await cancelRelease();

  expect(await readBond()).toMatchObject({ status: 'forfeited_partial' });
});

test('a top-up that settles during the request is released with the bond', async () => {
  const transactionId = await startTopUp(managerId, 1000);
  await requestRelease();
  await sendPaymentResult(transactionId, 'succeeded');

  await approveRelease();

  expect(await readAvailableBalance()).toBe(BOND_AMOUNT + 1000);
});

test('a top-up that settles after the release goes to the available balance', async () => {
  const transactionId = await startTopUp(managerId, 1000);
  await releaseBond(managerId);

  await sendPaymentResult(transactionId, 'succeeded');

  expect(await readBond()).toMatchObject({ amount: 0, status: 'released' });
  expect(await readAvailableBalance()).toBe(BOND_AMOUNT + 1000);
});

test('a top-up that settles after a deletion request goes to the available balance', async () => {
  await releaseBond(managerId);
  const transactionId = await startTopUp(managerId, BOND_AMOUNT);
  await collections.managers.doc(managerId).update({ status: 'deletion_requested' });

  await sendPaymentResult(transactionId, 'succeeded');

  expect(await readManagerStatus()).toBe('deletion_requested');
  expect(await readAvailableBalance()).toBe(2 * BOND_AMOUNT);
});

test('a new bond can be funded after a release', async () => {
  await releaseBond(managerId);

  await topUpBond(managerId, 6_000_000);

  expect(await readBond()).toMatchObject({ amount: 6_000_000, status: 'active' });
  expect(await readManagerStatus()).toBe('active');
});

test('a penalty after the release is a conflict', async () => {
  await releaseBond(managerId);

  expect(await penalizeBond(managerId, 1000)).toEqual({
    status: 409,
    body: { reason: 'bond_not_funded' },
  });
});
