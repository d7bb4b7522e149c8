import {
  getDayNumberWeekday,
  getIndexInWeek,
  getLocalDate,
  listWeekdays,
  toDayNumber,
} from '../../utils/dates';
import { getCheckedDates } from '../habits/checkIndex';
import { findFirstHabitDay, listHabitDayStatuses } from '../habits/days';
import { buildSchedule } from '../habits/schedule';
import { measureStreaks } from '../habits/streaks';
import { computeRate, findUniquePeakIndex, sumBy } from './arithmetic';

/**
 * A rate counts done and missed days, so it leaves today out until it is checked.
 * @typedef {object} HabitHistory
 * @property {number} currentStreak
 * @property {number} bestStreak
 * @property {number} checkCount
 * @property {?number} completionRate 0 to 100; null when no day counts yet
 * @property {{weekday: number, completedCount: number, plannedCount: number,
 * completionRate: ?number}[]} weekdayRates seven, from `weekStart`
 * @property {?number} bestWeekday null unless one weekday has the highest rate
 * alone, ahead of another rated weekday; 0 is Sunday
 */

function computeWeekdayRates(statuses, firstDay, weekStart) {
  const rows = listWeekdays(weekStart).map(weekday => ({
    weekday,
    completedCount: 0,
    plannedCount: 0,
  }));
  statuses.forEach((status, index) => {
    if (status === 'done' || status === 'missed') {
      const weekday = getDayNumberWeekday(firstDay + index);
      const row = rows[getIndexInWeek(weekday, weekStart)];
      row.plannedCount += 1;
      row.completedCount += status === 'done' ? 1 : 0;
    }
  });
  return rows.map(row => ({
    ...row,
    completionRate: computeRate(row.completedCount, row.plannedCount),
  }));
}

function findBestWeekday(weekdayRates) {
  const rows = weekdayRates.filter(row => row.completionRate !== null);
  const index = findUniquePeakIndex(rows.map(row => row.completionRate));
  return rows.length > 1 && index !== null ? rows[index].weekday : null;
}

/**
 * @param {{now: Date, weekStart: 0 | 1}} options
 * @returns {HabitHistory} over the whole life of `habit`
 */
export function computeHabitHistory(habit, habitChecks, { now, weekStart }) {
  const todayNumber = toDayNumber(getLocalDate(now));
  const schedule = buildSchedule(habit, getCheckedDates(habitChecks, habit.id));
  const firstDay = findFirstHabitDay(schedule);
  const statuses = listHabitDayStatuses(
    schedule,
    firstDay,
    todayNumber,
    todayNumber,
  );
  const weekdayRates = computeWeekdayRates(statuses, firstDay, weekStart);
  const checkCount = sumBy(weekdayRates, row => row.completedCount);
  const plannedCount = sumBy(weekdayRates, row => row.plannedCount);
  return {
    ...measureStreaks(statuses),
    checkCount,
    completionRate: computeRate(checkCount, plannedCount),
    weekdayRates,
    bestWeekday: findBestWeekday(weekdayRates),
  };
}
