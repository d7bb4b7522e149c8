export const REFILL_ID = 'refill';

// Format version 1 scheduled ids without a time, and a tap must still open them.
const REMINDER_ID_PATTERN = /^task:([\d-]{10})(?:T([\d:]{5}))?:([^]+)$/;

/**
 * One occurrence of a task's reminder. The id holds all of it, so a process
 * with no memory of scheduling can tell whether the task has moved since.
 * @typedef {{taskId: string, date: string, time: string}} Reminder
 */

/** @param {Reminder} reminder */
export function createReminderId({ taskId, date, time }) {
  return `task:${date}T${time}:${taskId}`;
}

/** @returns {Reminder | null} null for the timer's ids and for REFILL_ID */
export function parseReminderId(notificationId) {
  const match = REMINDER_ID_PATTERN.exec(notificationId);
  return match && { taskId: match[3], date: match[1], time: match[2] };
}

export function isTimerAlertId(notificationId) {
  return notificationId === 'focus' || notificationId === 'break';
}
