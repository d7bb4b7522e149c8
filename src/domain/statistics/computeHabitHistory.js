import {
  getDayNumberWeekday,
  getLocalDate,
  listWeekdays,
  toDayNumber,
} from '../../utils/dates';
import { getCheckedDates } from '../habits/checkIndex';
import { findFirstHabitDay, listHabitDayStatuses } from '../habits/days';
import { buildSchedule } from '../habits/schedule';
import { measureStreaks } from '../habits/streaks';
import { findUniquePeakIndex } from './arithmetic';
import { summarizeStatuses } from './computeHabitStreaks';

/**
 * @typedef {object} HabitHistory
 * @property {number} currentStreak
 * @property {number} bestStreak
 * @property {number} checkCount
 * @property {?number} completionRate 0 to 100; null when no day counts yet
 * @property {(HabitTotals & {weekday: number})[]} weekdayRates seven, from `weekStart`
 * @property {?number} bestWeekday null unless one weekday has the highest rate
 * alone, ahead of another rated weekday; 0 is Sunday
 */

function computeWeekdayRates(statuses, firstDay, weekStart) {
  return listWeekdays(weekStart).map(weekday => ({
    weekday,
    ...summarizeStatuses(
      statuses.filter(
        (_, index) => getDayNumberWeekday(firstDay + index) === weekday,
      ),
    ),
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
  const { doneCount, completionRate } = summarizeStatuses(statuses);
  return {
    ...measureStreaks(statuses),
    checkCount: doneCount,
    completionRate,
    weekdayRates,
    bestWeekday: findBestWeekday(weekdayRates),
  };
}
