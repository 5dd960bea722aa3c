import { subSeconds } from 'date-fns';
import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { processRecords } from '../lib/pagination.js';
import { BUILD_TIMEOUT_SECONDS } from './buildReport.js';

const MAX_QUEUED_SECONDS = BUILD_TIMEOUT_SECONDS + 120;

function failReport({ id }) {
  return firestore.runTransaction(async (transaction) => {
    const reference = collections.reports.doc(id);
    const report = await loadDocument(transaction, reference);
    if (report.status === 'queued') transaction.update(reference, { status: 'failed' });
  });
}

/** Fails the reports whose build crashed or never started, so that the manager can retry. */
export function failOverdueReports({ now }) {
  const query = collections.reports
    .where('status', '==', 'queued')
    .where('createdAt', '<=', subSeconds(now, MAX_QUEUED_SECONDS))
    .orderBy('createdAt');
  return processRecords(query, failReport);
}
