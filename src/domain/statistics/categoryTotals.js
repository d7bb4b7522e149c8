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
  const rowByTaskId = new Map();
  for (const { id, categoryId } of tasks) {
    const row = rowByCategoryId.get(categoryId);
    if (row) {
      rowByTaskId.set(id, row);
    }
  }

  for (const day of days) {
    for (const { categoryId } of day.tasks) {
      (rowByCategoryId.get(categoryId) ?? inboxRow).completedCount += 1;
    }
    for (const { taskId } of day.checks) {
      (rowByTaskId.get(taskId) ?? inboxRow).completedCount += 1;
    }
    for (const { taskId, activeSeconds } of day.sessions) {
      (rowByTaskId.get(taskId) ?? inboxRow).focusSeconds += activeSeconds;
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
