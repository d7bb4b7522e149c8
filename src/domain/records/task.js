import * as v from 'valibot';
import {
  PRIORITIES,
  RECURRENCE_UNITS,
  REPEAT_RULES,
} from '../../constants/app';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { defineRecord } from './defineRecord';
import {
  createIntegerSchema,
  createNameSchema,
  dateSchema,
  idSchema,
  timeSchema,
  timestampSchema,
} from './fieldSchemas';

/**
 * A one-off task, a repeating task (it has a `recurrence`) or a habit (its
 * `repeatRule` is not 'none'). utils/dates.js defines date, time and timestamp.
 * @typedef {object} Task
 * @property {string} id
 * @property {string} title
 * @property {string | null} notes
 * @property {string | null} dueDate a date; for a habit, its first day
 * @property {string | null} dueTime a time
 * @property {0 | 1 | 2 | 3} priority 0 is none and 3 is high
 * @property {string | null} categoryId
 * @property {'open' | 'done'} status a habit is always open
 * @property {string | null} completedAt a timestamp while `status` is 'done'
 * @property {'none' | 'daily' | 'weekdays' | 'weekly'} repeatRule
 * @property {number[]} repeatDays the weekdays of a weekly rule; 0 is Sunday
 * @property {boolean} reminderOn
 * @property {string} rawInput the line that the user typed
 * @property {string} createdAt a timestamp
 * @property {string} updatedAt a timestamp
 * @property {{startDate: string, endDate: string, repeatRule: string,
 *   repeatDays: number[]}[]} [pastSchedules] earlier rules, oldest first
 * @property {string} [endDate] a habit's last day
 * @property {string} [pausedOn] a date, present while the habit is paused
 * @property {string[]} [skippedDates] the days of a habit that were skipped
 * @property {{unit: 'day' | 'week' | 'month' | 'year', interval: number,
 *   anchorDate: string, dayOfMonth: number}} [recurrence] `anchorDate` is this
 *   occurrence's date before any postponement
 * @property {{date: string, until: string}} [snooze] the reminder of `date`
 *   fires again at the timestamp `until`
 */

function sortWeekdays(weekdays) {
  return weekdays.length < 2 ? weekdays : Array.from(new Set(weekdays)).sort();
}

const ruleFields = {
  repeatRule: v.picklist(REPEAT_RULES),
  repeatDays: v.pipe(
    v.array(createIntegerSchema(0, 6)),
    v.transform(sortWeekdays),
  ),
};

function findRuleConflict({ repeatRule, repeatDays }) {
  return repeatRule === 'weekly' && repeatDays.length === 0
    ? 'repeatDays'
    : null;
}

const pastScheduleRecord = defineRecord(
  { startDate: dateSchema, endDate: dateSchema, ...ruleFields },
  { findConflict: findRuleConflict },
);

function isChronological(schedules) {
  return schedules.every(
    ({ startDate, endDate }, index) =>
      startDate <= endDate &&
      (index === 0 || schedules[index - 1].endDate < startDate),
  );
}

const pastSchedulesSchema = v.pipe(
  v.array(pastScheduleRecord.schema),
  v.check(isChronological, 'expected ascending ranges that do not overlap'),
);

const recurrenceSchema = v.object({
  unit: v.picklist(RECURRENCE_UNITS),
  interval: createIntegerSchema(1),
  anchorDate: v.optional(dateSchema),
  dayOfMonth: v.nullish(createIntegerSchema(1, 31)),
});

function findConflict(task) {
  return task.status === 'done' && task.completedAt === null
    ? 'completedAt'
    : findRuleConflict(task);
}

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const TIME_LENGTH = 'HH:mm'.length;

function isSimpleOneOff(task) {
  return (
    task.repeatRule === 'none' &&
    (task.status === 'done'
      ? typeof task.completedAt === 'string'
      : task.status === 'open' && task.completedAt === null) &&
    typeof task.id === 'string' &&
    typeof task.title === 'string' &&
    typeof task.priority === 'number' &&
    typeof task.reminderOn === 'boolean' &&
    typeof task.rawInput === 'string' &&
    typeof task.createdAt === 'string' &&
    typeof task.updatedAt === 'string' &&
    (task.notes === null || typeof task.notes === 'string') &&
    (task.dueDate === null ||
      (typeof task.dueDate === 'string' &&
        task.dueDate.length === DATE_LENGTH)) &&
    (task.dueTime === null ||
      (typeof task.dueTime === 'string' &&
        task.dueTime.length === TIME_LENGTH)) &&
    (task.categoryId === null || typeof task.categoryId === 'string') &&
    Array.isArray(task.repeatDays) &&
    task.pastSchedules === undefined &&
    task.endDate === undefined &&
    task.pausedOn === undefined &&
    task.skippedDates === undefined &&
    task.recurrence === undefined &&
    task.snooze === undefined
  );
}

export const taskRecord = defineRecord(
  {
    id: idSchema,
    title: createNameSchema(MAX_TITLE_LENGTH),
    notes: v.nullable(v.string()),
    dueDate: v.nullable(dateSchema),
    dueTime: v.nullable(timeSchema),
    priority: v.picklist(PRIORITIES),
    categoryId: v.nullable(v.string()),
    status: v.picklist(['open', 'done']),
    completedAt: v.nullable(timestampSchema),
    ...ruleFields,
    reminderOn: v.boolean(),
    rawInput: v.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    pastSchedules: v.optional(pastSchedulesSchema),
    endDate: v.nullish(dateSchema),
    pausedOn: v.nullish(dateSchema),
    skippedDates: v.optional(v.array(dateSchema)),
    recurrence: v.nullish(recurrenceSchema),
    snooze: v.nullish(v.object({ date: dateSchema, until: timestampSchema })),
  },
  { findConflict, hasCommonShape: isSimpleOneOff },
);
