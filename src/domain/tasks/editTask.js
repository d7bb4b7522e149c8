import { addDays, getLaterDate } from '../../utils/dates';
import { normalizeWhitespace } from '../../utils/text';
import { getRuleStartDate, isHabit } from '../habits/schedule';

function hasSameRule(task, editedTask) {
  return (
    task.repeatRule === editedTask.repeatRule &&
    task.repeatDays.join() === editedTask.repeatDays.join()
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

function getConversionFields(task, changes, today) {
  const editedTask = { ...task, ...changes };
  if (isHabit(task) === isHabit(editedTask)) {
    return {};
  }
  if (isHabit(task)) {
    return { dueDate: changes.dueDate ?? null };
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
    ...getConversionFields(task, changes, today),
  });
  return hasSameRule(task, editedTask)
    ? editedTask
    : { ...editedTask, ...getEndedRuleFields(task, checkedDates, today) };
}
