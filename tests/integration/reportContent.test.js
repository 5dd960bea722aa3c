import { listRecords } from '../../dev/server.js';
import { collections } from '../../functions/lib/collections.js';
import { firestore } from '../../functions/lib/firebase.js';
import { createWalletTxn } from '../../functions/wallet/ledger.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { createBuiltReport, readReportRows } from './support/reports.js';
import { createVerifiedTask, updateTask } from './support/tasks.js';

let managerId;

function parseLagosTime(text) {
  return new Date(`${text}+01:00`);
}

async function loadRows(overrides, ownerId = managerId) {
  return readReportRows(await createBuiltReport(ownerId, overrides));
}

function sumColumn(rows, header) {
  return rows.reduce((sum, row) => sum + Math.round(Number(row[header]) * 100), 0);
}

beforeAll(async () => {
  await configurePlatform();
  managerId = await createFundedManager();
  const now = parseLagosTime('2026-05-01T08:00:00');
  const ola = await createActiveMember(managerId, { legalName: 'Ọláolú "Ola" Adé, Jr', now });
  const bisi = await createActiveMember(managerId, { legalName: 'Bisi Ojo', role: 'agent', now });

  const tasks = [
    [ola, '2026-05-31T23:59:59', { value: 100_000 }],
    [ola, '2026-06-01T00:00:00', { value: 19_990, rating: 4, title: '=2+3' }],
    [bisi, '2026-06-10T12:00:00', { value: 40_000, taskId: 'disputed' }],
    [bisi, '2026-06-30T18:00:00', { value: 20_000 }],
    [bisi, '2026-07-01T00:00:00', { value: 200_000 }],
  ];
  for (const [{ applicantId }, time, fields] of tasks) {
    await createVerifiedTask(applicantId, { ...fields, now: parseLagosTime(time) });
  }
  const dispute = { taskId: 'disputed', version: 2, status: 'rejected', value: 40_000 };
  await updateTask(bisi.applicantId, { ...dispute, now: parseLagosTime('2026-06-11T12:00:00') });
});

test('the activity report lists the tasks of both end days in local time', async () => {
  expect(await loadRows({ type: 'activity' })).toMatchObject([
    {
      Date: '2026-06-01 00:00:00',
      Task: "'=2+3",
      Member: 'Ọláolú "Ola" Adé, Jr',
      'Task value': '199.9',
      Currency: 'NGN',
    },
    { Date: '2026-06-11 12:00:00', Status: 'Rejected', Disputed: 'Yes' },
    { Date: '2026-06-30 18:00:00', Status: 'Verified', Disputed: 'No' },
  ]);
});

test('the earnings report separates reversed amounts', async () => {
  expect(await loadRows({ type: 'earnings' })).toMatchObject([
    { Status: 'Pending', 'Share (%)': '5', Earned: '9.99', Reversed: '0' },
    { Status: 'Reversed', Earned: '0', Reversed: '20' },
    { Date: '2026-06-30 18:00:00', Earned: '10' },
  ]);
});

test('the performance report has one row per member, by name', async () => {
  expect(await loadRows({ type: 'performance' })).toMatchObject([
    { Member: 'Bisi Ojo', Role: 'Agent', Disputes: '1', 'Completion (%)': '50', Earned: '10' },
    { Role: 'Rider', 'Jobs completed': '1', 'Average rating': '4', Reliability: '' },
  ]);
});

test.each([
  ['2026-06-01', '2026-06-30'],
  ['2026-05-31', '2026-07-01'],
  ['2026-06-02', '2026-07-31'],
  ['2026-06-02', '2026-06-30'],
])('the earned totals from %s to %s equal the period totals', async (from, to) => {
  const expected = (await listRecords('periodTotals', managerId))
    .filter(({ scope, period }) => scope === 'cluster' && period === 'day')
    .filter(({ startDate }) => startDate >= from && startDate <= to)
    .reduce((sum, total) => sum + total.earnedAmount, 0);

  expect(sumColumn(await loadRows({ type: 'earnings', from, to }), 'Earned')).toBe(expected);
  expect(sumColumn(await loadRows({ type: 'performance', from, to }), 'Earned')).toBe(expected);
});

test('the statement runs from the opening to the closing available balance', async () => {
  const ownerId = await createFundedManager();
  const txns = [
    ['2026-05-20', { type: 'bond_topup', amount: 5_000_000 }],
    ['2026-05-21', { type: 'earning_credit', amount: 300_000 }],
    ['2026-05-22', { type: 'withdrawal', amount: -200_000, status: 'failed' }],
    ['2026-06-02', { type: 'reversal', amount: -25_000 }],
    ['2026-06-03', { type: 'penalty', amount: -70_000 }],
    ['2026-06-04', { type: 'withdrawal', amount: -150_000, status: 'failed' }],
    ['2026-06-05', { type: 'withdrawal', amount: -100_000, status: 'pending' }],
    ['2026-07-01', { type: 'earning_credit', amount: 900 }],
  ];
  const batch = firestore.batch();
  for (const [date, fields] of txns) {
    createWalletTxn(batch, { managerId: ownerId, ...fields }, parseLagosTime(`${date}T12:00:00`));
  }
  await batch.commit();

  const rows = await loadRows({ type: 'statement' }, ownerId);

  expect(rows.map((row) => [row.Type, row.Amount, row['Available balance']])).toEqual([
    ['Opening balance', '', '3000'],
    ['Reversal', '-250', '2750'],
    ['Penalty', '-700', '2750'],
    ['Withdrawal', '-1500', '2750'],
    ['Withdrawal', '-1000', '1750'],
    ['Closing balance', '', '1750'],
  ]);
});

test("the statement states a failure's cause in words", async () => {
  const ownerId = await createFundedManager();
  const fields = {
    type: 'withdrawal',
    amount: -1000,
    status: 'failed',
    reason: 'payment_declined',
  };
  const batch = firestore.batch();
  createWalletTxn(batch, { managerId: ownerId, ...fields }, parseLagosTime('2026-06-04T12:00:00'));
  await batch.commit();

  const [, row] = await loadRows({ type: 'statement' }, ownerId);

  expect(row).toMatchObject({ Reason: 'The payment was declined' });
});

test.each(['activity', 'performance', 'earnings', 'statement'])(
  'an empty range gives a ready %s report with rowCount=0',
  async (type) => {
    const report = await createBuiltReport(managerId, {
      type,
      from: '2025-01-01',
      to: '2025-01-31',
    });

    expect(report).toMatchObject({ status: 'ready', rowCount: 0, expectedRowCount: 0 });
  },
);

test("the file name, headers and values are in the manager's language", async () => {
  const ownerId = await createFundedManager();
  const now = parseLagosTime('2026-06-05T12:00:00');
  const { applicantId } = await createActiveMember(ownerId, { now });
  await createVerifiedTask(applicantId, { value: 1250, now });
  await collections.managers.doc(ownerId).update({ language: 'fr' });

  const report = await createBuiltReport(ownerId);

  expect(report.fileName).toBe('vouchline-activite-2026-06-01-2026-06-30.csv');
  expect(await readReportRows(report, { delimiter: ';' })).toMatchObject([
    { Statut: 'Vérifiée', 'Valeur de la tâche': '12,5' },
  ]);
});
