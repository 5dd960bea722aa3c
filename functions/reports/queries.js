/** Selects the manager's documents whose `timeField` is in the report's range, oldest first. */
export function buildRangeQuery(collection, timeField, { managerId, startTime, endTime }) {
  return collection
    .where('managerId', '==', managerId)
    .where(timeField, '>=', startTime)
    .where(timeField, '<', endTime)
    .orderBy(timeField);
}

export async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

/**
 * Yields `mapDocument(data, id)` for each result, without holding the results in memory. `data`
 * keeps its Firestore timestamps, because copying each document costs a tenth of the build time.
 */
export async function* streamDocuments(query, mapDocument) {
  for await (const snapshot of query.stream()) yield mapDocument(snapshot.data(), snapshot.id);
}
