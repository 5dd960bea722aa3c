import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { addPeriods, getDayStartTime } from '@vouchline/domain/periods';
import { logger } from 'firebase-functions';
import { collections } from '../lib/collections.js';
import { findDocument, loadDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { createCellFormatter, formatCsv } from './csv.js';
import { writeReportContent } from './reportChunks.js';
import { activityReport } from './types/activity.js';
import { earningsReport } from './types/earnings.js';
import { performanceReport } from './types/performance.js';
import { statementReport } from './types/statement.js';

export const BUILD_TIMEOUT_SECONDS = 480;

const BATCH_ROW_COUNT = 500;
const PROGRESS_ROW_COUNT = 10 * BATCH_ROW_COUNT;

/**
 * `openRows(context)` returns `{ countRows, rows }`, where each row has one cell per column.
 * `rowCount` excludes `summaryRowCount` rows, so that it is 0 for an empty range.
 */
const DEFINITIONS = {
  activity: activityReport,
  performance: performanceReport,
  earnings: earningsReport,
  statement: statementReport,
};

/** Returns null if another delivery of the trigger has started the report. */
function claimReport(reference, now) {
  return firestore.runTransaction(async (transaction) => {
    const report = await findDocument(transaction, reference);
    if (report?.status !== 'queued' || report.startedAt) return null;

    transaction.update(reference, { startedAt: now });
    return report;
  });
}

async function loadContext({ managerId, from, to }) {
  const manager = await loadDocument(firestore, collections.managers.doc(managerId));
  const { language, currency, timeZone } = manager;
  const startTime = getDayStartTime(from, timeZone);
  const endTime = getDayStartTime(addPeriods(to, 'day', 1), timeZone);
  const cellFormatter = createCellFormatter(manager);
  return { managerId, from, to, startTime, endTime, language, currency, ...cellFormatter };
}

/** Each write to the gzip stream is asynchronous, so rows are written in batches. */
async function* generateBatches(rows) {
  let batch = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length < BATCH_ROW_COUNT) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function writeReport(reference, report) {
  const signal = AbortSignal.timeout(BUILD_TIMEOUT_SECONDS * 1000);
  const context = await loadContext(report);
  const { language, formatLabel } = context;
  const { columns, summaryRowCount = 0, openRows } = DEFINITIONS[report.type];
  const { countRows, rows } = await openRows(context);

  let rowCount = 0;
  async function* generateCsv() {
    const header = columns.map((column) => formatLabel(`columns.${column}`));
    yield formatCsv([header], { language, hasBom: true });
    for await (const batch of generateBatches(rows)) {
      yield formatCsv(batch, { language });
      rowCount += batch.length;
      if (rowCount % PROGRESS_ROW_COUNT === 0) await reference.update({ rowCount });
    }
  }

  const storeContent = (buffers) => writeReportContent(report, buffers);
  const storeExpectedRowCount = async () =>
    reference.update({ expectedRowCount: await countRows() });
  const [chunkCount] = await Promise.all([
    pipeline(generateCsv, createGzip(), storeContent, { signal }),
    storeExpectedRowCount(),
  ]);
  return { rowCount: rowCount - summaryRowCount, chunkCount };
}

/** Builds a queued report once and marks it `ready` or `failed`. */
export async function buildReport(reportId, now) {
  const reference = collections.reports.doc(reportId);
  const report = await claimReport(reference, now);
  if (!report) return;

  try {
    await reference.update({ ...(await writeReport(reference, report)), status: 'ready' });
  } catch (error) {
    logger.error(`build failed for reportId=${reportId}`, error);
    await reference.update({ status: 'failed' });
  }
}
