import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../../dev/environment.js';

export const OWNER_ID = 'managerA';
export const OTHER_MANAGER_ID = 'managerB';

/**
 * Loads firestore.rules into a project of this test file's own. The returned object is filled in
 * `beforeAll` with a Firestore client for `owner`, `otherManager` and `signedOut`.
 */
export function setUpRules() {
  let environment;
  const rules = {
    createClient: (uid, claims) => environment.authenticatedContext(uid, claims).firestore(),
    seedDocuments: (dataByPath) =>
      environment.withSecurityRulesDisabled((context) => {
        const server = context.firestore();
        return Promise.all(
          Object.entries(dataByPath).map(([path, data]) => setDoc(doc(server, path), data)),
        );
      }),
  };

  beforeAll(async () => {
    // The SDK logs every denied write, and most tests here expect one.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomBytes(6).toString('hex')}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync(new URL('../../../firestore.rules', import.meta.url), 'utf8'),
      },
    });
    rules.owner = rules.createClient(OWNER_ID);
    rules.otherManager = rules.createClient(OTHER_MANAGER_ID);
    rules.signedOut = environment.unauthenticatedContext().firestore();
  });

  afterAll(() => environment.cleanup());

  return rules;
}
