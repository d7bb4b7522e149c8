import { fromDayNumber, toDayNumber } from '../../utils/dates';
import {
  buildSchedule,
  getHabitDayStatus,
  getLastActiveDay,
  isHabit,
} from './schedule';

const RECENT_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

/** getHabitDayStatus for a single `date`. */
export function getHabitStatusOn(task, checkedDates, date, today) {
  return getHabitDayStatus(
    buildSchedule(task, checkedDates),
    toDayNumber(date),
    toDayNumber(today),
  );
}

/** @returns {{date: string, status: HabitDayStatus}[]} seven, ending `today` */
export function listRecentHabitDays(task, checkedDates, today) {
  const schedule = buildSchedule(task, checkedDates);
  const todayNumber = toDayNumber(today);
  return RECENT_DAY_OFFSETS.map(offset => ({
    date: fromDayNumber(todayNumber + offset),
    status: getHabitDayStatus(schedule, todayNumber + offset, todayNumber),
  }));
}

/** A former habit counts as ended on the last day of its past schedules. */
export function canSetHabitDay(task, date, today) {
  const isBeforeEnd = isHabit(task)
    ? toDayNumber(date) <= getLastActiveDay(task)
    : (task.pastSchedules ?? []).some(({ endDate }) => date <= endDate);
  return date <= today && isBeforeEnd;
}
