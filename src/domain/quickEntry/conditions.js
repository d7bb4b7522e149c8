import { LINKING_WORDS } from './lexicon/contextWords';
import { isPunctuation } from './splitWords';

// An ambiguous match names one of these as its `condition`. Each receives the
// match's surroundings: `nextWord`, the directly adjacent `previousMatch` and
// `nextMatch` (or null), and `isTitleEnd`, true when only tokens and
// punctuation follow.

function isDay(match) {
  return match?.type === 'date' || match?.type === 'repeat';
}

export function isBeforeBoundary({ nextWord, nextMatch }) {
  return (
    nextWord === undefined ||
    nextMatch !== null ||
    isPunctuation(nextWord) ||
    LINKING_WORDS.has(nextWord)
  );
}

export function isBeforeTime({ nextMatch }) {
  return nextMatch?.type === 'time';
}

export function isAtTitleEnd({ isTitleEnd }) {
  return isTitleEnd;
}

export function isAfterDay(surroundings) {
  return isDay(surroundings.previousMatch) && isBeforeBoundary(surroundings);
}

export function isBesideDay(surroundings) {
  return isDay(surroundings.nextMatch) || isAfterDay(surroundings);
}

export function isAfterDayPart(surroundings) {
  return (
    isAfterDay(surroundings) && Boolean(surroundings.previousMatch.dayPart)
  );
}

export function isBesideDayPart(surroundings) {
  return (
    Boolean(surroundings.nextMatch?.dayPart) || isAfterDayPart(surroundings)
  );
}
