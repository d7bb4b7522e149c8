import { indexById } from '../../utils/collections';
import { computeAverage, computeRate, sumBy } from './arithmetic';
import { rankRows } from './categoryTotals';

const MAX_TASK_COUNT = 10;

/**
 * @returns {{completedSessionCount: number, completedSessionRate: ?number, averageSessionSeconds: number}}
 * a completed session is one that ran to the end
 */
export function summarizeSessions({ days, focusSeconds, sessionCount }) {
  const completedSessionCount = sumBy(
    days,
    day => day.sessions.filter(({ state }) => state === 'completed').length,
  );
  return {
    completedSessionCount,
    completedSessionRate: computeRate(completedSessionCount, sessionCount),
    averageSessionSeconds: computeAverage(focusSeconds, sessionCount),
  };
}

/**
 * Tasks with the same title and category share a row, so that the occurrences
 * of a repeating task add up.
 * @returns {{
 *   topTasks: {title: string, categoryId: ?string, focusSeconds: number}[],
 *   unlinkedSeconds: number,
 * }} at most MAX_TASK_COUNT rows, largest first
 */
export function computeTaskFocus({ days }, tasks) {
  const taskById = indexById(tasks);
  const rowByKey = new Map();
  let unlinkedSeconds = 0;
  days
    .flatMap(day => day.sessions)
    .forEach(({ taskId, activeSeconds }) => {
      const task = taskById.get(taskId);
      if (task) {
        const { title, categoryId } = task;
        const key = `${categoryId}/${title}`;
        const row = rowByKey.get(key) ?? { title, categoryId, focusSeconds: 0 };
        row.focusSeconds += activeSeconds;
        rowByKey.set(key, row);
      } else {
        unlinkedSeconds += activeSeconds;
      }
    });
  const rows = rankRows([...rowByKey.values()], 'focusSeconds');
  return { topTasks: rows.slice(0, MAX_TASK_COUNT), unlinkedSeconds };
}
