import { SNOOZE_MINUTES } from '../../constants/limits';
import { isHabit } from '../../domain/habits/schedule';
import { parseReminderId } from '../../domain/reminders/notificationIds';
import { findOpenReminderTask } from '../../domain/reminders/openReminders';
import { replaceRecord } from '../../utils/collections';
import { createTimestamp, MILLISECONDS_PER_MINUTE } from '../../utils/dates';

/**
 * Returns the handler of the notifier's events. The system keeps a background
 * process alive only until the handler resolves.
 */
export function createNotificationEventHandler(context, actions) {
  const { refreshAndGetState, commitChanges, syncNotifications } = context;

  /** On a series' later date, this completes the open, earlier occurrence. */
  function completeReminder(task, { date }) {
    return isHabit(task)
      ? actions.setHabitDay(task.id, date, 'done')
      : actions.toggleTask(task.id);
  }

  function snoozeReminder(task, { date }) {
    const { tasks, now } = refreshAndGetState();
    const until = createTimestamp(
      now.getTime() + SNOOZE_MINUTES * MILLISECONDS_PER_MINUTE,
    );
    return commitChanges({
      tasks: replaceRecord(tasks, { ...task, snooze: { date, until } }),
    });
  }

  const commandByActionId = { done: completeReminder, snooze: snoozeReminder };

  /** @param {{notificationId?: string, actionId?: 'done' | 'snooze'}} event */
  return function handleNotificationEvent({ notificationId, actionId }) {
    const reminder = parseReminderId(notificationId);
    // `task` is null once the reminder is closed, so a repeated event has no effect.
    const task = findOpenReminderTask(refreshAndGetState(), reminder);
    if (task && actionId) {
      commandByActionId[actionId](task, reminder);
    }
    return syncNotifications();
  };
}
