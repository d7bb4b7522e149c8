import { MONTHS, WEEKDAYS } from '../../lexicon/calendarWords';
import { ALARM_WORDS } from '../../lexicon/contextWords';
import { createWordSet, includesAny } from '../../lexicon/wordCollections';
import { isDateOrRepeat } from '../../match';
import {
  APPLIED,
  applyOrIgnore,
  applyOrSuggest,
  isNumberAtBoundary,
  SUGGESTED,
  TEXT,
} from '../../outcomes';
import { startsWithDigit } from '../../splitWords';
import { hasLeadingZero, isSpelledNumber } from '../numbers';

// Below this, a number beside a part of day is usually a count: "take 2 at night".
const MIN_BARE_HOUR = 5;
const LIMIT_PREPOSITIONS = ['by', 'before', 'after', 'around', 'due'];
const DEADLINE_PREPOSITIONS = ['by', 'before', 'due', 'for'];
// In a line with one of these, "for N" beside a date is a time too.
const EVENT_WORDS = createWordSet(
  'alarm reminder remind schedule meeting appointment event calendar',
);
// In a line with one of these, "by N" is an amount: "cut the dose by 5".
const AMOUNT_VERBS = createWordSet(
  'increase decrease reduce raise lower cut multiply divide extend shorten',
);
// "at N" after one of these is a count or a price: "look at 3".
const NON_TIME_VERBS = ['look', 'looking', 'priced', 'sell'];

function isAfterDayOrDayPart({ previousMatch }) {
  return isDateOrRepeat(previousMatch) || Boolean(previousMatch?.isDayPart);
}

function isBesideDay(context) {
  return (
    isDateOrRepeat(context.nextMatch) ||
    (isAfterDayOrDayPart(context) && isNumberAtBoundary(context))
  );
}

// "alarm 6", "alarm to 6", "alarm clock for 6"
function isAfterAlarmWord({ words, index, previousWord }) {
  return previousWord === 'for' || previousWord === 'to'
    ? ALARM_WORDS.has(words[index - 2]) || ALARM_WORDS.has(words[index - 3])
    : ALARM_WORDS.has(words[index - 1]);
}

// "at 730" and "at 0705" are times; "at 123", "at 1040" and "at 0" are not.
function isPlausibleTime({ hour, minute, separator }, context) {
  if (separator === '') {
    const hasSuffix = context.endIndex > context.index + 1;
    return hasLeadingZero(context) || minute % 15 === 0 || hasSuffix;
  }
  return hour > 0 || separator !== undefined;
}

// "at 3 flats" counts them, and "at 7 Luigi's" may be a time.
function getOutcomeAfterAt(context) {
  const { words, index, nextWord, isLineStart } = context;
  if (NON_TIME_VERBS.includes(words[index - 2])) {
    return TEXT;
  }
  if (
    isNumberAtBoundary(context) ||
    isLineStart ||
    isAfterDayOrDayPart(context) ||
    WEEKDAYS.has(nextWord) ||
    MONTHS.has(nextWord)
  ) {
    return APPLIED;
  }
  const isBeforePlural = /[a-z]s$/.test(nextWord);
  return isSpelledNumber(context) || isBeforePlural ? TEXT : SUGGESTED;
}

function isTimeAfterPreposition(time, context) {
  const { words, index, preposition } = context;
  if (preposition === 'for') {
    return isAfterAlarmWord(context)
      ? isNumberAtBoundary(context)
      : isBesideDay(context) && includesAny(words, EVENT_WORDS);
  }
  // "by 2030" is a year, "by 20" and "cut by 5" are amounts, "2 by 4" is a size.
  const isLimit =
    LIMIT_PREPOSITIONS.includes(preposition) &&
    isNumberAtBoundary(context) &&
    (time.hour <= 12 || time.separator !== undefined) &&
    words[index] !== 'one' &&
    !startsWithDigit(words[index - 2]) &&
    !includesAny(words, AMOUNT_VERBS);
  return (
    (time.separator !== '' || hasLeadingZero(context)) &&
    (isLimit || (preposition !== 'on' && isBesideDay(context)))
  );
}

// "tue 10", "friday 0745", "tomorrow 9.30", "tomorrow 2-3", "tonight 8"
function getOutcomeAfterDay(time, context) {
  const { previousMatch, isTitleEnd } = context;
  const isAtBoundary = isNumberAtBoundary(context);
  const isHour = time.separator === undefined && time.hour <= 12;
  const hasMinutes = Boolean(time.separator) && time.minute % 15 === 0;
  const isApplied =
    (isAtBoundary &&
      (hasMinutes || time.isRange || Boolean(previousMatch.dayPart))) ||
    (isTitleEnd &&
      previousMatch.type === 'date' &&
      (isHour || hasLeadingZero(context)));
  return isSpelledNumber(context)
    ? applyOrIgnore(isApplied)
    : applyOrSuggest(isApplied);
}

function hasDayPart({ dayPart, context }) {
  return Boolean(dayPart ?? context.nextMatch?.isDayPart);
}

// "alarm 6", "2-3 tomorrow", "two thirty friday", "eight tonight"
function getBareNumberOutcome(time, context) {
  const { nextMatch, isLineStart } = context;
  const isSpelled = isSpelledNumber(context);
  const isLikelyHour = time.hour >= MIN_BARE_HOUR;
  if (isAfterAlarmWord(context)) {
    return applyOrIgnore(isLikelyHour && isNumberAtBoundary(context));
  }
  // A number before a deadline is the work that is due: "read 10-12 by monday".
  if (
    !isDateOrRepeat(nextMatch) ||
    DEADLINE_PREPOSITIONS.includes(nextMatch.preposition)
  ) {
    return TEXT;
  }
  const isTime =
    time.isRange ||
    hasLeadingZero(context) ||
    (time.separator === ' ' && isSpelled) ||
    (hasDayPart(nextMatch) && (isLineStart || (isSpelled && isLikelyHour)));
  if (isTime) {
    return APPLIED;
  }
  // "9.30 tomorrow" may be a price.
  return time.separator === '.' ? SUGGESTED : TEXT;
}

// "4ish", "friday 5p", "14h30"; "for 1h30" is a duration.
function hasTimeSuffix(time, isAfterDay, { preposition }) {
  return (
    time.isApproximate ||
    (time.meridiem === 'pm' && isAfterDay) ||
    (time.separator === 'h' &&
      time.minute > 0 &&
      time.is24Hour &&
      preposition !== 'for')
  );
}

/**
 * The outcome of a number that may be an hour. `dayPart` is the part of day in
 * the same phrase, as in "5 in the morning".
 */
export function getNumberOutcome(time, dayPart, context) {
  const { preposition, isAtBoundary, isLineStart } = context;
  const isAfterDay = preposition === null && isAfterDayOrDayPart(context);
  if (!isAfterDay && !isPlausibleTime(time, context)) {
    return TEXT;
  }
  const isHourOfDayPart =
    dayPart &&
    (preposition !== null ||
      isAfterDay ||
      isLineStart ||
      time.hour >= MIN_BARE_HOUR ||
      dayPart === 'afternoon');
  if (
    isHourOfDayPart ||
    (isAtBoundary && hasTimeSuffix(time, isAfterDay, context))
  ) {
    return APPLIED;
  }
  if (preposition === 'at') {
    return getOutcomeAfterAt(context);
  }
  if (preposition !== null) {
    return applyOrIgnore(isTimeAfterPreposition(time, context));
  }
  return isAfterDay
    ? getOutcomeAfterDay(time, context)
    : getBareNumberOutcome(time, context);
}
