import { readHourAndMinute } from './readHourAndMinute';
import { readCardinal } from './readNumber';
import { skipWord, startsWithDigit } from './readWords';

const FRACTION_MINUTES = new Map([
  ['half', 30],
  ['quarter', 15],
]);
const SUFFIXES = new Set('am pm oclock noon midnight hrs hours'.split(' '));
const NOON = { hour: 12, minute: 0, isFixed: true, isExplicit: true };
const MIDNIGHT = { hour: 23, minute: 59, isFixed: true, isExplicit: true };

function applySuffix(clock, suffix, endIndex) {
  if (suffix === 'am' || suffix === 'pm') {
    const isValid = clock.hour <= 12 || (suffix === 'pm' && clock.separator);
    return isValid
      ? { ...clock, meridiem: suffix, isExplicit: true, endIndex }
      : null;
  }
  if (suffix === 'noon' || suffix === 'midnight') {
    const namedClock = suffix === 'noon' ? NOON : MIDNIGHT;
    return clock.hour === 12 && clock.minute === 0
      ? { ...namedClock, endIndex }
      : null;
  }
  if (suffix === 'hrs' || suffix === 'hours') {
    // "0500 hrs" and "17:00 hrs" are times; "5 hrs" and "1.25 hrs" are durations.
    return clock.separator === '' || clock.separator === ':'
      ? { ...clock, isFixed: true, isExplicit: clock.hasLeadingZero, endIndex }
      : null;
  }
  return { ...clock, isExplicit: true, endIndex };
}

function readPlainClock(words, index) {
  if (words[index] === 'noon' || words[index] === 'midnight') {
    return {
      ...(words[index] === 'noon' ? NOON : MIDNIGHT),
      endIndex: index + 1,
    };
  }
  let clock = readHourAndMinute(words, index);
  if (clock?.suffix) {
    clock = applySuffix(clock, clock.suffix, clock.endIndex);
  }
  // Two suffixes combine in "6 o'clock pm" and "12 pm noon".
  for (
    let count = 0;
    count < 2 && SUFFIXES.has(words[clock?.endIndex]);
    count += 1
  ) {
    const extended = applySuffix(
      clock,
      words[clock.endIndex],
      clock.endIndex + 1,
    );
    clock = extended ?? (clock.isExplicit ? clock : null);
  }
  return clock;
}

function readMinutesFromHour(words, startIndex) {
  const index =
    words[startIndex + 1] === 'quarter'
      ? skipWord(words, startIndex, 'a')
      : startIndex;
  const fractionMinutes = FRACTION_MINUTES.get(words[index]);
  const minutes = fractionMinutes
    ? { value: fractionMinutes, endIndex: index + 1 }
    : readCardinal(words, index);
  if (!minutes || minutes.value > 30 || !Number.isInteger(minutes.value)) {
    return null;
  }
  const linkIndex = skipWord(words, minutes.endIndex, 'minutes');
  const link = words[linkIndex];
  // "10 to 6" is a range; "quarter to 6" and "at ten to six" are not.
  const isSpelledAfterAt =
    words[index - 1] === 'at' &&
    !startsWithDigit(words[index]) &&
    minutes.value % 5 === 0;
  const isBefore =
    link === 'to' && (words[index] === 'quarter' || isSpelledAfterAt);
  const isAfter =
    link === 'past' || (link === 'after' && words[index] === 'quarter');
  // "at half six" is 6:30.
  const omitsLink =
    !isAfter && words[index] === 'half' && words[index - 1] === 'at';
  const clock =
    (isBefore || isAfter || omitsLink) &&
    readPlainClock(words, omitsLink ? linkIndex : linkIndex + 1);
  if (!clock || clock.minute !== 0) {
    return null;
  }
  return {
    ...clock,
    minuteOffset: isBefore ? -minutes.value : minutes.value,
    isExplicit:
      clock.isExplicit || (fractionMinutes !== undefined && !omitsLink),
    separator: ' ',
  };
}

/**
 * Reads a clock time in digits or words, without judging whether the line
 * means it as one.
 *
 * @returns {?{ hour: number, minute: number, minuteOffset?: number,
 *   meridiem?: 'am' | 'pm', separator?: string, hasLeadingZero?: boolean,
 *   isFixed?: boolean, isExplicit?: boolean, endIndex: number }} `separator`
 *   stands between hour and minute, and is undefined without minutes. `isFixed`
 *   marks a 24-hour value. `isExplicit` marks words that can only be a time.
 */
export function readClock(words, index) {
  return readMinutesFromHour(words, index) ?? readPlainClock(words, index);
}
