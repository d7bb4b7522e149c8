import {
  addDays,
  getIndexInWeek,
  getWeekday,
  getWeekStartDate,
} from '../../../utils/dates';
import { isBeforeBoundary, isBeforeTime } from '../conditions';
import { WEEKDAYS } from '../lexicon/calendarWords';
import { readDayPart } from '../readers/readDayPart';
import { findPhrase, skipWord } from '../readers/readWords';
import { matchDayOfMonth } from './matchDayOfMonth';
import { matchMonthDate } from './matchMonthDate';
import { matchNumericDate } from './matchNumericDate';

// `weekCount` counts weeks from the current one; 0 means the next occurrence.
function createPhrases(weekCountByPhrase) {
  return Object.entries(weekCountByPhrase).map(([phrase, weekCount]) => ({
    phraseWords: phrase.split(' '),
    weekCount,
  }));
}

const PREFIXES = createPhrases({
  'next week on': 1,
  'next week ,': 1,
  'next week': 1,
  next: 1,
  'this week on': 0,
  'this week': 0,
  'this coming': 0,
  'this upcoming': 0,
  'this next': 0,
  this: 0,
  'the coming': 0,
  'the upcoming': 0,
  upcoming: 0,
  'on coming': 0,
  'for coming': 0,
});

const SUFFIXES = createPhrases({
  'next week': 1,
  'of next week': 1,
  'in next week': 1,
  ', next week': 1,
  'this week': 0,
  'of this week': 0,
  'after next': 2,
});

const PAST_WORDS = ['last', 'past', 'since'];
const AMBIGUOUS_WEEKDAYS = ['sat', 'sun'];

export const WEEKDAY_FIRST_WORDS = Array.from(WEEKDAYS.keys()).concat(
  PREFIXES.map(({ phraseWords }) => phraseWords[0]),
);

function resolveWeekday(weekday, weekCount, { today, weekStart }) {
  if (weekCount === 0) {
    const daysAhead = getIndexInWeek(weekday, getWeekday(today));
    return addDays(today, daysAhead === 0 ? 7 : daysAhead);
  }
  const dayCount = 7 * weekCount + getIndexInWeek(weekday, weekStart);
  return addDays(getWeekStartDate(today, weekStart), dayCount);
}

function matchCalendarDate(words, weekdayIndex, options) {
  const index = skipWord(words, skipWord(words, weekdayIndex + 1, '.'), ',');
  const match =
    matchMonthDate(words, index) ??
    matchNumericDate(words, index, options) ??
    matchDayOfMonth(words, index);
  // A match that fails its condition later would take the weekday with it.
  const nextWord = words[match?.endIndex];
  const isCertain =
    !match?.condition ||
    isBeforeBoundary({ nextWord, nextMatch: null }) ||
    /^(?:\d|at$|from$)/.test(nextWord);
  return match && isCertain ? { ...match, condition: undefined } : null;
}

/** Matches "fri", "next friday", "friday next week" and "friday, march 5th". */
export function matchWeekday(words, index, options) {
  const prefix = findPhrase(words, index, PREFIXES);
  const weekdayIndex = index + (prefix?.phraseWords.length ?? 0);
  const weekday = WEEKDAYS.get(words[weekdayIndex]);
  if (weekday === undefined || PAST_WORDS.includes(words[index - 1])) {
    return null;
  }
  const calendarMatch = matchCalendarDate(words, weekdayIndex, options);
  if (calendarMatch) {
    return calendarMatch;
  }
  const suffix = findPhrase(words, weekdayIndex + 1, SUFFIXES);
  const weekCount = (suffix ?? prefix)?.weekCount ?? 0;
  const isAmbiguous =
    AMBIGUOUS_WEEKDAYS.includes(words[index]) &&
    words[index - 1] !== 'on' &&
    words[index - 1] !== 'by' &&
    !suffix &&
    readDayPart(words, index + 1)?.hasPreposition !== false;
  return {
    type: 'date',
    endIndex: weekdayIndex + 1 + (suffix?.phraseWords.length ?? 0),
    condition: isAmbiguous ? isBeforeTime : undefined,
    resolveDate: context => resolveWeekday(weekday, weekCount, context),
  };
}
