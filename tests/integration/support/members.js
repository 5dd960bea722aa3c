import { randomUUID } from 'node:crypto';
import { callAction, sendEvent } from '../../../dev/server.js';
import { createClusterCodeAction } from '../../../functions/codes/createClusterCode.js';
import { approveRequestAction } from '../../../functions/requests/approveRequest.js';

export async function createCode(managerId, { role = 'rider', maxUses = 1, now } = {}) {
  const input = { role, maxUses, expiryDays: 30 };
  const { code } = await callAction(createClusterCodeAction, managerId, input, now);
  return code;
}

/** Sends `code.redeemed` for a new applicant and returns the reply, `{ status, body }`. */
export function redeemCode(code, { now, ...overrides } = {}) {
  const data = {
    code,
    applicantId: randomUUID(),
    legalName: 'Tunde Bakare',
    idType: 'national_id',
    idNumber: '70123454821',
    dob: '1990-03-01',
    idImageUrl: '/files/id.png',
    selfieUrl: '/files/selfie.png',
    phone: '+2348030000177',
    ...overrides,
  };
  return sendEvent('code.redeemed', data, { now });
}

/** `overrides` holds `now`, `role`, `kycResult` (default `verified`) and `code.redeemed` fields. */
export async function createPendingRequest(managerId, overrides = {}) {
  const { now, role, kycResult = 'verified', applicantId = randomUUID(), ...data } = overrides;
  const code = await createCode(managerId, { role, now });

  const { status, body } = await redeemCode(code, { ...data, applicantId, now });
  if (status !== 200) throw new Error(`code.redeemed status=${status} reason=${body.reason}`);

  const { requestId } = body;
  if (kycResult !== 'pending') {
    await sendEvent('kyc.completed', { requestId, result: kycResult }, { now });
  }
  return { requestId, applicantId };
}

export async function createActiveMember(managerId, overrides = {}) {
  const { requestId, applicantId } = await createPendingRequest(managerId, overrides);
  const input = { requestId };
  const { memberId } = await callAction(approveRequestAction, managerId, input, overrides.now);
  return { memberId, applicantId };
}
