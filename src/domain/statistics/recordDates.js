import { getTimestampDate } from '../../utils/dates';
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

/** @returns {?string} the date on which `session` counts; null while it is live */
export function getSessionDate({ state, endedAt }) {
  return (state === 'completed' || state === 'stopped') && endedAt
    ? getTimestampDate(endedAt)
    : null;
}
