import { runTransaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { createDatabaseService } from '../database';
import { createFunctionCaller } from '../functions';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));
jest.mock('firebase/firestore', () => ({
  doc: (firestore, ...segments) => segments.join('/'),
  runTransaction: jest.fn(),
}));

test('a failed token refresh fails the call instead of sending it unauthenticated', async () => {
  const error = { code: 'auth/network-request-failed' };
  const auth = {
    authStateReady: async () => {},
    currentUser: { getIdToken: () => Promise.reject(error) },
  };

  await expect(createFunctionCaller({ auth })('approveRequest', {})).rejects.toBe(error);

  expect(httpsCallable).not.toHaveBeenCalled();
});

test('the manager is updated in a transaction, which leaves no pending write', async () => {
  const transaction = { update: jest.fn() };
  runTransaction.mockImplementation((firestore, update) => update(transaction));

  await createDatabaseService({}).updateManager('manager-1', { language: 'fr' });

  expect(transaction.update).toHaveBeenCalledWith('managers/manager-1', { language: 'fr' });
});
