import { z } from 'zod';
import { idSchema } from './fields.js';
import { addPeriods } from './periods.js';

export const REPORT_TYPES = ['activity', 'performance', 'earnings', 'statement'];

export const MAX_REPORT_DAYS = 366;

const reportDateSchema = z.iso
  .date('date_invalid')
  .refine((date) => date >= '2000-01-01' && date < '3000-01-01', 'date_invalid');

export const createReportSchema = z.object({
  type: z.enum(REPORT_TYPES),
  from: reportDateSchema,
  to: reportDateSchema,
});

export const getReportUrlSchema = z.object({ reportId: idSchema });

/** `from` and `to` are calendar dates, both included. */
export function findReportRangeViolation({ from, to }) {
  if (from > to) return 'report_range_reversed';
  if (to >= addPeriods(from, 'day', MAX_REPORT_DAYS)) return 'report_range_too_long';
  return null;
}

export function findReportDownloadViolation(report, now) {
  if (report.status !== 'ready') return 'report_not_ready';
  if (now >= report.expiresAt) return 'report_expired';
  return null;
}
