import { z } from 'zod';
import { MAX_AMOUNT } from './money.js';

// A schema message is an error code; the app translates it as `errors.<code>`.

export const TEXT_LIMITS = { minReasonLength: 10, maxReasonLength: 300, maxNameLength: 60 };

export const ROLES = ['agent', 'rider'];

export const roleSchema = z.enum(ROLES);

/** An id that is valid as one Firestore path segment; ids that start with "__" are reserved. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.:@-]{0,127}$/, 'id_invalid');

export const amountSchema = z
  .int('amount_not_integer')
  .positive('amount_not_positive')
  .max(MAX_AMOUNT, 'amount_above_maximum');

/** The minimum refuses the zero value of an unset time, such as 0001-01-01 or 1970-01-01. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date('2000-01-01'), 'time_too_early'));

export function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export const normalizedTextSchema = z.string().overwrite(normalizeText);

export const reasonSchema = normalizedTextSchema
  .min(TEXT_LIMITS.minReasonLength, 'reason_too_short')
  .max(TEXT_LIMITS.maxReasonLength, 'reason_too_long');

export const emptySchema = z.object({});
