import { getUnixTime } from 'date-fns';
import { callAction, listRecords, readRecord } from '../../dev/server.js';
import { revokeSessionsAction } from '../../functions/auth/revokeSessions.js';
import { collections } from '../../functions/lib/collections.js';
import { auth } from '../../functions/lib/firebase.js';
import { assertValidSession } from '../../functions/lib/session.js';
import { createManagerAction } from '../../functions/managers/createManager.js';
import { configurePlatform } from './support/managers.js';
import { linkBankAccount } from './support/money.js';
import { generateEmailRecipient, requestCode, verifyCode } from './support/signIn.js';
import { useSimulator } from './support/simulator.js';

const simulator = useSimulator();

beforeAll(() => configurePlatform());

function buildSession(uid) {
  return { uid, token: { auth_time: getUnixTime(new Date()) } };
}

async function createPasswordAccount(overrides) {
  const recipient = generateEmailRecipient();
  const properties = { email: recipient.address, password: 'first-password', ...overrides };
  const { uid, passwordHash } = await auth.createUser(properties);
  const session = buildSession(uid);
  const code = await requestCode(simulator, recipient);
  return { uid, passwordHash, session, verification: { ...recipient, code } };
}

async function expectRevoked(session) {
  await expect(assertValidSession(session)).rejects.toMatchObject({ code: 'unauthenticated' });
  const { minAuthTime } = await readRecord('sessionRevocations', session.uid);
  expect(minAuthTime).toBeGreaterThan(session.token.auth_time);
}

test('the signed-in user confirms their email and keeps their password and session', async () => {
  const { uid, passwordHash, session, verification } = await createPasswordAccount();

  await verifyCode(verification, { session });

  expect(await auth.getUser(uid)).toMatchObject({ emailVerified: true, passwordHash });
  await expect(assertValidSession(session)).resolves.toBeUndefined();
});

test('another user who confirms the email resets its credentials and sessions', async () => {
  const account = await createPasswordAccount({ phoneNumber: '+2348030000150' });

  const uid = await verifyCode(account.verification, { session: buildSession('otherUser') });

  const user = await auth.getUser(account.uid);
  expect(user).toMatchObject({ uid, emailVerified: true, disabled: false, phoneNumber: undefined });
  expect(user.passwordHash).not.toBe(account.passwordHash);
  await expectRevoked(account.session);
  await expect(assertValidSession(buildSession(uid))).resolves.toBeUndefined();
});

test('another user who confirms the email does not inherit its payout account', async () => {
  const { uid, verification } = await createPasswordAccount();
  await callAction(createManagerAction, uid);
  await linkBankAccount(uid);

  await verifyCode(verification);

  expect(await readRecord('wallets', uid)).toMatchObject({ payoutAccount: null });
});

test('a phone number that the reset unlinks is also removed from the manager', async () => {
  const { uid, verification } = await createPasswordAccount({ phoneNumber: '+2348030000151' });
  await callAction(createManagerAction, uid);

  await verifyCode(verification);

  expect(await readRecord('managers', uid)).toMatchObject({ phone: null });
});

test('a code for a confirmed email keeps the password', async () => {
  const { uid, passwordHash, verification } = await createPasswordAccount({ emailVerified: true });

  await verifyCode(verification);

  expect(await auth.getUser(uid)).toMatchObject({ passwordHash });
});

test('a disabled account stays disabled after its email is confirmed', async () => {
  const { uid, verification } = await createPasswordAccount({ disabled: true });

  await verifyCode(verification);

  expect(await auth.getUser(uid)).toMatchObject({ disabled: true });
});

test("revokeSessions ends the manager's sessions and deletes only their devices", async () => {
  const { uid, session } = await createPasswordAccount();
  await collections.devices.doc(`${uid}_phone`).set({ managerId: uid });
  await collections.devices.doc('otherUser_phone').set({ managerId: 'otherUser' });

  await callAction(revokeSessionsAction, uid);

  await expectRevoked(session);
  expect(await listRecords('devices', uid)).toEqual([]);
  expect(await listRecords('devices', 'otherUser')).toHaveLength(1);
  expect(await listRecords('activityEvents', uid)).toMatchObject([{ type: 'sessions_revoked' }]);
});
