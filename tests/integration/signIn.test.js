import { addMinutes } from 'date-fns';
import { createPublicCallable } from '../../functions/auth/publicCallable.js';
import { requestCodeAction } from '../../functions/auth/requestCode.js';
import { auth, firestore } from '../../functions/lib/firebase.js';
import { configurePlatform } from './support/managers.js';
import { generateEmailRecipient, requestCode, verifyCode } from './support/signIn.js';
import { useSimulator } from './support/simulator.js';

const simulator = useSimulator();

let recipient;

beforeAll(() => configurePlatform());
beforeEach(() => {
  recipient = generateEmailRecipient();
});

async function signIn(channel, requestAddress, verifyAddress = requestAddress) {
  const code = await requestCode(simulator, { channel, address: requestAddress });
  return verifyCode({ channel, address: verifyAddress, code });
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function expectRejection(promise, reason) {
  return expect(promise).rejects.toMatchObject({ details: { reason } });
}

test('a first emailed code creates an account with a confirmed email', async () => {
  const uid = await signIn('email', recipient.address);

  expect(await auth.getUser(uid)).toMatchObject({ email: recipient.address, emailVerified: true });
});

test('an email in any case and spacing is one account', async () => {
  const uid = await signIn('email', ' Lead@Example.com', 'lead@example.com');

  expect(await signIn('email', 'LEAD@example.com ')).toBe(uid);
});

test('a phone number in national and international forms is one account', async () => {
  const uid = await signIn('phone', '0803 000 0142', '+234 (0) 803-000-0142');

  expect(await signIn('phone', '2348030000142')).toBe(uid);
  expect(await auth.getUser(uid)).toMatchObject({ phoneNumber: '+2348030000142' });
});

test('rejects an invalid phone number', () =>
  expectRejection(requestCode(simulator, { channel: 'phone', address: '0803' }), 'phone_invalid'));

test('sends the message in the requested language', async () => {
  const code = await requestCode(simulator, { ...recipient, language: 'fr' });

  expect(simulator.inbox.listMessages({ to: recipient.address })).toMatchObject([
    { subject: `${code} est votre code Vouchline` },
  ]);
});

test('stores neither the code nor the address', async () => {
  const code = await requestCode(simulator, recipient);

  const { docs } = await firestore.collection('signInCodes').get();

  const storedValues = docs.flatMap((snapshot) => [snapshot.id, ...Object.values(snapshot.data())]);
  expect(storedValues).not.toContain(code);
  expect(storedValues.join()).not.toContain(recipient.address);
});

test('a code works once', async () => {
  const code = await requestCode(simulator, recipient);
  await verifyCode({ ...recipient, code });

  await expectRejection(verifyCode({ ...recipient, code }), 'sign_in_code_expired');
});

test('a code expires after 10 minutes', async () => {
  const requestTime = new Date();
  const code = await requestCode(simulator, recipient, requestTime);

  const verification = verifyCode({ ...recipient, code }, { now: addMinutes(requestTime, 10) });

  await expectRejection(verification, 'sign_in_code_expired');
});

test('a code does not work for another address', async () => {
  const code = await requestCode(simulator, recipient);

  await expectRejection(verifyCode({ ...generateEmailRecipient(), code }), 'sign_in_code_expired');
});

describe('after incorrect attempts', () => {
  async function failAttempts(attemptCount) {
    const code = await requestCode(simulator, recipient);
    for (let index = 0; index < attemptCount; index += 1) {
      const attempt = verifyCode({ ...recipient, code: getIncorrectCode(code) });
      await expectRejection(attempt, 'sign_in_code_incorrect');
    }
    return code;
  }

  test('accepts the correct code at the fifth attempt', async () => {
    const code = await failAttempts(4);

    await expect(verifyCode({ ...recipient, code })).resolves.toEqual(expect.any(String));
  });

  test('rejects the correct code at the sixth attempt', async () => {
    const code = await failAttempts(5);

    await expectRejection(verifyCode({ ...recipient, code }), 'sign_in_attempts_exceeded');
  });
});

test('sends at most five codes to one address in 10 minutes', async () => {
  const now = new Date();
  await Promise.all(Array.from({ length: 5 }, () => requestCode(simulator, recipient, now)));

  await expectRejection(requestCode(simulator, recipient, now), 'rate_limited');
  expect(simulator.inbox.listMessages({ to: recipient.address })).toHaveLength(5);
});

test('limits calls by the rightmost X-Forwarded-For entry', async () => {
  const ipRateLimit = { maxCount: 1, windowSeconds: 10 ** 9 };
  const callable = createPublicCallable({ ...requestCodeAction, ipRateLimit });
  const callFromAddress = (forwardedFor) =>
    callable.run({ data: recipient, rawRequest: { headers: { 'x-forwarded-for': forwardedFor } } });
  await callFromAddress('192.0.2.1, 203.0.113.1');

  await expectRejection(callFromAddress('192.0.2.2, 203.0.113.1'), 'rate_limited');
  await expect(callFromAddress('192.0.2.1, 203.0.113.2')).resolves.toEqual({});
});
