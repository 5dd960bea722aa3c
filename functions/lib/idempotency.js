import { addDays } from 'date-fns';
import { findDocument } from './documents.js';
import { InvalidArgumentError } from './errors.js';
import { firestore } from './firebase.js';
import { computeHash, computeHmac } from './hashing.js';

const RETENTION_DAYS = 7;

export const idempotencyKeys = firestore.collection('idempotencyKeys');

/** Runs `transact` once per `idempotencyKey`; a replay returns the stored result. */
export function runIdempotentTransaction({ managerId, idempotencyKey, call, now }, transact) {
  const reference = idempotencyKeys.doc(computeHash(`${managerId}:${idempotencyKey}`));
  // The key is never stored, so a short input such as an account number cannot be brute-forced.
  const callHash = computeHmac(idempotencyKey, JSON.stringify(call));

  return firestore.runTransaction(async (transaction) => {
    const previous = await findDocument(transaction, reference);
    if (previous && previous.callHash !== callHash) {
      throw new InvalidArgumentError('idempotencyKey', 'idempotency_key_reused');
    }
    if (previous) return previous.result;

    const result = (await transact(transaction)) ?? {};
    const deleteAt = addDays(now, RETENTION_DAYS);
    transaction.create(reference, { managerId, callHash, result, deleteAt });
    return result;
  });
}
