import { indexById } from '../../utils/collections';
import { sortCategories } from '../categories/category';

// Rows are largest first, without zeros; a tie follows `sortOrder`. A null
// `categoryId` is Inbox, which is last and takes orphaned checks and missing categories.

/** The `categoryId` of the row of sessions without a task, which follows Inbox. */
export const UNLINKED_ROW_ID = 'unlinked';

/** @returns {object[]} the `rows` with a positive `fieldName`, largest first; ties keep their order */
export function rankRows(rows, fieldName) {
  return rows
    .filter(row => row[fieldName] > 0)
    .sort((first, second) => second[fieldName] - first[fieldName]);
}

function createRows(categories, fieldName) {
  const rows = [...sortCategories(categories), { id: null }].map(({ id }) => ({
    categoryId: id,
    [fieldName]: 0,
  }));
  const rowByCategoryId = new Map(rows.map(row => [row.categoryId, row]));
  const inboxRow = rowByCategoryId.get(null);
  const getRow = task => rowByCategoryId.get(task?.categoryId) ?? inboxRow;
  return { rows, getRow };
}

/**
 * @param {HabitTimeline[]} timelines their tasks own nearly every check, which
 * saves indexing all `tasks`
 * @returns {{categoryId: ?string, completedCount: number}[]}
 */
export function countByCategory(days, timelines, { tasks, categories }) {
  const { rows, getRow } = createRows(categories, 'completedCount');
  const rowByHabitId = new Map(
    timelines.map(({ task }) => [task.id, getRow(task)]),
  );
  days.forEach(({ doneTasks, checks }) => {
    doneTasks.forEach(task => {
      getRow(task).completedCount += 1;
    });
    checks.forEach(({ taskId }) => {
      const row =
        rowByHabitId.get(taskId) ?? getRow(indexById(tasks).get(taskId));
      row.completedCount += 1;
    });
  });
  return rankRows(rows, 'completedCount');
}

/** @returns {{categoryId: ?string, focusSeconds: number}[]} */
export function sumFocusByCategory(days, { tasks, categories }) {
  const { rows, getRow } = createRows(categories, 'focusSeconds');
  const unlinkedRow = { categoryId: UNLINKED_ROW_ID, focusSeconds: 0 };
  const taskById = indexById(tasks);
  days.forEach(({ sessions }) => {
    sessions.forEach(({ taskId, activeSeconds }) => {
      const task = taskById.get(taskId);
      const row = task ? getRow(task) : unlinkedRow;
      row.focusSeconds += activeSeconds;
    });
  });
  return rankRows([...rows, unlinkedRow], 'focusSeconds');
}
