import {
  addDays,
  countDaysBetween,
  countMonthDays,
  createDate,
  getLaterDate,
  getTimestampDate,
} from '../../utils/dates';

/**
 * @typedef {object} Recurrence
 * @property {'day' | 'week' | 'month' | 'year'} unit
 * @property {number} interval
 * @property {string} anchorDate this occurrence's date before any postponement
 * @property {number} dayOfMonth 1 to 31; a shorter month uses its last day
 */

const DAYS_PER_UNIT = { day: 1, week: 7 };
const MONTHS_PER_UNIT = { month: 1, year: 12 };
const LAST_YEAR = 9999;
export const LAST_DATE = `${LAST_YEAR}-12-31`;

/** Every single day or week is a habit, not a recurrence. */
export function getMinimumInterval(unit) {
  return unit in DAYS_PER_UNIT ? 2 : 1;
}

/** @returns {Recurrence} a series whose current occurrence is on `anchorDate` */
export function createRecurrence({ unit, interval, dayOfMonth }, anchorDate) {
  return {
    unit,
    interval,
    anchorDate,
    dayOfMonth: dayOfMonth ?? Number(anchorDate.slice(8)),
  };
}

/** @returns {Recurrence} complete, also when a backup gave only the rule */
export function getRecurrence({ recurrence, dueDate, createdAt }) {
  const anchorDate =
    recurrence.anchorDate ?? dueDate ?? getTimestampDate(createdAt);
  return createRecurrence(recurrence, anchorDate);
}

function findNextMonthDate({ unit, interval, anchorDate, dayOfMonth }) {
  const [anchorYear, anchorMonth] = anchorDate.split('-').map(Number);
  const monthIndex = anchorMonth - 1 + interval * MONTHS_PER_UNIT[unit];
  const year = anchorYear + Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  const day = Math.min(dayOfMonth, countMonthDays(year, month));
  return year > LAST_YEAR ? null : createDate(year, month, day);
}

function findNextDayDate({ unit, interval, anchorDate }, today) {
  const stepDays = interval * DAYS_PER_UNIT[unit];
  const elapsedDays = Math.max(0, countDaysBetween(anchorDate, today));
  const offset = (Math.floor(elapsedDays / stepDays) + 1) * stepDays;
  return offset > countDaysBetween(anchorDate, LAST_DATE)
    ? null
    : addDays(anchorDate, offset);
}

/**
 * A series in months or years skips no date, because each may be a bill. One in
 * days or weeks continues at its first date after `today`.
 * @param {Recurrence} recurrence
 * @returns {?string} null when the date would be after LAST_DATE
 */
export function findNextOccurrenceDate(recurrence, today) {
  return recurrence.unit in MONTHS_PER_UNIT
    ? findNextMonthDate(recurrence)
    : findNextDayDate(recurrence, today);
}

/** Yields the dates of the series of `task` after both its original date and `afterDate`. */
export function* generateLaterOccurrenceDates(task, afterDate) {
  const recurrence = getRecurrence(task);
  const lowerBound = getLaterDate(afterDate, recurrence.anchorDate);
  let date = findNextOccurrenceDate(recurrence, lowerBound);
  while (date !== null) {
    if (date > lowerBound) {
      yield date;
    }
    date = findNextOccurrenceDate({ ...recurrence, anchorDate: date }, date);
  }
}

/** @returns {string[]} the first `count` of generateLaterOccurrenceDates */
export function listLaterOccurrenceDates(task, afterDate, count) {
  const dates = [];
  for (const date of generateLaterOccurrenceDates(task, afterDate)) {
    dates.push(date);
    if (dates.length === count) {
      break;
    }
  }
  return dates;
}
