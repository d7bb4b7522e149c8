import { MAX_PENDING_NOTIFICATIONS } from '../../constants/limits';
import { memoizeByIdentity } from '../../utils/collections';
import {
  fromDayNumber,
  getLocalDate,
  toDayNumber,
  toLocalInstant,
} from '../../utils/dates';
import { compareStrings } from '../../utils/text';
import { findLiveSession } from '../focus/session';
import { getCheckedDates } from '../habits/checkIndex';
import {
  buildSchedule,
  findNextScheduledDay,
  isHabit,
  isScheduledDay,
} from '../habits/schedule';
import { hasReminder } from '../tasks/filters';
import { createReminderId } from './notificationIds';

/**
 * @typedef {object} Notification
 * @property {string} id
 * @property {'task' | 'habit' | 'focus' | 'break'} kind
 * @property {number} at epoch milliseconds
 * @property {string} [title] the title of the task
 */

function getOccurrenceTime({ task, date }) {
  return toLocalInstant(date, task.dueTime).getTime();
}

function compareOccurrences(first, second) {
  return (
    compareStrings(first.date, second.date) ||
    compareStrings(first.task.dueTime, second.task.dueTime)
  );
}

/** Walks whole days until the occurrences after `today` alone fill every slot. */
function listHabitOccurrences(habits, habitChecks, today) {
  const entries = habits.map(task => {
    const checkedDates = getCheckedDates(habitChecks, task.id);
    return { task, checkedDates, schedule: buildSchedule(task, checkedDates) };
  });
  const findNextDay = firstDay =>
    Math.min(
      ...entries.map(({ schedule }) =>
        findNextScheduledDay(schedule, firstDay),
      ),
    );
  const requiredCount = MAX_PENDING_NOTIFICATIONS + habits.length;
  const occurrences = [];
  for (
    let day = findNextDay(toDayNumber(today));
    day < Infinity && occurrences.length < requiredCount;
    day = findNextDay(day + 1)
  ) {
    const date = fromDayNumber(day);
    for (const { task, checkedDates, schedule } of entries) {
      if (isScheduledDay(schedule, day) && !checkedDates.has(date)) {
        occurrences.push({ task, date });
      }
    }
  }
  return occurrences;
}

const listRemindedTasks = memoizeByIdentity(tasks => tasks.filter(hasReminder));

function listReminders({ tasks, habitChecks }, now, slotCount) {
  const today = getLocalDate(now);
  const remindedTasks = listRemindedTasks(tasks);
  const taskOccurrences = remindedTasks
    .filter(
      task => !isHabit(task) && task.dueDate !== null && task.dueDate >= today,
    )
    .map(task => ({ task, date: task.dueDate }));
  return listHabitOccurrences(remindedTasks.filter(isHabit), habitChecks, today)
    .concat(taskOccurrences)
    .filter(
      occurrence =>
        occurrence.date > today ||
        getOccurrenceTime(occurrence) > now.getTime(),
    )
    .sort(compareOccurrences)
    .slice(0, slotCount)
    .map(occurrence => ({
      id: createReminderId(occurrence.task.id, occurrence.date),
      kind: isHabit(occurrence.task) ? 'habit' : 'task',
      at: getOccurrenceTime(occurrence),
      title: occurrence.task.title,
    }));
}

/** @returns {Notification | null} the alert of the running session or break */
export function deriveTimerAlert({ focusSessions, focusBreak }) {
  const session = findLiveSession(focusSessions);
  if (session?.state === 'running') {
    return { id: 'focus', kind: 'focus', at: Date.parse(session.endsAt) };
  }
  return focusBreak
    ? { id: 'break', kind: 'break', at: Date.parse(focusBreak.endsAt) }
    : null;
}

/** @returns {Notification[]} the timer's alert, then the nearest reminders */
export function deriveNotifications(data, now) {
  const timerAlert = deriveTimerAlert(data);
  const alerts =
    timerAlert && timerAlert.at > now.getTime() ? [timerAlert] : [];
  if (!data.settings.remindersOn) {
    return alerts;
  }
  const slotCount = MAX_PENDING_NOTIFICATIONS - alerts.length;
  return alerts.concat(listReminders(data, now, slotCount));
}
