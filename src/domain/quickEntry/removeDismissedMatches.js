import { sliceLine } from './splitWords';

/**
 * Removes the matches with the type and text of one of `dismissedTokens`. If a
 * token has no such match, its phrase was edited ("jan 1" to "jan 15", "on
 * friday" to "friday"), and the matches that overlap its text are removed.
 */
export function removeDismissedMatches(line, matches) {
  const sliceFrom = (startIndex, { endIndex }) =>
    sliceLine(line, { startIndex, endIndex }).toLowerCase();
  return line.options.dismissedTokens.reduce((remaining, { type, text }) => {
    const phrase = text.toLowerCase();
    const isEqual = match =>
      match.type === type && sliceFrom(match.startIndex, match) === phrase;
    const isEdited = match =>
      match.type === type &&
      (sliceFrom(match.startIndex, match).includes(phrase) ||
        phrase.includes(sliceFrom(match.index, match)));
    const isDismissed = matches.some(isEqual) ? isEqual : isEdited;
    return remaining.filter(match => !isDismissed(match));
  }, matches);
}
