import { countDaysBetween, getLaterDate } from '../../utils/dates';
import { sumFocusSeconds } from '../focus/totals';
import { computeAverage, computeRate } from './arithmetic';
import { splitIntoBuckets } from './periods';
import { getCompletionDate } from './recordDates';

/**
 * @typedef {object} Totals
 * @property {string} startDate
 * @property {string} endDate inclusive
 * @property {number} completedCount `taskCount` + `checkCount`
 * @property {number} taskCount completed one-off tasks
 * @property {number} checkCount habit checks
 * @property {number} plannedCount
 * @property {number} plannedCompletedCount checks, and tasks both due and
 * completed between the two dates
 * @property {number} extraCount the other completions
 * @property {number} earlyCount planned tasks completed before `startDate`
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

export function countCompletions({ doneTasks, checks }) {
  return doneTasks.length + checks.length;
}

/** @returns {Totals} of one or more consecutive DayRecords */
export function summarizeDays(days) {
  const startDate = days[0].date;
  const endDate = days[days.length - 1].date;
  let taskCount = 0;
  let checkCount = 0;
  let plannedCount = 0;
  let plannedTaskCount = 0;
  let earlyCount = 0;
  let focusSeconds = 0;
  let sessionCount = 0;
  days.forEach(day => {
    const { dueAndDoneCount, otherDueTasks, checks, sessions } = day;
    taskCount += day.doneTasks.length;
    checkCount += checks.length;
    plannedCount +=
      dueAndDoneCount +
      otherDueTasks.length +
      checks.length +
      day.openHabits.length;
    plannedTaskCount += dueAndDoneCount;
    focusSeconds += sumFocusSeconds(sessions);
    sessionCount += sessions.length;
    otherDueTasks.forEach(task => {
      const date = getCompletionDate(task);
      if (date !== null && date < startDate) {
        earlyCount += 1;
      } else if (date !== null && date <= endDate) {
        plannedTaskCount += 1;
      }
    });
  });
  const completedCount = taskCount + checkCount;
  return {
    startDate,
    endDate,
    completedCount,
    taskCount,
    checkCount,
    plannedCount,
    plannedCompletedCount: plannedTaskCount + checkCount,
    extraCount: taskCount - plannedTaskCount,
    earlyCount,
    completionRate: computeRate(completedCount, plannedCount),
    focusSeconds,
    sessionCount,
  };
}

/** @returns {Totals & DailyAverages} */
export function summarizePeriod(days, firstRecordDate) {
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
  };
}

/** @returns {Totals[]} oldest first: one per day, or per month for '12m' */
export function summarizeBuckets(days, range) {
  return splitIntoBuckets(days, range).map(summarizeDays);
}
