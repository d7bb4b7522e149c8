import { DAY_PARTS } from '../../lexicon/calendarWords';
import { isDateOrRepeat } from '../../match';
import { applyOrIgnore } from '../../outcomes';
import { createPhraseTable } from '../phraseTable';

/** "in the morning", "at night". Its value is the part of day. */
export const INTRODUCED_DAY_PART = createPhraseTable({ dayPart: DAY_PARTS }, [
  ['in the? early|late? {dayPart}'],
  ['at night', 'night'],
]);

function createDayPartMatch(dayPart, isApplied) {
  return {
    type: 'time',
    dayPart,
    isDayPart: true,
    getOutcome: context => applyOrIgnore(isApplied(context)),
  };
}

// "am" and "pm" are also abbreviations: "tomorrow pm review".
function matchAfterDay({ name }, { words, index }) {
  const isShortForm = words[index] === 'am' || words[index] === 'pm';
  return createDayPartMatch(
    name,
    ({ previousMatch, isAtBoundary }) =>
      isDateOrRepeat(previousMatch) && (isAtBoundary || !isShortForm),
  );
}

function matchBeforeDay({ name }) {
  return createDayPartMatch(name, ({ nextMatch }) => isDateOrRepeat(nextMatch));
}

// Without a day, "at night" describes the task: "lock the door at night".
function matchIntroduced({ dayPart }) {
  return createDayPartMatch(
    dayPart,
    ({ previousMatch, nextMatch, isAtBoundary, isLineStart }) =>
      isDateOrRepeat(previousMatch) ||
      isDateOrRepeat(nextMatch) ||
      (dayPart !== 'night' && (isAtBoundary || isLineStart)),
  );
}

/** A part of day without an hour. */
export const DAY_PART = createPhraseTable(
  { name: DAY_PARTS, dayPart: INTRODUCED_DAY_PART },
  [
    ['early|late? {name}', matchAfterDay],
    ['in? the {name} of', matchBeforeDay],
    ['{dayPart}', matchIntroduced],
  ],
);
