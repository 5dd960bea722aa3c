import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { NOTIFICATION_CATEGORIES } from '@vouchline/domain/activity';
import { TEXT_LIMITS } from '@vouchline/domain/fields';
import { LANGUAGES } from '@vouchline/domain/languages';
import { STALLED_TASK_MINUTES } from '@vouchline/domain/managers';
import { deleteField, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { OTHER_MANAGER_ID, OWNER_ID, setUpRules } from './support/environment.js';

const PATH = `managers/${OWNER_ID}`;
const PREFERENCES = Object.fromEntries(NOTIFICATION_CATEGORIES.map((category) => [category, true]));
const SERVER_FIELDS = {
  managerId: OWNER_ID,
  authUserId: OWNER_ID,
  phone: null,
  email: 'lead@example.com',
  status: 'pending_bond',
  statusBeforeDeletion: null,
  currency: 'NGN',
  timeZone: 'Africa/Lagos',
  erasureAt: null,
  erasureStartedAt: null,
  createdAt: new Date(0),
};

const rules = setUpRules();

beforeAll(() =>
  rules.seedDocuments({
    [PATH]: { ...SERVER_FIELDS, displayName: '', notificationPreferences: PREFERENCES },
  }),
);

function updateProfile(changes, client = rules.owner) {
  return updateDoc(doc(client, PATH), changes);
}

// The limits come from the domain package, so these tests fail if the rules differ from it.
test.each([
  ...LANGUAGES.map((language) => ['language', language]),
  ['displayName', 'Ọláolú Adé'],
  ['displayName', 'ọ'.repeat(TEXT_LIMITS.maxNameLength)],
  ['stalledTaskMinutes', STALLED_TASK_MINUTES.min],
  ['stalledTaskMinutes', STALLED_TASK_MINUTES.max],
  ['notificationPreferences', { ...PREFERENCES, payments: false }],
  ['notificationPreferences.kyc', false],
  ['activityReadAt', serverTimestamp()],
])('the owner sets %s to %j', (field, value) => assertSucceeds(updateProfile({ [field]: value })));

test.each([
  ['displayName', '   '],
  ['displayName', 'a'.repeat(TEXT_LIMITS.maxNameLength + 1)],
  ['displayName', 7],
  ['displayName', deleteField()],
  ['language', 'de'],
  ['stalledTaskMinutes', STALLED_TASK_MINUTES.min - 1],
  ['stalledTaskMinutes', STALLED_TASK_MINUTES.max + 1],
  ['stalledTaskMinutes', 30.5],
  ['notificationPreferences', {}],
  ['notificationPreferences.kyc', 'yes'],
  ['notificationPreferences.marketing', true],
  ['activityReadAt', 'now'],
  ['activityReadAt', new Date('2999-01-01')],
])('the owner cannot set %s to %j', (field, value) =>
  assertFails(updateProfile({ [field]: value })),
);

test.each([...Object.keys(SERVER_FIELDS), 'role'])(
  'the owner cannot write the server-only field %s along with a valid one',
  (field) => assertFails(updateProfile({ language: 'en', [field]: 'active' })),
);

test.each(['otherManager', 'signedOut'])('%s cannot make a valid profile change', (clientName) =>
  assertFails(updateProfile({ language: 'en' }, rules[clientName])),
);

test('a user cannot create their own manager record', () =>
  assertFails(setDoc(doc(rules.otherManager, 'managers', OTHER_MANAGER_ID), { language: 'en' })));
