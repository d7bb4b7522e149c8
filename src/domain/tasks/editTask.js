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
function getStartFields(task, changes, today) {
  const editedTask = { ...task, ...changes };
  if (!isHabit(editedTask)) {
    return isHabit(task) ? { dueDate: changes.dueDate ?? null } : {};
  }
  if (isHabit(task) && task.dueDate === editedTask.dueDate) {
    return {};
  }
  return {
    dueDate: getLaterDate(editedTask.dueDate ?? today, today),
    status: 'open',
    completedAt: null,
  };
}

/**
 * Ends the current rule of `task` yesterday. The rule 'none' is recorded too
 * when there are checks, which would otherwise move the next start backwards.
 */
function getEndedRuleFields(task, checkedDates, today) {
  const startDate = getRuleStartDate(task, checkedDates);
  const hasHistory = isHabit(task) || checkedDates.size > 0;
  if (!hasHistory || startDate >= today) {
    return {};
  }
  const { repeatRule, repeatDays, pastSchedules = [] } = task;
  const endDate = addDays(today, -1);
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
  return hasSameSchedule(task, editedTask)
    ? editedTask
    : { ...editedTask, ...getEndedRuleFields(task, checkedDates, today) };
}
