/** Unicode whitespace, as the body of a regular expression's character class. */
export const WHITESPACE = '\\s\\u0085\\u200B';

const WHITESPACE_RUN_PATTERN = new RegExp(`[${WHITESPACE}]+`, 'g');
// Printable ASCII with single spaces needs no replacement, which is slow on Hermes.
const MAY_NEED_REPLACEMENT_PATTERN = /[^ -~]| {2}/;

/** Trims `text` and replaces each run of Unicode whitespace with one space. */
export function normalizeWhitespace(text) {
  return MAY_NEED_REPLACEMENT_PATTERN.test(text)
    ? text.replace(WHITESPACE_RUN_PATTERN, ' ').trim()
    : text.trim();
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
