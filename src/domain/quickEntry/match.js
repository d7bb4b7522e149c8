/**
 * @typedef {object} Match one phrase of the line and its meaning
 * @property {string} type a token's type ('date', 'time', 'repeat', 'end',
 *   'priority', 'category'), or a phrase that only affects other tokens
 *   ('exception', 'timeList', 'unsupportedDate', 'unsupportedRepeat')
 * @property {Function} [getOutcome] see outcomes.js; without it, APPLIED
 * @property {boolean} [staysInTitle] the words remain even when it is applied
 *
 * dateMatch.js, times.js and repeatMatch.js in phrases/ list the fields of each type.
 *
 * Set by scanLine:
 * @property {number} startIndex the word index of "due" in "due on friday"
 * @property {number} index the word index of "friday"
 * @property {number} endIndex the index after its last word
 * @property {?string} preposition "on"
 *
 * Set by findMatches:
 * @property {Context} context
 * @property {'applied' | 'suggested'} outcome
 *
 * Set by joinMatches:
 * @property {Match[]} [detachedMatches] parts of it elsewhere in the line
 */

export const SCHEDULE_TYPES = ['date', 'time', 'timeList', 'repeat'];

const START_PREPOSITIONS = ['from', 'starting', 'beginning'];

export function isDateOrRepeat(match) {
  return match?.type === 'date' || match?.type === 'repeat';
}

export function isWeekday(match) {
  return match?.weekday !== undefined;
}

/** Whether `date` is the weekday on which a repeat falls, and not its start. */
export function isRepeatWeekday(date) {
  return isWeekday(date) && !START_PREPOSITIONS.includes(date.preposition);
}

/** Whether `second` follows `first`, with at most a comma between them. */
export function isAdjacent(words, first, second) {
  if (!first || !second) {
    return false;
  }
  const gap = second.startIndex - first.endIndex;
  return gap === 0 || (gap === 1 && words[first.endIndex] === ',');
}

/** Returns `match` extended by the words of `other`. */
export function joinMatches(match, other) {
  if (match.endIndex === other.startIndex) {
    return { ...match, endIndex: other.endIndex };
  }
  if (other.endIndex === match.startIndex) {
    return { ...match, startIndex: other.startIndex };
  }
  const detachedMatches = (match.detachedMatches ?? []).concat(other);
  return { ...match, detachedMatches };
}
