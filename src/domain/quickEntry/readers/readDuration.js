import { readCardinal } from './readNumber';
import { findPhrase, hasWords, skipWord } from './readWords';

const UNITS = new Map(
  [
    ['minute minutes min mins minuets mintues', 'minutes', 1],
    ['hour hours hr hrs h', 'minutes', 60],
    ['day days', 'days', 1],
    ['week weeks wk wks', 'days', 7],
    ['fortnight', 'days', 14],
    ['month months', 'months', 1],
    // Plural only: "in a year" is more often a title, as in "Bible in a year".
    ['years yrs', 'months', 12],
  ].flatMap(([spellings, unit, size]) =>
    spellings.split(' ').map(word => [word, { unit, size }]),
  ),
);

const COUNT_PHRASES = [
  ['half an', 0.5],
  ['half a', 0.5],
  ['half', 0.5],
  ['a half an', 0.5],
  ['a half', 0.5],
  ['1/2 an', 0.5],
  ['1/2', 0.5],
  ['a quarter of an', 0.25],
  ['quarter of an', 0.25],
  ['a couple of', 2],
  ['a couple', 2],
  ['couple of', 2],
  ['an', 1],
  ['a', 1],
].map(([phrase, value]) => ({ phraseWords: phrase.split(' '), value }));

export const COUNT_FIRST_WORDS = COUNT_PHRASES.map(
  ({ phraseWords }) => phraseWords[0],
);

const SINGULAR_UNITS = ['minute', 'hour', 'day', 'week', 'month'];
const AND_A_HALF = ['and', 'a', 'half'];
const JOINED_PATTERN = /^(\d{1,4}(?:\.\d)?)([a-z]+)$/;

function addHalf(words, { value, endIndex }) {
  return hasWords(words, endIndex, AND_A_HALF)
    ? { value: value + 0.5, endIndex: endIndex + AND_A_HALF.length }
    : { value, endIndex };
}

function readCount(words, index) {
  if (!COUNT_FIRST_WORDS.includes(words[index])) {
    return readCardinal(words, index);
  }
  const phrase = findPhrase(words, index, COUNT_PHRASES);
  return phrase
    ? { value: phrase.value, endIndex: index + phrase.phraseWords.length }
    : null;
}

function createDuration(words, value, unitWord, endIndex) {
  const definition = UNITS.get(unitWord);
  if (!definition) {
    return null;
  }
  const count = addHalf(words, { value, endIndex });
  return {
    unit: definition.unit,
    amount: count.value * definition.size,
    // "30 day" modifies a noun in "in 30 day challenge".
    isAttributive: value > 1 && SINGULAR_UNITS.includes(unitWord),
    endIndex: count.endIndex,
  };
}

function readSingleDuration(words, index) {
  const count = readCount(words, index);
  if (count) {
    const { value, endIndex } = addHalf(words, count);
    return createDuration(words, value, words[endIndex], endIndex + 1);
  }
  const joined = JOINED_PATTERN.exec(words[index] ?? '');
  return (
    joined && createDuration(words, Number(joined[1]), joined[2], index + 1)
  );
}

/**
 * Reads "20min", "two weeks", "an hour and a half" or "1 hour and 15 minutes".
 *
 * @returns {?{ unit: 'minutes' | 'days' | 'months', amount: number,
 *   isAttributive: boolean, endIndex: number }}
 */
export function readDuration(words, index) {
  const first = readSingleDuration(words, index);
  if (!first) {
    return null;
  }
  const second = readSingleDuration(
    words,
    skipWord(words, first.endIndex, 'and'),
  );
  return second?.unit === first.unit && second.amount < first.amount
    ? { ...second, amount: first.amount + second.amount }
    : first;
}
