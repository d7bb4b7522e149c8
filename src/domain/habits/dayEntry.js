import { omitFields, replaceRecord } from '../../utils/collections';
import { createTimestamp } from '../../utils/dates';

/**
 * What is stored about one date of one habit.
 * @typedef {object} DayEntry
 * @property {object} [check]
 * @property {boolean} isSkipped
 * @property {object} [snooze] the snooze of that date's reminder
 */

/** @returns {DayEntry} */
export function readDayEntry(habitChecks, task, date) {
  return {
    check: habitChecks.find(
      check => check.date === date && check.taskId === task.id,
    ),
    isSkipped: task.skippedDates?.includes(date) ?? false,
    snooze: task.snooze?.date === date ? task.snooze : undefined,
  };
}

/**
 * A date that is already done keeps its check, with the time of that check.
 * @param {DayEntry} entry
 * @param {'done' | 'skipped' | 'none'} status
 * @returns {DayEntry}
 */
export function changeDayEntry(entry, status, { id, taskId, date, now }) {
  if (status === 'done') {
    const newCheck = { id, taskId, date, checkedAt: createTimestamp(now) };
    return { check: entry.check ?? newCheck, isSkipped: false };
  }
  return status === 'skipped'
    ? { isSkipped: true }
    : { isSkipped: false, snooze: entry.snooze };
}

export function hasSameStatus(first, second) {
  return (
    first.isSkipped === second.isSkipped &&
    Boolean(first.check) === Boolean(second.check)
  );
}

function setSkipped(task, date, isSkipped) {
  const otherDates = (task.skippedDates ?? []).filter(other => other !== date);
  const skippedDates = isSkipped ? [...otherDates, date].sort() : otherDates;
  return skippedDates.length > 0
    ? { ...task, skippedDates }
    : omitFields(task, ['skippedDates']);
}

function setSnooze(task, snooze) {
  return snooze ? { ...task, snooze } : omitFields(task, ['snooze']);
}

function replaceCheck(habitChecks, oldCheck, newCheck) {
  const otherChecks = oldCheck
    ? habitChecks.filter(check => check !== oldCheck)
    : habitChecks;
  return newCheck ? otherChecks.concat(newCheck) : otherChecks;
}

/**
 * @param {DayEntry} entry
 * @returns {{tasks: object[], habitChecks: object[]}} an unaffected collection
 * keeps its identity, so it is not written again
 */
export function writeDayEntry({ tasks, habitChecks }, task, date, entry) {
  const oldEntry = readDayEntry(habitChecks, task, date);
  let nextTask = task;
  if (entry.isSkipped !== oldEntry.isSkipped) {
    nextTask = setSkipped(nextTask, date, entry.isSkipped);
  }
  if (entry.snooze !== oldEntry.snooze) {
    nextTask = setSnooze(nextTask, entry.snooze);
  }
  return {
    tasks: nextTask === task ? tasks : replaceRecord(tasks, nextTask),
    habitChecks:
      entry.check === oldEntry.check
        ? habitChecks
        : replaceCheck(habitChecks, oldEntry.check, entry.check),
  };
}
