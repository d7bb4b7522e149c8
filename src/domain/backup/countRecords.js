import { listFinishedSessions } from '../focus/session';
import { isHabit } from '../habits/schedule';

/** Counts what a backup of the data holds. `tasks` counts one-off tasks only. */
export function countRecords({
  tasks,
  habitChecks,
  categories,
  focusSessions,
}) {
  const habitCount = tasks.filter(isHabit).length;
  return {
    tasks: tasks.length - habitCount,
    habits: habitCount,
    habitChecks: habitChecks.length,
    categories: categories.length,
    focusSessions: listFinishedSessions(focusSessions).length,
  };
}
