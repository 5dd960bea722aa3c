import { toRecord } from '@vouchline/domain/timestamps';
import { logger } from 'firebase-functions';
import pMap from 'p-map';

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

/**
 * Processes every record, in order unless `concurrency` is above 1. One failure does not block the
 * rest; it is thrown at the end.
 */
export async function processRecords(query, processRecord, { concurrency = 1 } = {}) {
  const errors = [];
  async function processOrCollectError(record) {
    try {
      await processRecord(record);
    } catch (error) {
      logger.error(`processing failed for record id=${record.id}`, error);
      errors.push(error);
    }
  }

  for await (const records of iteratePages(query)) {
    await pMap(records, processOrCollectError, { concurrency });
  }
  if (errors.length > 0) throw new AggregateError(errors, `failedRecordCount=${errors.length}`);
}
