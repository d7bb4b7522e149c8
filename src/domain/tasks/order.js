import { compareStrings } from '../../utils/text';
import { isHabit } from '../habits/schedule';

// Sorts after every date and time, so that a missing value comes last.
const LAST_VALUE = '~';

function compareOptional(first, second) {
  return compareStrings(first ?? LAST_VALUE, second ?? LAST_VALUE);
}

/** Time, then priority, then creation. */
export function compareWithinDay(first, second) {
  return (
    compareOptional(first.dueTime, second.dueTime) ||
    second.priority - first.priority ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

// The dueDate of a habit is its start date, so habits sort as undated.
function getSortDate(task) {
  return isHabit(task) ? null : task.dueDate;
}

export function compareByDueDate(first, second) {
  return (
    compareOptional(getSortDate(first), getSortDate(second)) ||
    compareWithinDay(first, second)
  );
}

/** Parses each timestamp once, since the list holds years of tasks. */
export function sortByNewestCompletion(doneTasks) {
  return doneTasks
    .map(task => ({ task, completedMs: Date.parse(task.completedAt) }))
    .sort((first, second) => second.completedMs - first.completedMs)
    .map(({ task }) => task);
}
