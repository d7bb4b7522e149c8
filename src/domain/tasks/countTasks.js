import { isHabit, isPlannedStatus } from '../habits/schedule';
import { getRowStatus, isInInbox, isOpenItem, isUpcoming } from './filters';

/** The count of each fixed list and category. Paused and finished habits are in none. */
export function countTasks({ tasks, categories }, today) {
  const openTasks = tasks.filter(task => isOpenItem(task, today));
  const countOpenTasks = predicate => openTasks.filter(predicate).length;
  return {
    open: openTasks.length,
    inbox: countOpenTasks(task => isInInbox(task, categories)),
    upcoming: countOpenTasks(task => isUpcoming(task, today)),
    habits: countOpenTasks(isHabit),
    completed: tasks.filter(task => task.status === 'done').length,
    byCategoryId: new Map(
      categories.map(({ id }) => [
        id,
        countOpenTasks(task => task.categoryId === id),
      ]),
    ),
  };
}

/** A habit that is skipped or unscheduled on `today` is in neither count. */
export function countHabitProgress(habits, habitChecks, today) {
  const statuses = habits.map(habit => getRowStatus(habit, habitChecks, today));
  return {
    checkedCount: statuses.filter(status => status === 'done').length,
    plannedCount: statuses.filter(isPlannedStatus).length,
  };
}
