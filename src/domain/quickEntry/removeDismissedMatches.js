import { sliceLine } from './splitWords';

/**
 * Removes the matches that `dismissedTokens` name. A dismissal names the matches
 * with its text. If there is none, the user has edited the phrase ("jan 1" to
 * "jan 15", "on friday" to "friday"), and it names those that overlap its text.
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
    const isNamed = matches.some(isEqual) ? isEqual : isEdited;
    return remaining.filter(match => !isNamed(match));
  }, matches);
}
