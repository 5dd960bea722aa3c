import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { callAction, readRecord } from '../../../dev/server.js';
import { buildReport } from '../../../functions/reports/buildReport.js';
import { createReportAction } from '../../../functions/reports/createReport.js';
import { readReportContent } from '../../../functions/reports/reportChunks.js';

/** The default is the activity report of June 2026. */
export async function queueReport(managerId, { now, ...overrides } = {}) {
  const input = { type: 'activity', from: '2026-06-01', to: '2026-06-30', ...overrides };
  const { reportId } = await callAction(createReportAction, managerId, input, now);
  return reportId;
}

/** Queues and builds a report, and returns its record. */
export async function createBuiltReport(managerId, overrides) {
  const reportId = await queueReport(managerId, overrides);
  await buildReport(reportId, new Date());
  return readRecord('reports', reportId);
}

/** Returns the rows as objects keyed by column header. */
export async function readReportRows(report, { delimiter = ',' } = {}) {
  const csv = gunzipSync(await readReportContent(report));
  return parse(csv, { bom: true, columns: true, delimiter });
}
