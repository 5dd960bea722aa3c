import { httpsCallable } from 'firebase/functions';

export function createFunctionCaller({ auth, functions }) {
  return async function callFunction(name, input) {
    // After a failed token refresh the SDK sends no token, and the refusal would end the session.
    await auth.authStateReady();
    await auth.currentUser?.getIdToken();
    return (await httpsCallable(functions, name)(input)).data;
  };
}
