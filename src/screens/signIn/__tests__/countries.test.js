import { searchCountries } from '../countries';

test.each([
  ['cote d’ivoire', 'fr', 'CI'],
  ['ivory', 'sw', 'CI'],
  ['senegal', 'fr', 'SN'],
  ['+254', 'en', 'KE'],
  ['tanz', 'en', 'TZ'],
  ['gu', 'en', 'GP'],
])('the first match of query=%p in language=%s is %s', (query, language, expectedCode) => {
  expect(searchCountries({ query, language })[0].code).toBe(expectedCode);
});

test('lists the selected country first, with its localized name', () => {
  const [country] = searchCountries({ query: '', language: 'fr', selectedCode: 'CM' });

  expect(country).toMatchObject({ name: 'Cameroun', callingCode: '+237' });
});
