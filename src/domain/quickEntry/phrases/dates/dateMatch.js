import { createDate, isRealDate } from '../../../../utils/dates';
import { findNextDate } from '../../dateArithmetic';
import { getDateOutcome } from '../../outcomes';

const LEAP_YEAR = 2000;

/** Names a day that the parser cannot set, so no day is inferred for a time. */
export const UNSUPPORTED_DATE = { type: 'unsupportedDate' };

/**
 * @param {({ now, today, weekStart }) => string} resolveDate
 * @param {object} [fields] `getOutcome`, and what later steps ask of a date:
 * @param {number} [fields.weekday] it is a weekday alone, as in "friday"
 * @param {number} [fields.dayOfMonth] it is a day alone, as in "the 5th"
 * @param {boolean} [fields.isRelative] it takes no "on", as in "tomorrow"
 * @param {string} [fields.dayPart] with `isTonight`, for "tonight"
 * @param {boolean} [fields.isTomorrow]
 * @param {boolean} [fields.isNextWeek]
 */
export function createDateMatch(resolveDate, fields) {
  return { type: 'date', resolveDate, ...fields };
}

export function createRelativeMatch(resolveDate, fields) {
  return createDateMatch(resolveDate, { isRelative: true, ...fields });
}

/** Without `year`, the date is the next such one from today. */
export function createCalendarMatch(
  { year, month, day },
  getOutcome = getDateOutcome,
) {
  if (!isRealDate(year ?? LEAP_YEAR, month, day)) {
    return UNSUPPORTED_DATE;
  }
  return createDateMatch(
    ({ today }) =>
      year ? createDate(year, month, day) : findNextDate(today, day, month),
    { getOutcome },
  );
}
