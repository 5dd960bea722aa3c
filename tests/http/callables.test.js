import '../../dev/loadEnvironment.js';
import { randomUUID } from 'node:crypto';
import { getFunctionsUrl, PLATFORM_CONFIG } from '../../dev/environment.js';
import { callAction, readRecord } from '../../dev/server.js';
import { auth, firestore } from '../../functions/lib/firebase.js';
import { createManagerAction } from '../../functions/managers/createManager.js';
import { linkPayoutAccountAction } from '../../functions/wallet/linkPayoutAccount.js';

// `linkPayoutAccount` passes through every check of the callable wrapper.
const INPUT = {
  providerCode: PLATFORM_CONFIG.payoutProviders[0].code,
  accountNumber: '0123454417',
};

let managerId;

beforeEach(async () => {
  managerId = (await auth.createUser({ email: `${randomUUID()}@example.com` })).uid;
  await callAction(createManagerAction, managerId);
});

afterAll(() => firestore.terminate());

/** The emulators use unsigned ID tokens, so a test can choose the time of the sign-in. */
function createIdToken({ sessionAgeSeconds = 0 } = {}) {
  const claims = { sub: managerId, auth_time: Math.floor(Date.now() / 1000) - sessionAgeSeconds };
  const encodePart = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({ alg: 'none', typ: 'JWT' })}.${encodePart(claims)}.`;
}

async function callFunction(name, idToken, input) {
  const response = await fetch(`${getFunctionsUrl()}/${name}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data: { ...input, idempotencyKey: randomUUID() } }),
  });
  return response.json();
}

function linkAccount(idToken, overrides) {
  return callFunction('linkPayoutAccount', idToken, { ...INPUT, ...overrides });
}

async function readPayoutAccount() {
  return (await readRecord('wallets', managerId)).payoutAccount;
}

test('runs the action for a recent session', async () => {
  await linkAccount(createIdToken());

  expect(await readPayoutAccount()).toMatchObject({ providerCode: INPUT.providerCode });
});

test('refuses a call without a session', async () => {
  const { error } = await linkAccount(null);

  expect(error.status).toBe('UNAUTHENTICATED');
});

test('refuses a revoked session and changes nothing', async () => {
  const idToken = createIdToken({ sessionAgeSeconds: 5 });
  await auth.revokeRefreshTokens(managerId);

  const { error } = await linkAccount(idToken);

  expect(error).toMatchObject({
    status: 'UNAUTHENTICATED',
    details: { reason: 'session_revoked' },
  });
  expect(await readPayoutAccount()).toBeNull();
});

test('refuses a sign-in older than 10 minutes and changes nothing', async () => {
  const { error } = await linkAccount(createIdToken({ sessionAgeSeconds: 601 }));

  expect(error.details.reason).toBe('recent_sign_in_required');
  expect(await readPayoutAccount()).toBeNull();
});

test('requestAccountDeletion also refuses a sign-in older than 10 minutes', async () => {
  const idToken = createIdToken({ sessionAgeSeconds: 601 });

  const { error } = await callFunction('requestAccountDeletion', idToken);

  expect(error.details.reason).toBe('recent_sign_in_required');
  expect(await readRecord('managers', managerId)).toMatchObject({ status: 'pending_bond' });
});

test('names the invalid field', async () => {
  const { error } = await linkAccount(createIdToken(), { accountNumber: 'abc' });

  expect(error).toMatchObject({ status: 'INVALID_ARGUMENT', details: { field: 'accountNumber' } });
});

test('refuses calls over the rate limit', async () => {
  const { maxCount } = linkPayoutAccountAction.rateLimit;
  let acceptedCount = 0;
  let reply = await linkAccount(createIdToken());

  // The calls can span two fixed windows.
  while (!reply.error && acceptedCount < 2 * maxCount) {
    acceptedCount += 1;
    reply = await linkAccount(createIdToken());
  }

  expect(acceptedCount).toBeGreaterThanOrEqual(maxCount);
  expect(reply.error).toMatchObject({
    status: 'RESOURCE_EXHAUSTED',
    details: { reason: 'rate_limited', retryAfterSeconds: expect.any(Number) },
  });
});
