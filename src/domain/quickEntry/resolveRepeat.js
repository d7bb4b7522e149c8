import {
  addDays,
  ALL_WEEKDAYS,
  findEarliestDate,
  getWeekday,
  WORK_DAYS,
} from '../../utils/dates';
import { inferDueDate } from '../tasks/task';
import { findMonthlyDate, findWeekdayDate } from './dateArithmetic';
import { isRepeatWeekday } from './match';
import { addDuration } from './phrases/durations';

function resolveRecurrence({ repeat, date }, earliestDate, context) {
  const { unit } = repeat.recurrence;
  // "every 2 weeks on friday" and "every month on the 1st" name no start.
  const isRepeatDay =
    (unit === 'week' && isRepeatWeekday(date)) ||
    (unit === 'month' && date?.dayOfMonth !== undefined);
  const { weekday, dayOfMonth } = isRepeatDay ? { ...date, ...repeat } : repeat;
  const startDate = (isRepeatDay ? null : context.typedDate) ?? earliestDate;
  if (dayOfMonth) {
    return {
      dueDate: findMonthlyDate(startDate, dayOfMonth),
      recurrence: { ...repeat.recurrence, dayOfMonth },
    };
  }
  const dueDate =
    weekday === undefined
      ? (repeat.resolveDate?.({ ...context, today: startDate }) ?? startDate)
      : findWeekdayDate(startDate, weekday);
  return { dueDate, recurrence: repeat.recurrence };
}

function resolveEndDate(end, weekdays, earliestDate, context) {
  const startDate = context.typedDate ?? context.today;
  if (end.duration) {
    const lowerBound = startDate > context.today ? startDate : earliestDate;
    const firstDate = findEarliestDate(
      weekdays.map(weekday => findWeekdayDate(lowerBound, weekday)),
    );
    return addDays(addDuration(firstDate, end.duration), -1);
  }
  const endDate = end.resolveDate(context);
  if (endDate >= startDate) {
    return endDate;
  }
  // "from next monday until friday" ends on the Friday after the start.
  const laterDate = end.resolveDate({ ...context, today: startDate });
  return !end.isRelative && laterDate >= startDate ? laterDate : null;
}

function getRepeatRule(weekdays) {
  if (weekdays.length === ALL_WEEKDAYS.length) {
    return 'daily';
  }
  return weekdays.join() === WORK_DAYS.join() ? 'weekdays' : 'weekly';
}

function resolveHabit({ repeat, end }, earliestDate, context) {
  const { typedDate, today } = context;
  const weekdays =
    repeat.weekdays.length > 0
      ? repeat.weekdays
      : [getWeekday(typedDate ?? today)];
  const repeatRule = getRepeatRule(weekdays);
  return {
    dueDate: typedDate,
    repeatRule,
    repeatDays: repeatRule === 'weekly' ? weekdays : [],
    endDate: end ? resolveEndDate(end, weekdays, earliestDate, context) : null,
  };
}

/**
 * Computes `dueDate` and the fields of a habit or of a repeating task.
 *
 * @param {ScheduleContext} context
 */
export function resolveRepeat(selection, dueTime, context) {
  // The first date on which `dueTime` has not passed.
  const earliestDate = dueTime
    ? inferDueDate(dueTime, context.now)
    : context.today;
  return selection.repeat.recurrence
    ? resolveRecurrence(selection, earliestDate, context)
    : resolveHabit(selection, earliestDate, context);
}
