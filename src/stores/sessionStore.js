import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/storage';

/**
 * `user` is undefined while unknown and null when signed out. It is persisted because Firebase Auth
 * awaits a network reply before it reports a returning user.
 */
export const useSessionStore = create(
  persist(() => ({ user: undefined }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => storage),
    merge: (persisted, current) => (current.user === undefined ? { ...persisted } : current),
  }),
);
