import { isScheduledDay } from '../habits/schedule';
import { computeRate } from './arithmetic';

/**
 * @typedef {object} HabitTotals
 * @property {number} completedCount checks
 * @property {number} plannedCount scheduled days, today included
 * @property {?number} completionRate 0 to 100; null when nothing is scheduled
 */

/**
 * 'pending' is an unchecked today. 'partial' occurs only over several days.
 * @typedef {'done' | 'partial' | 'missed' | 'pending' | 'unscheduled'} HabitStatus
 */

function getStatus(completedCount, missedCount, plannedCount) {
  if (completedCount > 0) {
    return missedCount > 0 ? 'partial' : 'done';
  }
  if (missedCount > 0) {
    return 'missed';
  }
  return plannedCount > 0 ? 'pending' : 'unscheduled';
}

/**
 * @param {{schedule: object[], checkedDates: Set<string>, today: string}} habitState
 * @param {{date: string, dayNumber: number}[]} days none after `today`
 * @returns {HabitTotals & {status: HabitStatus}}
 */
export function summarizeHabitDays({ schedule, checkedDates, today }, days) {
  let completedCount = 0;
  let plannedCount = 0;
  let missedCount = 0;
  for (const { date, dayNumber } of days) {
    const isChecked = checkedDates.has(date);
    if (isChecked) {
      completedCount += 1;
    }
    if (isScheduledDay(schedule, dayNumber)) {
      plannedCount += 1;
      if (!isChecked && date !== today) {
        missedCount += 1;
      }
    }
  }
  return {
    status: getStatus(completedCount, missedCount, plannedCount),
    completedCount,
    plannedCount,
    completionRate: computeRate(completedCount, plannedCount),
  };
}
