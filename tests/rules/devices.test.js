import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { OTHER_MANAGER_ID, OWNER_ID, setUpRules } from './support/environment.js';

const PATH = `devices/${OWNER_ID}_phone1`;
const DEVICE = {
  managerId: OWNER_ID,
  deviceId: 'phone1',
  platform: 'android',
  name: 'Tecno Spark 20',
  pushToken: null,
  lastSeen: serverTimestamp(),
};

const rules = setUpRules();

function writeDevice(client, overrides) {
  return setDoc(doc(client, PATH), { ...DEVICE, ...overrides });
}

test('the owner creates, updates and deletes a device record', async () => {
  const reference = doc(rules.owner, PATH);

  await assertSucceeds(writeDevice(rules.owner));
  await assertSucceeds(updateDoc(reference, { pushToken: 'ExponentPushToken[abc]' }));
  await assertSucceeds(deleteDoc(reference));
});

test('the owner deletes a device record that does not exist', () =>
  assertSucceeds(deleteDoc(doc(rules.owner, `devices/${OWNER_ID}_missing`))));

test.each([
  ['managerId', OTHER_MANAGER_ID],
  ['deviceId', 'phone2'],
  ['platform', 7],
  ['name', 'a'.repeat(101)],
  ['pushToken', 'a'.repeat(257)],
  ['lastSeen', new Date('2999-01-01')],
  ['isTrusted', true],
])('the owner cannot write an invalid %s', (field, value) =>
  assertFails(writeDevice(rules.owner, { [field]: value })),
);

test.each(['otherManager', 'signedOut'])(
  "%s cannot overwrite, claim or delete the owner's device",
  async (clientName) => {
    await writeDevice(rules.owner);
    const client = rules[clientName];

    await assertFails(writeDevice(client));
    await assertFails(writeDevice(client, { managerId: OTHER_MANAGER_ID }));
    await assertFails(deleteDoc(doc(client, PATH)));
  },
);
