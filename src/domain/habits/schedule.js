import {
  addDays,
  ALL_WEEKDAYS,
  fromDayNumber,
  getDayNumberWeekday,
  getLaterDate,
  getTimestampDate,
  toDayNumber,
  WORK_DAYS,
} from '../../utils/dates';

/** @typedef {'done' | 'skipped' | 'unscheduled' | 'pending' | 'missed'} HabitDayStatus */

const WEEKDAYS_BY_RULE = {
  none: [],
  daily: ALL_WEEKDAYS,
  weekdays: WORK_DAYS,
};

export function isHabit(task) {
  return task.repeatRule !== 'none';
}

export function isPausedHabit(task) {
  return isHabit(task) && Boolean(task.pausedOn);
}

export function isFinishedHabit(task, today) {
  return isHabit(task) && Boolean(task.endDate) && task.endDate < today;
}

/** Includes a habit whose start is after `today`. */
export function isActiveHabit(task, today) {
  return isHabit(task) && !isPausedHabit(task) && !isFinishedHabit(task, today);
}

/** True for a habit, and for a one-off task that was a habit earlier. */
export function hasSchedule(task) {
  return isHabit(task) || task.pastSchedules !== undefined;
}

/** A task that was a habit for less than a day has checks but no schedule. */
export function hasHabitHistory(task, checkedDates) {
  return hasSchedule(task) || checkedDates.size > 0;
}

/** @returns {number[]} the weekdays that the rule covers; 0 is Sunday */
export function getRepeatWeekdays({ repeatRule, repeatDays }) {
  return WEEKDAYS_BY_RULE[repeatRule] ?? repeatDays;
}

export function getHabitStartDate(habit) {
  return habit.dueDate ?? getTimestampDate(habit.createdAt);
}

/** The first date of the current rule: the start, a rule change or a Resume. */
export function getRuleStartDate(habit) {
  const lastSchedule = habit.pastSchedules?.[habit.pastSchedules.length - 1];
  const lowerBound = lastSchedule ? addDays(lastSchedule.endDate, 1) : '';
  return getLaterDate(getHabitStartDate(habit), lowerBound);
}

/** The last day before the pause or the end of `task`, or Infinity. */
export function getLastActiveDay({ endDate, pausedOn }) {
  return Math.min(
    endDate ? toDayNumber(endDate) : Infinity,
    pausedOn ? toDayNumber(pausedOn) - 1 : Infinity,
  );
}

/**
 * @returns {{startDay: number, endDay: number, weekdays: number[], rule: object}[]}
 * the past and current rules of `task`, oldest first, as inclusive ranges
 */
export function listPeriods(task) {
  const lastActiveDay = getLastActiveDay(task);
  const createPeriod = (rule, startDate, endDay) => ({
    startDay: toDayNumber(startDate),
    endDay: Math.min(endDay, lastActiveDay),
    weekdays: getRepeatWeekdays(rule),
    rule,
  });
  return (task.pastSchedules ?? [])
    .map(rule => createPeriod(rule, rule.startDate, toDayNumber(rule.endDate)))
    .concat(createPeriod(task, getRuleStartDate(task), Infinity))
    .filter(period => period.startDay <= period.endDay);
}

/** The periods of listPeriods that schedule any weekday. */
export function listRulePeriods(task) {
  return listPeriods(task).filter(period => period.weekdays.length > 0);
}

/** Everything that getHabitDayStatus reads. Build it once per habit. */
export function buildSchedule(task, checkedDates) {
  return {
    periods: listRulePeriods(task),
    checkedDates,
    skippedDates: new Set(task.skippedDates),
    isPaused: isPausedHabit(task),
  };
}

function findPeriod(periods, dayNumber) {
  for (let index = periods.length - 1; index >= 0; index -= 1) {
    const period = periods[index];
    if (dayNumber >= period.startDay) {
      return dayNumber <= period.endDay ? period : null;
    }
  }
  return null;
}

/**
 * The only definition of a habit's day. A scheduled day after today is pending.
 * @returns {HabitDayStatus}
 */
export function getHabitDayStatus(schedule, dayNumber, todayNumber) {
  const date = fromDayNumber(dayNumber);
  if (schedule.checkedDates.has(date)) {
    return 'done';
  }
  if (schedule.skippedDates.has(date)) {
    return 'skipped';
  }
  const period = findPeriod(schedule.periods, dayNumber);
  if (!period?.weekdays.includes(getDayNumberWeekday(dayNumber))) {
    return 'unscheduled';
  }
  if (dayNumber >= todayNumber) {
    // A wrong clock can leave `pausedOn` after today.
    return schedule.isPaused ? 'unscheduled' : 'pending';
  }
  return dayNumber === period.startDay ? 'unscheduled' : 'missed';
}

/** @param {HabitDayStatus} status */
export function isPlannedStatus(status) {
  return status !== 'skipped' && status !== 'unscheduled';
}

/** @returns {number} the first pending day from `firstDay` on, or Infinity */
export function findNextPendingDay(schedule, firstDay, todayNumber) {
  for (const { startDay, endDay } of schedule.periods) {
    for (let day = Math.max(startDay, firstDay); day <= endDay; day += 1) {
      if (getHabitDayStatus(schedule, day, todayNumber) === 'pending') {
        return day;
      }
    }
  }
  return Infinity;
}
