import moment from 'moment';

// A `date` is a 'YYYY-MM-DD' string, a `time` is 'HH:mm', a `timestamp` is an
// ISO string with a UTC offset, an `instant` is a Date, and a `dayNumber`
// counts calendar days since 1970-01-01.

const DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86400000;
const EPOCH_WEEKDAY = 4;

// Streaks and statistics convert the same few hundred days many times.
const dayNumberByDate = new Map();
const dateByDayNumber = new Map();

export function padTwoDigits(value) {
  return value < 10 ? `0${value}` : `${value}`;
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

/** 0 is Sunday. */
export function getDayNumberWeekday(dayNumber) {
  return (((dayNumber + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

/** 0 is Sunday. */
export function getWeekday(date) {
  return getDayNumberWeekday(toDayNumber(date));
}

export function listWeekdays(weekStart) {
  return [0, 1, 2, 3, 4, 5, 6].map(offset => (weekStart + offset) % 7);
}

export function getWeekStartDate(date, weekStart) {
  return addDays(date, -((getWeekday(date) - weekStart + 7) % 7));
}

export function getMonthStartDate(date) {
  return `${date.slice(0, 8)}01`;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function getLocalDate(instant) {
  const month = padTwoDigits(instant.getMonth() + 1);
  return `${instant.getFullYear()}-${month}-${padTwoDigits(instant.getDate())}`;
}

export function getLocalTime(instant) {
  const minutes = padTwoDigits(instant.getMinutes());
  return `${padTwoDigits(instant.getHours())}:${minutes}`;
}

/** A time that daylight saving skips resolves to the same time after the gap. */
export function toLocalInstant(date, time) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute);
}

/** @param {Date | number} instant */
export function createTimestamp(instant) {
  return moment(instant).format();
}

/** Like createTimestamp, with milliseconds, for the end of a countdown. */
export function createPreciseTimestamp(instant) {
  return moment(instant).format('YYYY-MM-DDTHH:mm:ss.SSSZ');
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
  return Number(timestamp.slice(11, 13));
}
