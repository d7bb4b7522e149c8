import { countChecksOn } from '../habits/checkIndex';
import { getCompletionDate } from '../statistics/recordDates';
import { getRowStatus, isListedToday } from './filters';

/**
 * @returns {{completedCount: number, totalCount: number}} `totalCount` adds the
 * open rows of Today to the completions of `today`, so the two are equal only
 * when no row is open
 */
export function computeTodayProgress({ tasks, habitChecks }, today) {
  // Comparing the timestamp first avoids getCompletionDate for every earlier task.
  const completedCount =
    countChecksOn(habitChecks, today) +
    tasks.filter(
      task => task.completedAt >= today && getCompletionDate(task) === today,
    ).length;
  const openCount = tasks.filter(
    task =>
      isListedToday(task, habitChecks, today) &&
      getRowStatus(task, habitChecks, today) === 'pending',
  ).length;
  return { completedCount, totalCount: completedCount + openCount };
}
