import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/storage';

/** `permission` is `undetermined`, `granted` or `denied`, and null until the system reports it. */
export const usePushStore = create(
  persist(() => ({ permission: null, isPromptDismissed: false }), {
    name: 'push',
    version: 1,
    storage: createJSONStorage(() => storage),
    partialize: ({ isPromptDismissed }) => ({ isPromptDismissed }),
  }),
);
