import { createTimestamp, getLocalDate } from '../../utils/dates';
import { cacheNextIndex, getCheckedDates } from './checkIndex';

/** Adds today's check of `taskId`, or removes it when it exists. */
export function toggleCheck(habitChecks, taskId, { id, now }) {
  const date = getLocalDate(now);
  const dates = new Set(getCheckedDates(habitChecks, taskId));
  let nextChecks;
  if (dates.has(date)) {
    dates.delete(date);
    nextChecks = habitChecks.filter(
      check => check.date !== date || check.taskId !== taskId,
    );
  } else {
    dates.add(date);
    const checkedAt = createTimestamp(now);
    nextChecks = habitChecks.concat({ id, taskId, date, checkedAt });
  }
  cacheNextIndex(habitChecks, nextChecks, { taskId, dates });
  return nextChecks;
}
