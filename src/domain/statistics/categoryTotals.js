import { indexById } from '../../utils/collections';
import { sortCategories } from '../categories/category';

/**
 * A null `categoryId` is Inbox, which also takes missing tasks and categories.
 * @returns {{categoryId: ?string, completedCount: number, focusSeconds: number}[]}
 * one row per category in `sortOrder`, then Inbox
 */
export function sumCategories(days, { tasks, categories }) {
  const rows = [...sortCategories(categories), { id: null }].map(({ id }) => ({
    categoryId: id,
    completedCount: 0,
    focusSeconds: 0,
  }));
  const rowByCategoryId = new Map(rows.map(row => [row.categoryId, row]));
  const inboxRow = rowByCategoryId.get(null);
  const taskById = indexById(tasks);
  const getRow = task => rowByCategoryId.get(task?.categoryId) ?? inboxRow;

  days.forEach(({ doneTasks, checks, sessions }) => {
    doneTasks.forEach(task => {
      getRow(task).completedCount += 1;
    });
    checks.forEach(({ taskId }) => {
      getRow(taskById.get(taskId)).completedCount += 1;
    });
    sessions.forEach(({ taskId, activeSeconds }) => {
      getRow(taskById.get(taskId)).focusSeconds += activeSeconds;
    });
  });
  return rows;
}

/** @returns {object[]} the `rows` with a positive `fieldName`, largest first; ties keep their order */
export function rankRows(rows, fieldName) {
  return rows
    .filter(row => row[fieldName] > 0)
    .sort((first, second) => second[fieldName] - first[fieldName]);
}
