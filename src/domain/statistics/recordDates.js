import { getTimestampDate } from '../../utils/dates';
import { getSessionDate } from '../focus/totals';
import { isHabit } from '../habits/schedule';

/** @returns {?string} the date on which a one-off `task` was completed */
export function getCompletionDate(task) {
  return task.status === 'done' && task.completedAt && !isHabit(task)
    ? getTimestampDate(task.completedAt)
    : null;
}

/** @returns {?string} the date for which a one-off `task` is planned */
export function getPlannedDate(task) {
  return isHabit(task) ? null : task.dueDate;
}

/** @returns {?string} when `check` was made; null if it was entered on a later day */
export function getCheckTimestamp({ date, checkedAt }) {
  return checkedAt.startsWith(date) ? checkedAt : null;
}

/**
 * @returns {string} the date of the earliest task, check or session, clamped to
 * the range from `minDate` to `maxDate`
 */
export function findFirstRecordDate(data, minDate, maxDate) {
  const fieldsByCollection = [
    [data.tasks, 'createdAt'],
    [data.tasks, 'completedAt'],
    [data.habitChecks, 'date'],
    [data.focusSessions, 'endedAt'],
  ];
  // A timestamp sorts by its date prefix, so one slice at the end is enough.
  let earliest = maxDate;
  for (const [records, fieldName] of fieldsByCollection) {
    for (const record of records) {
      const value = record[fieldName];
      if (value && value < earliest) {
        if (value < minDate) {
          return minDate;
        }
        earliest = value;
      }
    }
  }
  return getTimestampDate(earliest);
}

/** True when any completion or finished session exists, on any date. */
export function hasAnyActivity({ tasks, habitChecks, focusSessions }) {
  return (
    habitChecks.length > 0 ||
    tasks.some(getCompletionDate) ||
    focusSessions.some(getSessionDate)
  );
}
