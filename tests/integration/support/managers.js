import { randomUUID } from 'node:crypto';
import { PLATFORM_CONFIG } from '../../../dev/environment.js';
import { callAction, sendEvent } from '../../../dev/server.js';
import { startBondCheckoutAction } from '../../../functions/bonds/startBondCheckout.js';
import { auth } from '../../../functions/lib/firebase.js';
import { createManagerAction } from '../../../functions/managers/createManager.js';

export function configurePlatform(overrides) {
  return sendEvent('config.updated', { ...PLATFORM_CONFIG, ...overrides });
}

/** Returns the id of a manager with a confirmed email and no bond. */
export async function createUnfundedManager() {
  const user = await auth.createUser({ email: `${randomUUID()}@example.com`, emailVerified: true });
  await callAction(createManagerAction, user.uid);
  return user.uid;
}

/** Records a pending top-up without calling the platform, and returns its transaction id. */
export async function startTopUp(managerId, amount) {
  const action = { ...startBondCheckoutAction, afterCommit: null };
  const { transactionId } = await callAction(action, managerId, { amount });
  return transactionId;
}

export async function topUpBond(managerId, amount) {
  const transactionId = await startTopUp(managerId, amount);
  const providerRef = `pay_${transactionId}`;
  await sendEvent('payment.completed', { transactionId, status: 'succeeded', amount, providerRef });
}

/** Returns the id of an active manager. `amount` is at least the configured minimum bond. */
export async function createFundedManager(amount = PLATFORM_CONFIG.minimumBond) {
  const managerId = await createUnfundedManager();
  await topUpBond(managerId, amount);
  return managerId;
}
