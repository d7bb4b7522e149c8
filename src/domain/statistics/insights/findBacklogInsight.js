import { findById } from '../../../utils/collections';
import { countDaysBetween } from '../../../utils/dates';
import { isOverdue } from '../../tasks/filters';
import { findUniquePeakIndex } from '../arithmetic';
import { summarizeStatuses } from '../computeHabitStreaks';
import { hasEnoughRecords } from './hasEnoughRecords';

// A single day is not a pattern.
const MIN_DAY_COUNT = 2;

function findMissedHabit({ habitStreaks }, tasks) {
  const missedCounts = habitStreaks.map(
    ({ statuses }) => summarizeStatuses(statuses).missedCount,
  );
  const index = findUniquePeakIndex(missedCounts);
  if (index === null) {
    return null;
  }
  const { title } = findById(tasks, habitStreaks[index].taskId);
  return {
    type: 'missedHabit',
    values: { title, dayCount: missedCounts[index] },
  };
}

function findOverdueTask(tasks, today) {
  const [task] = tasks
    .filter(candidate => isOverdue(candidate, today))
    .sort((first, second) => countDaysBetween(second.dueDate, first.dueDate));
  if (!task) {
    return null;
  }
  const dayCount = countDaysBetween(task.dueDate, today);
  return { type: 'overdueTask', values: { title: task.title, dayCount } };
}

/**
 * The most missed habit or the longest overdue task, whichever has more days.
 * Overdue describes the present, so it applies only to a period that ends today.
 * @returns {?Insight}
 */
export function findBacklogInsight(statistics, tasks, today) {
  if (!hasEnoughRecords(statistics, 'completedCount')) {
    return null;
  }
  const [insight = null] = [
    findMissedHabit(statistics, tasks),
    statistics.endDate === today ? findOverdueTask(tasks, today) : null,
  ]
    .filter(candidate => candidate?.values.dayCount >= MIN_DAY_COUNT)
    .sort((first, second) => second.values.dayCount - first.values.dayCount);
  return insight;
}
