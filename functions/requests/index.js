import { createCallable } from '../lib/callable.js';
import { createScheduledJob } from '../lib/scheduledJob.js';
import { approveRequestAction } from './approveRequest.js';
import { declineRequestAction } from './declineRequest.js';
import { eraseExpiredKycFields } from './eraseExpiredKycFields.js';
import { expireRequests } from './expireRequests.js';
import { getKycImageUrlsAction } from './getKycImageUrls.js';

export const approveRequest = createCallable(approveRequestAction);
export const declineRequest = createCallable(declineRequestAction);
export const getKycImageUrls = createCallable(getKycImageUrlsAction);

export const expireRequestsJob = createScheduledJob(
  { schedule: 'every 15 minutes' },
  expireRequests,
);
export const eraseExpiredKycFieldsJob = createScheduledJob(
  { schedule: 'every 24 hours' },
  eraseExpiredKycFields,
);
