import { addMonths, getMonthStartDate } from '../../../utils/dates';
import { isBeforeBoundary, isBeforeTime } from '../conditions';
import { WEEKDAYS } from '../lexicon/calendarWords';
import {
  createWordSet,
  DATE_PREPOSITIONS,
  LEADING_WORDS,
} from '../lexicon/contextWords';
import { readOrdinal } from '../readers/readNumber';
import { hasWords, skipWord, startsWithDigit } from '../readers/readWords';
import { findNextDate } from './createCalendarMatch';

const MONTH_QUALIFIERS = ['the', 'this', 'next'];
// No ordinal modifies one of these, unlike "floor" in "on the 3rd floor".
const CLAUSE_WORDS = createWordSet(
  'at from as i we you my that is will can so because please remind pay send buy',
);

function isBeforeClause(surroundings) {
  return (
    isBeforeBoundary(surroundings) || CLAUSE_WORDS.has(surroundings.nextWord)
  );
}

function findCondition(words, index, dayIndex) {
  const previousWord = words[index - 1];
  const hasArticle = dayIndex > index;
  const isDigits = startsWithDigit(words[dayIndex]);
  const isAfterWeekday = WEEKDAYS.has(
    words[index - (previousWord === ',' ? 2 : 1)],
  );
  if (!hasArticle && (!isDigits || words[dayIndex + 1] === 'and')) {
    return null;
  }
  const isIntroduced =
    isAfterWeekday ||
    DATE_PREPOSITIONS.has(previousWord) ||
    (hasArticle && isDigits && LEADING_WORDS.has(previousWord));
  if (isIntroduced) {
    return isBeforeClause;
  }
  return hasArticle && isDigits ? isBeforeTime : null;
}

/** Matches "on the 15th", "the 5th of next month" and "next month on the 5th". */
export function matchDayOfMonth(words, index) {
  const hasMonthPrefix = hasWords(words, index, ['next', 'month']);
  const articleIndex = hasMonthPrefix
    ? skipWord(words, index + 2, 'on')
    : index;
  const dayIndex = skipWord(words, articleIndex, 'the');
  const day = readOrdinal(words, dayIndex);
  if (!day || day.value < 1 || day.value > 31) {
    return null;
  }
  const qualifierIndex = skipWord(words, day.endIndex, 'of');
  const qualifier = words[qualifierIndex];
  const namesMonth =
    MONTH_QUALIFIERS.includes(qualifier) &&
    words[qualifierIndex + 1] === 'month';
  const condition = namesMonth
    ? undefined
    : findCondition(words, articleIndex, dayIndex);
  if (condition === null) {
    return null;
  }
  const isNextMonth = hasMonthPrefix || (namesMonth && qualifier === 'next');
  return {
    type: 'date',
    endIndex: namesMonth ? qualifierIndex + 2 : day.endIndex,
    condition,
    resolveDate: ({ today }) =>
      findNextDate(
        isNextMonth ? addMonths(getMonthStartDate(today), 1) : today,
        day.value,
      ),
  };
}
