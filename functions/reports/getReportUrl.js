import { findReportDownloadViolation, getReportUrlSchema } from '@vouchline/domain/reports';
import { collections } from '../lib/collections.js';
import { loadOwnedDocument } from '../lib/documents.js';
import { PreconditionError } from '../lib/errors.js';
import { firestore } from '../lib/firebase.js';
import { URL_SIGNING_SECRET } from '../lib/params.js';
import { createSignedUrl } from '../lib/signedUrl.js';
import { DOWNLOAD_FUNCTION_NAME } from './serveReport.js';

async function getReportUrl({ managerId, input: { reportId }, now }) {
  const report = await loadOwnedDocument(firestore, collections.reports.doc(reportId), managerId);

  const violation = findReportDownloadViolation(report, now);
  if (violation) throw new PreconditionError(violation, { reportId });

  const url = createSignedUrl(DOWNLOAD_FUNCTION_NAME, { reportId }, now);
  return { url, fileName: report.fileName };
}

export const getReportUrlAction = {
  name: 'getReportUrl',
  schema: getReportUrlSchema,
  secrets: [URL_SIGNING_SECRET],
  handle: getReportUrl,
};
