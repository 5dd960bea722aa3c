import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { OTHER_MANAGER_ID, OWNER_ID, setUpRules } from './support/environment.js';

const UID_KEYED_COLLECTIONS = ['managers', 'bonds', 'wallets', 'clusterCounters'];
const LISTED_COLLECTIONS = [
  'activityEvents',
  'codes',
  'devices',
  'earnings',
  'members',
  'periodTotals',
  'reports',
  'requests',
  'tasks',
  'walletTxns',
];
const SERVER_ONLY_COLLECTIONS = [
  'applicants',
  'idempotencyKeys',
  'outbox',
  'payoutTokens',
  'processedEvents',
  'publishedScores',
  'pushDeliveries',
  'rateLimits',
  'reportChunks',
  'sessionRevocations',
  'signInCodes',
];
const ALL_COLLECTIONS = [
  ...UID_KEYED_COLLECTIONS,
  ...LISTED_COLLECTIONS,
  ...SERVER_ONLY_COLLECTIONS,
];

const rules = setUpRules();

// Both the id and `managerId` name the owner, so only the collection decides the result.
beforeAll(() => {
  const data = { managerId: OWNER_ID, minAuthTime: 0 };
  const entries = ALL_COLLECTIONS.map((name) => [`${name}/${OWNER_ID}`, data]);
  return rules.seedDocuments({ ...Object.fromEntries(entries), 'config/platform': {} });
});

function getOwnedDocument(client, name) {
  return getDoc(doc(client, name, OWNER_ID));
}

function listOwnedDocuments(client, name) {
  return getDocs(query(collection(client, name), where('managerId', '==', OWNER_ID)));
}

function assertAllFail(operations) {
  return Promise.all(operations.map(assertFails));
}

function assertReadsFail(client, name) {
  return assertAllFail([getOwnedDocument(client, name), listOwnedDocuments(client, name)]);
}

function assertWritesFail(client, name) {
  return assertAllFail([
    setDoc(doc(client, name, 'newDocument'), { managerId: OWNER_ID }),
    updateDoc(doc(client, name, OWNER_ID), { status: 'active' }),
    deleteDoc(doc(client, name, OWNER_ID)),
  ]);
}

test.each([...UID_KEYED_COLLECTIONS, ...LISTED_COLLECTIONS])('the owner reads %s', (name) =>
  assertSucceeds(getOwnedDocument(rules.owner, name)),
);

test.each(UID_KEYED_COLLECTIONS)('a new user reads their missing document in %s', (name) =>
  assertSucceeds(getDoc(doc(rules.otherManager, name, OTHER_MANAGER_ID))),
);

test.each(LISTED_COLLECTIONS)('the owner lists %s only with a managerId filter', async (name) => {
  await assertSucceeds(listOwnedDocuments(rules.owner, name));
  await assertFails(getDocs(collection(rules.owner, name)));
});

test.each(SERVER_ONLY_COLLECTIONS)('the owner cannot read %s', (name) =>
  assertReadsFail(rules.owner, name),
);

test.each(ALL_COLLECTIONS.filter((name) => name !== 'devices'))(
  'the owner cannot create, delete or set a status in %s',
  (name) => assertWritesFail(rules.owner, name),
);

describe.each(['otherManager', 'signedOut'])('%s', (clientName) => {
  test.each(ALL_COLLECTIONS)('cannot read or write %s', (name) =>
    Promise.all([
      assertReadsFail(rules[clientName], name),
      assertWritesFail(rules[clientName], name),
    ]),
  );
});

describe('config/platform', () => {
  test('is readable only when signed in', async () => {
    await assertSucceeds(getDoc(doc(rules.owner, 'config/platform')));
    await assertFails(getDoc(doc(rules.signedOut, 'config/platform')));
  });

  test.each(['owner', 'signedOut'])('is not writable by %s', (clientName) =>
    assertFails(updateDoc(doc(rules[clientName], 'config/platform'), { shareRate: 1 })),
  );
});

describe('after a session revocation', () => {
  const uid = 'managerC';
  const path = `managers/${uid}`;

  beforeAll(() =>
    rules.seedDocuments({
      [path]: { managerId: uid },
      [`sessionRevocations/${uid}`]: { minAuthTime: 1000 },
    }),
  );

  test('an earlier session cannot read or write', () => {
    const client = rules.createClient(uid, { auth_time: 999 });

    return assertAllFail([
      getDoc(doc(client, path)),
      getDocs(query(collection(client, 'members'), where('managerId', '==', uid))),
      updateDoc(doc(client, path), { language: 'fr' }),
    ]);
  });

  test('a later session reads', () =>
    assertSucceeds(getDoc(doc(rules.createClient(uid, { auth_time: 1000 }), path))));
});
