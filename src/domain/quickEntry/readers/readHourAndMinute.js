import { CARDINALS } from '../lexicon/numberWords';
import { readCardinal } from './readNumber';
import { startsWithDigit } from './readWords';

const DIGITS_PATTERN =
  /^(\d{1,2})(?:([:.]?)(\d\d)(?::00)?)?(am|pm|hrs|noon|-?ish)?$/;
const MINUTE_PATTERN = /^([0-5]\d)(am|pm)?$/;

function readDigits(words, index) {
  const match = DIGITS_PATTERN.exec(words[index]);
  if (!match) {
    return null;
  }
  const clock = {
    hour: Number(match[1]),
    minute: Number(match[3] ?? 0),
    separator: match[2],
    hasLeadingZero: words[index][0] === '0',
    suffix: match[4]?.endsWith('ish') ? undefined : match[4],
    endIndex: index + 1,
  };
  const isHourOnly = !match[3] && !match[4];
  // "7: 30 am" and "7;30 am" are mistyped colons.
  const hasColon =
    /^[:;]$/.test(words[index + 1]) && /^[ap]m$/.test(words[index + 3]);
  const minuteIndex = index + (hasColon ? 2 : 1);
  const minuteMatch = isHourOnly && MINUTE_PATTERN.exec(words[minuteIndex]);
  // "flat 7 10 am" is ten o'clock; "at 7 10 am" and "7 30 am" have minutes.
  const isAnotherHour = /^1[0-2]/.test(words[index + 1]);
  if (minuteMatch && (!isAnotherHour || words[index - 1] === 'at')) {
    clock.minute = Number(minuteMatch[1]);
    clock.separator = ' ';
    clock.suffix = minuteMatch[2];
    clock.endIndex = minuteIndex + 1;
  }
  return clock;
}

function readSpelled(words, index) {
  const parts = (words[index] ?? '').split('-');
  const hour = CARDINALS.get(parts[0]);
  if (!(hour <= 12)) {
    return null;
  }
  if (parts.length > 1) {
    const minute = readCardinal([parts.slice(1).join('-')], 0)?.value;
    return minute >= 10
      ? { hour, minute, separator: ' ', endIndex: index + 1 }
      : null;
  }
  const hasZero = words[index + 1] === 'oh';
  const minutes = readCardinal(words, index + (hasZero ? 2 : 1));
  return minutes &&
    Number.isInteger(minutes.value) &&
    (hasZero || minutes.value >= 10)
    ? {
        hour,
        minute: minutes.value,
        separator: ' ',
        endIndex: minutes.endIndex,
      }
    : { hour, minute: 0, endIndex: index + 1 };
}

/**
 * Reads "7", "7:30", "7.30", "730", "7 30" or "seven thirty". `suffix` holds
 * the letters joined to the digits, as in "7:30pm".
 */
export function readHourAndMinute(words, index) {
  const clock = startsWithDigit(words[index])
    ? readDigits(words, index)
    : readSpelled(words, index);
  return clock && clock.hour <= 23 && clock.minute <= 59 ? clock : null;
}
