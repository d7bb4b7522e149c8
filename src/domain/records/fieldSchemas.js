import * as v from 'valibot';
import {
  MAX_FOCUS_MINUTES,
  MIN_FOCUS_MINUTES,
  MIN_YEAR,
} from '../../constants/limits';
import { countMonthDays } from '../../utils/dates';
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

const SHORTEST_MONTH_DAY_COUNT = 28;

/** @param text starts with a match of DATE_SOURCE */
function isRealDate(text) {
  const day = Number(text.slice(8, 10));
  return (
    day <= SHORTEST_MONTH_DAY_COUNT ||
    day <= countMonthDays(Number(text.slice(0, 4)), Number(text.slice(5, 7)))
  );
}

// There is no upper bound below 9999: a date that was entered within MAX_YEAR
// can be postponed beyond it.
const supportedYear = v.check(
  text => Number(text.slice(0, 4)) >= MIN_YEAR,
  `expected a year from ${MIN_YEAR} on`,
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

export const idSchema = v.pipe(v.string(), v.nonEmpty());

export function createIntegerSchema(min, max) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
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
  return v.pipe(
    v.string(),
    v.check(
      text => text.trim() !== '' && isShortEnough(text),
      `expected 1 to ${maxLength} characters`,
    ),
  );
}
