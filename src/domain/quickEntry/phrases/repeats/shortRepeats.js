import { WEEKDAYS } from '../../lexicon/calendarWords';
import { DANGLING_WORDS } from '../../lexicon/contextWords';
import { createWordSet, includesAny } from '../../lexicon/wordCollections';
import { applyOrSuggest, SUGGESTED, TEXT } from '../../outcomes';
import { createPhraseTable } from '../phraseTable';
import {
  createHabitMatch,
  createIntervalMatch,
  DAILY,
  WEEKLY,
} from './repeatMatch';
import { WEEKDAY_LIST } from './weekdayLists';

const MIN_LIST_LENGTH = 3;
const REPEATING_WORD_PATTERN = /(?:day|end|weeknight)s$|^(?:mwf|tth|m-f)$|\//;
// After one of these, "mondays" is usually an object: "shoes for weekends".
const OBJECT_MARKERS = createWordSet('for hate love');

// "fridays", "mon/wed" and "mon wed fri" repeat; "thursday and friday" are dates.
function matchList({ list }, { words, index, endIndex, previousWord }) {
  const listWords = words.slice(index, endIndex);
  const isRepeating =
    list.itemCount >= MIN_LIST_LENGTH ||
    listWords.some(word => REPEATING_WORD_PATTERN.test(word));
  const isAfterOn = previousWord === 'on';
  if (!isRepeating || (listWords.includes('days') && !isAfterOn)) {
    return null;
  }
  const getOutcome = ({ isAtBoundary, hasTime }) => {
    const isObject =
      DANGLING_WORDS.has(previousWord) ||
      (OBJECT_MARKERS.has(previousWord) && !hasTime);
    return applyOrSuggest(isAfterOn || (isAtBoundary && !isObject));
  };
  const explicitText = `on ${listWords.join(' ').replace(/ ([,/]) ?/g, '$1')}`;
  return { ...createHabitMatch(list.weekdays), explicitText, getOutcome };
}

// An adverb at the end of the title is an adjective anywhere else.
function createAdverbRow([pattern, explicitText, match]) {
  const isHabit = match.weekdays !== undefined;
  const getOutcome = ({
    words,
    previousWord,
    isTitleEnd,
    isLineStart,
    hasTime,
  }) =>
    applyOrSuggest(
      (isTitleEnd && !DANGLING_WORDS.has(previousWord)) ||
        (isHabit && isLineStart && (hasTime || includesAny(words, WEEKDAYS))),
    );
  return [pattern, { ...match, explicitText, getOutcome }];
}

const ADVERB_ROWS = [
  ['daily', 'every day', DAILY],
  ['nightly', 'every night', { ...DAILY, dayPart: 'night' }],
  ['weekly', 'every week', WEEKLY],
  ['fortnightly|biweekly', 'every 2 weeks', createIntervalMatch('week', 2)],
  ['monthly', 'every month', createIntervalMatch('month', 1)],
  ['quarterly', 'every 3 months', createIntervalMatch('month', 3)],
  ['yearly|annually', 'every year', createIntervalMatch('year', 1)],
].map(createAdverbRow);

// "8 glasses a day" may be a habit; "call it a day" is not.
const DAILY_RATE = {
  ...DAILY,
  explicitText: 'every day',
  getOutcome: ({ isTitleEnd, previousWord }) =>
    isTitleEnd && !['it', 'in', 'for'].includes(previousWord)
      ? SUGGESTED
      : TEXT,
};

// "recurring meeting on monday"
const RECURRING = {
  ...WEEKLY,
  explicitText: 'every week',
  getOutcome: ({ words }) => (includesAny(words, WEEKDAYS) ? SUGGESTED : TEXT),
};

/** A repeat without "every". When it is only suggested, `explicitText` is appended. */
export const SHORT_REPEAT = createPhraseTable({ list: WEEKDAY_LIST }, [
  ['{list}', matchList],
  ['a|per day', DAILY_RATE],
  ['recurring|repeating|repeat', RECURRING],
  ...ADVERB_ROWS,
]);
