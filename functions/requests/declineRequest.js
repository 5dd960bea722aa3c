import { declineRequestSchema } from '@vouchline/domain/requests';
import { closeRequest, loadPendingRequest } from './pendingRequest.js';

async function declineRequest({ transaction, managerId, input: { requestId, reason }, now }) {
  const request = await loadPendingRequest(transaction, { managerId, requestId }, now);
  closeRequest(transaction, request, { status: 'declined', reason }, now);
}

export const declineRequestAction = {
  name: 'declineRequest',
  schema: declineRequestSchema,
  transact: declineRequest,
};
