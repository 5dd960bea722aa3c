import { spawnSync } from 'node:child_process';
import { listRecords } from '../../dev/server.js';
import { auditLedger } from '../../functions/audit/auditLedger.js';
import { collections } from '../../functions/lib/collections.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { creditEarning } from './support/money.js';

let managerId;
const restorations = [];

beforeAll(async () => {
  await configurePlatform();
  managerId = await createFundedManager();
  const { applicantId } = await createActiveMember(managerId);
  await creditEarning(applicantId, 10_000);
});
afterEach(() => Promise.all(restorations.splice(0).map((restore) => restore())));

/** Overwrites `fields` of the manager's first record in a collection, until the test ends. */
async function corruptRecord(collectionName, fields) {
  const [{ id, ...data }] = await listRecords(collectionName, managerId);
  const reference = collections[collectionName].doc(id);
  await reference.update(fields);
  restorations.push(() => reference.set(data));
}

function runCommand(...commandArguments) {
  const options = { env: process.env, encoding: 'utf8' };
  return spawnSync(process.execPath, ['functions/audit/cli.js', ...commandArguments], options);
}

test.each([
  ['bonds', { amount: 5_000_001 }, 'bonds.amount'],
  ['bonds', { amount: -1 }, 'bonds.isNegative'],
  ['bonds', { status: 'released' }, 'bonds.isClosedWithAmount'],
  ['bonds', { usedCapacity: 0 }, 'bonds.usedCapacity'],
  ['bonds', { capacityPerUnit: 1 }, 'managers.status'],
  ['wallets', { availableBalance: 1000 }, 'wallets.availableBalance'],
  ['wallets', { pendingBalance: 500 }, 'wallets.pendingBalance'],
  ['wallets', { pendingWithdrawal: { transactionId: 'a' } }, 'wallets.pendingWithdrawalId'],
  ['wallets', { availableBalance: 0 }, 'earnings.status'],
  ['earnings', { shareRate: 0.06 }, 'earnings.amount'],
  ['earnings', { status: 'pending' }, 'earnings.creditedAmount'],
  ['earnings', { status: 'withdrawn' }, 'wallets.uncoveredWithdrawnAmount'],
  ['tasks', { status: 'rejected' }, 'earnings.isReversed'],
  ['tasks', { verifiedValue: 1 }, 'earnings.taskValue'],
  ['clusterCounters', { liveTaskCount: 1 }, 'clusterCounters.liveTaskCount'],
  ['members', { earnedAmount: 0 }, 'members.earnedAmount'],
  ['periodTotals', { jobsCompleted: 2 }, 'periodTotals.jobsCompleted'],
])('corrupting %s with %j is reported as %s', async (collectionName, fields, expectedName) => {
  await corruptRecord(collectionName, fields);

  expect((await auditLedger(managerId)).map(({ name }) => name)).toContain(expectedName);
});

test('the command exits with 0 for a consistent ledger', () => {
  expect(runCommand(managerId)).toMatchObject({
    status: 0,
    stdout: `managerId=${managerId} differenceCount=0\n`,
  });
});

test('the command prints each difference and exits with 1', async () => {
  await corruptRecord('wallets', { pendingBalance: 7 });

  expect(runCommand(managerId)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(`wallets.pendingBalance id=${managerId} expected=0 actual=7`),
  });
});

test('the command exits with 2 for an unknown manager', () => {
  expect(runCommand('unknown')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('managers/unknown does not exist'),
  });
});
