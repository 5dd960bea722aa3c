import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { processRecords } from '../lib/pagination.js';

function expireCode({ id }) {
  return firestore.runTransaction(async (transaction) => {
    const reference = collections.codes.doc(id);
    const code = await loadDocument(transaction, reference);
    if (code.status === 'active') transaction.update(reference, { status: 'expired' });
  });
}

export function expireCodes({ now }) {
  const query = collections.codes
    .where('status', '==', 'active')
    .where('expiresAt', '<=', now)
    .orderBy('expiresAt');
  return processRecords(query, expireCode);
}
