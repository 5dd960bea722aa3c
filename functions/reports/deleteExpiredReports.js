import { collections } from '../lib/collections.js';
import { firestore } from '../lib/firebase.js';
import { processRecords } from '../lib/pagination.js';
import { reportChunks } from './reportChunks.js';

async function deleteReport({ id }) {
  const chunks = await reportChunks.where('reportId', '==', id).select().get();
  const batch = firestore.batch();
  for (const chunk of chunks.docs) batch.delete(chunk.ref);
  await batch.delete(collections.reports.doc(id)).commit();
}

export function deleteExpiredReports({ now }) {
  const query = collections.reports.where('expiresAt', '<=', now).orderBy('expiresAt');
  return processRecords(query, deleteReport);
}
