import { findById } from '../../utils/collections';
import {
  getLocalDate,
  getLocalTime,
  getTimestampDate,
} from '../../utils/dates';
import { getCheckedDates } from '../habits/checkIndex';
import { getHabitStatusOn } from '../habits/days';
import { isActiveHabit, isHabit } from '../habits/schedule';

export function isOpenOneOff(task) {
  return task.status === 'open' && !isHabit(task);
}

/** An open one-off task, or a habit that is neither paused nor finished. */
export function isOpenItem(task, today) {
  return isOpenOneOff(task) || isActiveHabit(task, today);
}

export function isOverdue(task, today) {
  return isOpenOneOff(task) && task.dueDate !== null && task.dueDate < today;
}

export function isUpcoming(task, today) {
  return isOpenOneOff(task) && task.dueDate !== null && task.dueDate > today;
}

/** Includes a task whose category record is missing. */
export function isInInbox(task, categories) {
  return isOpenOneOff(task) && !findById(categories, task.categoryId);
}

export function isOpenInCategory(task, categoryId, today) {
  return task.categoryId === categoryId && isOpenItem(task, today);
}

/**
 * @returns {'done' | 'skipped' | 'pending' | 'unscheduled'} the state of the
 * task's row. A one-off task is 'done' or 'pending', whatever its date.
 */
export function getRowStatus(task, habitChecks, today) {
  if (isHabit(task)) {
    const checkedDates = getCheckedDates(habitChecks, task.id);
    return getHabitStatusOn(task, checkedDates, today, today);
  }
  return task.status === 'done' ? 'done' : 'pending';
}

export function isListedToday(task, habitChecks, today) {
  if (task.status === 'done') {
    return false;
  }
  if (isHabit(task)) {
    return (
      isActiveHabit(task, today) &&
      getRowStatus(task, habitChecks, today) !== 'unscheduled'
    );
  }
  return task.dueDate === null
    ? getTimestampDate(task.createdAt) === today
    : task.dueDate <= today;
}

/**
 * True when `task` is still to be done today and its time is before `now`. A
 * habit is not late on the day it was added, which cannot count as missed.
 */
export function isLate(task, habitChecks, now) {
  if (task.dueTime === null || task.dueTime >= getLocalTime(now)) {
    return false;
  }
  const today = getLocalDate(now);
  const appliesToday = isHabit(task)
    ? getTimestampDate(task.createdAt) !== today
    : task.dueDate === today;
  return appliesToday && getRowStatus(task, habitChecks, today) === 'pending';
}

/** Done, for a one-off task; checked on `today`, for a habit. */
export function isTaskChecked(task, habitChecks, today) {
  return getRowStatus(task, habitChecks, today) === 'done';
}

export function canToggleTask(task, habitChecks, today) {
  return !isHabit(task) || isListedToday(task, habitChecks, today);
}
