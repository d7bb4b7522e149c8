import { CARDINALS, MONTHS, ORDINALS } from '../../lexicon/calendarWords';
import {
  isLabelNumber,
  LEADING_WORDS,
  UNIT_WORDS,
} from '../../lexicon/contextWords';
import { getDateOutcome, getShortFormOutcome } from '../../outcomes';
import { startsWithDigit } from '../../splitWords';
import { isSpelledNumber, NUMBER, ORDINAL } from '../numbers';
import { createPhraseTable } from '../phraseTable';
import { createCalendarMatch } from './dateMatch';
import { NUMERIC_DATE } from './numericDates';

const TIME_SUFFIXES = ['am', 'pm', 'oclock'];
const VERB_MONTHS = ['may', 'march', 'mar'];

function parseOrdinalDay({ ordinal }, position) {
  return {
    number: ordinal,
    isOrdinal: true,
    isSpelled: isSpelledNumber(position),
  };
}

// The number belongs to what follows it in "call jan 5 pm" and "march 5 miles".
function parseCardinalDay({ number }, position) {
  const isDay =
    Number.isInteger(number) &&
    number < 100 &&
    !TIME_SUFFIXES.includes(position.nextWord) &&
    !UNIT_WORDS.has(position.nextWord);
  return isDay ? { number, isSpelled: isSpelledNumber(position) } : null;
}

const DAY = createPhraseTable({ ordinal: ORDINAL, number: NUMBER }, [
  ['{ordinal}', parseOrdinalDay],
  ['{number}', parseCardinalDay],
]);

const YEAR = createPhraseTable({ digits: /^(?:19|20)\d\d$/ }, [
  [',|-|/? of? {digits}', ({ digits }) => Number(digits[0])],
]);

// "we may first check", "give april one more" and "2 may be broken" are prose.
function createMonthNameMatch({ year, month, day }, isAmbiguous, previousWord) {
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
  return createMonthNameMatch(values, isAmbiguous, previousWord);
}

function matchDayFirst(values, position) {
  const { words, endIndex, previousWord, nextWord } = position;
  const { isSpelled, isOrdinal } = values.day;
  // The month takes the next number in "at 10 march 3" and "room 4 june 5th".
  const isDayAfterMonth =
    /^\d\d?(?:st|nd|rd|th)$/.test(nextWord) ||
    ORDINALS.has(nextWord) ||
    (previousWord === 'at' &&
      (/^\d\d?$/.test(nextWord) || CARDINALS.has(nextWord)));
  if (!isOrdinal && (isSpelled || isDayAfterMonth || isLabelNumber(position))) {
    return null;
  }
  const isAmbiguous =
    VERB_MONTHS.includes(words[endIndex - 1]) &&
    words[endIndex - 2] !== 'of' &&
    (isSpelled || !isOrdinal);
  return createMonthNameMatch(values, isAmbiguous, previousWord);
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
    ['{numeric}'],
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
        isLabelNumber(position) ? null : matchDayRange(values, position),
    ],
  ],
);
