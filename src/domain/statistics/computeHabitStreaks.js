import { countDaysBetween, toDayNumber } from '../../utils/dates';
import { isHabit, listRulePeriods } from '../habits/schedule';
import { measureStreaks } from '../habits/streaks';
import { computeRate } from './arithmetic';

/**
 * @typedef {object} HabitStreak
 * @property {string} taskId
 * @property {number} currentStreak as of the period's last day
 * @property {number} bestStreak as of the period's last day
 * @property {HabitDayStatus[]} statuses one for each day of the period
 */

/**
 * @typedef {object} HabitTotals
 * @property {number} doneCount
 * @property {number} missedCount
 * @property {?number} completionRate of done and missed days, so a pending
 * today is left out; null without either
 */

function hasRunInPeriod(habit, statuses, { startDate, endDate }) {
  return (
    statuses.includes('done') ||
    listRulePeriods(habit).some(
      ({ startDay, endDay }) =>
        startDay <= toDayNumber(endDate) && endDay >= toDayNumber(startDate),
    )
  );
}

/**
 * @param {HabitTimeline[]} timelines ending on the last day of `period`
 * @returns {HabitStreak[]} the habits that ran in `period`, highest current streak first
 */
export function computeHabitStreaks(timelines, period) {
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  return timelines
    .flatMap(({ task, statuses: allStatuses }) => {
      const statuses = allStatuses.slice(-dayCount);
      return isHabit(task) && hasRunInPeriod(task, statuses, period)
        ? [{ taskId: task.id, ...measureStreaks(allStatuses), statuses }]
        : [];
    })
    .sort((first, second) => second.currentStreak - first.currentStreak);
}

/** @returns {HabitTotals} */
export function summarizeStatuses(statuses) {
  const countDays = expected =>
    statuses.filter(status => status === expected).length;
  const doneCount = countDays('done');
  const missedCount = countDays('missed');
  return {
    doneCount,
    missedCount,
    completionRate: computeRate(doneCount, doneCount + missedCount),
  };
}

// The status of several days is the first of these that one of them has.
const STATUS_PRIORITY = ['done', 'missed', 'pending', 'skipped', 'unscheduled'];

/**
 * @param {HabitDayStatus[]} statuses one for each day of `buckets`
 * @returns {(HabitTotals & {status: HabitDayStatus})[]} one cell per bucket
 */
export function buildHabitStrip(statuses, buckets) {
  const getIndex = date => countDaysBetween(buckets[0].startDate, date);
  return buckets.map(({ startDate, endDate }) => {
    const bucketStatuses = statuses.slice(
      getIndex(startDate),
      getIndex(endDate) + 1,
    );
    return {
      ...summarizeStatuses(bucketStatuses),
      status: STATUS_PRIORITY.find(status => bucketStatuses.includes(status)),
    };
  });
}
