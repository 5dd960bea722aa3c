import { kycCompletedSchema } from '@vouchline/domain/requests';
import { recordActivity } from '../lib/activity.js';
import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { assertRequestPending, buildRequestActivity } from './pendingRequest.js';

// Breaks a tie between equal timestamps, so that the delivery order never decides the result.
const RESULT_RANKS = { pending: 0, verified: 1, failed: 2 };

function isSuperseded(request, result, timestamp) {
  if (!request.kycCheckedAt) return false;
  const ageDifference = timestamp - request.kycCheckedAt;
  return (ageDifference || RESULT_RANKS[result] - RESULT_RANKS[request.kycResult]) < 0;
}

async function completeKyc({ transaction, data: { requestId, result }, timestamp, now }) {
  const reference = collections.requests.doc(requestId);
  const request = await loadDocument(transaction, reference);
  assertRequestPending(request, now);
  if (isSuperseded(request, result, timestamp)) return;

  transaction.update(reference, { kycResult: result, kycCheckedAt: timestamp });
  if (result !== request.kycResult && result !== 'pending') {
    recordActivity(transaction, buildRequestActivity(request, `kyc_${result}`), now);
  }
}

export const kycCompletedHandler = { schema: kycCompletedSchema, transact: completeKyc };
