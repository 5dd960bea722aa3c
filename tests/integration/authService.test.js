import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment.js';
import { createAuthService } from '../../src/services/auth.js';

const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });
const auth = getAuth(app);
connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
const authService = createAuthService(auth);

/** The Auth emulator accepts plain JSON as a custom token. */
function createToken(uid) {
  return JSON.stringify({ uid });
}

function createLogin() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

afterEach(() => authService.signOut());
afterAll(() => deleteApp(app));

test('refuses reauthentication with the token of another account', async () => {
  const uid = randomUUID();
  await authService.signInWithToken(createToken(uid));

  const reauthentication = authService.reauthenticateWithToken(createToken(randomUUID()));

  await expect(reauthentication).rejects.toMatchObject({ code: 'auth/login-blocked' });
  expect(auth.currentUser.uid).toBe(uid);
});

test('allows another account to sign in after a reauthentication', async () => {
  const [firstUid, secondUid] = [randomUUID(), randomUUID()];
  await authService.signInWithToken(createToken(firstUid));
  await authService.reauthenticateWithToken(createToken(firstUid));
  await authService.signOut();

  await authService.signInWithToken(createToken(secondUid));

  expect(auth.currentUser.uid).toBe(secondUid);
});

test('reauthenticates with the correct password only', async () => {
  const login = createLogin();
  const { user } = await authService.signUpWithPassword(login);

  await expect(authService.reauthenticateWithPassword('incorrect')).rejects.toMatchObject({
    code: 'auth/wrong-password',
  });
  await expect(authService.reauthenticateWithPassword(login.password)).resolves.toMatchObject({
    user: { uid: user.uid },
  });
});

test('a password reset does not reveal that an email has no account', async () => {
  const { email } = createLogin();

  await expect(authService.sendPasswordReset({ email, language: 'fr' })).resolves.toBeUndefined();
});
