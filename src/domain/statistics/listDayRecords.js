import { findById, indexById } from '../../utils/collections';
import { collectDays } from './collectDays';
import { summarizeDays } from './summarizeDays';

/**
 * @typedef {object} DayEntry
 * @property {string} id of the task, check or session
 * @property {?object} task null for an unlinked session or a missing task
 * @property {?object} category null for Inbox
 * @property {string} timestamp of the completion, or of the session's end
 */

function sortByTimestamp(entries) {
  return entries.sort(
    (first, second) =>
      Date.parse(first.timestamp) - Date.parse(second.timestamp),
  );
}

/**
 * @param {{tasks, habitChecks, categories, focusSessions}} data
 * @param {string} date today or an earlier date
 * @returns {Totals & {
 *   completions: (DayEntry & {type: 'task' | 'habit'})[],
 *   sessions: (DayEntry & {activeSeconds: number, state: 'completed' | 'stopped'})[],
 * }} the figures of `date` and the records behind them, earliest first
 */
export function listDayRecords(data, date) {
  const [day] = collectDays(data, date, date);
  const taskById = indexById(data.tasks);

  function createEntry(id, taskId, timestamp) {
    const task = taskById.get(taskId) ?? null;
    const category = findById(data.categories, task?.categoryId) ?? null;
    return { id, task, category, timestamp };
  }

  const taskEntries = day.tasks.map(({ id, completedAt }) => ({
    ...createEntry(id, id, completedAt),
    type: 'task',
  }));
  const checkEntries = day.checks.map(({ id, taskId, checkedAt }) => ({
    ...createEntry(id, taskId, checkedAt),
    type: 'habit',
  }));
  const sessionEntries = day.sessions.map(session => ({
    ...createEntry(session.id, session.taskId, session.endedAt),
    activeSeconds: session.activeSeconds,
    state: session.state,
  }));
  return {
    ...summarizeDays([day]),
    completions: sortByTimestamp([...taskEntries, ...checkEntries]),
    sessions: sortByTimestamp(sessionEntries),
  };
}
