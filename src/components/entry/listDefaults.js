import { addDays } from '../../utils/dates';

/**
 * @typedef {object} ListDefaults a list's values for the fields that a line omits
 * @property {string} [categoryId]
 * @property {number} [dueDayOffset] days from today; 1 is tomorrow
 * @property {'daily'} [repeatRule]
 */

/** Whether the list, and not the current time, decides the day of a bare time. */
export function hasDefaultDay({ dueDayOffset, repeatRule }) {
  return dueDayOffset !== undefined || repeatRule !== undefined;
}

/**
 * Fills in the fields that `entry` leaves empty. A typed repeat determines its
 * own first day, so it also overrides the default date.
 * @param {ListDefaults} defaults
 */
export function applyListDefaults(entry, defaults, today) {
  const { categoryId = null, dueDayOffset, repeatRule = 'none' } = defaults;
  const hasTag = entry.tokens.some(({ type }) => type === 'category');
  const categorizedEntry = hasTag ? entry : { ...entry, categoryId };
  if (entry.repeatRule !== 'none' || entry.recurrence) {
    return categorizedEntry;
  }
  const defaultDate =
    dueDayOffset === undefined ? null : addDays(today, dueDayOffset);
  return {
    ...categorizedEntry,
    dueDate: entry.dueDate ?? defaultDate,
    repeatRule,
  };
}
