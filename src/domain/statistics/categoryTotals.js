import { indexById } from '../../utils/collections';
import { sortCategories } from '../categories/category';
import { allocatePercentages } from './arithmetic';

function createRow(categoryId) {
  return { categoryId, completedCount: 0, focusSeconds: 0 };
}

/** @returns {object[]} one row per category in `sortOrder`, then Inbox */
function tallyCategories(days, { tasks, categories }) {
  const rows = sortCategories(categories).map(category =>
    createRow(category.id),
  );
  const inboxRow = createRow(null);
  const rowByCategoryId = new Map(rows.map(row => [row.categoryId, row]));
  const taskById = indexById(tasks);
  const getRow = task => rowByCategoryId.get(task?.categoryId) ?? inboxRow;

  for (const day of days) {
    for (const task of day.tasks) {
      getRow(task).completedCount += 1;
    }
    for (const { taskId } of day.checks) {
      getRow(taskById.get(taskId)).completedCount += 1;
    }
    for (const { taskId, activeSeconds } of day.sessions) {
      getRow(taskById.get(taskId)).focusSeconds += activeSeconds;
    }
  }
  return [...rows, inboxRow];
}

function rankRows(rows, fieldName) {
  return rows
    .filter(row => row[fieldName] > 0)
    .sort((first, second) => second[fieldName] - first[fieldName]);
}

/**
 * A null `categoryId` is Inbox, which also takes missing tasks and categories.
 * @returns {{
 *   categoryCounts: {categoryId: ?string, completedCount: number, percentage: number}[],
 *   categoryFocus: {categoryId: ?string, focusSeconds: number}[],
 * }} largest first, without zeros; a tie follows `sortOrder`, with Inbox last
 */
export function computeCategoryTotals(days, data) {
  const rows = tallyCategories(days, data);
  const countRows = rankRows(rows, 'completedCount');
  const percentages = allocatePercentages(
    countRows.map(row => row.completedCount),
  );
  return {
    categoryCounts: countRows.map(({ categoryId, completedCount }, index) => ({
      categoryId,
      completedCount,
      percentage: percentages[index],
    })),
    categoryFocus: rankRows(rows, 'focusSeconds').map(
      ({ categoryId, focusSeconds }) => ({ categoryId, focusSeconds }),
    ),
  };
}
