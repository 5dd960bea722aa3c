import { listRecords, readRecord } from '../../dev/server.js';
import { auditLedger } from '../../functions/audit/auditLedger.js';
import { loadConfig } from '../../functions/config/loadConfig.js';
import { syncEarning } from '../../functions/earnings/syncEarning.js';
import { firestore } from '../../functions/lib/firebase.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import {
  linkBankAccount,
  matureAllEarnings,
  requestWithdrawal,
  sendPaymentResult,
} from './support/money.js';
import { useSimulator } from './support/simulator.js';

/** More than one page of the maturation job, of the payout allocation and of the audit. */
const ENTRY_COUNT = 1001;

useSimulator();

beforeAll(() => configurePlatform());

/** Creates entries of 500 each, without their tasks. */
async function createPendingEntries(managerId) {
  const now = new Date();
  const config = await loadConfig(firestore);
  const task = { managerId, memberId: 'member', memberName: 'Tunde', title: 'Parcel' };
  const verification = { status: 'verified', verifiedAt: now, verifiedValue: 10_000 };
  const batch = firestore.batch();
  for (let index = 0; index < ENTRY_COUNT; index += 1) {
    const verifiedTask = { ...task, ...verification, id: `task-${index}` };
    syncEarning(batch, { earning: null, task: verifiedTask, config }, now);
  }
  await batch.commit();
}

test('maturation, payout allocation and the audit process every page', async () => {
  const managerId = await createFundedManager();
  await createPendingEntries(managerId);
  await linkBankAccount(managerId);

  await matureAllEarnings();
  await sendPaymentResult(await requestWithdrawal(managerId, 500_000), 'succeeded');

  const entries = await listRecords('earnings', managerId);
  expect(entries.filter(({ status }) => status === 'withdrawn')).toHaveLength(ENTRY_COUNT - 1);
  expect(await readRecord('wallets', managerId)).toMatchObject({
    pendingBalance: 0,
    availableBalance: 500,
  });
  const differenceNames = (await auditLedger(managerId)).map(({ name }) => name);
  expect(differenceNames).toEqual(Array(ENTRY_COUNT).fill('earnings.exists'));
});
