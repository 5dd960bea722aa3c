import { findDecisionViolation, KYC_RETENTION_DAYS } from '@vouchline/domain/requests';
import { addHours } from 'date-fns';
import { recordActivity } from '../lib/activity.js';
import { collections } from '../lib/collections.js';
import { loadOwnedDocument } from '../lib/documents.js';
import { PreconditionError } from '../lib/errors.js';
import { incrementClusterCounters } from '../managers/cluster.js';
import { enqueuePlatformEvent } from '../platform/outbox.js';

export function assertRequestPending(request, now) {
  const violation = findDecisionViolation(request, now);
  if (violation) throw new PreconditionError(violation, { requestId: request.id });
}

export async function loadPendingRequest(reader, { managerId, requestId }, now) {
  const request = await loadOwnedDocument(reader, collections.requests.doc(requestId), managerId);
  assertRequestPending(request, now);
  return request;
}

export function buildRequestActivity(request, type, params) {
  return {
    managerId: request.managerId,
    type,
    params: { name: request.legalName, role: request.role, ...params },
    target: { type: 'request', id: request.id },
  };
}

/** Moves a pending request to `approved`, `declined` or `expired`, and tells the platform. */
export function closeRequest(transaction, request, outcome, now) {
  const { id: requestId, managerId, applicantId } = request;
  const { status, reason = null, memberId = null, decidedAt = now } = outcome;

  transaction.update(collections.requests.doc(requestId), {
    status,
    declineReason: reason,
    memberId,
    decidedAt,
    kycErasureAt: status === 'approved' ? null : addHours(decidedAt, KYC_RETENTION_DAYS * 24),
  });
  incrementClusterCounters(transaction, managerId, { pendingRequestCount: -1 });

  const activity = buildRequestActivity(request, `request_${status}`, reason && { reason });
  recordActivity(transaction, { ...activity, memberId }, now);
  const data = { requestId, applicantId, status, reason };
  enqueuePlatformEvent(transaction, { managerId, type: 'request.decided', data }, now);
}
