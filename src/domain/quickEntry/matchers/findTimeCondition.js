import {
  isAfterDay,
  isAfterDayPart,
  isBeforeBoundary,
  isBesideDay,
  isBesideDayPart,
} from '../conditions';
import {
  ALARM_WORDS,
  BOOK_NAMES,
  EVENT_WORDS,
  LABEL_WORDS,
  UNIT_WORDS,
} from '../lexicon/contextWords';
import { findPreposition, startsWithDigit } from '../readers/readWords';

// Below this, a number beside a part of day is usually a count: "take 2 at night".
const MIN_UNINTRODUCED_HOUR = 5;
const EVENT_WORD_DISTANCE = 8;
const TIME_PREPOSITIONS = ['by', 'before', 'around', 'from', 'due', 'starting'];

function isAlwaysMet() {
  return true;
}

// "john 3:16", "1:30 hours", "1:10 scale"
function isReference(words, index, clock) {
  const nextWord = words[clock.endIndex];
  return (
    (BOOK_NAMES.has(words[index - 1]) && clock.minute % 5 !== 0) ||
    (clock.isFixed && clock.hour <= 12) ||
    UNIT_WORDS.has(nextWord) ||
    nextWord === 'scale' ||
    nextWord === 'ratio'
  );
}

function isAfterAlarmWord(words, index) {
  // "alarm 6", "alarm for 6", "alarm clock for 6"
  return words[index - 1] === 'for'
    ? ALARM_WORDS.has(words[index - 2]) || ALARM_WORDS.has(words[index - 3])
    : ALARM_WORDS.has(words[index - 1]);
}

function isAfterEventWord(words, index) {
  return words
    .slice(Math.max(0, index - EVENT_WORD_DISTANCE), index)
    .some(word => EVENT_WORDS.has(word));
}

// "at 730" and "at 0705" are times; "at 123", "at 1040" and "by 2030" are not.
function isPlausibleWithoutColon(words, index, clock) {
  const isIntroduced =
    words[index - 1] === 'at' || isAfterAlarmWord(words, index);
  return (
    (isIntroduced || clock.isFixed) &&
    (clock.hasLeadingZero || clock.isFixed || clock.minute % 15 === 0)
  );
}

function findIntroducedCondition(words, index, preposition) {
  if (
    preposition === 'at' ||
    (preposition === 'for' && isAfterAlarmWord(words, index))
  ) {
    return isBeforeBoundary;
  }
  const needsOnlyDay =
    TIME_PREPOSITIONS.includes(preposition) ||
    (preposition === 'for' && isAfterEventWord(words, index));
  return needsOnlyDay ? isBesideDay : isAfterDayPart;
}

function findUnintroducedCondition(words, index, clock) {
  if (words[index] === 'between' || isAfterAlarmWord(words, index)) {
    return isBesideDay;
  }
  const hasMinutes = clock.separator !== undefined;
  const isSpelled = !startsWithDigit(words[index]);
  if (isSpelled && hasMinutes) {
    return isBesideDay;
  }
  if (index === 0 || (isSpelled && clock.hour >= MIN_UNINTRODUCED_HOUR)) {
    return isBesideDayPart;
  }
  return hasMinutes ? isAfterDay : isAfterDayPart;
}

/**
 * Decides what the line must offer before the `clock` at `index` counts as a
 * time. `dayPart` is the part of day that follows the clock, or null.
 *
 * @returns {?Function} a condition, or null if the words are never a time here
 */
export function findTimeCondition(words, index, clock, dayPart) {
  const preposition = findPreposition(words, index);
  if (clock.isExplicit) {
    // "midnight mass"
    return words[index] === 'midnight' && !preposition
      ? isBeforeBoundary
      : isAlwaysMet;
  }
  if (LABEL_WORDS.has(words[index - 1])) {
    return null;
  }
  if (clock.separator === ':') {
    return preposition || !isReference(words, index, clock)
      ? isAlwaysMet
      : null;
  }
  const isImplausible =
    clock.separator === ''
      ? !isPlausibleWithoutColon(words, index, clock)
      : clock.hour === 0 && clock.separator === undefined;
  if (isImplausible) {
    return null;
  }
  if (
    dayPart?.hasPreposition &&
    (preposition || clock.hour >= MIN_UNINTRODUCED_HOUR)
  ) {
    return isAlwaysMet;
  }
  return preposition
    ? findIntroducedCondition(words, index, preposition)
    : findUnintroducedCondition(words, index, clock);
}
