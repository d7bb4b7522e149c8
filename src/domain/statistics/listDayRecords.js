import { indexById } from '../../utils/collections';
import { compareStrings } from '../../utils/text';
import { collectDays } from './collectDays';
import { getCheckTimestamp, getCompletionDate } from './recordDates';
import { summarizeDays } from './summarizeDays';

/**
 * @typedef {object} DayListItem
 * @property {string} id of the task or check
 * @property {'task' | 'habit'} type
 * @property {?object} task null for the check of a missing task
 * @property {?string} timestamp of the completion; null when there is none, and
 * for a check entered on a later day
 */

function createTaskEntry(task) {
  return { id: task.id, type: 'task', task, timestamp: task.completedAt };
}

// Entries without a timestamp go last.
function sortByTimestamp(entries) {
  return entries.sort((first, second) =>
    first.timestamp && second.timestamp
      ? compareStrings(first.timestamp, second.timestamp)
      : Number(!first.timestamp) - Number(!second.timestamp),
  );
}

/**
 * The totals of `date`, which is at most `today`, and the records behind them.
 * @param {{tasks, habitChecks, focusSessions}} data
 * @returns {Totals & {done: DayListItem[], notDone: DayListItem[], doneOnOtherDay: DayListItem[]}}
 * `notDone` and `doneOnOtherDay` were planned for `date`
 */
export function listDayRecords(data, date, today) {
  const { days } = collectDays(data, { startDate: date, endDate: date }, today);
  const [{ doneTasks, otherDueTasks, checks, openHabits }] = days;
  const taskById = indexById(data.tasks);
  const checkEntries = checks.map(check => ({
    id: check.id,
    type: 'habit',
    task: taskById.get(check.taskId) ?? null,
    timestamp: getCheckTimestamp(check),
  }));
  const openHabitEntries = openHabits.map(task => ({
    id: task.id,
    type: 'habit',
    task,
    timestamp: null,
  }));
  const isOpen = task => getCompletionDate(task) === null;
  return {
    ...summarizeDays(days),
    done: sortByTimestamp([...doneTasks.map(createTaskEntry), ...checkEntries]),
    notDone: [
      ...otherDueTasks
        .filter(isOpen)
        .map(task => ({ ...createTaskEntry(task), timestamp: null })),
      ...openHabitEntries,
    ],
    doneOnOtherDay: sortByTimestamp(
      otherDueTasks.filter(task => !isOpen(task)).map(createTaskEntry),
    ),
  };
}
