import { z } from 'zod';
import { idSchema, roleSchema } from './fields.js';

export const CODE_LENGTH = 8;

/** Excludes 0, O, 1, I and L, which are misread. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const CODE_LIMITS = {
  maxUses: { min: 1, max: 50 },
  expiryDays: { min: 1, max: 90 },
};

export const createClusterCodeSchema = z.object({
  role: roleSchema,
  maxUses: z.int().min(CODE_LIMITS.maxUses.min).max(CODE_LIMITS.maxUses.max),
  expiryDays: z.int().min(CODE_LIMITS.expiryDays.min).max(CODE_LIMITS.expiryDays.max),
});

export const revokeClusterCodeSchema = z.object({ codeId: idSchema });

export function normalizeCode(text) {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200b\u2010-\u2015-]/g, '')
    .toUpperCase();
}

export function formatCode(code) {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

/** Returns the status at `now`, which can be `expired` before the scheduled job stores it. */
export function getCodeStatus(code, now) {
  return code.status === 'active' && now >= code.expiresAt ? 'expired' : code.status;
}

export function findCodeCreationViolation(manager) {
  if (manager.status === 'pending_bond') return 'bond_not_funded';
  if (manager.status === 'deletion_requested') return 'deletion_requested';
  return null;
}

/** Returns `code_exhausted`, `code_expired` or `code_revoked` if the code is not active. */
export function findCodeViolation(code, now) {
  const status = getCodeStatus(code, now);
  return status === 'active' ? null : `code_${status}`;
}
