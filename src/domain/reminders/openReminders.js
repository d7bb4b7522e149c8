import { findById } from '../../utils/collections';
import { addDays } from '../../utils/dates';
import { isHabit } from '../habits/schedule';
import { getRowStatus } from '../tasks/filters';
import { listLaterOccurrenceDates } from '../tasks/recurrence';

export function hasReminder(task) {
  return (
    task.status === 'open' &&
    task.reminderOn &&
    task.dueTime !== null &&
    (task.dueDate !== null || isHabit(task))
  );
}

function isLaterSeriesDate(task, date) {
  return (
    Boolean(task.recurrence) &&
    date > task.dueDate &&
    listLaterOccurrenceDates(task, addDays(date, -1), 1)[0] === date
  );
}

/**
 * True while the reminder of `task` for `date` is not completed,
 * checked, skipped, paused, moved or turned off. The current time is irrelevant.
 */
export function isReminderOpen(task, habitChecks, date) {
  if (!hasReminder(task)) {
    return false;
  }
  if (isHabit(task)) {
    return getRowStatus(task, habitChecks, date) === 'pending';
  }
  return task.dueDate === date || isLaterSeriesDate(task, date);
}

/**
 * @param {import('./notificationIds').Reminder | null} reminder
 * @returns the task of `reminder`, or null unless that reminder is open
 */
export function findOpenReminderTask({ tasks, habitChecks }, reminder) {
  const task = reminder && findById(tasks, reminder.taskId);
  const isOpen =
    task &&
    task.dueTime === reminder.time &&
    isReminderOpen(task, habitChecks, reminder.date);
  return isOpen ? task : null;
}
