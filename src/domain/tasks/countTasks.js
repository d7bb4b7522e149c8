import { isHabit } from '../habits/schedule';
import { isInInbox, isOpenItem, isUpcoming } from './filters';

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
