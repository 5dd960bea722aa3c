import { toRecord } from '@vouchline/domain/timestamps';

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

/** Yields `mapRecord(record)` for each result, without holding the results in memory. */
export async function* streamRecords(query, mapRecord) {
  for await (const snapshot of query.stream()) yield mapRecord(toRecord(snapshot));
}
