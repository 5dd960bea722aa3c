import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { addMinutes } from 'date-fns';
import { listRecords } from '../../dev/server.js';
import { collections } from '../../functions/lib/collections.js';
import { checkPushReceipts } from '../../functions/notifications/checkPushReceipts.js';
import { expo } from '../../functions/notifications/expo.js';
import { clearEarlierRegistrations } from '../../functions/notifications/pushTokens.js';
import { sendPush } from '../../functions/notifications/sendPush.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createPendingRequest } from './support/members.js';
import { useSimulator } from './support/simulator.js';

const simulator = useSimulator();

let managerId, pushToken, event;

async function registerDevice(ownerId) {
  const reference = collections.devices.doc(`${ownerId}_phone`);
  await reference.set({ managerId: ownerId, deviceId: 'phone', pushToken, lastSeen: new Date() });
  return reference.get();
}

async function findEvent(type) {
  return (await listRecords('activityEvents', managerId)).find((entry) => entry.type === type);
}

function listMessages() {
  return simulator.inbox.listMessages({ channel: 'push', to: pushToken });
}

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createFundedManager();
  pushToken = `ExponentPushToken[${randomUUID()}]`;
  await registerDevice(managerId);
  await createPendingRequest(managerId, { legalName: 'Tunde Bakare', kycResult: 'pending' });
  event = await findEvent('request_received');
});

test('pushes an event with its target and without the name of the applicant', async () => {
  await sendPush(event, new Date());

  expect(listMessages()).toMatchObject([
    { title: 'New vouch request', channelId: 'default', data: { managerId, target: event.target } },
  ]);
  expect(JSON.stringify(listMessages())).not.toContain('Tunde');
});

test('pushes once when the trigger runs twice', async () => {
  await Promise.all([sendPush(event, new Date()), sendPush(event, new Date())]);

  expect(listMessages()).toHaveLength(1);
});

test('a retry sends the message after a failed request', async () => {
  jest.spyOn(expo, 'sendPushNotificationsAsync').mockRejectedValueOnce(new Error('status=503'));
  await expect(sendPush(event, new Date())).rejects.toThrow('status=503');

  await sendPush(event, new Date());

  expect(listMessages()).toHaveLength(1);
});

test("pushes in the manager's language", async () => {
  await collections.managers.doc(managerId).update({ language: 'sw' });

  await sendPush(event, new Date());

  expect(listMessages()).toMatchObject([{ title: 'Ombi jipya la udhamini' }]);
});

test('skips a category that the manager has switched off', async () => {
  await collections.managers.doc(managerId).update({ 'notificationPreferences.requests': false });

  await sendPush(event, new Date());

  expect(listMessages()).toEqual([]);
});

test("skips the manager's own actions", async () => {
  await sendPush(await findEvent('code_created'), new Date());

  expect(listMessages()).toEqual([]);
});

test('skips an event that is older than an hour', async () => {
  await sendPush(event, addMinutes(event.createdAt, 61));

  expect(listMessages()).toEqual([]);
});

test.each(['ticket', 'receipt'])(
  'drops a token that a %s reports as unregistered',
  async (stage) => {
    simulator.push.unregisterToken(pushToken, stage);

    await sendPush(event, new Date());
    await checkPushReceipts({ now: addMinutes(new Date(), 15) });

    expect(await listRecords('devices', managerId)).toMatchObject([{ pushToken: null }]);
  },
);

test('keeps a token whose receipt is ok', async () => {
  await sendPush(event, new Date());
  await checkPushReceipts({ now: addMinutes(new Date(), 15) });

  expect(await listRecords('devices', managerId)).toMatchObject([{ pushToken }]);
});

test('only the last manager to register a token receives, in any trigger order', async () => {
  const otherManagerId = await createFundedManager();
  const snapshots = [await registerDevice(managerId), await registerDevice(otherManagerId)];

  for (const snapshot of snapshots.reverse()) await clearEarlierRegistrations(snapshot);
  await sendPush(event, new Date());

  expect(listMessages()).toEqual([]);
  expect(await listRecords('devices', otherManagerId)).toMatchObject([{ pushToken }]);
});
