import {
  beforeAuthStateChanged,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

function toSessionUser({ uid, email, emailVerified, phoneNumber, providerData }) {
  const hasPassword = providerData.some(({ providerId }) => providerId === 'password');
  return { uid, email, emailVerified, phoneNumber, hasPassword };
}

/** Rejects with `auth/login-blocked`, and keeps the session, if `token` is another account's. */
async function reauthenticateWithToken(auth, token) {
  const expectedUid = auth.currentUser.uid;
  const unsubscribe = beforeAuthStateChanged(auth, (user) => {
    if (user && user.uid !== expectedUid) {
      throw new Error(`token uid=${user.uid} differs from expectedUid=${expectedUid}`);
    }
  });
  try {
    await signInWithCustomToken(auth, token);
  } finally {
    unsubscribe();
  }
}

function reauthenticateWithPassword({ currentUser }, password) {
  const credential = EmailAuthProvider.credential(currentUser.email, password);
  return reauthenticateWithCredential(currentUser, credential);
}

async function sendPasswordReset(auth, { email, language }) {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    // The outcome must not reveal whether the account exists.
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

export function createAuthService(auth) {
  return {
    observeUser: (onUser) => onIdTokenChanged(auth, (user) => onUser(user && toSessionUser(user))),
    signInWithToken: (token) => signInWithCustomToken(auth, token),
    signInWithPassword: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
    signUpWithPassword: ({ email, password }) =>
      createUserWithEmailAndPassword(auth, email, password),
    sendPasswordReset: (input) => sendPasswordReset(auth, input),
    reauthenticateWithToken: (token) => reauthenticateWithToken(auth, token),
    reauthenticateWithPassword: (password) => reauthenticateWithPassword(auth, password),
    signOut: () => signOut(auth),
  };
}
