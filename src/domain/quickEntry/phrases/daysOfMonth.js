import { addMonths, getMonthStartDate } from '../../../utils/dates';
import {
  COUNTED_NOUNS,
  createWordSet,
  DATE_PREPOSITIONS,
} from '../lexicon/contextWords';
import {
  APPLIED,
  applyOrSuggest,
  isIntroduced,
  SUGGESTED,
  TEXT,
} from '../outcomes';
import { createPhraseTable } from '../phraseTable';
import { startsWithDigit } from '../splitWords';
import { findNextDate } from './calendarMatch';
import { ORDINAL } from './numbers';

// "my 21st", "at 5th", "came 2nd"
const NON_DATE_WORDS = createWordSet(
  'my our your his her their a at and this that it came come finish finished grade',
);

export const DAY_OF_MONTH_NUMBER = createPhraseTable({ day: ORDINAL }, [
  ['the? {day}', ({ day }) => (day >= 1 && day <= 31 ? day : null)],
]);

function createDayMatch(day, getOutcome) {
  return {
    type: 'date',
    dayOfMonth: day,
    getOutcome,
    resolveDate: ({ today }) => findNextDate(today, day),
  };
}

function matchInNextMonth({ day }) {
  return {
    type: 'date',
    resolveDate: ({ today }) =>
      findNextDate(addMonths(getMonthStartDate(today), 1), day),
  };
}

function getOrdinalOutcome(context, hasArticle) {
  const { isComplete, isLineStart, isTitleEnd, nextMatch } = context;
  if (isIntroduced(context)) {
    return applyOrSuggest(isComplete || isLineStart);
  }
  if (!isComplete) {
    return TEXT;
  }
  return hasArticle || isTitleEnd || nextMatch?.type === 'time'
    ? APPLIED
    : SUGGESTED;
}

function matchOrdinal({ day }, { words, index, previousWord, nextWord }) {
  const hasArticle = words[index] === 'the';
  const isSpelled = !startsWithDigit(words[index + (hasArticle ? 1 : 0)]);
  const isOtherUse =
    COUNTED_NOUNS.has(nextWord) ||
    /['’]s?$/.test(previousWord) ||
    (isSpelled && !(hasArticle && DATE_PREPOSITIONS.has(previousWord))) ||
    (!hasArticle && (NON_DATE_WORDS.has(previousWord) || nextWord === 'and'));
  if (isOtherUse) {
    return null;
  }
  return createDayMatch(day, context =>
    isSpelled && !context.isComplete
      ? TEXT
      : getOrdinalOutcome(context, hasArticle),
  );
}

/** "the 23rd", "on the third", "the 5th of next month" */
export const DAY_OF_MONTH = createPhraseTable({ day: DAY_OF_MONTH_NUMBER }, [
  ['{day}', matchOrdinal],
  ['{day} day? of? the|this month', ({ day }) => createDayMatch(day)],
  ['{day} day? of? next month', matchInNextMonth],
  ['next month on? {day}', matchInNextMonth],
]);
