import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferenceStore } from '../stores/preferenceStore';
import { createFormatters } from '../utils/formatters';
import { useAccount } from './useAccount';

/** Returns formatters for the app's language and the cluster's currency and time zone. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { currency, timeZone } = useAccount().manager;
  const areAmountsHidden = usePreferenceStore((state) => state.areAmountsHidden);

  return useMemo(
    () => createFormatters({ t, language, currency, timeZone, areAmountsHidden }),
    [t, language, currency, timeZone, areAmountsHidden],
  );
}
