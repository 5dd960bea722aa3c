import { findReportDownloadViolation } from '@vouchline/domain/reports';
import { collections } from '../lib/collections.js';
import { findDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { verifySignedUrl } from '../lib/signedUrl.js';
import { readReportContent } from './reportChunks.js';

export const DOWNLOAD_FUNCTION_NAME = 'downloadReport';

/** Sends the stored gzip bytes unchanged; the HTTP client decompresses them. */
export async function serveReport(request, response) {
  const now = new Date();
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });

  const claims = verifySignedUrl(DOWNLOAD_FUNCTION_NAME, request.query, now);
  if (!claims) return response.status(403).json({ reason: 'link_invalid' });

  const report = await findDocument(firestore, collections.reports.doc(claims.reportId));
  const violation = report ? findReportDownloadViolation(report, now) : 'not_found';
  if (violation) return response.status(404).json({ reason: violation });

  const content = await readReportContent(report);
  return response.attachment(report.fileName).set('Content-Encoding', 'gzip').send(content);
}
