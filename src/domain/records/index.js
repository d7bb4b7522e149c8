import { categoryRecord } from './category';
import { focusBreakRecord, focusSessionRecord } from './focusSession';
import { habitCheckRecord } from './habitCheck';
import { settingsRecord } from './settings';
import { taskRecord } from './task';

// A key below is a key of both the storage and the state.

/** The keys that hold a list of records. */
export const LIST_RECORDS = {
  tasks: taskRecord,
  habitChecks: habitCheckRecord,
  categories: categoryRecord,
  focusSessions: focusSessionRecord,
};

/** The keys that hold one record. */
export const SINGLE_RECORDS = {
  settings: settingsRecord,
  focusBreak: focusBreakRecord,
};
