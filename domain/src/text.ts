const PLAIN = /^[!-~]*$/;
const SPACES_AND_INVISIBLES = /[\s\u00ad\u200b-\u200f\u2060]+/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
// Only the Latin accents: the vowel signs of Indian scripts are letters of the word.
const ACCENTS = /[\u0300-\u036f]/g;

/** Two plot numbers, or two sector names, are the same when their keys are: no case, no spaces. */
export function sameKey(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  return text.normalize('NFKC').replace(SPACES_AND_INVISIBLES, '').replace(DASHES, '-').toLowerCase();
}

/** What a search compares: no case, accents or spaces. */
export function searchKey(text: string): string {
  return sameKey(text).normalize('NFD').replace(ACCENTS, '');
}

/**
 * A key that orders naturally (2, 10, 10A, A-2, A-10) under plain `<`, since `localeCompare` is slow on
 * phones. Each run of digits is prefixed with its length.
 */
function naturalKey(text: string): string {
  return sameKey(text).replace(
    /0*(\d+)/g,
    (_run, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

/** A sorted copy, in the natural order of `textOf`. Ties ("7" and "07") fall back on the text itself. */
export function sortNaturally<T>(items: readonly T[], textOf: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: `${naturalKey(textOf(item))}\u0000${textOf(item)}` }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);
}
