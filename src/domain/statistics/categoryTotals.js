import { allocatePercentages } from './arithmetic';

/** @returns {(taskId: ?string) => ?string} resolves a missing task to null */
function createTaskCategoryLookup(tasks) {
  const categoryIdByTaskId = new Map();
  tasks.forEach(task => categoryIdByTaskId.set(task.id, task.categoryId));
  return taskId => categoryIdByTaskId.get(taskId) ?? null;
}

function addToTotal(totals, categoryId, amount) {
  const key = totals.has(categoryId) ? categoryId : null;
  totals.set(key, totals.get(key) + amount);
}

/** Largest first, without zeros; a tie keeps the order of `totals`. */
function rankTotals(totals) {
  return Array.from(totals, ([categoryId, total], index) => ({
    categoryId,
    total,
    index,
  }))
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total || a.index - b.index);
}

/**
 * A null `categoryId` is Inbox, which also takes missing tasks and categories.
 * @returns {{
 *   categoryCounts: {categoryId: ?string, completedCount: number, percentage: number}[],
 *   categoryFocus: {categoryId: ?string, focusSeconds: number}[],
 * }} largest first; a tie follows `sortOrder`, with Inbox last
 */
export function computeCategoryTotals(days, { tasks, categories }) {
  const getCategoryId = createTaskCategoryLookup(tasks);
  const zeroTotals = [...categories]
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map(category => [category.id, 0])
    .concat([[null, 0]]);
  const counts = new Map(zeroTotals);
  const seconds = new Map(zeroTotals);

  days.forEach(day => {
    day.tasks.forEach(task => addToTotal(counts, task.categoryId, 1));
    day.checks.forEach(check =>
      addToTotal(counts, getCategoryId(check.taskId), 1),
    );
    day.sessions.forEach(session =>
      addToTotal(seconds, getCategoryId(session.taskId), session.activeSeconds),
    );
  });

  const rankedCounts = rankTotals(counts);
  const percentages = allocatePercentages(rankedCounts.map(row => row.total));
  return {
    categoryCounts: rankedCounts.map(({ categoryId, total }, index) => ({
      categoryId,
      completedCount: total,
      percentage: percentages[index],
    })),
    categoryFocus: rankTotals(seconds).map(({ categoryId, total }) => ({
      categoryId,
      focusSeconds: total,
    })),
  };
}
