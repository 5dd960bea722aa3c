import { randomUUID } from 'node:crypto';
import { PLATFORM_CONFIG } from '../../../dev/environment.js';
import { callAction, sendEvent } from '../../../dev/server.js';
import { collections } from '../../../functions/lib/collections.js';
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

/** Returns the id of an active manager. */
export async function createFundedManager(amount = PLATFORM_CONFIG.minimumBond) {
  const managerId = await createUnfundedManager();
  await collections.bonds.doc(managerId).update({ amount, status: 'active' });
  await collections.managers.doc(managerId).update({ status: 'active' });
  return managerId;
}
