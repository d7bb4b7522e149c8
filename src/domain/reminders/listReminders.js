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
import { generateLaterOccurrenceDates } from '../tasks/recurrence';
import { isReminderOpen } from './openReminders';

function* generateHabitDays(habit, habitChecks, today) {
  const schedule = buildSchedule(habit, getCheckedDates(habitChecks, habit.id));
  const todayNumber = toDayNumber(today);
  let day = findNextPendingDay(schedule, todayNumber, todayNumber);
  while (day !== Infinity) {
    yield day;
    day = findNextPendingDay(schedule, day + 1, todayNumber);
  }
}

/** The later dates count too: the app may be closed when the series turns overdue. */
function* generateSeriesDays(task, today) {
  if (task.dueDate >= today) {
    yield toDayNumber(task.dueDate);
  }
  const afterDate = getLaterDate(task.dueDate, addDays(today, -1));
  for (const date of generateLaterOccurrenceDates(task, afterDate)) {
    yield toDayNumber(date);
  }
}

function isRepeating(task) {
  return isHabit(task) || Boolean(task.recurrence);
}

/** Iterates over whole days until the occurrences after `today` alone reach `count`. */
function listRepeatingOccurrences(tasks, habitChecks, today, count) {
  const cursors = tasks.map(task => {
    const days = isHabit(task)
      ? generateHabitDays(task, habitChecks, today)
      : generateSeriesDays(task, today);
    return { task, days, nextDay: days.next().value ?? Infinity };
  });
  const occurrences = [];
  while (occurrences.length < count + tasks.length) {
    const day = Math.min(...cursors.map(({ nextDay }) => nextDay));
    if (day === Infinity) {
      break;
    }
    for (const cursor of cursors.filter(({ nextDay }) => nextDay === day)) {
      occurrences.push({ task: cursor.task, date: fromDayNumber(day) });
      cursor.nextDay = cursor.days.next().value ?? Infinity;
    }
  }
  return occurrences;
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
    .filter(task => !isRepeating(task) && task.dueDate >= today)
    .map(task => ({ task, date: task.dueDate }))
    .concat(
      listRepeatingOccurrences(
        tasks.filter(isRepeating),
        habitChecks,
        today,
        count,
      ),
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
