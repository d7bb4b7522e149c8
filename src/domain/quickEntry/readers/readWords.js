import { APPROXIMATION_WORDS, LEADING_WORDS } from '../lexicon/contextWords';

// A reader takes the words and an index, and returns null or an object whose
// `endIndex` is the index of the first word that it did not consume.

/** Returns the index after `word` if it stands at `index`, else `index`. */
export function skipWord(words, index, word) {
  return words[index] === word ? index + 1 : index;
}

export function hasWords(words, index, expectedWords) {
  return expectedWords.every((word, offset) => words[index + offset] === word);
}

/** Returns the first of `phrases` whose `phraseWords` start at `index`. */
export function findPhrase(words, index, phrases) {
  return phrases.find(
    ({ phraseWords }) =>
      phraseWords[0] === words[index] && hasWords(words, index, phraseWords),
  );
}

export function startsWithDigit(word) {
  return word !== undefined && word[0] >= '0' && word[0] <= '9';
}

export function isAfterApproximation(words, index) {
  return APPROXIMATION_WORDS.has(words[index - 1]) && words[index - 2] === 'at';
}

/** Returns the leading word before `index`, which is "at" in "at about 5", or null. */
export function findPreposition(words, index) {
  const word = isAfterApproximation(words, index) ? 'at' : words[index - 1];
  return LEADING_WORDS.has(word) ? word : null;
}
