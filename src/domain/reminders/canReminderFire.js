import { listReminders } from './listReminders';
import { hasReminder } from './openReminders';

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
    listReminders([task], state.habitChecks, now, 1).length > 0
  );
}
