import { findById } from '../../utils/collections';
import { getTimestampDate } from '../../utils/dates';
import { getCheckedDates } from '../habits/checkIndex';
import { isHabit, isScheduledOn } from '../habits/schedule';

export function isOpenOneOff(task) {
  return task.status === 'open' && !isHabit(task);
}

export function isOverdue(task, today) {
  return isOpenOneOff(task) && task.dueDate !== null && task.dueDate < today;
}

export function isUpcoming(task, today) {
  return isOpenOneOff(task) && task.dueDate !== null && task.dueDate > today;
}

/** A habit checked today stays listed when an edit unschedules the day. */
export function isListedToday(task, habitChecks, today) {
  if (isHabit(task)) {
    const checkedDates = getCheckedDates(habitChecks, task.id);
    return checkedDates.has(today) || isScheduledOn(task, checkedDates, today);
  }
  if (task.status === 'done') {
    return false;
  }
  return task.dueDate === null
    ? getTimestampDate(task.createdAt) === today
    : task.dueDate <= today;
}

/** Includes a task whose category record is missing. */
export function isInInbox(task, categories) {
  return isOpenOneOff(task) && !findById(categories, task.categoryId);
}

export function isOpenInCategory(task, categoryId) {
  return task.status === 'open' && task.categoryId === categoryId;
}

/** Done, for a one-off task; checked on `today`, for a habit. */
export function isTaskChecked(task, habitChecks, today) {
  return isHabit(task)
    ? getCheckedDates(habitChecks, task.id).has(today)
    : task.status === 'done';
}

export function canToggleTask(task, habitChecks, today) {
  return !isHabit(task) || isListedToday(task, habitChecks, today);
}

export function hasReminder({ status, reminderOn, dueTime }) {
  return status === 'open' && reminderOn && dueTime !== null;
}
