import { onCall } from 'firebase-functions/https';
import { executeAction } from './action.js';
import { enforceRateLimit } from './rateLimit.js';
import { assertRecentSignIn, assertValidSession } from './session.js';

const DEFAULT_RATE_LIMIT = { maxCount: 60, windowSeconds: 60 };

/**
 * Exposes an action (see `executeAction`) to signed-in managers. The action may also declare
 * `secrets`, `rateLimit` and `requiresRecentSignIn`.
 */
export function createCallable(action) {
  const { name, secrets = [], rateLimit = DEFAULT_RATE_LIMIT } = action;

  return onCall({ secrets }, async ({ auth: session, data }) => {
    const now = new Date();
    await assertValidSession(session);
    if (action.requiresRecentSignIn) assertRecentSignIn(session, now);
    await enforceRateLimit({ ...rateLimit, key: `${name}:${session.uid}` }, now);
    return executeAction(action, { managerId: session.uid, data, now });
  });
}
