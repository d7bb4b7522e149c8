import { toDayNumber } from '../../utils/dates';
import { getSessionDate } from '../focus/totals';
import { getCheckedDates } from '../habits/checkIndex';
import { findEarliestDay, listHabitDayStatuses } from '../habits/days';
import { buildSchedule, hasSchedule } from '../habits/schedule';
import { listDays } from './periods';
import { getCompletionDate, getPlannedDate } from './recordDates';

/**
 * @typedef {object} DayRecords
 * @property {string} date
 * @property {number} weekday 0 is Sunday
 * @property {object[]} doneTasks one-off tasks completed on `date`
 * @property {number} dueAndDoneCount those of `doneTasks` that were due on `date`
 * @property {object[]} otherDueTasks one-off tasks due on `date` that are open or
 * were completed on another day
 * @property {object[]} checks
 * @property {object[]} openHabits habits that are missed or pending on `date`
 * @property {object[]} sessions finished sessions that ended on `date`
 */

/**
 * @typedef {object} HabitTimeline
 * @property {object} task a habit, or a task that was one
 * @property {HabitDayStatus[]} statuses up to `endDate`, from `startDate` or the
 * first check, whichever is earlier, so that streaks need no second pass
 */

function createDay({ date, weekday }) {
  return {
    date,
    weekday,
    doneTasks: [],
    dueAndDoneCount: 0,
    otherDueTasks: [],
    checks: [],
    openHabits: [],
    sessions: [],
  };
}

function createTimeline(task, habitChecks, { startDate, endDate }, today) {
  const checkedDates = getCheckedDates(habitChecks, task.id);
  const statuses = listHabitDayStatuses(
    buildSchedule(task, checkedDates),
    Math.min(toDayNumber(startDate), findEarliestDay(checkedDates)),
    toDayNumber(endDate),
    toDayNumber(today),
  );
  return { task, statuses };
}

function addOneOffTask(dayByDate, task) {
  const doneDay = dayByDate.get(getCompletionDate(task));
  const dueDay = dayByDate.get(getPlannedDate(task));
  doneDay?.doneTasks.push(task);
  if (dueDay && dueDay === doneDay) {
    dueDay.dueAndDoneCount += 1;
  } else {
    dueDay?.otherDueTasks.push(task);
  }
}

function addOpenHabitDays(days, { task, statuses }) {
  const offset = statuses.length - days.length;
  for (let index = 0; index < days.length; index += 1) {
    const status = statuses[offset + index];
    if (status === 'missed' || status === 'pending') {
      days[index].openHabits.push(task);
    }
  }
}

/**
 * Assigns the records to their days in one pass over each collection.
 * @param {{startDate: string, endDate: string}} period inclusive; `endDate` is
 * at most `today`, because later days are never planned
 * @returns {{days: DayRecords[], timelines: HabitTimeline[]}}
 */
export function collectDays(data, period, today) {
  const { tasks, habitChecks, focusSessions } = data;
  const { startDate, endDate } = period;
  const days = listDays(startDate, endDate).map(createDay);
  const dayByDate = new Map();
  days.forEach(day => dayByDate.set(day.date, day));

  // Comparing with `startDate` skips the bulk of a long history. A null field
  // compares as false.
  const timelines = [];
  tasks.forEach(task => {
    if (task.completedAt >= startDate || task.dueDate >= startDate) {
      addOneOffTask(dayByDate, task);
    }
    if (hasSchedule(task)) {
      timelines.push(createTimeline(task, habitChecks, period, today));
    }
  });
  timelines.forEach(timeline => addOpenHabitDays(days, timeline));
  habitChecks.forEach(check => {
    dayByDate.get(check.date)?.checks.push(check);
  });
  focusSessions.forEach(session => {
    if (session.endedAt >= startDate) {
      dayByDate.get(getSessionDate(session))?.sessions.push(session);
    }
  });
  return { days, timelines };
}
