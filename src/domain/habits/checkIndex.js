const NO_DATES = new Set();

// Each version of the collection maps to a Map of checked dates by task id.
const indexByCollection = new WeakMap();

function buildIndex(habitChecks) {
  const datesByTaskId = new Map();
  habitChecks.forEach(({ taskId, date }) => {
    const dates = datesByTaskId.get(taskId);
    if (dates) {
      dates.add(date);
    } else {
      datesByTaskId.set(taskId, new Set([date]));
    }
  });
  return datesByTaskId;
}

function getIndex(habitChecks) {
  if (!indexByCollection.has(habitChecks)) {
    indexByCollection.set(habitChecks, buildIndex(habitChecks));
  }
  return indexByCollection.get(habitChecks);
}

/** @returns {Set<string>} the dates on which `taskId` was checked; read-only */
export function getCheckedDates(habitChecks, taskId) {
  return getIndex(habitChecks).get(taskId) ?? NO_DATES;
}

/**
 * Indexes `nextChecks` without reading it, given that it differs from
 * `habitChecks` only in that `taskId` is checked on `dates`.
 */
export function cacheNextIndex(habitChecks, nextChecks, { taskId, dates }) {
  const index = new Map(getIndex(habitChecks)).set(taskId, dates);
  indexByCollection.set(nextChecks, index);
}
