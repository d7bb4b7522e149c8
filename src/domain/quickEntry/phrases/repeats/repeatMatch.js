import { ALL_WEEKDAYS } from '../../../../utils/dates';
import { getMinimumInterval } from '../../../tasks/recurrence';

const MAX_INTERVALS = { day: 365, week: 99, month: 99, year: 99 };

export const UNSUPPORTED_REPEAT = { type: 'unsupportedRepeat' };

/** A habit. `weekdays` is empty for "every week", which names no day. */
export function createHabitMatch(weekdays) {
  return { type: 'repeat', weekdays };
}

export const DAILY = createHabitMatch(ALL_WEEKDAYS);
export const WEEKLY = createHabitMatch([]);

/**
 * A repeating task, with a `recurrence`; a habit for one day or one week.
 * `firstDay` holds the `weekday`, `dayOfMonth` or `resolveDate` that the phrase names.
 */
export function createIntervalMatch(unit, interval, firstDay) {
  const isSupported =
    Number.isInteger(interval) &&
    interval >= 1 &&
    interval <= MAX_INTERVALS[unit];
  if (!isSupported) {
    return UNSUPPORTED_REPEAT;
  }
  if (interval < getMinimumInterval(unit)) {
    return unit === 'day' ? DAILY : WEEKLY;
  }
  return { type: 'repeat', recurrence: { unit, interval }, ...firstDay };
}
