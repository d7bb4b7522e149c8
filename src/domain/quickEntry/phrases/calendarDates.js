import { CARDINALS, MONTHS, ORDINALS } from '../lexicon/calendarWords';
import {
  LABEL_WORDS,
  LEADING_WORDS,
  UNIT_WORDS,
} from '../lexicon/contextWords';
import { getDateOutcome, getShortFormOutcome } from '../outcomes';
import { createPhraseTable } from '../phraseTable';
import { startsWithDigit } from '../splitWords';
import { createCalendarMatch } from './calendarMatch';
import { NUMBER, ORDINAL } from './numbers';
import { NUMERIC_DATE } from './numericDates';

const TIME_SUFFIXES = ['am', 'pm', 'oclock'];
const VERB_MONTHS = ['may', 'march', 'mar'];

// The number belongs to what follows it in "call jan 5 pm" and "march 5 miles".
const DAY = createPhraseTable({ ordinal: ORDINAL, number: NUMBER }, [
  [
    '{ordinal}',
    ({ ordinal }, { words, index }) => ({
      number: ordinal,
      isOrdinal: true,
      isSpelled: !startsWithDigit(words[index]),
    }),
  ],
  [
    '{number}',
    ({ number }, { words, index, nextWord }) =>
      Number.isInteger(number) &&
      number < 100 &&
      !TIME_SUFFIXES.includes(nextWord) &&
      !UNIT_WORDS.has(nextWord)
        ? { number, isSpelled: !startsWithDigit(words[index]) }
        : null,
  ],
]);

const YEAR = createPhraseTable({ digits: /^(?:19|20)\d\d$/ }, [
  [',|-|/? of? {digits}', ({ digits }) => Number(digits[0])],
]);

// "we may first check", "give april one more" and "2 may be broken" are prose.
function createNamedMatch({ year, month, day }, isAmbiguous, previousWord) {
  const isShortForm = isAmbiguous && !LEADING_WORDS.has(previousWord);
  return createCalendarMatch(
    { year, month, day: day.number },
    isShortForm ? getShortFormOutcome : getDateOutcome,
  );
}

function matchMonthFirst(values, { words, index, previousWord }) {
  const { isSpelled, isOrdinal, number } = values.day;
  const isAmbiguous =
    isSpelled &&
    (VERB_MONTHS.includes(words[index]) || (!isOrdinal && number < 10));
  return createNamedMatch(values, isAmbiguous, previousWord);
}

function matchDayFirst(values, { words, endIndex, previousWord, nextWord }) {
  const { isSpelled, isOrdinal } = values.day;
  // The month takes the next number in "at 10 march 3" and "room 4 june 5th".
  const hasOwnDay =
    /^\d\d?(?:st|nd|rd|th)$/.test(nextWord) ||
    ORDINALS.has(nextWord) ||
    (previousWord === 'at' &&
      (/^\d\d?$/.test(nextWord) || CARDINALS.has(nextWord)));
  if (!isOrdinal && (isSpelled || hasOwnDay || LABEL_WORDS.has(previousWord))) {
    return null;
  }
  const isAmbiguous =
    VERB_MONTHS.includes(words[endIndex - 1]) &&
    words[endIndex - 2] !== 'of' &&
    (isSpelled || !isOrdinal);
  return createNamedMatch(values, isAmbiguous, previousWord);
}

function matchDayRange(values, position) {
  const match = matchMonthFirst(values, position);
  return values.lastDay.number > values.day.number
    ? { ...match, staysInTitle: true }
    : null;
}

/** A date with its month: "jan 15", "the 15th of March", "12/3", "march 3-5". */
export const CALENDAR_DATE = createPhraseTable(
  {
    month: MONTHS,
    day: DAY,
    lastDay: DAY,
    year: YEAR,
    numeric: NUMERIC_DATE,
  },
  [
    ['{numeric}', ({ numeric }) => numeric],
    ['{month} .? the? {day} {year}?', matchMonthFirst],
    ['the? {day} .|-|/? day? of? {month} {year}?', matchDayFirst],
    [
      'the? {day} , {month} {year}?',
      (values, position) =>
        values.day.isOrdinal && !startsWithDigit(position.nextWord)
          ? matchDayFirst(values, position)
          : null,
    ],
    ['{month} .? {day} -|to|through|and {lastDay} {year}?', matchDayRange],
    [
      'the? {day} -|to|through|and the? {lastDay} of? {month} {year}?',
      (values, position) =>
        LABEL_WORDS.has(position.previousWord)
          ? null
          : matchDayRange(values, position),
    ],
  ],
);
