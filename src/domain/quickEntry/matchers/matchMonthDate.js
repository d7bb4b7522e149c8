import { isBeforeBoundary } from '../conditions';
import { MONTHS, WEEKDAYS } from '../lexicon/calendarWords';
import {
  LABEL_WORDS,
  LEADING_WORDS,
  UNIT_WORDS,
} from '../lexicon/contextWords';
import { readClock } from '../readers/readClock';
import { readCardinal, readOrdinal } from '../readers/readNumber';
import { skipWord, startsWithDigit } from '../readers/readWords';
import { createCalendarMatch } from './createCalendarMatch';

const YEAR_PATTERN = /^(?:19|20)\d\d$/;
const JOINED_DAY_FIRST_PATTERN =
  /^(\d\d?)(?:st|nd|rd|th)?[-/]?([a-z]{3,9})(?:[-/]?(20\d\d))?$/;
const JOINED_MONTH_FIRST_PATTERN = /^([a-z]{3,9})\.?(\d\d?)(?:st|nd|rd|th)?$/;
const VERB_MONTHS = ['may', 'march', 'mar'];

function readDay(words, index) {
  const ordinal = readOrdinal(words, index);
  const day = ordinal ?? readCardinal(words, index);
  return day && Number.isInteger(day.value) && day.value < 100
    ? { value: day.value, isOrdinal: ordinal !== null, endIndex: day.endIndex }
    : null;
}

function matchWithYear(words, month, day, endIndex) {
  const yearIndex = skipWord(words, skipWord(words, endIndex, ','), 'of');
  const year = YEAR_PATTERN.test(words[yearIndex])
    ? Number(words[yearIndex])
    : undefined;
  const dateEndIndex = year ? yearIndex + 1 : endIndex;
  // The weekday in "3rd March, Wednesday" only restates the date.
  const weekdayIndex = skipWord(words, dateEndIndex, ',');
  const hasWeekday =
    WEEKDAYS.has(words[weekdayIndex]) && words[weekdayIndex].endsWith('day');
  return createCalendarMatch(
    { year, month, day },
    hasWeekday ? weekdayIndex + 1 : dateEndIndex,
  );
}

function matchMonthFirst(words, index) {
  const dayIndex = skipWord(words, skipWord(words, index + 1, '.'), 'the');
  const day = readDay(words, dayIndex);
  if (!day) {
    return null;
  }
  // The number belongs to what follows in "call jan 5 pm" and "march 5 miles".
  const isTime = readClock(
    words.slice(dayIndex, day.endIndex + 1),
    0,
  )?.isExplicit;
  if (!day.isOrdinal && (isTime || UNIT_WORDS.has(words[day.endIndex]))) {
    return null;
  }
  const match = matchWithYear(
    words,
    MONTHS.get(words[index]),
    day.value,
    day.endIndex,
  );
  // "we may first check" and "give april one more" spell the number.
  if (
    !startsWithDigit(words[dayIndex]) &&
    !LEADING_WORDS.has(words[index - 1])
  ) {
    const isAmbiguous =
      (!day.isOrdinal && day.value < 10) || VERB_MONTHS.includes(words[index]);
    match.condition = isAmbiguous ? isBeforeBoundary : undefined;
  }
  return match;
}

function matchDayFirst(words, index) {
  const dayIndex = skipWord(words, index, 'the');
  const day = readDay(words, dayIndex);
  if (!day) {
    return null;
  }
  const ofIndex = day.isOrdinal
    ? skipWord(words, day.endIndex, 'day')
    : day.endIndex;
  // "22nd, March" is one date; in "22nd, March 3" the month has its own day.
  const hasComma =
    day.isOrdinal && words[ofIndex] === ',' && !readDay(words, ofIndex + 2);
  const monthIndex = hasComma ? ofIndex + 1 : skipWord(words, ofIndex, 'of');
  const month = MONTHS.get(words[monthIndex]);
  if (!month) {
    return null;
  }
  const isDigits = startsWithDigit(words[dayIndex]);
  // The month takes the next number in "at 10 march 3rd" and "room 4 june 5".
  const isOtherNumber =
    !day.isOrdinal &&
    (!isDigits ||
      LABEL_WORDS.has(words[index - 1]) ||
      readOrdinal(words, monthIndex + 1) !== null ||
      (words[index - 1] === 'at' &&
        matchMonthFirst(words, monthIndex) !== null));
  if (isOtherNumber) {
    return null;
  }
  const match = matchWithYear(words, month, day.value, monthIndex + 1);
  // "2 may be broken", "the first may fail"
  const isAmbiguous =
    VERB_MONTHS.includes(words[monthIndex]) &&
    monthIndex === day.endIndex &&
    !(isDigits && day.isOrdinal) &&
    !LEADING_WORDS.has(words[index - 1]);
  match.condition = isAmbiguous ? isBeforeBoundary : undefined;
  return match;
}

function matchJoined(words, index) {
  const match = JOINED_DAY_FIRST_PATTERN.exec(words[index]);
  const month = MONTHS.get(match?.[2]);
  if (!month) {
    return null;
  }
  const day = Number(match[1]);
  return match[3]
    ? createCalendarMatch({ year: Number(match[3]), month, day }, index + 1)
    : matchWithYear(words, month, day, index + 1);
}

/** Matches "on march15". Without the "on", such a word is usually a file name or a code. */
export function matchJoinedMonthFirst(words, index) {
  const match = JOINED_MONTH_FIRST_PATTERN.exec(words[index + 1]);
  const month = MONTHS.get(match?.[1]);
  return month
    ? matchWithYear(words, month, Number(match[2]), index + 2)
    : null;
}

/** Matches "jan 15", "june twenty first, 2028", "the 15th of March" and "15-jan". */
export function matchMonthDate(words, index) {
  return MONTHS.has(words[index])
    ? matchMonthFirst(words, index)
    : (matchDayFirst(words, index) ?? matchJoined(words, index));
}
