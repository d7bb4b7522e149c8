import { LABEL_WORDS } from '../lexicon/contextWords';
import { readClock } from './readClock';

const RANGE_LINKS = ['-', 'to', 'until', 'through'];

function isCertain(clock) {
  return clock.isExplicit || clock.separator === ':';
}

// "11-1pm" starts before noon; "2-4pm" starts after it.
function inferMeridiem(start, end) {
  const endMeridiem = end.meridiem ?? (end.isFixed ? 'pm' : undefined);
  const crossesTwelve = start.hour % 12 > end.hour % 12;
  if (!endMeridiem || !crossesTwelve) {
    return endMeridiem;
  }
  return endMeridiem === 'pm' ? 'am' : 'pm';
}

/**
 * Reads "2-4pm", "2pm to 4pm" or "between 2 and 4pm", whose first clock is `start`.
 *
 * @returns `start`, with the range's `endIndex`.
 */
export function readTimeRange(words, index, start) {
  const hasBetween = words[index] === 'between';
  const link = words[start.endIndex];
  const isLinked = RANGE_LINKS.includes(link) || (hasBetween && link === 'and');
  const end = isLinked ? readClock(words, start.endIndex + 1) : null;
  if (!end || (LABEL_WORDS.has(words[index - 1]) && !start.isExplicit)) {
    return null;
  }
  // "5pm - 2 tickets" and "at 5 to one of them" end in a count.
  const isIntroduced = hasBetween || words[index - 1] === 'from';
  if (!isCertain(end) && !isIntroduced) {
    return null;
  }
  return {
    ...start,
    meridiem: start.meridiem ?? inferMeridiem(start, end),
    isExplicit: start.isExplicit || isCertain(end),
    endIndex: end.endIndex,
  };
}
