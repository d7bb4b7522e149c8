import { createTimestamp, getLocalDate } from '../../utils/dates';

/** Adds today's check of `taskId`, or removes it when it exists. */
export function toggleCheck(habitChecks, taskId, { id, now }) {
  const date = getLocalDate(now);
  const otherChecks = habitChecks.filter(
    check => check.date !== date || check.taskId !== taskId,
  );
  return otherChecks.length < habitChecks.length
    ? otherChecks
    : [...habitChecks, { id, taskId, date, checkedAt: createTimestamp(now) }];
}
