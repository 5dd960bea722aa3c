import { dateTimeSchema } from '@vouchline/domain/fields';
import { addDays } from 'date-fns';
import { z } from 'zod';
import { findDocument } from '../lib/documents.js';
import {
  InvalidArgumentError,
  NotFoundError,
  parseInput,
  PreconditionError,
} from '../lib/errors.js';
import { firestore } from '../lib/firebase.js';
import { computeHash } from '../lib/hashing.js';
import { EVENT_HANDLERS } from './eventHandlers.js';
import { assertTimeNotInFuture } from './eventTime.js';

const RETENTION_DAYS = 30;

const processedEvents = firestore.collection('processedEvents');

const eventSchema = z.discriminatedUnion(
  'type',
  Object.entries(EVENT_HANDLERS).map(([type, { schema }]) =>
    z.object({ type: z.literal(type), timestamp: dateTimeSchema, data: schema }),
  ),
);

/**
 * Stores the reply of `transact` with its writes. A repeated `eventId` fails the whole transaction
 * at `create` and gets the stored reply, so that a new event costs no read for deduplication.
 */
async function replyOnce(eventId, now, transact) {
  const reference = processedEvents.doc(computeHash(eventId));
  try {
    return await firestore.runTransaction(async (transaction) => {
      const reply = await transact(transaction);
      transaction.create(reference, { reply, deleteAt: addDays(now, RETENTION_DAYS) });
      return reply;
    });
  } catch (error) {
    const processedEvent = await findDocument(firestore, reference);
    if (!processedEvent) throw error;
    return processedEvent.reply;
  }
}

async function applyEvent(eventId, { type, timestamp, data }, now) {
  assertTimeNotInFuture('timestamp', timestamp, now);
  const handler = EVENT_HANDLERS[type];
  const context = { data, timestamp, now };

  const reply = await replyOnce(eventId, now, async (transaction) => {
    const result = await handler.transact({ ...context, transaction });
    return { status: 200, body: result ?? {} };
  });
  if (reply.status !== 200 || !handler.afterCommit) return reply;

  const body = await handler.afterCommit({ ...context, result: reply.body });
  return { ...reply, body: body ?? reply.body };
}

/** Applies an authenticated event once and returns the HTTP reply `{ status, body }`. */
export async function processPlatformEvent({ eventId, payload, now }) {
  try {
    return await applyEvent(eventId, parseInput(eventSchema, payload), now);
  } catch (error) {
    if (error instanceof InvalidArgumentError) return { status: 400, body: error.details };
    if (!(error instanceof NotFoundError || error instanceof PreconditionError)) throw error;

    // A refusal is stored too, so that a replay cannot succeed after the state has changed.
    const status = error instanceof NotFoundError ? 404 : 409;
    return replyOnce(eventId, now, () => ({ status, body: { reason: error.details.reason } }));
  }
}
