import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { firestore } from './firebase.js';
import { computeHash } from './hashing.js';

const rateLimits = firestore.collection('rateLimits');

/**
 * Counts one call of `key` in a fixed window and throws above `maxCount`. The increment precedes
 * the read, so concurrent calls cannot exceed the limit and need no transaction.
 */
export async function enforceRateLimit({ key, maxCount, windowSeconds }, now) {
  const windowMs = windowSeconds * 1000;
  const windowIndex = Math.floor(now / windowMs);
  const deleteAt = new Date((windowIndex + 1) * windowMs);
  const reference = rateLimits.doc(computeHash(`${key}:${windowIndex}`));

  await reference.set({ count: FieldValue.increment(1), deleteAt }, { merge: true });
  const count = (await reference.get()).get('count');
  if (count <= maxCount) return;

  throw new HttpsError('resource-exhausted', `count=${count} exceeds maxCount=${maxCount}`, {
    reason: 'rate_limited',
    retryAfterSeconds: Math.ceil((deleteAt - now) / 1000),
  });
}
