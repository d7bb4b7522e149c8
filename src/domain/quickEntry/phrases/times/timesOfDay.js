import { CARDINALS } from '../../lexicon/calendarWords';
import { hasLeadingZero, isSpelledNumber, NUMBER } from '../numbers';
import { createPhraseTable } from '../phraseTable';

/**
 * @typedef {object} TimeOfDay
 * @property {number} hour as typed; 24 for midnight
 * @property {number} minute
 * @property {number} [minuteOffset] -15 in "quarter to 7"
 * @property {'am' | 'pm'} [meridiem]
 * @property {string} [separator] between hour and minute: ':', '.', 'h', ' ',
 *   or '' in "730"; absent without minutes
 * @property {boolean} [is24Hour] the hour is taken as typed
 * @property {boolean} [isExplicit] the words can only be a time
 * @property {boolean} [isApproximate] "4ish"
 * @property {boolean} [isRange] it is the start of a range
 * @property {number} endIndex the word index at which "am" or "pm" would stand
 */

const NOON = { hour: 12, minute: 0, is24Hour: true, isExplicit: true };
const MIDNIGHT = { ...NOON, hour: 24 };
const MERIDIEMS = new Map([
  ['am', 'am'],
  ['pm', 'pm'],
]);

function createTime(hour, minute, separator, position) {
  if (hour > 23 || minute > 59 || !Number.isInteger(minute)) {
    return null;
  }
  const is24Hour = hasLeadingZero(position) || hour > 12;
  return { hour, minute, separator, is24Hour, endIndex: position.endIndex };
}

// "0500 hrs" and "17:00 hrs" are times; "5 hrs" and "1.25 hrs" are durations.
function addHoursSuffix(time) {
  return time.separator === '' || time.separator === ':'
    ? { ...time, is24Hour: true, isExplicit: time.is24Hour && time.hour < 10 }
    : null;
}

function addMeridiem({ time, meridiem }) {
  return time.hour <= 12 || (meridiem === 'pm' && time.separator)
    ? { ...time, meridiem, isExplicit: true }
    : null;
}

function parseDigits({ digits }, position) {
  const separator = digits[2];
  const suffix = digits[4];
  const time = createTime(
    Number(digits[1]),
    Number(digits[3] ?? 0),
    separator,
    position,
  );
  if (!time || (!suffix && separator !== 'h')) {
    return time;
  }
  if (separator === 'h' || suffix === 'h') {
    // "1h30" and "2h" are durations unless the hour is written for a 24-hour day.
    return {
      ...time,
      separator: 'h',
      is24Hour: time.hour > 4 || time.is24Hour,
    };
  }
  if (suffix === 'a' || suffix === 'p') {
    return { ...time, meridiem: `${suffix}m` };
  }
  return suffix === 'hrs'
    ? addHoursSuffix(time)
    : { ...time, isApproximate: true };
}

// "flat 7 10 am" is ten o'clock; "at 7 10 am" and "7 30 am" have minutes.
function parseSpacedDigits({ hour, minute }, position) {
  const { previousWord, nextWord } = position;
  const mayBeHour = /^1[0-2]/.test(minute[0]);
  const hasMinutes =
    previousWord === 'at' ||
    (!mayBeHour && (previousWord === 'for' || MERIDIEMS.has(nextWord)));
  return hasMinutes
    ? createTime(Number(hour[0]), Number(minute[0]), ' ', position)
    : null;
}

function parseSpelledTime({ spelledHour, number }, position) {
  const separator = number === undefined ? undefined : ' ';
  const isMinute =
    number === undefined ||
    number >= 10 ||
    position.words[position.index + 1] === 'oh';
  return spelledHour <= 12 && isMinute
    ? createTime(spelledHour, number ?? 0, separator, position)
    : null;
}

const HOUR_AND_MINUTE = createPhraseTable(
  {
    // Captures the hour, the separator, the minute and the suffix.
    digits: /^(\d\d?)(?:([:.h]?)(\d\d)(?::[0-5]\d)?)?(a|p|h|hrs|-?ish)?$/,
    hour: /^\d\d?$/,
    minute: /^[0-5]\d$/,
    spelledHour: CARDINALS,
    number: NUMBER,
  },
  [
    ['{digits}', parseDigits],
    ['{hour} :|;? {minute}', parseSpacedDigits],
    ['{spelledHour}', parseSpelledTime],
    ['{spelledHour} -|oh? {number}', parseSpelledTime],
  ],
);

const PLAIN_TIME = createPhraseTable(
  { time: HOUR_AND_MINUTE, meridiem: MERIDIEMS },
  [
    ['{time}'],
    ['{time} oclock? {meridiem}', addMeridiem],
    [
      '{time} oclock',
      ({ time }, { endIndex }) => ({ ...time, isExplicit: true, endIndex }),
    ],
    ['{time} hrs|hours', ({ time }) => addHoursSuffix(time)],
    ['{time} ish', ({ time }) => ({ ...time, isApproximate: true })],
    ['noon|12noon', NOON],
    ['12|12:00|twelve oclock? pm? noon', NOON],
    ['midnight', MIDNIGHT],
    ['12|12:00|twelve oclock? am? midnight', MIDNIGHT],
  ],
);

function addMinutes(time, minuteOffset, isExplicit) {
  return time.minute === 0 && Math.abs(minuteOffset) <= 30
    ? {
        ...time,
        minuteOffset: Math.round(minuteOffset),
        separator: ' ',
        isExplicit: isExplicit || time.isExplicit,
      }
    : null;
}

// "10 to 6" is a range; "at ten to six" is not.
function parseMinutesToHour({ count, time }, position) {
  const isTime =
    position.previousWord === 'at' &&
    isSpelledNumber(position) &&
    count % 5 === 0;
  return isTime ? addMinutes(time, -count) : null;
}

/** A time in digits or words, whether or not the line means it as one. */
export const TIME_OF_DAY = createPhraseTable(
  { time: PLAIN_TIME, count: NUMBER },
  [
    ['{time}'],
    ['half past {time}', ({ time }) => addMinutes(time, 30, true)],
    ['a? quarter past|after {time}', ({ time }) => addMinutes(time, 15, true)],
    ['a? quarter to {time}', ({ time }) => addMinutes(time, -15, true)],
    ['half {time}', ({ time }) => addMinutes(time, 30)],
    [
      '{count} minutes? past {time}',
      ({ count, time }) => addMinutes(time, count),
    ],
    ['{count} minutes? to {time}', parseMinutesToHour],
  ],
);

/** Whether `time` is a time without help from its context. */
export function isUnambiguous(time) {
  return Boolean(time.isExplicit) || time.separator === ':';
}
