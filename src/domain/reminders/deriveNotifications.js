import { MAX_PENDING_NOTIFICATIONS } from '../../constants/limits';
import { memoizeByIdentity } from '../../utils/collections';
import { findLiveSession } from '../focus/session';
import { isHabit } from '../habits/schedule';
import { listReminders } from './listReminders';
import { createReminderId, REFILL_ID } from './notificationIds';
import { hasReminder } from './openReminders';

/**
 * @typedef {object} Notification
 * @property {string} id
 * @property {'task' | 'habit' | 'focus' | 'break' | 'refill'} kind
 * @property {number} at epoch milliseconds
 * @property {string} [title] the title of the task
 * @property {true} [isOverdue] the series' open occurrence is an earlier one
 */

const listRemindedTasks = memoizeByIdentity(tasks => tasks.filter(hasReminder));

function toNotification({ task, date, at }) {
  return {
    id: createReminderId({ taskId: task.id, date, time: task.dueTime }),
    kind: isHabit(task) ? 'habit' : 'task',
    at,
    title: task.title,
    ...(!isHabit(task) && date > task.dueDate && { isOverdue: true }),
  };
}

/**
 * With more than `slotCount` reminders, the last slot holds the refill notice,
 * at the time of the first omitted reminder.
 */
function deriveReminders({ tasks, habitChecks }, now, slotCount) {
  const reminders = listReminders(
    listRemindedTasks(tasks),
    habitChecks,
    now,
    slotCount + 1,
  ).map(toNotification);
  if (reminders.length <= slotCount) {
    return reminders;
  }
  const { at } = reminders[slotCount - 1];
  return reminders
    .slice(0, slotCount - 1)
    .concat({ id: REFILL_ID, kind: 'refill', at });
}

/** @returns {Notification | null} the alert of the running session or break */
export function deriveTimerAlert({ focusSessions, focusBreak }) {
  const session = findLiveSession(focusSessions);
  if (session?.state === 'running') {
    return { id: 'focus', kind: 'focus', at: Date.parse(session.endsAt) };
  }
  return focusBreak
    ? { id: 'break', kind: 'break', at: Date.parse(focusBreak.endsAt) }
    : null;
}

/**
 * @param {number} slotCount at least 2
 * @returns {Notification[]} the timer's alert, then the nearest reminders
 */
export function deriveNotifications(
  data,
  now,
  slotCount = MAX_PENDING_NOTIFICATIONS,
) {
  const timerAlert = deriveTimerAlert(data);
  const alerts =
    timerAlert && timerAlert.at > now.getTime() ? [timerAlert] : [];
  return data.settings.remindersOn
    ? alerts.concat(deriveReminders(data, now, slotCount - alerts.length))
    : alerts;
}
