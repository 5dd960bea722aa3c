import '../../dev/loadEnvironment.js';
import { randomUUID } from 'node:crypto';
import { sendCommand } from '../../dev/platform-simulator/controlClient.js';
import { addRequest, createFundedManager } from '../../dev/seed/cluster.js';
import { waitUntil } from '../../dev/waitUntil.js';
import { collections } from '../../functions/lib/collections.js';
import { expect, getButton, getText, test } from './support/fixtures.js';
import { openApp } from './support/session.js';
import { signOut } from './support/signIn.js';

const APPLICANT = { legalName: 'Ngozi Okafor', kycResult: 'pending' };

/** Grants the permission in the app, and returns the token of the saved device record. */
async function enablePush(page, login) {
  await openApp(page, login, '/settings/notifications');
  await getButton(page, 'Turn on notifications').click();

  async function findPushToken() {
    const { docs } = await collections.devices.where('managerId', '==', login.managerId).get();
    return docs[0]?.get('pushToken');
  }
  return waitUntil(findPushToken, { description: `a token of managerId=${login.managerId}` });
}

async function listPushes(pushToken, requestId) {
  const messages = await sendCommand('listMessages', { to: pushToken });
  return messages.filter(({ data }) => data.target.id === requestId);
}

test('a new request raises the unread badge, sends one push and opens from its entry', async ({
  page,
}) => {
  const login = await createFundedManager();
  const pushToken = await enablePush(page, login);
  await getButton(page, 'Back').click();
  // The bond payment is already unread.
  await expect(getButton(page, 'Activity, 1 unread')).toBeVisible();

  const { requestId } = await addRequest(login.managerId, APPLICANT);
  await getButton(page, 'Activity, 2 unread').click();
  await getButton(page, /^New vouch request/).click();

  await expect(page).toHaveURL(`/requests/${requestId}`);
  await expect.poll(() => listPushes(pushToken, requestId)).toHaveLength(1);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Activity')).toBeVisible();
});

test('a tapped push opens its request from a cold start', async ({ page }) => {
  const login = await createFundedManager();
  const { managerId } = login;
  const { requestId } = await addRequest(managerId, APPLICANT);
  await openApp(page, login);

  const data = { managerId, target: { type: 'request', id: requestId } };
  await page.evaluate((tapData) => globalThis.simulatePushTap(tapData), data);

  await expect(page).toHaveURL(`/requests/${requestId}`);
  await expect(getText(page, APPLICANT.legalName).first()).toBeVisible();
});

test('a device gets no push after sign-out', async ({ page }) => {
  const login = await createFundedManager();
  const { managerId } = login;
  const pushToken = await enablePush(page, login);
  await page.goto('/settings');
  await signOut(page);
  // All devices get an event in one request, so the other device's push ends the wait.
  const otherToken = `ExponentPushToken[${randomUUID()}]`;
  await collections.devices.doc(`${managerId}_other`).set({ managerId, pushToken: otherToken });

  const { requestId } = await addRequest(managerId, APPLICANT);

  await expect.poll(() => listPushes(otherToken, requestId)).toHaveLength(1);
  expect(await listPushes(pushToken, requestId)).toEqual([]);
});
