import {
  CHANGE_VERBS,
  isBoundary,
  isLabelNumber,
} from '../../lexicon/contextWords';
import { includesAny } from '../../lexicon/wordCollections';
import { DURATION } from '../durations';
import { createPhraseTable } from '../phraseTable';
import { isUnambiguous, TIME_OF_DAY } from './timesOfDay';

const MAX_LEAD_MINUTES = 180;

// "11-1pm" starts before noon; "2-4pm" starts after it.
function inferStartMeridiem(start, end) {
  const endMeridiem =
    end.meridiem ?? (end.hour === 12 && end.is24Hour ? 'pm' : undefined);
  if (!endMeridiem || start.hour % 12 <= end.hour % 12) {
    return endMeridiem;
  }
  return endMeridiem === 'pm' ? 'am' : 'pm';
}

/** Returns `start` as the time of a range, or null if the numbers are no range. */
function createRange({ start, end }, position) {
  if (isLabelNumber(position) && !start.isExplicit) {
    return null;
  }
  return {
    ...start,
    meridiem:
      start.meridiem ??
      (start.is24Hour ? undefined : inferStartMeridiem(start, end)),
    isExplicit: start.isExplicit || isUnambiguous(end),
    isRange: true,
  };
}

// "5pm - 2 tickets" ends in a count, and "move it from 3pm to 4pm" is a change.
function parseRange(values, position) {
  const { words, index, nextWord, previousWord } = position;
  const isChange =
    previousWord === 'from' &&
    includesAny(words, CHANGE_VERBS) &&
    words[index - 2] !== 'shift';
  const endsInCount =
    isUnambiguous(values.start) &&
    !isUnambiguous(values.end) &&
    !isBoundary(nextWord);
  return isChange || endsInCount ? null : createRange(values, position);
}

// "10 minutes before 3pm"
function parseLeadTime({ duration, start }) {
  const isLeadTime =
    duration.unit === 'minute' &&
    duration.amount <= MAX_LEAD_MINUTES &&
    start.isExplicit &&
    !start.minuteOffset;
  return isLeadTime
    ? { ...start, minuteOffset: -Math.round(duration.amount) }
    : null;
}

/** A TimeOfDay. That of a range is its start. */
export const TIME_OR_RANGE = createPhraseTable(
  { start: TIME_OF_DAY, end: TIME_OF_DAY, duration: DURATION },
  [
    ['{start}'],
    ['{start} -|to|until|through {end}', parseRange],
    ['between {start} and|- {end}', createRange],
    ['{duration} before {start}', parseLeadTime],
  ],
);
