import { memoizeByIdentity } from '../../utils/collections';
import {
  findEarliestDate,
  fromDayNumber,
  toDayNumber,
} from '../../utils/dates';
import {
  buildSchedule,
  getHabitDayStatus,
  getLastActiveDay,
  isHabit,
  listRulePeriods,
} from './schedule';

const RECENT_DAY_COUNT = 7;

/** Infinity for an empty set of dates. */
export const findEarliestDay = memoizeByIdentity(dates =>
  dates.size > 0 ? toDayNumber(findEarliestDate(dates)) : Infinity,
);

/** Every earlier day of `schedule` is unscheduled; Infinity if all days are. */
export function findFirstHabitDay({ periods, checkedDates, skippedDates }) {
  return Math.min(
    periods[0]?.startDay ?? Infinity,
    findEarliestDay(checkedDates),
    findEarliestDay(skippedDates),
  );
}

/** @returns {HabitDayStatus[]} from `firstDay` to `lastDay`, both included */
export function listHabitDayStatuses(schedule, firstDay, lastDay, todayNumber) {
  const statuses = [];
  for (let day = firstDay; day <= lastDay; day += 1) {
    statuses.push(getHabitDayStatus(schedule, day, todayNumber));
  }
  return statuses;
}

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
  const firstDay = todayNumber - RECENT_DAY_COUNT + 1;
  return listHabitDayStatuses(schedule, firstDay, todayNumber, todayNumber).map(
    (status, index) => ({ date: fromDayNumber(firstDay + index), status }),
  );
}

/**
 * A former habit counts as ended with its past schedules.
 * @returns {number} -Infinity for a task that never had a schedule
 */
export function getLastEditableDay(task, today) {
  const endDays = isHabit(task)
    ? [getLastActiveDay(task)]
    : listRulePeriods(task).map(period => period.endDay);
  return Math.min(toDayNumber(today), Math.max(...endDays));
}

export function canSetHabitDay(task, date, today) {
  return toDayNumber(date) <= getLastEditableDay(task, today);
}
