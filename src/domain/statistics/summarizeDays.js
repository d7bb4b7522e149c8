import { countDaysBetween, getLaterDate } from '../../utils/dates';
import { computeAverage, computeRate, sumBy } from './arithmetic';
import { splitIntoBuckets } from './periods';

/**
 * @typedef {object} Totals
 * @property {string} startDate
 * @property {string} endDate inclusive
 * @property {number} completedCount `taskCount` + `checkCount`
 * @property {number} taskCount completed one-off tasks
 * @property {number} checkCount habit checks
 * @property {number} plannedCount
 * @property {?number} completionRate 0 to 100; null when nothing is planned
 * @property {number} focusSeconds
 * @property {number} sessionCount
 */

/**
 * @typedef {object} DailyAverages
 * @property {number} countedDayCount days of the period since the first record
 * @property {number} completionsPerDay unrounded
 * @property {number} focusSecondsPerDay unrounded
 */

/**
 * Each change is signed, and null unless both periods have data.
 * @typedef {object} Comparison
 * @property {?number} ratePoints change of the completion rate, in points
 * @property {?number} completedPercentage change of `completionsPerDay`
 * @property {?number} focusPercentage change of `focusSecondsPerDay`
 */

export function countCompletions({ tasks, checks }) {
  return tasks.length + checks.length;
}

export function sumFocusSeconds(sessions) {
  return sumBy(sessions, session => session.activeSeconds);
}

/** @returns {Totals} of one or more consecutive DayRecords */
export function summarizeDays(days) {
  let taskCount = 0;
  let checkCount = 0;
  let plannedCount = 0;
  let focusSeconds = 0;
  let sessionCount = 0;
  for (const day of days) {
    taskCount += day.tasks.length;
    checkCount += day.checks.length;
    plannedCount += day.plannedCount;
    focusSeconds += sumFocusSeconds(day.sessions);
    sessionCount += day.sessions.length;
  }
  const completedCount = taskCount + checkCount;
  return {
    startDate: days[0].date,
    endDate: days[days.length - 1].date,
    completedCount,
    taskCount,
    checkCount,
    plannedCount,
    completionRate: computeRate(completedCount, plannedCount),
    focusSeconds,
    sessionCount,
  };
}

/** @returns {Totals & DailyAverages & {buckets: Totals[]}} */
export function summarizePeriod(days, range, firstRecordDate) {
  const totals = summarizeDays(days);
  const firstCountedDate = getLaterDate(totals.startDate, firstRecordDate);
  const countedDayCount = Math.max(
    0,
    countDaysBetween(firstCountedDate, totals.endDate) + 1,
  );
  return {
    ...totals,
    countedDayCount,
    completionsPerDay: computeAverage(totals.completedCount, countedDayCount),
    focusSecondsPerDay: computeAverage(totals.focusSeconds, countedDayCount),
    buckets: splitIntoBuckets(days, range).map(summarizeDays),
  };
}

/** @returns {Comparison} of two results of summarizePeriod */
export function comparePeriods(current, previous) {
  function compareDailyAverages(totalName) {
    // Cross-multiplied, so that an exact half is not lost to division error.
    const currentValue = current[totalName] * previous.countedDayCount;
    const previousValue = previous[totalName] * current.countedDayCount;
    if (currentValue === 0 || previousValue === 0) {
      return null;
    }
    const change = ((currentValue - previousValue) * 100) / previousValue;
    // Adding 0 turns the -0 of a small decrease into 0.
    return Math.round(change) + 0;
  }

  const hasRates =
    current.completionRate !== null && previous.completionRate !== null;
  return {
    ratePoints: hasRates
      ? current.completionRate - previous.completionRate
      : null,
    completedPercentage: compareDailyAverages('completedCount'),
    focusPercentage: compareDailyAverages('focusSeconds'),
  };
}
