/** Unicode whitespace, as the body of a regular expression's character class. */
export const WHITESPACE = '\\s\\u0085\\u200B';

const WHITESPACE_RUN_PATTERN = new RegExp(`[${WHITESPACE}]+`, 'g');

/** Trims `text` and replaces each run of Unicode whitespace with one space. */
export function normalizeWhitespace(text) {
  return text.replace(WHITESPACE_RUN_PATTERN, ' ').trim();
}

/** Counts code points, so that a surrogate pair is one character. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Orders by code unit, which is chronological for dates and times. */
export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
