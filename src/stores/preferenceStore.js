import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/storage';

const DEFAULT_PREFERENCES = { appearance: 'system', language: null, areAmountsHidden: false };

/** Preferences of this device. A null `language` follows the device's. */
export const usePreferenceStore = create(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => storage),
  }),
);
