import { createDate, isRealDate } from '../../../utils/dates';
import { getDateOutcome } from '../outcomes';

const LEAP_YEAR = 2000;

/** Names a day that the parser cannot set, so no day is inferred for a time. */
export const UNREAD_DATE = { type: 'unreadDate' };

/**
 * Returns the first date on or after `startDate` that has `day` and, when it is
 * given, `month`. Such a date must exist in some year.
 */
export function findNextDate(startDate, day, month) {
  for (let year = Number(startDate.slice(0, 4)); ; year += 1) {
    for (let next = month ?? 1; next <= (month ?? 12); next += 1) {
      const date = createDate(year, next, day);
      if (date >= startDate && isRealDate(year, next, day)) {
        return date;
      }
    }
  }
}

/** Without `year`, the date is the next such one from today. */
export function createCalendarMatch({ year, month, day }, getOutcome) {
  if (!isRealDate(year ?? LEAP_YEAR, month, day)) {
    return UNREAD_DATE;
  }
  return {
    type: 'date',
    getOutcome: getOutcome ?? getDateOutcome,
    resolveDate: ({ today }) =>
      year ? createDate(year, month, day) : findNextDate(today, day, month),
  };
}
