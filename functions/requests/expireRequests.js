import { min } from 'date-fns';
import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { processRecords } from '../lib/pagination.js';
import { closeRequest } from './pendingRequest.js';

export function expireRequest(requestId, now) {
  return firestore.runTransaction(async (transaction) => {
    const request = await loadDocument(transaction, collections.requests.doc(requestId));
    if (request.status !== 'pending') return;

    const decidedAt = min([request.expiresAt, now]);
    closeRequest(transaction, request, { status: 'expired', decidedAt }, now);
  });
}

export function expireRequests({ now }) {
  const query = collections.requests
    .where('status', '==', 'pending')
    .where('expiresAt', '<=', now)
    .orderBy('expiresAt');
  return processRecords(query, ({ id }) => expireRequest(id, now));
}
