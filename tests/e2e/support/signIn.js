import { randomInt } from 'node:crypto';
import { waitForSignInCode } from '../../../dev/platform-simulator/controlClient.js';
import { getButton } from './fixtures.js';

/** Returns a valid Nigerian mobile number in E.164 that no seeded login uses. */
export function createPhoneNumber() {
  return `+234806${randomInt(1_000_000, 10_000_000)}`;
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Presses "Send code" and returns the code that `address` receives. */
export async function requestCode(page, address) {
  const since = new Date();
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').waitFor();
  return waitForSignInCode(address, since);
}

export function enterCode(page, code) {
  return getField(page, '6-digit code').fill(code);
}

export function enterIncorrectCode(page, correctCode) {
  return enterCode(page, correctCode === '000000' ? '111111' : '000000');
}

/** Signs in from the sign-in screen, and opens the app first if needed. `phone` is in E.164. */
export async function signInByPhone(page, phone) {
  if (page.url() === 'about:blank') await page.goto('/');
  await getField(page, 'Phone number').fill(phone);
  await enterCode(page, await requestCode(page, phone));
}

export async function enterName(page, name) {
  await getField(page, 'Full name').fill(name);
  await getButton(page, 'Continue').click();
}

/** Signs out from the Settings screen. */
export async function signOut(page) {
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await getField(page, 'Phone number').waitFor();
}

/** Refuses the next call of `callableName` as the server does 10 minutes after a sign-in. */
export function requireRecentSignIn(page, callableName) {
  const details = { reason: 'recent_sign_in_required' };
  const json = { error: { status: 'FAILED_PRECONDITION', message: details.reason, details } };
  return page.route(`**/${callableName}`, (route) => route.fulfill({ status: 400, json }), {
    times: 1,
  });
}
