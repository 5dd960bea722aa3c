// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE } from '@vouchline/domain/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getDeviceLanguage } from '../services/locale';
import * as en from './locales/en';
import * as fr from './locales/fr';
import * as sw from './locales/sw';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { ...en }, fr: { ...fr }, sw: { ...sw } },
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'shared',
  fallbackNS: 'shared',
  initAsync: false,
  interpolation: { escapeValue: false },
});
