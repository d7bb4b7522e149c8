import { DATE_PREPOSITIONS, QUANTITY_LINKS } from './lexicon/contextWords';
import { startsWithDigit } from './splitWords';

// An ambiguous match has a `getOutcome(context)` that returns one of these.
// findMatches.js defines the context.
export const APPLIED = 'applied';
export const SUGGESTED = 'suggested';
export const TEXT = 'text';

export function applyOrIgnore(isApplied) {
  return isApplied ? APPLIED : TEXT;
}

export function applyOrSuggest(isApplied) {
  return isApplied ? APPLIED : SUGGESTED;
}

export function isDay(match) {
  return match?.type === 'date' || match?.type === 'repeat';
}

export function isIntroduced({ preposition }) {
  return DATE_PREPOSITIONS.has(preposition);
}

/** Like `isComplete`, for a phrase that ends in a number. */
export function isCompleteNumber({ isComplete, nextWord, nextMatch }) {
  return isComplete && (nextMatch !== null || !QUANTITY_LINKS.has(nextWord));
}

/** A short form counts only where no ordinary word follows it. */
export function getShortFormOutcome(context) {
  return applyOrIgnore(
    context.isComplete || (context.isLineStart && isIntroduced(context)),
  );
}

/** A weekday or calendar date that runs into an ordinary word may name the task. */
export function getDateOutcome(context) {
  return applyOrSuggest(
    context.isComplete ||
      startsWithDigit(context.nextWord) ||
      context.isLineStart ||
      isIntroduced(context),
  );
}
