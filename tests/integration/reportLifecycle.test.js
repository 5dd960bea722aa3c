import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { addDays, addMinutes, subMinutes } from 'date-fns';
import express from 'express';
import { LOOPBACK_HOST } from '../../dev/environment.js';
import { callAction, listRecords, readRecord } from '../../dev/server.js';
import { collections } from '../../functions/lib/collections.js';
import { firestore } from '../../functions/lib/firebase.js';
import { buildReport } from '../../functions/reports/buildReport.js';
import { deleteExpiredReports } from '../../functions/reports/deleteExpiredReports.js';
import { failOverdueReports } from '../../functions/reports/failOverdueReports.js';
import { getReportUrlAction } from '../../functions/reports/getReportUrl.js';
import { serveReport } from '../../functions/reports/serveReport.js';
import { expectLog } from './support/logs.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createBuiltReport, queueReport, readReportRows } from './support/reports.js';

let managerId, server;

beforeAll(async () => {
  await configurePlatform();
  server = express().get('/downloadReport', serveReport).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  process.env.FUNCTIONS_BASE_URL = `http://${LOOPBACK_HOST}:${server.address().port}`;
});
afterAll(() => once(server.close(), 'close'));
beforeEach(async () => {
  managerId = await createFundedManager();
});

function getUrl(reportId, now) {
  return callAction(getReportUrlAction, managerId, { reportId }, now);
}

function buildStoredTask(overrides) {
  const time = new Date('2026-06-10T09:00:00Z');
  const task = { managerId, status: 'verified', value: 100, isDisputed: false };
  return { ...task, statusChangedAt: time, assignedAt: time, ...overrides };
}

test.each([
  ['2026-06-02', '2026-06-01', 'report_range_reversed'],
  ['2026-01-01', '2027-01-02', 'report_range_too_long'],
])('refuses the range %s to %s', async (from, to, reason) => {
  await expect(queueReport(managerId, { from, to })).rejects.toMatchObject({ details: { reason } });
  expect(await listRecords('reports', managerId)).toEqual([]);
});

test('a signed link serves the CSV compressed, with a BOM and its file name', async () => {
  const { url, fileName } = await getUrl((await createBuiltReport(managerId)).id);

  const response = await fetch(url);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-encoding': 'gzip',
    'content-disposition': expect.stringMatching(`^attachment; filename="?${fileName}"?$`),
  });
  expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(/^\uFEFFDate,Task ID,/);
});

test('an expired link is refused', async () => {
  const { url } = await getUrl((await createBuiltReport(managerId)).id, subMinutes(new Date(), 6));

  expect((await fetch(url)).status).toBe(403);
});

test("another manager's report is not found", async () => {
  const report = await createBuiltReport(await createFundedManager());

  await expect(getUrl(report.id)).rejects.toMatchObject({ code: 'not-found' });
});

test('a queued report has no link', async () => {
  await expect(getUrl(await queueReport(managerId))).rejects.toMatchObject({
    details: { reason: 'report_not_ready' },
  });
});

test('a report that exceeds one document is complete', async () => {
  const batch = firestore.batch();
  for (let index = 0; index < 501; index += 1) {
    const title = randomBytes(2000).toString('base64');
    batch.create(collections.tasks.doc(), buildStoredTask({ title }));
  }
  await batch.commit();

  const report = await createBuiltReport(managerId);

  expect(report).toMatchObject({ rowCount: 501, expectedRowCount: 501, chunkCount: 2 });
  expect(await readReportRows(report)).toHaveLength(501);
});

test('a repeated trigger does not rebuild a report', async () => {
  const report = await createBuiltReport(managerId);
  await collections.tasks.add(buildStoredTask());

  await buildReport(report.id, new Date());

  expect(await readRecord('reports', report.id)).toEqual(report);
});

test('an error during the build fails the report', async () => {
  expectLog(/build failed/);
  await collections.tasks.add(buildStoredTask({ assignedAt: 'not a timestamp' }));

  expect(await createBuiltReport(managerId)).toMatchObject({ status: 'failed' });
});

test('a report that is still queued after 10 minutes fails', async () => {
  const now = new Date();
  const overdueId = await queueReport(managerId, { now });
  const recentId = await queueReport(managerId, { now: addMinutes(now, 1) });

  await failOverdueReports({ now: addMinutes(now, 10) });

  expect(await readRecord('reports', overdueId)).toMatchObject({ status: 'failed' });
  expect(await readRecord('reports', recentId)).toMatchObject({ status: 'queued' });
});

test('a report has no link after 7 days, before any job has run', async () => {
  const report = await createBuiltReport(managerId);

  await expect(getUrl(report.id, report.expiresAt)).rejects.toMatchObject({
    details: { reason: 'report_expired' },
  });
});

test('the job deletes only expired reports, with their content', async () => {
  const expiredReport = await createBuiltReport(managerId);
  const { id } = await createBuiltReport(managerId, { now: addDays(new Date(), 1) });

  await deleteExpiredReports({ now: expiredReport.expiresAt });

  expect(await listRecords('reports', managerId)).toMatchObject([{ id }]);
  expect(await listRecords('reportChunks', managerId)).toMatchObject([{ reportId: id }]);
});
