import { padTwoDigits } from '../../../utils/dates';

const LEAP_YEAR = 2000;

function isRealDate(year, month, day) {
  // Day 0 of the following month is the last day of `month`.
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return month >= 1 && month <= 12 && day >= 1 && day <= dayCount;
}

function formatDate(year, month, day) {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/**
 * Returns the first date on or after `startDate` that has `day` and, when it is
 * given, `month`. Such a date must exist in some year.
 */
export function findNextDate(startDate, day, month) {
  for (let year = Number(startDate.slice(0, 4)); ; year += 1) {
    for (
      let nextMonth = month ?? 1;
      nextMonth <= (month ?? 12);
      nextMonth += 1
    ) {
      const date = formatDate(year, nextMonth, day);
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
      year ? formatDate(year, month, day) : findNextDate(today, day, month),
  };
}
