import * as v from 'valibot';
import { MAX_YEAR, MIN_YEAR } from '../../constants/limits';
import { padTwoDigits } from '../../utils/dates';

const DATE_SOURCE = '\\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])';
const TIME_SOURCE = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const DATE_PATTERN = new RegExp(`^${DATE_SOURCE}$`);
const TIME_PATTERN = new RegExp(`^${TIME_SOURCE}$`);
const OFFSET_SOURCE = 'Z|[+-](?:[01]\\d|2[0-3]):?[0-5]\\d';
const TIMESTAMP_PATTERN = new RegExp(
  `^${DATE_SOURCE}[T ]${TIME_SOURCE}:[0-5]\\d(?:\\.\\d{1,9})?(?:${OFFSET_SOURCE})$`,
);

const SHORTEST_MONTH_DAY_COUNT = 28;
const MILLISECONDS_PER_MINUTE = 60000;

/** @param text starts with a match of DATE_SOURCE */
function isRealDate(text) {
  const day = Number(text.slice(8, 10));
  if (day <= SHORTEST_MONTH_DAY_COUNT) {
    return true;
  }
  const year = Number(text.slice(0, 4));
  const monthIndex = Number(text.slice(5, 7)) - 1;
  return new Date(Date.UTC(year, monthIndex, day)).getUTCDate() === day;
}

function hasSupportedYear(text) {
  const year = Number(text.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function formatOffset(offsetMinutes) {
  const hours = padTwoDigits(Math.floor(Math.abs(offsetMinutes) / 60));
  const minutes = padTwoDigits(Math.abs(offsetMinutes) % 60);
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Gives a `Z` timestamp the device's offset. moment is too slow per record. */
function applyDeviceOffset(timestamp) {
  const instant = new Date(`${timestamp.slice(0, 19)}Z`);
  const offsetMinutes = -Math.round(instant.getTimezoneOffset());
  const wallClock = new Date(
    instant.getTime() + offsetMinutes * MILLISECONDS_PER_MINUTE,
  ).toISOString();
  const fraction = timestamp.slice(19, -1).replace(/^\.0+$/, '');
  return `${wallClock.slice(0, 19)}${fraction}${formatOffset(offsetMinutes)}`;
}

/** Readers expect the `T`, and an offset as ±HH:mm. */
function normalizeTimestamp(text) {
  const timestamp = text.replace(' ', 'T');
  if (timestamp.endsWith('Z')) {
    return applyDeviceOffset(timestamp);
  }
  return timestamp[timestamp.length - 3] === ':'
    ? timestamp
    : `${timestamp.slice(0, -2)}:${timestamp.slice(-2)}`;
}

const supportedYear = v.check(
  hasSupportedYear,
  `expected a year from ${MIN_YEAR} to ${MAX_YEAR}`,
);

export const dateSchema = v.pipe(
  v.string(),
  v.check(
    text => DATE_PATTERN.test(text) && isRealDate(text),
    'expected a real date as YYYY-MM-DD',
  ),
  supportedYear,
);

export const timeSchema = v.pipe(
  v.string(),
  v.regex(TIME_PATTERN, 'expected a time as HH:mm'),
);

export const timestampSchema = v.pipe(
  v.string(),
  v.check(
    text => TIMESTAMP_PATTERN.test(text) && isRealDate(text),
    'expected a real ISO timestamp with a UTC offset',
  ),
  v.transform(normalizeTimestamp),
  supportedYear,
);
