import { createCallable } from '../lib/callable.js';
import { PLATFORM_API_TOKEN } from '../lib/params.js';
import { createScheduledJob } from '../lib/scheduledJob.js';
import { reconcilePayments } from '../payments/reconcilePayments.js';
import { linkPayoutAccountAction } from './linkPayoutAccount.js';
import { requestWithdrawalAction } from './requestWithdrawal.js';

export const linkPayoutAccount = createCallable(linkPayoutAccountAction);
export const requestWithdrawal = createCallable(requestWithdrawalAction);

export const reconcilePaymentsJob = createScheduledJob(
  { schedule: 'every 5 minutes', secrets: [PLATFORM_API_TOKEN] },
  reconcilePayments,
);
