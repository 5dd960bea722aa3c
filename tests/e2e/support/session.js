import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/environment.js';

const API_KEY = 'emulator';

async function fetchSignedInUser({ email, password }) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: API_KEY }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  await deleteApp(app);
  return user.toJSON();
}

/** Opens the app at `path`, signed in with `login`, without going through the sign-in screens. */
export async function openApp(page, login, path = '/') {
  const user = await fetchSignedInUser(login);
  await page.goto('/metadata.json');
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`firebase:authUser:${API_KEY}:[DEFAULT]`, JSON.stringify(user)],
  );
  await page.goto(path);
}
