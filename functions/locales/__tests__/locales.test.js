import { readdirSync, readFileSync } from 'node:fs';
import { ACTIVITY_TYPES } from '@vouchline/domain/activity';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@vouchline/domain/languages';

function readLocaleFile(language, fileName) {
  return JSON.parse(readFileSync(new URL(`../${language}/${fileName}`, import.meta.url), 'utf8'));
}

function listKeysWithPlaceholders(value, path) {
  if (typeof value === 'string')
    return [[path, ...(value.match(/{{.+?}}/g) ?? []).sort()].join(' ')];
  return Object.entries(value).flatMap(([key, child]) =>
    listKeysWithPlaceholders(child, `${path}.${key}`),
  );
}

function listLanguageKeys(language) {
  return readdirSync(new URL(`../${language}/`, import.meta.url))
    .flatMap((fileName) => listKeysWithPlaceholders(readLocaleFile(language, fileName), fileName))
    .sort();
}

test.each(LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE))(
  '%s has the keys and placeholders of the default language',
  (language) => {
    expect(listLanguageKeys(language)).toEqual(listLanguageKeys(DEFAULT_LANGUAGE));
  },
);

test('every pushed activity type has a text', () => {
  const pushedTypes = Object.keys(ACTIVITY_TYPES).filter((type) => ACTIVITY_TYPES[type].category);

  expect(Object.keys(readLocaleFile(DEFAULT_LANGUAGE, 'push.json')).sort()).toEqual(
    pushedTypes.sort(),
  );
});
