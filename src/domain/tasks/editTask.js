import { addDays, getLaterDate } from '../../utils/dates';
import { normalizeWhitespace } from '../../utils/text';
import { getRuleStartDate, isHabit } from '../habits/schedule';

/** The start date of a habit is part of its schedule. */
function hasSameSchedule(task, editedTask) {
  return (
    task.repeatRule === editedTask.repeatRule &&
    task.repeatDays.join() === editedTask.repeatDays.join() &&
    (!isHabit(task) || task.dueDate === editedTask.dueDate)
  );
}

function normalizeFields(task) {
  const hasDay = isHabit(task) || task.dueDate !== null;
  return {
    ...task,
    title: normalizeWhitespace(task.title),
    notes: task.notes?.trim() || null,
    dueTime: hasDay ? task.dueTime : null,
    repeatDays: task.repeatRule === 'weekly' ? [...task.repeatDays].sort() : [],
  };
}

/** A new habit, or a new start date, starts no earlier than `today`. */
export function getNewStartDate({ dueDate }, today) {
  return getLaterDate(dueDate ?? today, today);
}

function getStartFields(task, changes, today) {
  const editedTask = { ...task, ...changes };
  if (!isHabit(editedTask)) {
    return isHabit(task) ? { dueDate: changes.dueDate ?? null } : {};
  }
  if (isHabit(task) && task.dueDate === editedTask.dueDate) {
    return {};
  }
  return {
    dueDate: getNewStartDate(editedTask, today),
    status: 'open',
    completedAt: null,
  };
}

/** Yesterday, or a checked `today` that would cancel a later start. */
function getRuleEndDate(editedTask, checkedDates, today) {
  const startsLater = isHabit(editedTask) && editedTask.dueDate > today;
  return startsLater && checkedDates.has(today) ? today : addDays(today, -1);
}

/**
 * Ends the current rule of `task` on `endDate`. The rule 'none' is recorded too
 * when there are checks, which would otherwise move the next start backwards.
 */
function getEndedRuleFields(task, checkedDates, endDate) {
  const startDate = getRuleStartDate(task);
  const hasHistory = isHabit(task) || checkedDates.size > 0;
  if (!hasHistory || startDate > endDate) {
    return {};
  }
  const { repeatRule, repeatDays, pastSchedules = [] } = task;
  return {
    pastSchedules: [
      ...pastSchedules,
      { startDate, endDate, repeatRule, repeatDays },
    ],
  };
}

/**
 * @param changes only the fields that the user edited
 * @param {{checkedDates: Set<string>, today: string}} history
 * @returns the task as it would be saved; a new rule applies from `today`
 */
export function editTask(task, changes, { checkedDates, today }) {
  const editedTask = normalizeFields({
    ...task,
    ...changes,
    ...getStartFields(task, changes, today),
  });
  if (hasSameSchedule(task, editedTask)) {
    return editedTask;
  }
  const endDate = getRuleEndDate(editedTask, checkedDates, today);
  return { ...editedTask, ...getEndedRuleFields(task, checkedDates, endDate) };
}
