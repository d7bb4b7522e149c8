import { DATE_PREPOSITIONS } from './lexicon/contextWords';
import { createWordSet } from './lexicon/wordCollections';
import { startsWithDigit } from './splitWords';

// An ambiguous match has a `getOutcome(context)` that returns one of these.
// findMatches.js defines the context.
export const APPLIED = 'applied';
export const SUGGESTED = 'suggested';
export const TEXT = 'text';

// Function words that continue a quantity: "2 or 3", "at 5 a piece".
const QUANTITY_LINKS = createWordSet('of or a an that which');

export function applyOrIgnore(isApplied) {
  return isApplied ? APPLIED : TEXT;
}

export function applyOrSuggest(isApplied) {
  return isApplied ? APPLIED : SUGGESTED;
}

export function hasDatePreposition({ preposition }) {
  return DATE_PREPOSITIONS.has(preposition);
}

/** Like `isAtBoundary`, for a phrase that ends in a number. */
export function isNumberAtBoundary({ isAtBoundary, nextWord, nextMatch }) {
  return isAtBoundary && (nextMatch !== null || !QUANTITY_LINKS.has(nextWord));
}

/** A short form counts only where no ordinary word follows it. */
export function getShortFormOutcome(context) {
  return applyOrIgnore(
    context.isAtBoundary ||
      (context.isLineStart && hasDatePreposition(context)),
  );
}

/** A weekday or calendar date that runs into an ordinary word may name the task. */
export function getDateOutcome(context) {
  return applyOrSuggest(
    context.isAtBoundary ||
      startsWithDigit(context.nextWord) ||
      context.isLineStart ||
      hasDatePreposition(context),
  );
}
