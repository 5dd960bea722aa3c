import { listRecords } from '../../../dev/server.js';
import { firestore } from '../../../functions/lib/firebase.js';

async function listDocuments(collection) {
  const references = await collection.listDocuments();
  if (references.length === 0) return [];

  const snapshots = await firestore.getAll(...references);
  return snapshots.map((snapshot) => ({ path: snapshot.ref.path, data: snapshot.data() }));
}

/** Returns the path and data of every document in every collection, one JSON line each. */
export async function dumpDatabase() {
  const documents = await Promise.all((await firestore.listCollections()).map(listDocuments));
  return documents
    .flat()
    .map((document) => JSON.stringify(document))
    .join('\n');
}

/** Returns the manager's undelivered platform events, `{ type, timestamp, data }`. */
export async function listOutboxEvents(managerId) {
  return (await listRecords('outbox', managerId)).map(({ body }) => JSON.parse(body));
}
