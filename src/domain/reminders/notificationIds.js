const REMINDER_ID_PATTERN = /^task:[\d-]{10}:([^]+)$/;

export function createReminderId(taskId, date) {
  return `task:${date}:${taskId}`;
}

/** @returns {string | null} null for a notification of the timer */
export function getReminderTaskId(notificationId) {
  return REMINDER_ID_PATTERN.exec(notificationId)?.[1] ?? null;
}
