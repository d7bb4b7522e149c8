import { getTimestampDate } from '../../utils/dates';
import { isLiveSession } from '../focus/session';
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
export function getSessionDate(session) {
  return session.endedAt && !isLiveSession(session)
    ? getTimestampDate(session.endedAt)
    : null;
}

/** @returns {string} the date of the earliest task, check or session; at most `today` */
export function findFirstRecordDate(data, today) {
  // A timestamp sorts by its date prefix, so one slice at the end is enough.
  let earliest = today;
  for (const { createdAt, completedAt } of data.tasks) {
    if (createdAt < earliest) {
      earliest = createdAt;
    }
    if (completedAt && completedAt < earliest) {
      earliest = completedAt;
    }
  }
  for (const { date } of data.habitChecks) {
    if (date < earliest) {
      earliest = date;
    }
  }
  for (const { endedAt } of data.focusSessions) {
    if (endedAt && endedAt < earliest) {
      earliest = endedAt;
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
