import { useEffect, useEffectEvent } from 'react';
import { i18n } from '../i18n';
import { getDeviceLanguage } from '../services/locale';
import { usePreferenceStore } from '../stores/preferenceStore';
import { useAccount, useUpdateManager } from './useAccount';
import { useIsOnline } from './useConnectivity';

export function useLanguage() {
  return usePreferenceStore((state) => state.language) ?? getDeviceLanguage();
}

export function useLanguageObserver() {
  const language = useLanguage();
  useEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
}

/** Saves this device's language on the manager, so that push, email and reports use it. */
export function useLanguageSync() {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { manager } = useAccount();
  const updateManager = useUpdateManager();

  // A change of `manager.language` does not trigger a save, or two devices would alternate forever.
  const saveLanguage = useEffectEvent(() => {
    if (manager.language !== language) updateManager.run({ language });
  });
  useEffect(() => {
    if (isOnline) saveLanguage();
  }, [language, isOnline]);
}
