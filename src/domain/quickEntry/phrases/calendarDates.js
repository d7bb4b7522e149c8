import { createDate, isRealDate } from '../../../utils/dates';
import { MONTHS } from '../lexicon/calendarWords';
import {
  FRACTION_NOUNS,
  LABEL_WORDS,
  LEADING_WORDS,
  UNIT_WORDS,
} from '../lexicon/contextWords';
import {
  applyOrSuggest,
  getDateOutcome,
  getShortFormOutcome,
  isCompleteNumber,
  isIntroduced,
} from '../outcomes';
import { createPhraseTable } from '../phraseTable';
import { startsWithDigit } from '../splitWords';
import { NUMBER, ORDINAL } from './numbers';

const LEAP_YEAR = 2000;
const TIME_SUFFIXES = ['am', 'pm', 'oclock'];
const VERB_MONTHS = ['may', 'march', 'mar'];
const COMMON_FRACTIONS = ['1/2', '1/3', '2/3', '1/4', '3/4', '1/8'];

/** Names a day that the parser cannot set, so no day is inferred for a time. */
export const UNREAD_DATE = { type: 'unreadDate' };

/**
 * Returns the first date on or after `startDate` that has `day` and, when it is
 * given, `month`. Such a date must exist in some year.
 */
export function findNextDate(startDate, day, month) {
  for (let year = Number(startDate.slice(0, 4)); ; year += 1) {
    for (let next = month ?? 1; next <= (month ?? 12); next += 1) {
      const date = createDate(year, next, day);
      if (date >= startDate && isRealDate(year, next, day)) {
        return date;
      }
    }
  }
}

function createCalendarMatch({ year, month, day }, getOutcome) {
  if (!isRealDate(year ?? LEAP_YEAR, month, day)) {
    return UNREAD_DATE;
  }
  return {
    type: 'date',
    getOutcome: getOutcome ?? getDateOutcome,
    resolveDate: ({ today }) =>
      year ? createDate(year, month, day) : findNextDate(today, day, month),
  };
}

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
    (previousWord === 'at' && /^\d\d?$/.test(nextWord));
  if (!isOrdinal && (isSpelled || hasOwnDay || LABEL_WORDS.has(previousWord))) {
    return null;
  }
  const isAmbiguous =
    VERB_MONTHS.includes(words[endIndex - 1]) &&
    words[endIndex - 2] !== 'of' &&
    (isSpelled || !isOrdinal);
  return createNamedMatch(values, isAmbiguous, previousWord);
}

function matchNumeric([, first, second, yearText], { options }, getOutcome) {
  const numbers = [Number(first), Number(second)];
  // "50/50" and "20/20" are no date in either order.
  if (Math.min(...numbers) > 12 || Math.max(...numbers) > 31) {
    return null;
  }
  const [month, day] =
    options.dateOrder === 'DMY' ? numbers.reverse() : numbers;
  const year = yearText && Number(yearText.padStart(4, '20'));
  return createCalendarMatch({ year, month, day }, getOutcome);
}

function getFractionOutcome(context) {
  return applyOrSuggest(
    (isCompleteNumber(context) && context.nextWord !== 'the') ||
      isIntroduced(context),
  );
}

function matchSlashed({ slashed }, position) {
  const { previousWord, nextWord } = position;
  const isFraction = COMMON_FRACTIONS.includes(slashed[0]);
  const isQuantity =
    UNIT_WORDS.has(nextWord) ||
    FRACTION_NOUNS.has(nextWord) ||
    LABEL_WORDS.has(previousWord) ||
    (isFraction && /^\d$/.test(previousWord)) ||
    (slashed[0] === '24/7' && !isIntroduced({ preposition: previousWord }));
  return isQuantity && !slashed[3]
    ? null
    : matchNumeric(slashed, position, isFraction ? getFractionOutcome : null);
}

// "28.1." is written day first; "section 3.1." and "at 14.10." end a sentence.
function matchDotted({ dotted }, { words, index, options, previousWord }) {
  const [day, month] = dotted.slice(1).map(Number);
  const isMarked = words[index + 1] === '.' || previousWord === 'on';
  const isDate =
    isMarked &&
    (options.dateOrder === 'DMY' || day > 12) &&
    previousWord !== 'at' &&
    !LABEL_WORDS.has(previousWord) &&
    isRealDate(LEAP_YEAR, month, day);
  return isDate ? createCalendarMatch({ month, day }) : null;
}

// "1-14" is usually a range, but is a date after "on" and may be one before a time.
function matchDashed({ first, second }, position) {
  const { words, endIndex, previousWord, nextWord } = position;
  const isApplied = previousWord === 'on' || previousWord === 'due';
  const isBeforeTime =
    nextWord === 'at' && startsWithDigit(words[endIndex + 1]);
  return (isApplied || isBeforeTime) && !LABEL_WORDS.has(previousWord)
    ? matchNumeric([null, first[0], second[0]], position, ({ isComplete }) =>
        applyOrSuggest(isApplied && isComplete),
      )
    : null;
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
    yearFirst: /^((?:19|20)\d\d)([-/])(\d\d?)\2(\d\d?)$/,
    slashed: /^(\d\d?)\/(\d\d?)(?:\/((?:19|20)?\d\d))?$/,
    // With fewer digits, "1.2.10" and "1-2-10" are section numbers.
    separated: /^(\d\d?)[.-](\d\d?)[.-]((?:19|20)\d\d|(?<=\d\d.\d\d.)\d\d)$/,
    first: /^\d\d?$/,
    second: /^\d\d?$/,
    dotted: /^(\d\d?)\.(\d\d?)$/,
  },
  [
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
    [
      '{yearFirst}',
      ({ yearFirst }) => {
        const [, year, , month, day] = yearFirst.map(Number);
        return createCalendarMatch({ year, month, day });
      },
    ],
    ['{slashed}', matchSlashed],
    [
      '{separated}',
      ({ separated }, position) => matchNumeric(separated, position),
    ],
    ['{dotted} .?', matchDotted],
    ['{first} - {second}', matchDashed],
  ],
);
