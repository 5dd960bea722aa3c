import { onIdTokenChanged, signOut } from 'firebase/auth';

function toSessionUser({ uid, email, emailVerified, phoneNumber, providerData }) {
  const hasPassword = providerData.some(({ providerId }) => providerId === 'password');
  return { uid, email, emailVerified, phoneNumber, hasPassword };
}

export function createAuthService(auth) {
  return {
    observeUser: (onUser) => onIdTokenChanged(auth, (user) => onUser(user && toSessionUser(user))),
    signOut: () => signOut(auth),
  };
}
