import { findNextDate, getLaterMonthStart } from '../../dateArithmetic';
import { DATE_PREPOSITIONS } from '../../lexicon/contextWords';
import { createWordSet } from '../../lexicon/wordCollections';
import {
  APPLIED,
  applyOrSuggest,
  hasDatePreposition,
  SUGGESTED,
  TEXT,
} from '../../outcomes';
import { startsWithDigit } from '../../splitWords';
import { ORDINAL } from '../numbers';
import { createPhraseTable } from '../phraseTable';
import { createDateMatch } from './dateMatch';

// An ordinal before one of these counts it: "on the 3rd floor".
const COUNTED_NOUNS = createWordSet(
  'floor street st avenue ave grade birthday anniversary draft edition page',
  'chapter time try attempt place row shelf round half quarter year week day one of',
);
// "my 21st", "at 5th", "came 2nd"
const NON_DATE_WORDS = createWordSet(
  'my our your his her their a at and this that it came come finish finished grade',
);

export const DAY_OF_MONTH_NUMBER = createPhraseTable({ day: ORDINAL }, [
  ['the? {day}', ({ day }) => (day >= 1 && day <= 31 ? day : null)],
]);

function createDayMatch(day, getOutcome) {
  return createDateMatch(({ today }) => findNextDate(today, day), {
    dayOfMonth: day,
    getOutcome,
  });
}

function matchInNextMonth({ day }) {
  return createDateMatch(({ today }) =>
    findNextDate(getLaterMonthStart(today, 1), day),
  );
}

function getOrdinalOutcome(context, hasArticle) {
  const { isAtBoundary, isLineStart, isTitleEnd, nextMatch } = context;
  if (hasDatePreposition(context)) {
    return applyOrSuggest(isAtBoundary || isLineStart);
  }
  if (!isAtBoundary) {
    return TEXT;
  }
  return hasArticle || isTitleEnd || nextMatch?.type === 'time'
    ? APPLIED
    : SUGGESTED;
}

function matchOrdinal({ day }, { words, index, previousWord, nextWord }) {
  const hasArticle = words[index] === 'the';
  const isSpelled = !startsWithDigit(words[index + (hasArticle ? 1 : 0)]);
  const isNonDate =
    COUNTED_NOUNS.has(nextWord) ||
    /['’]s?$/.test(previousWord) ||
    (isSpelled && !(hasArticle && DATE_PREPOSITIONS.has(previousWord))) ||
    (!hasArticle && (NON_DATE_WORDS.has(previousWord) || nextWord === 'and'));
  if (isNonDate) {
    return null;
  }
  return createDayMatch(day, context =>
    isSpelled && !context.isAtBoundary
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
