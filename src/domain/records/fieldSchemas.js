import * as v from 'valibot';
import {
  MAX_FOCUS_MINUTES,
  MIN_FOCUS_MINUTES,
  MIN_YEAR,
} from '../../constants/limits';
import { isRealDate } from '../../utils/dates';
import { countCharacters } from '../../utils/text';
import { normalizeTimestamp } from './normalizeTimestamp';

const DATE_SOURCE = '\\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])';
const TIME_SOURCE = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const DATE_PATTERN = new RegExp(`^${DATE_SOURCE}$`);
const TIME_PATTERN = new RegExp(`^${TIME_SOURCE}$`);
const OFFSET_SOURCE = 'Z|[+-](?:[01]\\d|2[0-3]):?[0-5]\\d';
const TIMESTAMP_PATTERN = new RegExp(
  `^${DATE_SOURCE}[T ]${TIME_SOURCE}:[0-5]\\d(?:\\.\\d{1,9})?(?:${OFFSET_SOURCE})$`,
);

/** @param text starts with a match of DATE_SOURCE */
function startsWithRealDate(text) {
  const day = text.slice(8, 10);
  // Every month has 28 days, so most texts need no calendar.
  return (
    day <= '28' ||
    isRealDate(Number(text.slice(0, 4)), Number(text.slice(5, 7)), Number(day))
  );
}

// There is no upper bound below 9999: a date that was entered within MAX_YEAR
// can be postponed beyond it.
const MIN_DATE = `${MIN_YEAR}-01-01`;

/** One step, since each step of a v.pipe is a large part of an import's time. */
function createTextSchema(isValid, message) {
  return v.custom(text => typeof text === 'string' && isValid(text), message);
}

export const idSchema = createTextSchema(text => text !== '', 'expected an id');

export const dateSchema = createTextSchema(
  text =>
    DATE_PATTERN.test(text) && startsWithRealDate(text) && text >= MIN_DATE,
  `expected a real date as YYYY-MM-DD, from ${MIN_YEAR} on`,
);

export const timeSchema = createTextSchema(
  text => TIME_PATTERN.test(text),
  'expected a time as HH:mm',
);

export const timestampSchema = v.pipe(
  createTextSchema(
    text => TIMESTAMP_PATTERN.test(text) && startsWithRealDate(text),
    'expected a real ISO timestamp with a UTC offset',
  ),
  v.transform(normalizeTimestamp),
  v.check(text => text >= MIN_DATE, `expected a year from ${MIN_YEAR} on`),
);

export function createIntegerSchema(min, max = Number.MAX_SAFE_INTEGER) {
  return v.custom(
    value => Number.isInteger(value) && value >= min && value <= max,
    `expected an integer from ${min} to ${max}`,
  );
}

export const focusMinutesSchema = createIntegerSchema(
  MIN_FOCUS_MINUTES,
  MAX_FOCUS_MINUTES,
);

export function createNameSchema(maxLength) {
  // A character is at most two code units, so few texts need to be counted.
  const isShortEnough = text =>
    text.length <= maxLength ||
    (text.length <= maxLength * 2 && countCharacters(text) <= maxLength);
  return createTextSchema(
    text => text.trim() !== '' && isShortEnough(text),
    `expected 1 to ${maxLength} characters`,
  );
}
