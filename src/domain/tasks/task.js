import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { omitFields } from '../../utils/collections';
import {
  addDays,
  createTimestamp,
  getLocalDate,
  getLocalTime,
} from '../../utils/dates';
import { countCharacters } from '../../utils/text';
import { getHabitStartDate } from '../habits/schedule';
import {
  createRecurrence,
  findNextOccurrenceDate,
  getMinimumInterval,
  getRecurrence,
} from './recurrence';

function hasValidInterval({ unit, interval }) {
  return Number.isInteger(interval) && interval >= getMinimumInterval(unit);
}

/**
 * @param task a task, or a result of parseQuickEntry, which has no `createdAt`
 * @returns {?string} a key of the `errors` texts
 */
export function findTaskError(task) {
  const { title, repeatRule, repeatDays, recurrence, dueDate, endDate } = task;
  if (title === '') {
    return 'titleEmpty';
  }
  if (countCharacters(title) > MAX_TITLE_LENGTH) {
    return 'titleTooLong';
  }
  if (repeatRule === 'weekly' && repeatDays.length === 0) {
    return 'repeatDaysEmpty';
  }
  if (recurrence && !hasValidInterval(recurrence)) {
    return 'intervalInvalid';
  }
  const hasStart = Boolean(dueDate ?? task.createdAt);
  if (endDate && hasStart && endDate < getHabitStartDate(task)) {
    return 'endBeforeStart';
  }
  return null;
}

/** @param entry a result of parseQuickEntry, optionally with the typed `rawInput` */
export function createTask(entry, { id, now }) {
  const timestamp = createTimestamp(now);
  const task = {
    id,
    title: entry.title,
    notes: null,
    dueDate: entry.dueDate,
    dueTime: entry.dueTime,
    priority: entry.priority,
    categoryId: entry.categoryId,
    status: 'open',
    completedAt: null,
    repeatRule: entry.repeatRule,
    repeatDays: entry.repeatDays,
    reminderOn: entry.dueTime !== null,
    rawInput: entry.rawInput ?? entry.title,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  if (entry.recurrence) {
    return startSeries(task, entry.recurrence, getLocalDate(now));
  }
  return entry.endDate ? { ...task, endDate: entry.endDate } : task;
}

/** Anchors a series on the date of `task`, or on `today` when it has none. */
export function startSeries(task, rule, today) {
  const dueDate = task.dueDate ?? today;
  return { ...task, dueDate, recurrence: createRecurrence(rule, dueDate) };
}

/** Only the open task of a series has its `recurrence`. */
export function completeTask(task, now) {
  return {
    ...omitFields(task, ['recurrence', 'snooze']),
    status: 'done',
    completedAt: createTimestamp(now),
  };
}

export function reopenTask(task) {
  return {
    ...omitFields(task, ['recurrence']),
    status: 'open',
    completedAt: null,
  };
}

/** Moves only this occurrence: a series keeps its anchor. */
export function moveTask(task, dueDate) {
  return {
    ...omitFields(task, ['snooze']),
    ...(task.recurrence && { recurrence: getRecurrence(task) }),
    dueDate,
  };
}

/** @returns {?object} `task` on the next date of its series, if there is one */
export function advanceSeries(task, today) {
  const recurrence = getRecurrence(task);
  const anchorDate = findNextOccurrenceDate(recurrence, today);
  return (
    anchorDate && {
      ...moveTask(task, anchorDate),
      recurrence: { ...recurrence, anchorDate },
    }
  );
}

/** @returns {?object} the task that follows `task` in its series, if any */
export function createNextOccurrence(task, { id, now }) {
  const entry = task.recurrence && advanceSeries(task, getLocalDate(now));
  if (!entry) {
    return null;
  }
  const { notes, reminderOn } = task;
  return { ...createTask(entry, { id, now }), notes, reminderOn };
}

/** A time with no date means today, or tomorrow from that minute on. */
export function inferDueDate(dueTime, now) {
  const today = getLocalDate(now);
  return dueTime > getLocalTime(now) ? today : addDays(today, 1);
}

/** One day later, but never before `now`; an undated task moves to tomorrow. */
export function getPostponedDate({ dueDate, dueTime }, now) {
  const today = getLocalDate(now);
  if (dueDate === null || dueDate >= today) {
    return addDays(dueDate ?? today, 1);
  }
  return dueTime === null ? today : inferDueDate(dueTime, now);
}
