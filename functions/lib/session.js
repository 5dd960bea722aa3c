import { HttpsError } from 'firebase-functions/https';
import { PreconditionError } from './errors.js';
import { auth } from './firebase.js';

const RECENT_SIGN_IN_SECONDS = 600;

async function findUser(uid) {
  const { users } = await auth.getUsers([{ uid }]);
  return users[0];
}

/** Callables verify the ID token's signature but not its revocation, so this checks `auth_time`. */
export async function assertValidSession(session) {
  if (!session) throw new HttpsError('unauthenticated', 'request has no ID token');

  const user = await findUser(session.uid);
  const authTime = new Date(session.token.auth_time * 1000);
  if (!user || user.disabled || authTime < new Date(user.tokensValidAfterTime ?? 0)) {
    throw new HttpsError('unauthenticated', `session of uid=${session.uid} is revoked`, {
      reason: 'session_revoked',
    });
  }
}

export function assertRecentSignIn(session, now) {
  const sessionAgeSeconds = Math.floor(now / 1000) - session.token.auth_time;
  if (sessionAgeSeconds > RECENT_SIGN_IN_SECONDS) {
    throw new PreconditionError('recent_sign_in_required', { sessionAgeSeconds });
  }
}
