import { omitFields } from '../../utils/collections';
import { normalizeWhitespace } from '../../utils/text';
import {
  getHabitStartDate,
  isFinishedHabit,
  isHabit,
} from '../habits/schedule';
import {
  closePastDays,
  correctStartDate,
  cutFutureDates,
} from '../habits/scheduleChanges';
import { getRecurrence } from './recurrence';
import { inferDueDate, reopenTask, startSeries } from './task';

function hasSameRule(first, second) {
  return (
    first.repeatRule === second.repeatRule &&
    first.repeatDays.join() === second.repeatDays.join()
  );
}

/**
 * A first time turns the reminder on, and a new `recurrence` replaces a habit's
 * rule, unless `changes` sets those fields too.
 */
function mergeChanges(task, changes) {
  const gainsTime = task.dueTime === null && Boolean(changes.dueTime);
  const merged = {
    ...task,
    reminderOn: task.reminderOn || gainsTime,
    ...changes,
  };
  const repeatRule =
    changes.repeatRule ?? (changes.recurrence ? 'none' : task.repeatRule);
  return {
    ...merged,
    title: normalizeWhitespace(merged.title),
    notes: merged.notes?.trim() || null,
    repeatRule,
    repeatDays: repeatRule === 'weekly' ? [...merged.repeatDays].sort() : [],
  };
}

/** `edited` with the past days of `task`, so that its rule applies from `today`. */
function applyFromToday(task, edited, today) {
  const { pastSchedules } = closePastDays(task, today);
  return pastSchedules
    ? { ...edited, pastSchedules }
    : omitFields(edited, ['pastSchedules']);
}

function editHabit(task, edited, today) {
  const isRestarted =
    isFinishedHabit(task, today) && !isFinishedHabit(edited, today);
  const habit =
    isRestarted || !hasSameRule(task, edited)
      ? applyFromToday(task, edited, today)
      : edited;
  return getHabitStartDate(edited) === getHabitStartDate(task)
    ? habit
    : correctStartDate(
        { ...habit, dueDate: task.dueDate },
        edited.dueDate,
        today,
      );
}

/** A new date or unit moves the series; a new interval keeps its anchor. */
function editSeries(task, edited, today) {
  const { unit, interval } = edited.recurrence;
  return task.recurrence?.unit === unit && task.dueDate === edited.dueDate
    ? { ...edited, recurrence: { ...getRecurrence(task), interval } }
    : startSeries(reopenTask(edited), { unit, interval }, today);
}

function editOneOff(task, edited, changes, { today, now }) {
  const dueDate =
    edited.dueDate ??
    (changes.dueTime ? inferDueDate(changes.dueTime, now) : null);
  // Clearing the date of an existing series ends it.
  if (edited.recurrence && (dueDate !== null || changes.recurrence)) {
    return editSeries(task, { ...edited, dueDate }, today);
  }
  return {
    ...omitFields(edited, ['recurrence']),
    dueDate,
    dueTime: dueDate === null ? null : edited.dueTime,
  };
}

function editSchedule(task, changes, time) {
  const { today } = time;
  const edited = mergeChanges(task, changes);
  if (isHabit(edited)) {
    const habit = omitFields(
      edited,
      edited.endDate ? ['recurrence'] : ['recurrence', 'endDate'],
    );
    return isHabit(task)
      ? editHabit(task, habit, today)
      : { ...reopenTask(habit), dueDate: changes.dueDate ?? today };
  }
  const oneOff = omitFields(edited, ['endDate', 'pausedOn']);
  if (!isHabit(task)) {
    return editOneOff(task, oneOff, changes, time);
  }
  const { dueDate = today } = changes;
  const formerHabit = { ...applyFromToday(task, oneOff, today), dueDate };
  return editOneOff(task, formerHabit, changes, time);
}

/**
 * @param changes only the fields that the user edited. A habit's `dueDate` is
 * its start, and `recurrence` is `{unit, interval}` or null.
 * @param {{today: string, now: Date}} time `now` dates a time that has no date
 * @returns the task as it would be saved
 */
export function editTask(task, changes, time) {
  const edited = editSchedule(cutFutureDates(task, time.today), changes, time);
  const isMoved =
    edited.dueDate !== task.dueDate ||
    edited.dueTime !== task.dueTime ||
    !hasSameRule(task, edited);
  return isMoved ? omitFields(edited, ['snooze']) : edited;
}
