import { MAX_TITLE_LENGTH } from '../../constants/limits';
import {
  addDays,
  createTimestamp,
  getLaterDate,
  getLocalDate,
  getLocalTime,
} from '../../utils/dates';
import { countCharacters } from '../../utils/text';

/** @returns {'titleEmpty' | 'titleTooLong' | 'repeatDaysEmpty' | null} */
export function findTaskError({ title, repeatRule, repeatDays }) {
  if (title === '') {
    return 'titleEmpty';
  }
  if (countCharacters(title) > MAX_TITLE_LENGTH) {
    return 'titleTooLong';
  }
  if (repeatRule === 'weekly' && repeatDays.length === 0) {
    return 'repeatDaysEmpty';
  }
  return null;
}

/** @param entry a result of parseQuickEntry, plus the typed `rawInput` */
export function createTask(entry, { id, now }) {
  const timestamp = createTimestamp(now);
  return {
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
    rawInput: entry.rawInput,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** The fields that complete an open one-off task, or reopen a done one. */
export function getToggledFields(task, now) {
  return task.status === 'open'
    ? { status: 'done', completedAt: createTimestamp(now) }
    : { status: 'open', completedAt: null };
}

/** One day later, but never in the past; an undated task moves to tomorrow. */
export function getPostponedDate(task, now) {
  const today = getLocalDate(now);
  return getLaterDate(addDays(task.dueDate ?? today, 1), today);
}

/** A time with no date means today, or tomorrow from that minute on. */
export function inferDueDate(dueTime, now) {
  const today = getLocalDate(now);
  return dueTime > getLocalTime(now) ? today : addDays(today, 1);
}
