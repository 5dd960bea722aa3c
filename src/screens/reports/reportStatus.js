import { findReportDownloadViolation } from '@vouchline/domain/reports';

/** Refines the stored status `ready` to `expired` or `empty`. */
export function getReportStatus(report, now) {
  if (report.status !== 'ready') return report.status;
  if (findReportDownloadViolation(report, now)) return 'expired';
  // A statement without transactions still states the opening and closing balances.
  return report.rowCount === 0 && report.type !== 'statement' ? 'empty' : 'ready';
}
