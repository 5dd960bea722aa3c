import { createCallable } from '../lib/callable.js';
import { createScheduledJob } from '../lib/scheduledJob.js';
import { createClusterCodeAction } from './createClusterCode.js';
import { expireCodes } from './expireCodes.js';
import { revokeClusterCodeAction } from './revokeClusterCode.js';

export const createClusterCode = createCallable(createClusterCodeAction);
export const revokeClusterCode = createCallable(revokeClusterCodeAction);
export const expireCodesJob = createScheduledJob({ schedule: 'every 60 minutes' }, expireCodes);
