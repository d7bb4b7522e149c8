import {
  addDays,
  fromDayNumber,
  getLaterDate,
  getLocalDate,
  toDayNumber,
  toLocalInstant,
} from '../../utils/dates';
import { compareStrings } from '../../utils/text';
import { getCheckedDates } from '../habits/checkIndex';
import { buildSchedule, findNextPendingDay, isHabit } from '../habits/schedule';
import { listLaterOccurrenceDates } from '../tasks/recurrence';
import { isReminderOpen } from './openReminders';

/** Iterates over whole days until the occurrences after `today` alone reach `count`. */
function listHabitOccurrences(habits, habitChecks, today, count) {
  const todayNumber = toDayNumber(today);
  const cursors = habits.map(task => {
    const schedule = buildSchedule(task, getCheckedDates(habitChecks, task.id));
    const nextDay = findNextPendingDay(schedule, todayNumber, todayNumber);
    return { task, schedule, nextDay };
  });
  const occurrences = [];
  while (occurrences.length < count + habits.length) {
    const day = Math.min(...cursors.map(({ nextDay }) => nextDay));
    if (day === Infinity) {
      break;
    }
    for (const cursor of cursors.filter(({ nextDay }) => nextDay === day)) {
      occurrences.push({ task: cursor.task, date: fromDayNumber(day) });
      cursor.nextDay = findNextPendingDay(
        cursor.schedule,
        day + 1,
        todayNumber,
      );
    }
  }
  return occurrences;
}

/** A series lists its later dates too: the app may be closed when it turns overdue. */
function listTaskOccurrences(task, today, count) {
  const { dueDate, recurrence } = task;
  const afterDate = getLaterDate(dueDate, addDays(today, -1));
  const laterDates = recurrence
    ? listLaterOccurrenceDates(task, afterDate, count + 1)
    : [];
  return (dueDate >= today ? [dueDate, ...laterDates] : laterDates).map(
    date => ({ task, date }),
  );
}

/** A time set during the hour that daylight saving repeats means its second pass. */
function getDueTimeMs({ task, date }) {
  const updatedAtMs = Date.parse(task.updatedAt);
  return toLocalInstant(date, task.dueTime, updatedAtMs).getTime();
}

function compareOccurrences(first, second) {
  return (
    compareStrings(first.date, second.date) ||
    compareStrings(first.task.dueTime, second.task.dueTime)
  );
}

/**
 * @param tasks each satisfies hasReminder
 * @returns {{task: object, date: string, at: number}[]} the first `count`
 * reminders after `now`. A snooze replaces the reminder of its date.
 */
export function listReminders(tasks, habitChecks, now, count) {
  const today = getLocalDate(now);
  const nowMs = now.getTime();
  const snoozedTasks = tasks.filter(
    task =>
      task.snooze &&
      Date.parse(task.snooze.until) > nowMs &&
      isReminderOpen(task, habitChecks, task.snooze.date),
  );
  const isSnoozed = ({ task, date }) =>
    task.snooze?.date === date && snoozedTasks.includes(task);

  return tasks
    .filter(task => !isHabit(task))
    .flatMap(task => listTaskOccurrences(task, today, count))
    .concat(
      listHabitOccurrences(tasks.filter(isHabit), habitChecks, today, count),
    )
    .filter(
      occurrence =>
        (occurrence.date > today || getDueTimeMs(occurrence) > nowMs) &&
        !isSnoozed(occurrence),
    )
    .sort(compareOccurrences)
    .slice(0, count)
    .map(occurrence => ({ ...occurrence, at: getDueTimeMs(occurrence) }))
    .concat(
      snoozedTasks.map(task => ({
        task,
        date: task.snooze.date,
        at: Date.parse(task.snooze.until),
      })),
    )
    .sort((first, second) => first.at - second.at)
    .slice(0, count);
}
