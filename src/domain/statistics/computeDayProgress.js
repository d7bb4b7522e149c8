import { getCheckedDates } from '../habits/checkIndex';
import { hasSchedule, isScheduledOn } from '../habits/schedule';
import { getCompletionDate, getPlannedDate } from './recordDates';

/**
 * @param {string} date today or an earlier date
 * @returns {{completedCount: number, plannedCount: number}} `completedCount`
 * exceeds `plannedCount` when undated or overdue tasks were completed
 */
export function computeDayProgress({ tasks, habitChecks }, date) {
  let completedCount = habitChecks.filter(check => check.date === date).length;
  let plannedCount = 0;
  for (const task of tasks) {
    if (getCompletionDate(task) === date) {
      completedCount += 1;
    }
    if (getPlannedDate(task) === date) {
      plannedCount += 1;
    }
    if (
      hasSchedule(task) &&
      isScheduledOn(task, getCheckedDates(habitChecks, task.id), date)
    ) {
      plannedCount += 1;
    }
  }
  return { completedCount, plannedCount };
}
