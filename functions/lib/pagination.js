import { toRecord } from '@vouchline/domain/timestamps';
import { logger } from 'firebase-functions';

const DEFAULT_PAGE_SIZE = 200;

/** Yields the records of `query` one page at a time. */
export async function* iteratePages(query, pageSize = DEFAULT_PAGE_SIZE) {
  let pageQuery = query.limit(pageSize);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs.map(toRecord);
    if (docs.length < pageSize) return;
    pageQuery = query.startAfter(docs.at(-1)).limit(pageSize);
  }
}

/** Processes every record in order. One failure does not block the rest; it is thrown at the end. */
export async function processRecords(query, processRecord) {
  const errors = [];
  for await (const records of iteratePages(query)) {
    for (const record of records) {
      try {
        await processRecord(record);
      } catch (error) {
        logger.error(`processing failed for record id=${record.id}`, error);
        errors.push(error);
      }
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `failedRecordCount=${errors.length}`);
}
