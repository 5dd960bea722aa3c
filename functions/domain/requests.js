import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { getMemberLimit } from './capacity.js';
import { findCodeCreationViolation, findCodeViolation, normalizeCode } from './codes.js';
import { idSchema, normalizedTextSchema, reasonSchema } from './fields.js';
import { findVouchingViolation } from './members.js';
import { phoneTextSchema } from './signIn.js';

export const REQUEST_EXPIRY_DAYS = 14;
export const KYC_RETENTION_DAYS = 90;

const EXPIRY_WARNING_DAYS = 3;
const MAX_VISIBLE_ID_LENGTH = 4;

const fileUrlSchema = z.string().trim().max(2048);

export const requestIdSchema = z.object({ requestId: idSchema });

export const declineRequestSchema = requestIdSchema.extend({ reason: reasonSchema });

export const kycCompletedSchema = requestIdSchema.extend({
  result: z.enum(['pending', 'verified', 'failed']),
});

function removeSeparators(idNumber) {
  return idNumber.replace(/[^\p{L}\p{N}]/gu, '');
}

export const codeRedeemedSchema = z.object({
  code: z.string().overwrite(normalizeCode).pipe(idSchema),
  applicantId: idSchema,
  legalName: normalizedTextSchema.min(1, 'name_required').max(120, 'name_too_long'),
  idType: z.enum(['national_id', 'passport', 'driver_licence']),
  idNumber: z.string().overwrite(removeSeparators).min(4).max(64),
  dob: z.iso.date().refine((date) => date >= '1900-01-01', 'date_too_early'),
  idImageUrl: fileUrlSchema,
  selfieUrl: fileUrlSchema,
  phone: phoneTextSchema.nullish(),
});

/** Keeps the last four characters, and at most half of a short number. */
export function maskIdNumber(idNumber) {
  const characters = removeSeparators(idNumber).toUpperCase();
  const visibleLength = Math.min(MAX_VISIBLE_ID_LENGTH, Math.floor(characters.length / 2));
  return `•••• ${characters.slice(characters.length - visibleLength)}`;
}

/** Returns the status at `now`, which can be `expired` before the scheduled job stores it. */
export function getRequestStatus(request, now) {
  return request.status === 'pending' && now >= request.expiresAt ? 'expired' : request.status;
}

export function isRequestExpiringSoon(request, now) {
  const isPending = getRequestStatus(request, now) === 'pending';
  return isPending && request.expiresAt <= addDays(now, EXPIRY_WARNING_DAYS);
}

/** Returns why the request is no longer pending. This is the only rule for a decline. */
export function findDecisionViolation(request, now) {
  const status = getRequestStatus(request, now);
  if (status === 'pending') return null;
  return status === 'expired' ? 'request_expired' : 'request_already_decided';
}

function findKycViolation({ kycResult }) {
  return kycResult === 'verified' ? null : `kyc_${kycResult}`;
}

export function findApprovalViolation({ manager, bond, config, request }, now) {
  return (
    findDecisionViolation(request, now) ??
    findKycViolation(request) ??
    findVouchingViolation({ manager, bond }, getMemberLimit(bond, config))
  );
}

function findApplicantViolation({ manager, applicant, latestRequest, latestMember }, now) {
  if (latestMember && latestMember.status !== 'removed') return 'applicant_already_member';
  if (latestRequest && getRequestStatus(latestRequest, now) === 'pending') {
    return 'applicant_request_pending';
  }
  // Removal is the only way to leave a cluster, so an earlier period in this one implies it.
  const isRemoved = applicant?.activePeriods.some(({ managerId }) => managerId === manager.id);
  return isRemoved ? 'applicant_removed_from_cluster' : null;
}

/** `applicant`, `latestRequest` and `latestMember` are null for a first-time applicant. */
export function findRedemptionViolation(redemption, now) {
  const clusterViolation = findCodeCreationViolation(redemption.manager) && 'cluster_closed';
  return (
    findCodeViolation(redemption.code, now) ??
    clusterViolation ??
    findApplicantViolation(redemption, now)
  );
}
