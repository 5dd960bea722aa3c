// Unicode decomposition leaves these letters of Hausa, Fula, Ewe and French unchanged.
const BASE_LETTERS = { ɓ: 'b', ɗ: 'd', ɖ: 'd', ɛ: 'e', ƙ: 'k', ŋ: 'n', ɔ: 'o', ƴ: 'y', œ: 'oe' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’ʼ]/g;
const SEPARATORS = /[\s,.-]+/g;

/** Returns `text` in lower case, without accents or apostrophes, with one space between words. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(SPECIAL_LETTERS, (letter) => BASE_LETTERS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}
