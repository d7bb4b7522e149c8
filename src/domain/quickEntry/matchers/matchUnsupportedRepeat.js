import { MONTHS, WEEKDAYS } from '../lexicon/calendarWords';
import { createWordSet } from '../lexicon/contextWords';
import { readCardinal, readOrdinal } from '../readers/readNumber';
import { readWeekdayList } from '../readers/readWeekdayList';

const INTERVAL_WORDS = createWordSet(
  'other alternate last month months year years quarter fortnight',
);
const FILLER_WORDS = createWordSet('on the of and day days week weeks weekend');
const LONG_PERIODS = ['month', 'year'];
const MAX_PHRASE_LENGTH = 8;

function isIntervalWord(words, index) {
  return (
    INTERVAL_WORDS.has(words[index]) ||
    MONTHS.has(words[index]) ||
    readOrdinal(words, index) !== null ||
    readCardinal(words, index) !== null
  );
}

function isPhraseWord(words, index) {
  const isDayNumber =
    MONTHS.has(words[index - 1]) || words[index - 1] === 'every';
  return (
    FILLER_WORDS.has(words[index]) ||
    WEEKDAYS.has(words[index]) ||
    (isIntervalWord(words, index) &&
      (isDayNumber || !readCardinal(words, index)))
  );
}

function skipPhrase(words, index) {
  let endIndex = index;
  while (
    endIndex < index + MAX_PHRASE_LENGTH &&
    isPhraseWord(words, endIndex)
  ) {
    endIndex = readWeekdayList(words, endIndex)?.endIndex ?? endIndex + 1;
  }
  return endIndex;
}

// "the 15th of every month", "first monday of each month", "march 3 every year"
function matchTrailingInterval(words, index) {
  let everyIndex = index + 1;
  while (everyIndex <= index + 3 && words[everyIndex] !== 'every') {
    everyIndex += 1;
  }
  const isRepeat =
    words[everyIndex] === 'every' &&
    LONG_PERIODS.includes(words[everyIndex + 1]) &&
    isPhraseWord(words, index) &&
    skipPhrase(words, index) === everyIndex;
  return isRepeat ? { type: 'text', endIndex: everyIndex + 2 } : null;
}

/**
 * Claims a repeat that a task cannot store ("every other friday", "every month
 * on the 15th") as text, so that no part of it becomes a date.
 */
export function matchUnsupportedRepeat(words, index) {
  if (words[index] !== 'every') {
    return matchTrailingInterval(words, index);
  }
  return isIntervalWord(words, index + 1)
    ? { type: 'text', endIndex: skipPhrase(words, index + 1) }
    : null;
}
