import { memoizeByIdentity } from '../../utils/collections';

const NO_DATES = new Set();

const indexDatesByTaskId = memoizeByIdentity(habitChecks => {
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
});

/** @returns {Set<string>} the dates on which `taskId` was checked; read-only */
export function getCheckedDates(habitChecks, taskId) {
  return indexDatesByTaskId(habitChecks).get(taskId) ?? NO_DATES;
}

export function countChecksOn(habitChecks, date) {
  const dateSets = Array.from(indexDatesByTaskId(habitChecks).values());
  return dateSets.filter(dates => dates.has(date)).length;
}
