import { addHours, addMilliseconds } from 'date-fns';
import { readRecord, sendEvent } from '../../dev/server.js';
import { auditLedger } from '../../functions/audit/auditLedger.js';
import { matureEarnings } from '../../functions/earnings/matureEarnings.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import {
  createTaskSender,
  creditEarning,
  linkBankAccount,
  listWalletTxns,
  matureAllEarnings,
  requestWithdrawal,
  sendPaymentResult,
} from './support/money.js';
import { useSimulator } from './support/simulator.js';

/** A task of this value earns the minimum payout, 100,000. */
const TASK_VALUE = 2_000_000;

useSimulator();
let managerId;
let applicantId;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createFundedManager();
  ({ applicantId } = await createActiveMember(managerId));
});
afterEach(async () => {
  expect(await auditLedger(managerId)).toEqual([]);
});

const readWallet = () => readRecord('wallets', managerId);
const readEarningStatus = async ({ taskId }) => (await readRecord('earnings', taskId)).status;

async function completePayout(amount) {
  await linkBankAccount(managerId);
  await sendPaymentResult(await requestWithdrawal(managerId, amount), 'succeeded');
}

test('an entry of 5% is pending for 72 hours and is then credited once', async () => {
  const task = createTaskSender(applicantId, 10_000);
  await task.sendVersion(1, 'verified');
  const holdEndTime = addHours((await readRecord('tasks', task.taskId)).verifiedAt, 72);

  await matureEarnings({ now: addMilliseconds(holdEndTime, -1) });
  expect(await readWallet()).toMatchObject({ pendingBalance: 500, availableBalance: 0 });
  await matureEarnings({ now: holdEndTime });
  await matureEarnings({ now: holdEndTime });

  expect(await readWallet()).toMatchObject({ pendingBalance: 0, availableBalance: 500 });
  expect(await listWalletTxns(managerId, 'earning_credit')).toMatchObject([{ amount: 500 }]);
});

test('an entry of amount 0 is credited without a transaction', async () => {
  const task = await creditEarning(applicantId, 19);

  expect(await readEarningStatus(task)).toBe('available');
  expect(await listWalletTxns(managerId, 'earning_credit')).toEqual([]);
});

test('a dispute of a pending entry reverses it without a transaction', async () => {
  const task = createTaskSender(applicantId, TASK_VALUE);
  await task.sendVersion(1, 'verified');

  await task.sendVersion(2, 'rejected');

  expect(await readEarningStatus(task)).toBe('reversed');
  expect(await listWalletTxns(managerId, 'reversal')).toEqual([]);
});

test('a dispute of a credited entry records a reversal', async () => {
  const task = await creditEarning(applicantId, TASK_VALUE);

  await task.sendVersion(2, 'rejected', { reason: 'Parcel not received' });

  expect(await readWallet()).toMatchObject({ availableBalance: 0 });
  expect(await listWalletTxns(managerId, 'reversal')).toMatchObject([
    { amount: -100_000, taskId: task.taskId, reason: 'Parcel not received' },
  ]);
});

test('a dispute of a withdrawn entry leaves a negative balance that a later earning offsets', async () => {
  const disputedTask = await creditEarning(applicantId, TASK_VALUE);
  await completePayout(100_000);

  await disputedTask.sendVersion(2, 'rejected');
  expect(await readWallet()).toMatchObject({ availableBalance: -100_000 });
  const laterTask = await creditEarning(applicantId, TASK_VALUE);

  expect(await readWallet()).toMatchObject({ availableBalance: 0 });
  expect(await readEarningStatus(laterTask)).toBe('withdrawn');
});

test('a payout marks only the oldest entries that it covers in full', async () => {
  const olderTask = await creditEarning(applicantId, TASK_VALUE);
  const newerTask = await creditEarning(applicantId, TASK_VALUE);

  await completePayout(199_999);

  expect(await readEarningStatus(olderTask)).toBe('withdrawn');
  expect(await readEarningStatus(newerTask)).toBe('available');
});

test.each([
  [1_000_000, 50_000],
  [3_000_000, 150_000],
])('a credited task corrected to value=%d leaves balance=%d', async (value, availableBalance) => {
  const task = await creditEarning(applicantId, TASK_VALUE);

  await task.sendVersion(2, 'verified', { value });

  expect(await readWallet()).toMatchObject({ availableBalance, pendingBalance: 0 });
});

test.each([
  [2, 3],
  [3, 2],
])('a re-verification restarts the hold when versions arrive as %d, %d', async (...versions) => {
  const statusesByVersion = { 2: 'rejected', 3: 'verified' };
  const task = await creditEarning(applicantId, TASK_VALUE);

  for (const version of versions) await task.sendVersion(version, statusesByVersion[version]);

  expect(await readWallet()).toMatchObject({ availableBalance: 0, pendingBalance: 100_000 });
});

test('a rejection that arrives before its verification gives a reversed entry', async () => {
  const task = createTaskSender(applicantId, TASK_VALUE);

  await task.sendVersion(2, 'rejected');
  await task.sendVersion(1, 'verified');
  await matureAllEarnings();

  expect(await readEarningStatus(task)).toBe('reversed');
  expect(await readWallet()).toMatchObject({ availableBalance: 0, pendingBalance: 0 });
});

describe('after the share rate changes to 0.018', () => {
  const changeRate = () => sendEvent('config.updated', { shareRate: 0.018 });

  afterEach(() => configurePlatform());

  test('a task of 1500 earns 27', async () => {
    await changeRate();

    const { taskId } = await creditEarning(applicantId, 1500);

    expect(await readRecord('earnings', taskId)).toMatchObject({ shareRate: 0.018, amount: 27 });
  });

  test('a delayed event earns at the rate of its verification time', async () => {
    const task = createTaskSender(applicantId, 1500);
    const updatedAt = addMilliseconds(new Date(), -1);
    await changeRate();

    await task.sendVersion(1, 'verified', { updatedAt });

    expect(await readRecord('earnings', task.taskId)).toMatchObject({ amount: 75 });
  });
});
