import { isHabit } from '../habits/schedule';
import { isInInbox, isOpenInCategory, isUpcoming } from './filters';

/** The number of rows in each fixed list, and of open items by category id. */
export function countTasks({ tasks, categories }, today) {
  const openTasks = tasks.filter(task => task.status === 'open');
  const countOpenTasks = predicate => openTasks.filter(predicate).length;
  return {
    open: openTasks.length,
    inbox: countOpenTasks(task => isInInbox(task, categories)),
    upcoming: countOpenTasks(task => isUpcoming(task, today)),
    habits: countOpenTasks(isHabit),
    completed: tasks.length - openTasks.length,
    byCategoryId: new Map(
      categories.map(({ id }) => [
        id,
        countOpenTasks(task => isOpenInCategory(task, id)),
      ]),
    ),
  };
}
