import { getCheckedDates } from '../habits/checkIndex';
import { buildSchedule, hasSchedule, isScheduledDay } from '../habits/schedule';
import { listDays } from './periods';
import {
  getCompletionDate,
  getPlannedDate,
  getSessionDate,
} from './recordDates';

/**
 * @typedef {object} DayRecords
 * @property {string} date
 * @property {number} dayNumber
 * @property {number} weekday 0 is Sunday
 * @property {number} plannedCount
 * @property {object[]} tasks one-off tasks completed on `date`
 * @property {object[]} checks
 * @property {object[]} sessions finished sessions that ended on `date`
 */

// A rule repeats weekly, so only the first week of each rule is tested.
function addScheduledDays(days, task, checkedDates) {
  const schedule = buildSchedule(task, checkedDates);
  const firstDay = days[0].dayNumber;
  schedule.forEach((period, periodIndex) => {
    const nextStartDay = schedule[periodIndex + 1]?.startDay ?? Infinity;
    const startIndex = Math.max(0, period.startDay - firstDay);
    const endDay = Math.min(period.endDay, nextStartDay - 1);
    const endIndex = Math.min(days.length - 1, endDay - firstDay);
    for (let offset = startIndex; offset < startIndex + 7; offset += 1) {
      if (isScheduledDay(schedule, firstDay + offset)) {
        for (let index = offset; index <= endIndex; index += 7) {
          days[index].plannedCount += 1;
        }
      }
    }
  });
}

/**
 * Assigns the records to their days in one pass over each collection.
 * @param {string} endDate today or earlier: later days are never planned
 * @returns {DayRecords[]} every day from `startDate` to `endDate`
 */
export function collectDays(data, startDate, endDate) {
  const { tasks, habitChecks, focusSessions } = data;
  const days = listDays(startDate, endDate).map(
    ({ date, dayNumber, weekday }) => ({
      date,
      dayNumber,
      weekday,
      plannedCount: 0,
      tasks: [],
      checks: [],
      sessions: [],
    }),
  );
  const dayByDate = new Map(days.map(day => [day.date, day]));

  for (const task of tasks) {
    dayByDate.get(getCompletionDate(task))?.tasks.push(task);
    const plannedDay = dayByDate.get(getPlannedDate(task));
    if (plannedDay) {
      plannedDay.plannedCount += 1;
    }
    if (hasSchedule(task)) {
      addScheduledDays(days, task, getCheckedDates(habitChecks, task.id));
    }
  }
  for (const check of habitChecks) {
    dayByDate.get(check.date)?.checks.push(check);
  }
  for (const session of focusSessions) {
    dayByDate.get(getSessionDate(session))?.sessions.push(session);
  }
  return days;
}
