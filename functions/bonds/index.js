import { createCallable } from '../lib/callable.js';
import { createScheduledJob } from '../lib/scheduledJob.js';
import { cancelBondReleaseAction, requestBondReleaseAction } from './releaseBond.js';
import { startBondCheckoutAction } from './startBondCheckout.js';
import { syncBondCapacity } from './syncBondCapacity.js';

export const startBondCheckout = createCallable(startBondCheckoutAction);
export const requestBondRelease = createCallable(requestBondReleaseAction);
export const cancelBondRelease = createCallable(cancelBondReleaseAction);

// Completes a `config.updated` event that timed out before it reached every bond.
export const syncBondCapacityJob = createScheduledJob(
  { schedule: 'every 15 minutes' },
  syncBondCapacity,
);
