import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@vouchline/domain/languages';
import { createInstance } from 'i18next';

function loadNamespaces(language) {
  const directory = new URL(`../locales/${language}/`, import.meta.url);
  return Object.fromEntries(
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [
        basename(fileName, '.json'),
        JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
      ]),
  );
}

const translator = createInstance();
translator.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, loadNamespaces(language)])),
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // The output is plain text (SMS, email, push, CSV), never HTML.
  interpolation: { escapeValue: false },
});

/** Translates `namespace:key` from `locales/<language>/<namespace>.json`. */
export function translate(language, key, params = {}) {
  return translator.t(key, { lng: language, count: params.count, replace: params });
}
