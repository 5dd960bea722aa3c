import { toRecord } from '@vouchline/domain/timestamps';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { PLATFORM_API_TOKEN, PLATFORM_WEBHOOK_SECRET } from '../lib/params.js';
import { createScheduledJob } from '../lib/scheduledJob.js';
import { deliverOutboxEntry, retryOutbox } from './outbox.js';
import { receiveEvent } from './receiveEvent.js';

const OUTBOX_SECRETS = [PLATFORM_API_TOKEN, PLATFORM_WEBHOOK_SECRET];

export const receivePlatformEvent = onRequest({ secrets: [PLATFORM_WEBHOOK_SECRET] }, receiveEvent);

export const onOutboxEntryCreated = onDocumentCreated(
  { document: 'outbox/{entryId}', secrets: OUTBOX_SECRETS },
  (event) => deliverOutboxEntry(toRecord(event.data), new Date()),
);

export const retryOutboxJob = createScheduledJob(
  { schedule: 'every 1 minutes', secrets: OUTBOX_SECRETS },
  retryOutbox,
);
