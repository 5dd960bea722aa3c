import { randomBytes } from 'node:crypto';
import { verifyCodeSchema } from '@vouchline/domain/signIn';
import { collections } from '../lib/collections.js';
import { auth, firestore } from '../lib/firebase.js';
import { URL_SIGNING_SECRET } from '../lib/params.js';
import { assertValidSession } from '../lib/session.js';
import { resolveRecipient } from './recipient.js';
import { revokeAllSessions } from './revokeSessions.js';
import { consumeSignInCode } from './signInCodes.js';

async function unlinkPhoneAndPayoutAccount(uid) {
  const manager = await collections.managers.doc(uid).get();
  if (!manager.exists) return;

  await firestore
    .batch()
    .update(manager.ref, { phone: null })
    .update(collections.wallets.doc(uid), { payoutAccount: null })
    .commit();
}

/** The user who registered an unconfirmed email may not own it, and must keep no access. */
async function resetCredentials({ uid, email, disabled }) {
  // Disabled meanwhile, so that a live session cannot set a new password before it is revoked.
  await auth.updateUser(uid, { disabled: true });
  try {
    const password = randomBytes(32).toString('base64url');
    await auth.updateUser(uid, { email, password, phoneNumber: null });
    await revokeAllSessions(uid);
    await unlinkPhoneAndPayoutAccount(uid);
  } finally {
    await auth.updateUser(uid, { disabled });
  }
}

async function confirmEmail(user, session) {
  if (session?.uid === user.uid) await assertValidSession(session);
  else await resetCredentials(user);

  await auth.updateUser(user.uid, { email: user.email, emailVerified: true });
}

async function resolveEmailUser(email, session) {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) return auth.createUser({ email, emailVerified: true });

  if (!user.emailVerified) await confirmEmail(user, session);
  return user;
}

async function resolvePhoneUser(phoneNumber) {
  const [user] = (await auth.getUsers([{ phoneNumber }])).users;
  return user ?? auth.createUser({ phoneNumber });
}

async function verifyCode({ input, session, now }) {
  const { id, channel, address } = await resolveRecipient(input);
  await consumeSignInCode(id, input.code, now);

  const user =
    channel === 'phone'
      ? await resolvePhoneUser(address)
      : await resolveEmailUser(address, session);
  return { token: await auth.createCustomToken(user.uid) };
}

export const verifyCodeAction = {
  name: 'verifyCode',
  schema: verifyCodeSchema,
  secrets: [URL_SIGNING_SECRET],
  ipRateLimit: { maxCount: 300, windowSeconds: 600 },
  handle: verifyCode,
};
