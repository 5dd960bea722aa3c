import {
  codeRedeemedSchema,
  findRedemptionViolation,
  maskIdNumber,
  REQUEST_EXPIRY_DAYS,
} from '@vouchline/domain/requests';
import { parsePhoneNumber } from '@vouchline/domain/signIn';
import { addHours } from 'date-fns';
import { FieldValue } from 'firebase-admin/firestore';
import { parsePlatformFilePath } from '../files/platformFilePath.js';
import { recordActivity } from '../lib/activity.js';
import { collections } from '../lib/collections.js';
import { findDocument, loadDocument } from '../lib/documents.js';
import { InvalidArgumentError, PreconditionError } from '../lib/errors.js';
import { incrementClusterCounters, loadCluster } from '../managers/cluster.js';
import { applicants, findApplicant } from '../members/applicants.js';
import { buildRequestActivity } from './pendingRequest.js';

async function loadRedemption(transaction, data) {
  const code = await loadDocument(transaction, collections.codes.doc(data.code));
  const { manager, config } = await loadCluster(transaction, code.managerId);
  const applicant = await findApplicant(transaction, data.applicantId);

  const findById = (collection, id) => (id ? findDocument(transaction, collection.doc(id)) : null);
  const latestRequest = await findById(collections.requests, applicant?.requestId);
  const latestMember = await findById(collections.members, applicant?.memberId);
  return { code, manager, config, applicant, latestRequest, latestMember };
}

function parseFileField(data, field) {
  const path = parsePlatformFilePath(data[field]);
  if (!path) throw new InvalidArgumentError(`data.${field}`, 'url_not_platform_file');
  return path;
}

/** Returns the KYC fields to store, which exclude the full ID number. */
function parseKycFields(data, config, now) {
  if (new Date(data.dob) > now) throw new InvalidArgumentError('data.dob', 'date_in_future');

  const phone = data.phone ? parsePhoneNumber(data.phone, config.defaultCountry) : null;
  if (data.phone && !phone) throw new InvalidArgumentError('data.phone', 'phone_invalid');

  return {
    legalName: data.legalName,
    phone,
    idType: data.idType,
    idNumberMasked: maskIdNumber(data.idNumber),
    dob: data.dob,
    idImageUrl: parseFileField(data, 'idImageUrl'),
    selfieUrl: parseFileField(data, 'selfieUrl'),
  };
}

function createRequest(transaction, { code, applicantId, kycFields }, now) {
  const reference = collections.requests.doc();
  const fields = {
    managerId: code.managerId,
    codeId: code.id,
    applicantId,
    role: code.role,
    ...kycFields,
    kycResult: 'pending',
    kycCheckedAt: null,
    status: 'pending',
    declineReason: null,
    memberId: null,
    submittedAt: now,
    expiresAt: addHours(now, REQUEST_EXPIRY_DAYS * 24),
    decidedAt: null,
    kycErasureAt: null,
  };
  transaction.create(reference, fields);
  incrementClusterCounters(transaction, code.managerId, { pendingRequestCount: 1 });
  return { ...fields, id: reference.id };
}

function consumeCodeUse(transaction, code) {
  const uses = code.uses + 1;
  const status = uses >= code.maxUses ? 'exhausted' : 'active';
  transaction.update(collections.codes.doc(code.id), { uses, status });
}

function linkApplicant(transaction, applicant, request) {
  const fields = {
    ...(applicant ? {} : { activePeriods: [] }),
    requestId: request.id,
    memberId: null,
    managerIds: FieldValue.arrayUnion(request.managerId),
  };
  transaction.set(applicants.doc(request.applicantId), fields, { merge: true });
}

async function redeemCode({ transaction, data, now }) {
  const redemption = await loadRedemption(transaction, data);
  const { code, config, applicant } = redemption;
  const kycFields = parseKycFields(data, config, now);

  const violation = findRedemptionViolation(redemption, now);
  if (violation) throw new PreconditionError(violation, { code: code.id });

  const { applicantId } = data;
  const request = createRequest(transaction, { code, applicantId, kycFields }, now);
  consumeCodeUse(transaction, code);
  linkApplicant(transaction, applicant, request);
  const activity = buildRequestActivity(request, 'request_received', { code: code.id });
  recordActivity(transaction, activity, now);
  return { requestId: request.id };
}

export const codeRedeemedHandler = { schema: codeRedeemedSchema, transact: redeemCode };
