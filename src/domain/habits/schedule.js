import { memoizeByIdentity } from '../../utils/collections';
import {
  addDays,
  ALL_WEEKDAYS,
  findEarliestDate,
  getDayNumberWeekday,
  getTimestampDate,
  toDayNumber,
  WORK_DAYS,
} from '../../utils/dates';

const WEEKDAYS_BY_RULE = {
  none: [],
  daily: ALL_WEEKDAYS,
  weekdays: WORK_DAYS,
};

export function isHabit(task) {
  return task.repeatRule !== 'none';
}

/** @param previousTask the stored version of `task`, or null for a new task */
export function isNewHabit(task, previousTask) {
  return isHabit(task) && !(previousTask && isHabit(previousTask));
}

/** True for a habit, and for a one-off task that was a habit earlier. */
export function hasSchedule(task) {
  return isHabit(task) || task.pastSchedules !== undefined;
}

/** @returns {number[]} the weekdays that the rule covers; 0 is Sunday */
export function getRepeatWeekdays({ repeatRule, repeatDays }) {
  return WEEKDAYS_BY_RULE[repeatRule] ?? repeatDays;
}

const findFirstCheckDate = memoizeByIdentity(findEarliestDate);

/** The first date of the task's current repeat rule. */
export function getRuleStartDate(task, checkedDates) {
  const lastSchedule = task.pastSchedules?.[task.pastSchedules.length - 1];
  const lowerBound = lastSchedule ? addDays(lastSchedule.endDate, 1) : '';
  const startDate = task.dueDate ?? getTimestampDate(task.createdAt);
  if (startDate <= lowerBound) {
    return lowerBound;
  }
  const checkDate = lastSchedule
    ? findEarliestDate(checkedDates, lowerBound)
    : findFirstCheckDate(checkedDates);
  return checkDate !== null && checkDate < startDate ? checkDate : startDate;
}

function createPeriod(rule, startDate, endDay) {
  return {
    startDay: toDayNumber(startDate),
    endDay,
    weekdays: getRepeatWeekdays(rule),
  };
}

/**
 * @returns {{startDay: number, endDay: number, weekdays: number[]}[]} the past
 * and current rules of `task`, oldest first, as inclusive day number ranges
 */
export function buildSchedule(task, checkedDates) {
  const pastPeriods = (task.pastSchedules ?? []).map(rule =>
    createPeriod(rule, rule.startDate, toDayNumber(rule.endDate)),
  );
  const startDate = getRuleStartDate(task, checkedDates);
  return [...pastPeriods, createPeriod(task, startDate, Infinity)];
}

export function isScheduledDay(schedule, dayNumber) {
  for (let index = schedule.length - 1; index >= 0; index -= 1) {
    const period = schedule[index];
    if (dayNumber >= period.startDay) {
      return (
        dayNumber <= period.endDay &&
        period.weekdays.includes(getDayNumberWeekday(dayNumber))
      );
    }
  }
  return false;
}

/** @returns {number} the first scheduled day from `firstDay` on, or Infinity */
export function findNextScheduledDay(schedule, firstDay) {
  for (const { startDay, endDay, weekdays } of schedule) {
    const searchStartDay = Math.max(startDay, firstDay);
    const lastDay = Math.min(endDay, searchStartDay + 6);
    for (let day = searchStartDay; day <= lastDay; day += 1) {
      if (weekdays.includes(getDayNumberWeekday(day))) {
        return day;
      }
    }
  }
  return Infinity;
}

export function isScheduledOn(task, checkedDates, date) {
  return isScheduledDay(buildSchedule(task, checkedDates), toDayNumber(date));
}
