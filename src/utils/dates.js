import moment from 'moment';
import { getUtcOffset } from './timeZone';

// A `date` is a 'YYYY-MM-DD' string, a `time` is 'HH:mm', a `timestamp` is an
// ISO string with a UTC offset, an `instant` is a Date, and a `dayNumber`
// counts calendar days since 1970-01-01.

export const HOURS_PER_DAY = 24;
export const SECONDS_PER_HOUR = 3600;
export const MILLISECONDS_PER_MINUTE = 60000;
export const MILLISECONDS_PER_DAY = 86400000;

// Weekday 0 is Sunday.
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const WORK_DAYS = [1, 2, 3, 4, 5];
export const WEEKEND_DAYS = [0, 6];

const DATE_FORMAT = 'YYYY-MM-DD';
const EPOCH_WEEKDAY = 4;

// Streaks and statistics convert the same few hundred days many times.
const dayNumberByDate = new Map();
const dateByDayNumber = new Map();

export function padTwoDigits(value) {
  return value < 10 ? `0${value}` : `${value}`;
}

/** `month` runs from 1 to 12. The result need not be a real date. */
export function createDate(year, month, day) {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** `month` runs from 1 to 12. */
export function countMonthDays(year, month) {
  // Day 0 of the following month is the last day of `month`.
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** `month` runs from 1 to 12. */
export function isRealDate(year, month, day) {
  return (
    month >= 1 && month <= 12 && day >= 1 && day <= countMonthDays(year, month)
  );
}

export function toDayNumber(date) {
  let dayNumber = dayNumberByDate.get(date);
  if (dayNumber === undefined) {
    dayNumber = Date.parse(date) / MILLISECONDS_PER_DAY;
    dayNumberByDate.set(date, dayNumber);
  }
  return dayNumber;
}

export function fromDayNumber(dayNumber) {
  let date = dateByDayNumber.get(dayNumber);
  if (date === undefined) {
    date = new Date(dayNumber * MILLISECONDS_PER_DAY)
      .toISOString()
      .slice(0, 10);
    dateByDayNumber.set(dayNumber, date);
  }
  return date;
}

export function addDays(date, dayCount) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date, monthCount) {
  return moment.utc(date).add(monthCount, 'months').format(DATE_FORMAT);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getDayNumberWeekday(dayNumber) {
  return (((dayNumber + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function getWeekday(date) {
  return getDayNumberWeekday(toDayNumber(date));
}

export function listWeekdays(weekStart) {
  return ALL_WEEKDAYS.map(offset => (weekStart + offset) % 7);
}

/** The index of `weekday` in a week that begins on `weekStart`. */
export function getIndexInWeek(weekday, weekStart) {
  return (weekday - weekStart + 7) % 7;
}

export function getWeekStartDate(date, weekStart) {
  return addDays(date, -getIndexInWeek(getWeekday(date), weekStart));
}

export function getMonthStartDate(date) {
  return `${date.slice(0, 8)}01`;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** @returns {string | null} null when `dates` is empty */
export function findEarliestDate(dates) {
  let earliestDate = null;
  dates.forEach(date => {
    if (earliestDate === null || date < earliestDate) {
      earliestDate = date;
    }
  });
  return earliestDate;
}

/** A Date whose UTC fields are the local wall clock at `epochMs`. */
function toWallClock(epochMs) {
  return new Date(epochMs + getUtcOffset(epochMs) * MILLISECONDS_PER_MINUTE);
}

export function getLocalDate(instant) {
  const wallClockMs = toWallClock(instant.getTime()).getTime();
  return fromDayNumber(Math.floor(wallClockMs / MILLISECONDS_PER_DAY));
}

export function getLocalTime(instant) {
  const wallClock = toWallClock(instant.getTime());
  const minutes = padTwoDigits(wallClock.getUTCMinutes());
  return `${padTwoDigits(wallClock.getUTCHours())}:${minutes}`;
}

/**
 * A time that daylight saving skips resolves to the same time after the gap.
 * One that it repeats resolves to the first instant, unless only the second is
 * later than `afterMs`.
 */
export function toLocalInstant(date, time, afterMs = -Infinity) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const candidates = [-MILLISECONDS_PER_DAY, MILLISECONDS_PER_DAY].map(
    shiftMs =>
      wallClockMs -
      getUtcOffset(wallClockMs + shiftMs) * MILLISECONDS_PER_MINUTE,
  );
  if (candidates[0] === candidates[1]) {
    return new Date(candidates[0]);
  }
  const matches = candidates.filter(
    epochMs => toWallClock(epochMs).getTime() === wallClockMs,
  );
  return new Date(
    matches.find(epochMs => epochMs > afterMs) ?? matches[0] ?? candidates[0],
  );
}

function formatTimestamp(epochMs, length) {
  const offset = getUtcOffset(epochMs);
  const hours = padTwoDigits(Math.floor(Math.abs(offset) / 60));
  const minutes = padTwoDigits(Math.abs(offset) % 60);
  const wallClock = toWallClock(epochMs).toISOString().slice(0, length);
  return `${wallClock}${offset < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** @param {Date | number} instant */
export function createTimestamp(instant) {
  return formatTimestamp(Number(instant), 'YYYY-MM-DDTHH:mm:ss'.length);
}

/** Like createTimestamp, with milliseconds, for the end of a countdown. */
export function createPreciseTimestamp(instant) {
  return formatTimestamp(Number(instant), 'YYYY-MM-DDTHH:mm:ss.SSS'.length);
}

/** The result keeps the UTC offset of `timestamp`, and has no milliseconds. */
export function addSeconds(timestamp, secondCount) {
  return moment
    .parseZone(timestamp)
    .add(secondCount, 'seconds')
    .format('YYYY-MM-DDTHH:mm:ssZ');
}

/** The date on the wall clock when `timestamp` was recorded. */
export function getTimestampDate(timestamp) {
  return timestamp.slice(0, 10);
}

/** The time on the wall clock when `timestamp` was recorded. */
export function getTimestampTime(timestamp) {
  return timestamp.slice(11, 16);
}

/** The hour on the wall clock when `timestamp` was recorded. */
export function getTimestampHour(timestamp) {
  return parseInt(timestamp.slice(11, 13), 10);
}
