import { createScheduledJob } from '../lib/scheduledJob.js';
import { matureEarnings } from './matureEarnings.js';

export const matureEarningsJob = createScheduledJob(
  { schedule: 'every 10 minutes' },
  matureEarnings,
);
