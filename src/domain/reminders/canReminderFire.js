import { toLocalInstant } from '../../utils/dates';
import { isHabit } from '../habits/schedule';
import { hasReminder } from '../tasks/filters';

/**
 * True when `task` has a reminder after `now` that the system may deliver.
 * @param {{settings: object, notificationPermission: string, habitChecks: object[]}} state
 * @param {Date} now
 */
export function canReminderFire(task, state, now) {
  return (
    state.settings.remindersOn &&
    state.notificationPermission !== 'denied' &&
    hasReminder(task) &&
    (isHabit(task) ||
      (task.dueDate !== null &&
        toLocalInstant(task.dueDate, task.dueTime) > now))
  );
}
