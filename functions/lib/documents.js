import { toRecord } from '@vouchline/domain/timestamps';
import { FieldValue } from 'firebase-admin/firestore';
import { NotFoundError } from './errors.js';

// `reader` is a transaction, or `firestore` for a read outside a transaction.

/** Reads documents in one round trip. A missing document is null. */
export async function findDocuments(reader, references) {
  const snapshots = await reader.getAll(...references);
  return snapshots.map(toRecord);
}

export async function findDocument(reader, reference) {
  const [record] = await findDocuments(reader, [reference]);
  return record;
}

export async function loadDocuments(reader, references) {
  const records = await findDocuments(reader, references);
  const missingIndex = records.indexOf(null);
  if (missingIndex >= 0) throw new NotFoundError(references[missingIndex].path);
  return records;
}

export async function loadDocument(reader, reference) {
  const [record] = await loadDocuments(reader, [reference]);
  return record;
}

export async function loadOwnedDocument(reader, reference, managerId) {
  const record = await loadDocument(reader, reference);
  if (record.managerId !== managerId) throw new NotFoundError(reference.path);
  return record;
}

/** Maps `{ field: delta }` to increments, which need no read and so do not contend. */
export function toIncrements(deltas) {
  return Object.fromEntries(
    Object.entries(deltas).map(([field, delta]) => [field, FieldValue.increment(delta)]),
  );
}
