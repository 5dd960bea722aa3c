import { createCallable } from '../lib/callable.js';
import { createScheduledJob } from '../lib/scheduledJob.js';
import { cancelAccountDeletionAction } from './cancelAccountDeletion.js';
import { eraseDeletedManagers } from './eraseDeletedManagers.js';
import { requestAccountDeletionAction } from './requestAccountDeletion.js';

export const requestAccountDeletion = createCallable(requestAccountDeletionAction);
export const cancelAccountDeletion = createCallable(cancelAccountDeletionAction);
export const eraseDeletedManagersJob = createScheduledJob(
  { schedule: 'every 60 minutes' },
  eraseDeletedManagers,
);
