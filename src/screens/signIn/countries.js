import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import sw from 'i18n-iso-countries/langs/sw.json';
import { getCountries, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { getDeviceCountry } from '../../services/locale';
import { normalizeSearchText } from '../../utils/search';

// Hermes has no Intl.DisplayNames.
const NAMES_BY_LANGUAGE = { en: en.countries, fr: fr.countries, sw: sw.countries };

// The first listed name of these is the formal one; the last is the one that people look for.
const COUNTRIES_WITH_SHORT_NAME = ['CN', 'GM', 'IR', 'MK', 'PS', 'RU', 'TW', 'TZ'];

// The platform's `defaultCountry` is readable only after sign-in.
const FALLBACK_COUNTRY = 'NG';

function listNames(code, language) {
  return [NAMES_BY_LANGUAGE[language][code] ?? code].flat();
}

export function getDefaultCountryCode() {
  const code = getDeviceCountry();
  return isSupportedCountry(code) ? code : FALLBACK_COUNTRY;
}

export function getCountry(code, language) {
  const names = listNames(code, language);
  const callingCode = `+${getCountryCallingCode(code)}`;
  return {
    code,
    callingCode,
    name: COUNTRIES_WITH_SHORT_NAME.includes(code) ? names.at(-1) : names[0],
    searchText: normalizeSearchText([...names, ...listNames(code, 'en'), callingCode].join(' ')),
  };
}

const listCountries = memoize((language) => {
  const namedCodes = getCountries().filter((code) => code in NAMES_BY_LANGUAGE[language]);
  const countries = namedCodes.map((code) => getCountry(code, language));
  return sortBy(countries, ({ name }) => normalizeSearchText(name));
});

/** Matches the name in `language` or English, or the calling code. `selectedCode` is first. */
export function searchCountries({ query, language, selectedCode }) {
  const text = normalizeSearchText(query);
  const matches = listCountries(language).filter(({ searchText }) => searchText.includes(text));
  return sortBy(matches, [
    ({ code }) => code !== selectedCode,
    ({ searchText }) => !searchText.startsWith(text),
  ]);
}
