import {
  addDays,
  addMonths,
  fromDayNumber,
  getMonthStartDate,
  toDayNumber,
} from '../../utils/dates';
import { listDays, splitIntoWeeks } from '../statistics/periods';
import {
  findFirstHabitDay,
  getHabitStatusOn,
  getLastEditableDay,
} from './days';
import { buildSchedule, getHabitDayStatus } from './schedule';

/**
 * The month that holds `date`.
 * @returns {{hasEarlierMonth: boolean, weeks: (?{date: string, status: HabitDayStatus})[][]}}
 * each week has seven entries from `weekStart`, null outside the month
 */
export function buildHabitMonth(task, checkedDates, date, options) {
  const { today, weekStart } = options;
  const schedule = buildSchedule(task, checkedDates);
  const todayNumber = toDayNumber(today);
  const startDate = getMonthStartDate(date);
  const days = listDays(startDate, addDays(addMonths(startDate, 1), -1)).map(
    day => ({
      ...day,
      status: getHabitDayStatus(schedule, day.dayNumber, todayNumber),
    }),
  );
  return {
    hasEarlierMonth: findFirstHabitDay(schedule) < toDayNumber(startDate),
    weeks: splitIntoWeeks(days, weekStart),
  };
}

/** A missed yesterday, so that one tap repairs it; else the last editable date. */
export function findInitialCalendarDate(task, checkedDates, today) {
  const yesterday = addDays(today, -1);
  if (getHabitStatusOn(task, checkedDates, yesterday, today) === 'missed') {
    return yesterday;
  }
  const lastDay = getLastEditableDay(task, today);
  return Number.isFinite(lastDay) ? fromDayNumber(lastDay) : today;
}

/** The status that `date` has when it is neither checked nor skipped. */
export function getUnmarkedStatus(task, date, today) {
  return getHabitStatusOn(
    { ...task, skippedDates: [] },
    new Set(),
    date,
    today,
  );
}
