import { createScheduledJob } from '../lib/scheduledJob.js';
import { notifyStalledTasks } from './notifyStalledTasks.js';
import { publishReliability } from './publishReliability.js';
import { refreshDroppingMembers } from './refreshDroppingMembers.js';

export const notifyStalledTasksJob = createScheduledJob(
  { schedule: 'every 5 minutes' },
  notifyStalledTasks,
);

export const publishReliabilityJob = createScheduledJob(
  { schedule: 'every 60 minutes', memory: '512MiB' },
  publishReliability,
);

export const refreshDroppingMembersJob = createScheduledJob(
  { schedule: 'every 24 hours' },
  refreshDroppingMembers,
);
