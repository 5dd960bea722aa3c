// Builds clusters in the running local stack through the real server code. Every function takes a
// `now`, which may be in the past, and throws if the server refuses the step.
import '../loadEnvironment.js';
import { randomUUID } from 'node:crypto';
import { createClusterCodeAction } from '../../functions/codes/createClusterCode.js';
import { collections } from '../../functions/lib/collections.js';
import { auth } from '../../functions/lib/firebase.js';
import { createManagerAction } from '../../functions/managers/createManager.js';
import { approveRequestAction } from '../../functions/requests/approveRequest.js';
import { PLATFORM_CONFIG } from '../environment.js';
import { buildRedemption } from '../platform-simulator/applicants.js';
import { callAction } from '../server.js';
import { applyEvent } from './applyEvent.js';
import { fundBond } from './payments.js';

/** Creates a manager with a confirmed email and no bond. Returns `{ managerId, email, password }`. */
export async function createManager({ now, ...login } = {}) {
  const {
    managerId = randomUUID(),
    email = `${managerId}@example.com`,
    password = randomUUID(),
    displayName = 'Amaka Obi',
    phone: phoneNumber,
  } = login;
  await auth.createUser({ uid: managerId, email, emailVerified: true, password, phoneNumber });
  await callAction(createManagerAction, managerId, {}, now);
  // The app writes the name directly; there is no action for it.
  await collections.managers.doc(managerId).update({ displayName });
  return { managerId, email, password };
}

export async function createFundedManager(options = {}) {
  const { bondAmount = PLATFORM_CONFIG.minimumBond, now } = options;
  const login = await createManager(options);
  await fundBond(login.managerId, { amount: bondAmount, now });
  return login;
}

export async function createCode(managerId, { now, ...fields } = {}) {
  const input = { role: 'rider', maxUses: 1, expiryDays: 30, ...fields };
  return (await callAction(createClusterCodeAction, managerId, input, now)).code;
}

/**
 * Adds a pending request and returns `{ requestId, applicantId }`. `options` holds `role` or an
 * existing `code`, `kycResult`, and any field of `code.redeemed`, such as `legalName`.
 */
export async function addRequest(managerId, options = {}) {
  const { now, role = 'rider', kycResult = 'verified', ...applicant } = options;
  const code = applicant.code ?? (await createCode(managerId, { role, now }));
  const redemption = buildRedemption({ ...applicant, code });

  const { requestId } = await applyEvent('code.redeemed', redemption, now);
  if (kycResult !== 'pending') {
    await applyEvent('kyc.completed', { requestId, result: kycResult }, now);
  }
  return { requestId, applicantId: redemption.applicantId };
}

/** Takes the options of `addRequest` and returns `{ memberId, applicantId, requestId }`. */
export async function addMember(managerId, options = {}) {
  const { requestId, applicantId } = await addRequest(managerId, options);
  const { memberId } = await callAction(
    approveRequestAction,
    managerId,
    { requestId },
    options.now,
  );
  return { memberId, applicantId, requestId };
}
