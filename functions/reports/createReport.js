import { createReportSchema, findReportRangeViolation } from '@vouchline/domain/reports';
import { addHours } from 'date-fns';
import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { PreconditionError } from '../lib/errors.js';
import { translate } from '../lib/translate.js';

const RETENTION_DAYS = 7;

async function createReport({ transaction, managerId, input, now }) {
  const { type, from, to } = input;
  const violation = findReportRangeViolation(input);
  if (violation) throw new PreconditionError(violation, { from, to });

  const { language } = await loadDocument(transaction, collections.managers.doc(managerId));
  const reference = collections.reports.doc();
  transaction.create(reference, {
    managerId,
    type,
    from,
    to,
    status: 'queued',
    rowCount: 0,
    expectedRowCount: null,
    chunkCount: null,
    fileName: `vouchline-${translate(language, `reports:fileNames.${type}`)}-${from}-${to}.csv`,
    createdAt: now,
    startedAt: null,
    expiresAt: addHours(now, RETENTION_DAYS * 24),
  });
  return { reportId: reference.id };
}

export const createReportAction = {
  name: 'createReport',
  schema: createReportSchema,
  rateLimit: { maxCount: 20, windowSeconds: 600 },
  transact: createReport,
};
