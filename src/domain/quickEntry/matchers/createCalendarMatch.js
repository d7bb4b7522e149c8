import { countMonthDays, createDate } from '../../../utils/dates';

const LEAP_YEAR = 2000;

function isRealDate(year, month, day) {
  return (
    month >= 1 && month <= 12 && day >= 1 && day <= countMonthDays(year, month)
  );
}

/**
 * Returns the first date on or after `startDate` that has `day` and, when it is
 * given, `month`. Such a date must exist in some year.
 */
export function findNextDate(startDate, day, month) {
  const firstMonth = month ?? 1;
  const lastMonth = month ?? 12;
  for (let year = Number(startDate.slice(0, 4)); ; year += 1) {
    for (let nextMonth = firstMonth; nextMonth <= lastMonth; nextMonth += 1) {
      const date = createDate(year, nextMonth, day);
      if (date >= startDate && isRealDate(year, nextMonth, day)) {
        return date;
      }
    }
  }
}

/** An impossible date becomes a 'text' match, so that no part of it is read again. */
export function createCalendarMatch({ year, month, day }, endIndex) {
  if (!isRealDate(year ?? LEAP_YEAR, month, day)) {
    return { type: 'text', endIndex };
  }
  return {
    type: 'date',
    endIndex,
    resolveDate: ({ today }) =>
      year ? createDate(year, month, day) : findNextDate(today, day, month),
  };
}
