import {
  ALARM_WORDS,
  AMOUNT_VERBS,
  BOOK_NAMES,
  EVENT_WORDS,
  LABEL_WORDS,
  STREET_WORDS,
  UNIT_WORDS,
} from '../lexicon/contextWords';
import {
  APPLIED,
  applyOrIgnore,
  applyOrSuggest,
  isCompleteNumber,
  isDay,
  SUGGESTED,
  TEXT,
} from '../outcomes';
import { startsWithDigit } from '../splitWords';

// Below this, a number beside a part of day is usually a count: "take 2 at night".
const MIN_BARE_HOUR = 5;
const LIMIT_PREPOSITIONS = ['by', 'before', 'after', 'around', 'due'];
const NON_TIME_VERBS = ['look', 'looking', 'priced', 'sell'];

function isBesideDay(context) {
  return (
    isDay(context.nextMatch) ||
    (isDay(context.previousMatch) && isCompleteNumber(context))
  );
}

function isAfterDayOrDayPart({ previousMatch }) {
  return isDay(previousMatch) || Boolean(previousMatch?.isDayPart);
}

// "alarm 6", "alarm for 6", "alarm clock for 6"
function isAfterAlarmWord({ words, index, preposition }) {
  return preposition === 'for'
    ? ALARM_WORDS.has(words[index - 2]) || ALARM_WORDS.has(words[index - 3])
    : ALARM_WORDS.has(words[index - 1]);
}

function isQuantityOrAddress({ words, endIndex, nextWord, nextMatch }) {
  return (
    nextMatch === null &&
    (UNIT_WORDS.has(nextWord) ||
      nextWord === 'of' ||
      (!/^(?:at|on|in|to)$/.test(nextWord) &&
        words
          .slice(endIndex + 1, endIndex + 3)
          .some(word => STREET_WORDS.has(word))))
  );
}

// "john 3:16" is a verse, and "1:30 hours" a duration.
function isReference(time, { words, endIndex, previousWord, nextWord }) {
  return (
    (BOOK_NAMES.has(previousWord) && time.minute % 5 !== 0) ||
    (time.hour <= 12 && UNIT_WORDS.has(words[endIndex - 1])) ||
    UNIT_WORDS.has(nextWord)
  );
}

// "at 730" and "at 0705" are times; "at 123", "at 1040" and "at 0" are not.
function isPlausible({ hour, minute, separator }, { words, index, endIndex }) {
  if (separator === '') {
    return words[index][0] === '0' || minute % 15 === 0 || endIndex > index + 1;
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
    isCompleteNumber(context) ||
    isLineStart ||
    isAfterDayOrDayPart(context)
  ) {
    return APPLIED;
  }
  return startsWithDigit(words[index]) && !/[a-z]s$/.test(nextWord)
    ? SUGGESTED
    : TEXT;
}

function isTimeAfterPreposition(time, context) {
  const { words, index, preposition } = context;
  if (preposition === 'for') {
    return isAfterAlarmWord(context)
      ? isCompleteNumber(context)
      : isBesideDay(context) && words.some(word => EVENT_WORDS.has(word));
  }
  // "by 2030" is a year, "by 20" and "cut by 5" are amounts, "2 by 4" is a size.
  const isLimit =
    LIMIT_PREPOSITIONS.includes(preposition) &&
    isCompleteNumber(context) &&
    (time.hour <= 12 || time.separator !== undefined) &&
    words[index] !== 'one' &&
    !startsWithDigit(words[index - 2]) &&
    !words.some(word => AMOUNT_VERBS.has(word));
  return (
    (time.separator !== '' || words[index][0] === '0') &&
    (isLimit || (preposition !== 'on' && isBesideDay(context)))
  );
}

function getOutcomeAfterDay(time, context) {
  const { words, index, previousMatch, isTitleEnd } = context;
  const isComplete = isCompleteNumber(context);
  const isHour = time.separator === undefined && time.hour <= 12;
  const hasMinutes = Boolean(time.separator) && time.minute % 15 === 0;
  const isApplied =
    (isComplete &&
      (hasMinutes || time.isRange || Boolean(previousMatch.dayPart))) ||
    (isTitleEnd &&
      previousMatch.type === 'date' &&
      (isHour || words[index][0] === '0'));
  return startsWithDigit(words[index])
    ? applyOrSuggest(isApplied)
    : applyOrIgnore(isApplied);
}

function hasDayPart({ dayPart, context }) {
  return Boolean(dayPart ?? context.nextMatch?.isDayPart);
}

// "2-3 tomorrow", "two thirty friday", "eight tonight", "alarm 6"
function isBareTime(time, context) {
  const { words, index, nextMatch, isLineStart } = context;
  const isSpelled = !startsWithDigit(words[index]);
  const isLikelyHour = time.hour >= MIN_BARE_HOUR;
  if (isAfterAlarmWord(context)) {
    return isLikelyHour && isCompleteNumber(context);
  }
  return (
    isDay(nextMatch) &&
    (time.isRange ||
      words[index][0] === '0' ||
      (time.separator === ' ' && isSpelled) ||
      (hasDayPart(nextMatch) && (isLineStart || (isSpelled && isLikelyHour))))
  );
}

/**
 * Decides whether the line means `time` as a time. `dayPart` is the part of day
 * in the same phrase, as in "5 in the morning".
 */
export function getTimeOutcome(time, dayPart, context) {
  const { preposition, previousWord, isComplete } = context;
  if (time.isExplicit) {
    // "midnight mass"
    return applyOrIgnore(
      time.hour !== 24 ||
        preposition !== null ||
        isComplete ||
        isDay(context.previousMatch),
    );
  }
  if (LABEL_WORDS.has(previousWord)) {
    return TEXT;
  }
  if (time.separator === ':') {
    return applyOrIgnore(preposition !== null || !isReference(time, context));
  }
  if (isQuantityOrAddress(context)) {
    return TEXT;
  }
  const isAfterDay = preposition === null && isAfterDayOrDayPart(context);
  if (!isAfterDay && !isPlausible(time, context)) {
    return TEXT;
  }
  const hasTimeSuffix =
    time.isApproximate ||
    (time.meridiem === 'pm' && isAfterDay) ||
    (time.separator === 'h' &&
      time.minute > 0 &&
      time.is24Hour &&
      preposition !== 'for');
  const isBesideDayPart =
    dayPart &&
    (preposition !== null ||
      isAfterDay ||
      context.isLineStart ||
      time.hour >= MIN_BARE_HOUR ||
      dayPart === 'afternoon');
  if (isBesideDayPart || (hasTimeSuffix && isComplete)) {
    return APPLIED;
  }
  if (preposition === 'at') {
    return getOutcomeAfterAt(context);
  }
  if (preposition !== null) {
    return applyOrIgnore(isTimeAfterPreposition(time, context));
  }
  if (isAfterDay) {
    return getOutcomeAfterDay(time, context);
  }
  if (isBareTime(time, context)) {
    return APPLIED;
  }
  // "9.30 tomorrow" may be a price.
  return time.separator === '.' && isDay(context.nextMatch) ? SUGGESTED : TEXT;
}
