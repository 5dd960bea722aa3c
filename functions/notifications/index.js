import { toRecord } from '@vouchline/domain/timestamps';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { createScheduledJob } from '../lib/scheduledJob.js';
import { checkPushReceipts } from './checkPushReceipts.js';
import { clearEarlierRegistrations } from './pushTokens.js';
import { sendPush } from './sendPush.js';

export const onActivityEventCreated = onDocumentCreated(
  { document: 'activityEvents/{eventId}', retry: true },
  (event) => sendPush(toRecord(event.data), new Date()),
);

export const onDeviceWritten = onDocumentWritten(
  { document: 'devices/{deviceId}', retry: true },
  (event) => clearEarlierRegistrations(event.data.after),
);

export const checkPushReceiptsJob = createScheduledJob(
  { schedule: 'every 15 minutes' },
  checkPushReceipts,
);
