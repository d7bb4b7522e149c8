import {
  addDays,
  addMonths,
  countMonthDays,
  createDate,
  getIndexInWeek,
  getLocalTime,
  getMonthStartDate,
  getWeekday,
  getWeekStartDate,
  isRealDate,
} from '../../utils/dates';

const NIGHT_END_TIME = '04:00';

/** Before 04:00, the user may still count the day as yesterday. */
export function isLateNight(now) {
  return getLocalTime(now) < NIGHT_END_TIME;
}

/** The first date on or after `startDate` that falls on `weekday`. */
export function findWeekdayDate(startDate, weekday) {
  return addDays(startDate, getIndexInWeek(weekday, getWeekday(startDate)));
}

/** The first day of the week `weekCount` weeks after that of `date`. */
export function getLaterWeekStart(date, weekStart, weekCount) {
  return addDays(getWeekStartDate(date, weekStart), 7 * weekCount);
}

/** The 1st of the month `monthCount` months after that of `date`. */
export function getLaterMonthStart(date, monthCount) {
  return addMonths(getMonthStartDate(date), monthCount);
}

/**
 * The first date on or after `startDate` that has `day` and, when it is given,
 * `month`. Such a date must exist in some year.
 */
export function findNextDate(startDate, day, month) {
  const firstMonth = month ?? 1;
  const lastMonth = month ?? 12;
  for (let year = Number(startDate.slice(0, 4)); ; year += 1) {
    for (let candidate = firstMonth; candidate <= lastMonth; candidate += 1) {
      const date = createDate(year, candidate, day);
      if (date >= startDate && isRealDate(year, candidate, day)) {
        return date;
      }
    }
  }
}

/** Like findNextDate, but a month without `day` takes its last day. */
export function findMonthlyDate(startDate, day) {
  const [year, month] = startDate.split('-').map(Number);
  const date = createDate(
    year,
    month,
    Math.min(day, countMonthDays(year, month)),
  );
  return date >= startDate
    ? date
    : findMonthlyDate(getLaterMonthStart(startDate, 1), day);
}
