import { DEFAULT_LANGUAGE, LANGUAGES } from '@vouchline/domain/languages';
import { getLocales } from 'expo-localization';

export function getDeviceLanguage() {
  const languages = getLocales().map(({ languageCode }) => languageCode);
  return languages.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;
}

export function getDeviceCountry() {
  return getLocales()[0].regionCode;
}

export function getDeviceDecimalSeparator() {
  return getLocales()[0].decimalSeparator;
}
