import { addDays, format } from 'date-fns';
import { callAction, listRecords, readRecord, sendEvent } from '../../dev/server.js';
import { requestBondReleaseAction } from '../../functions/bonds/releaseBond.js';
import { eraseDeletedManagers } from '../../functions/deletion/eraseDeletedManagers.js';
import { requestAccountDeletionAction } from '../../functions/deletion/requestAccountDeletion.js';
import { matureEarnings } from '../../functions/earnings/matureEarnings.js';
import { collections } from '../../functions/lib/collections.js';
import { auth } from '../../functions/lib/firebase.js';
import {
  removeMemberAction,
  suspendMemberAction,
} from '../../functions/members/changeMemberStatus.js';
import { pushDeliveries } from '../../functions/notifications/expo.js';
import { buildReport } from '../../functions/reports/buildReport.js';
import { createReportAction } from '../../functions/reports/createReport.js';
import { declineRequestAction } from '../../functions/requests/declineRequest.js';
import { publishReliability } from '../../functions/tasks/publishReliability.js';
import { linkPayoutAccountAction } from '../../functions/wallet/linkPayoutAccount.js';
import { requestWithdrawalAction } from '../../functions/wallet/requestWithdrawal.js';
import { dumpDatabase, listOutboxEvents } from './support/database.js';
import { configurePlatform, createFundedManager, startTopUp } from './support/managers.js';
import {
  createActiveMember,
  createCode,
  createPendingRequest,
  redeemCode,
} from './support/members.js';
import { sendPaymentResult } from './support/money.js';
import { useSimulator } from './support/simulator.js';
import { createVerifiedTask, sendTaskUpdate } from './support/tasks.js';

const SUSPENDED_MEMBER = {
  applicantId: 'applicant-suspended',
  legalName: 'Chidinma Eze',
  phone: '+2348030000161',
  dob: '1987-11-23',
  selfieUrl: '/files/selfie/chidinma.svg',
};
const DECLINED_APPLICANT = { applicantId: 'applicant-declined', legalName: 'Yusuf Danladi' };
const TEXTS = {
  displayName: 'Amaka Obi',
  deviceName: 'Amaka’s phone',
  pushToken: 'ExponentPushToken[amaka]',
  formerName: 'Kemi Maiden-Name',
  taskTitle: 'Deliver to 14 Allen Avenue',
  reason: 'Was seen with a customer’s parcel.',
};

const SERVER_COLLECTION_NAMES = [
  'applicants',
  'idempotencyKeys',
  'outbox',
  'payoutTokens',
  'publishedScores',
  'pushDeliveries',
  'reportChunks',
];

const simulator = useSimulator();

let managerId;
let otherManagerId;
let taskId;
let failedTopUpId;
let transferredMember;
let personalValues;
let dumpBeforeErasure;
let walletTxnsBeforeErasure;

function callAsManager(action, input) {
  return callAction(action, managerId, input);
}

async function createMemberHistory() {
  const { reason, taskTitle: title, formerName } = TEXTS;
  const { memberId, applicantId } = await createActiveMember(managerId, SUSPENDED_MEMBER);
  taskId = await createVerifiedTask(applicantId, { title });
  await publishReliability({ now: new Date() });
  await sendEvent('bond.penalized', { managerId, applicantId, amount: 1000, reason });
  await callAsManager(suspendMemberAction, { memberId, reason });

  const { requestId } = await createPendingRequest(managerId, DECLINED_APPLICANT);
  await callAsManager(declineRequestAction, { requestId, reason });

  const removedMember = await createActiveMember(managerId, { legalName: formerName });
  await callAsManager(removeMemberAction, { memberId: removedMember.memberId, reason });
  transferredMember = await createActiveMember(otherManagerId, {
    applicantId: removedMember.applicantId,
  });
}

async function createAccountData() {
  failedTopUpId = await startTopUp(managerId, 1000);
  await sendPaymentResult(failedTopUpId, 'failed');
  await collections.managers.doc(managerId).update({ displayName: TEXTS.displayName });
  await collections.devices.doc(`${managerId}_phone`).set({ managerId, name: TEXTS.deviceName });
  await pushDeliveries.add({ managerId, tickets: [{ pushToken: TEXTS.pushToken }] });
  await callAsManager(linkPayoutAccountAction, {
    providerCode: 'harbour-bank',
    accountNumber: '0123456789',
  });

  const [from, to] = [-1, 1].map((days) => format(addDays(new Date(), days), 'yyyy-MM-dd'));
  const { reportId } = await callAsManager(createReportAction, { type: 'earnings', from, to });
  await buildReport(reportId, new Date());
}

async function withdrawAllMoney() {
  await matureEarnings({ now: addDays(new Date(), 4) });
  await callAsManager(requestBondReleaseAction);
  await sendEvent('bond.release_approved', { managerId });
  const { availableBalance } = await readRecord('wallets', managerId);
  const { transactionId } = await callAsManager(requestWithdrawalAction, {
    amount: availableBalance,
  });
  await simulator.payments.completePayment(transactionId, 'succeeded');
}

async function listPersonalValues() {
  const { email } = await readRecord('managers', managerId);
  const { holderName, maskedNumber } = (await readRecord('wallets', managerId)).payoutAccount;
  const { payoutToken } = await readRecord('payoutTokens', managerId);
  const recordValues = [SUSPENDED_MEMBER, DECLINED_APPLICANT, TEXTS].flatMap(Object.values);
  return [email, holderName, maskedNumber, payoutToken, ...recordValues];
}

function listCollectionsOfManager(dump) {
  const lines = dump.split('\n').filter((line) => line.includes(managerId));
  return [...new Set(lines.map((line) => JSON.parse(line).path.split('/')[0]))].sort();
}

beforeAll(async () => {
  await configurePlatform();
  managerId = await createFundedManager();
  otherManagerId = await createFundedManager();
  await createMemberHistory();
  await createAccountData();
  await withdrawAllMoney();
  await callAsManager(requestAccountDeletionAction);

  personalValues = await listPersonalValues();
  dumpBeforeErasure = await dumpDatabase();
  walletTxnsBeforeErasure = await listRecords('walletTxns', managerId);
  await eraseDeletedManagers({ now: addDays(new Date(), 31) });
});

test('no collection holds personal data of the manager, their members or applicants', async () => {
  const dump = await dumpDatabase();

  expect(personalValues.filter((value) => !dumpBeforeErasure.includes(value))).toEqual([]);
  expect(personalValues.filter((value) => dump.includes(value))).toEqual([]);
});

test('the erased manager had a record in every collection that refers to managers', () => {
  const readableNames = Object.keys(collections).filter((name) => name !== 'config');

  expect(listCollectionsOfManager(dumpBeforeErasure)).toEqual(
    [...readableNames, ...SERVER_COLLECTION_NAMES].sort(),
  );
});

test('only money records, the revocation and the deletion event refer to the manager', async () => {
  expect(listCollectionsOfManager(await dumpDatabase())).toEqual(
    ['bonds', 'earnings', 'outbox', 'sessionRevocations', 'wallets', 'walletTxns'].sort(),
  );
});

test('Auth holds only the other manager', async () => {
  expect((await auth.listUsers()).users).toMatchObject([{ uid: otherManagerId }]);
});

test('money records keep their amounts', async () => {
  const expected = walletTxnsBeforeErasure.map(({ id, type, amount }) => ({ id, type, amount }));

  expect(await listRecords('walletTxns', managerId)).toMatchObject(expected);
  expect(await listRecords('earnings', managerId)).toMatchObject([{ amount: 500 }]);
});

test('the erasure enqueues manager.deleted', async () => {
  expect(await listOutboxEvents(managerId)).toMatchObject([
    { type: 'manager.deleted', data: { managerId } },
  ]);
});

test('a former member keeps their membership of another cluster', async () => {
  const { memberId, applicantId } = transferredMember;

  expect(await readRecord('applicants', applicantId)).toMatchObject({
    memberId,
    activePeriods: [{ managerId: otherManagerId, endedAt: null }],
  });
});

test('a member who was suspended can apply to another cluster', async () => {
  const { applicantId } = SUSPENDED_MEMBER;

  const reply = await redeemCode(await createCode(otherManagerId), { applicantId });

  expect(reply.status).toBe(200);
});

test('a top-up that succeeds after the erasure is not found', async () => {
  expect(await sendPaymentResult(failedTopUpId, 'succeeded')).toMatchObject({ status: 404 });
});

test("an erased task's id cannot move its earning to another cluster", async () => {
  const reply = await sendTaskUpdate(transferredMember.applicantId, { taskId, status: 'verified' });

  expect(reply).toEqual({ status: 409, body: { reason: 'task_applicant_changed' } });
  expect(await readRecord('earnings', taskId)).toMatchObject({ managerId });
});
