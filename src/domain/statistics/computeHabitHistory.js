import {
  addDays,
  addMonths,
  findEarliestDate,
  fromDayNumber,
  getLocalDate,
  getMonthStartDate,
  listWeekdays,
} from '../../utils/dates';
import { getCheckedDates } from '../habits/checkIndex';
import { buildSchedule } from '../habits/schedule';
import { computeBestStreak, computeCurrentStreak } from '../habits/streaks';
import { summarizeHabitDays } from './habitDays';
import { listDays, splitIntoWeeks } from './periods';

/**
 * @typedef {object} HabitHistory
 * @property {number} currentStreak
 * @property {number} bestStreak
 * @property {number} checkCount
 * @property {?number} completionRate 0 to 100; null before the first scheduled day
 * @property {(HabitTotals & {weekday: number})[]} weekdayRates seven, from `weekStart`
 * @property {?number} bestWeekday null unless one weekday has the highest rate
 * alone, ahead of another scheduled weekday; 0 is Sunday
 * @property {HabitCalendar} calendar
 */

/**
 * @typedef {object} HabitCalendar
 * @property {string} startDate the first of the month
 * @property {boolean} hasEarlierPage
 * @property {({date: string, weekday: number, status: HabitStatus | 'future'} | null)[][]} weeks
 * seven entries each from `weekStart`, null outside the month
 */

function findFirstDate({ schedule, checkedDates }) {
  const startDate = fromDayNumber(schedule[0].startDay);
  return findEarliestDate([startDate, ...checkedDates]);
}

function buildCalendar(habitState, firstDate, pageIndex, weekStart) {
  const startDate = addMonths(getMonthStartDate(habitState.today), -pageIndex);
  const endDate = addDays(addMonths(startDate, 1), -1);
  const cells = listDays(startDate, endDate).map(day => ({
    date: day.date,
    weekday: day.weekday,
    status:
      day.date > habitState.today
        ? 'future'
        : summarizeHabitDays(habitState, [day]).status,
  }));
  return {
    startDate,
    hasEarlierPage: firstDate < startDate,
    weeks: splitIntoWeeks(cells, weekStart),
  };
}

function findMostReliableWeekday(weekdayRates) {
  const [best, runnerUp] = weekdayRates
    .filter(row => row.completionRate !== null)
    .sort((first, second) => second.completionRate - first.completionRate);
  return runnerUp && best.completionRate > runnerUp.completionRate
    ? best.weekday
    : null;
}

/**
 * @param {{pageIndex: number, now: Date, weekStart: 0 | 1}} options `pageIndex`
 * counts calendar months back from this one, and affects only `calendar`
 * @returns {HabitHistory}
 */
export function computeHabitHistory(habit, habitChecks, options) {
  const { pageIndex, now, weekStart } = options;
  const today = getLocalDate(now);
  const checkedDates = getCheckedDates(habitChecks, habit.id);
  const schedule = buildSchedule(habit, checkedDates);
  const habitState = { schedule, checkedDates, today };
  const firstDate = findFirstDate(habitState);
  const days = listDays(firstDate, today);
  const totals = summarizeHabitDays(habitState, days);
  const weekdayRates = listWeekdays(weekStart).map(weekday => ({
    weekday,
    ...summarizeHabitDays(
      habitState,
      days.filter(day => day.weekday === weekday),
    ),
  }));
  return {
    currentStreak: computeCurrentStreak(habit, checkedDates, today),
    bestStreak: computeBestStreak(habit, checkedDates, today),
    checkCount: totals.completedCount,
    completionRate: totals.completionRate,
    weekdayRates,
    bestWeekday: findMostReliableWeekday(weekdayRates),
    calendar: buildCalendar(habitState, firstDate, pageIndex, weekStart),
  };
}
