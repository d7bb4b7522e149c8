import * as v from 'valibot';
import {
  FORMAT_VERSION,
  PRIORITIES,
  REPEAT_RULES,
  THEMES,
  WEEK_STARTS,
} from '../../constants/app';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_FOCUS_MINUTES,
  MAX_TITLE_LENGTH,
  MIN_FOCUS_MINUTES,
} from '../../constants/limits';
import { countCharacters } from '../../utils/text';
import { isLiveSession } from '../focus/session';
import { isHabit } from '../habits/schedule';
import { dateSchema, timeSchema, timestampSchema } from './dateSchemas';

export const BACKUP_APP_ID = 'sorrel';

function createIntegerSchema(min, max) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

function createNameSchema(maxLength) {
  // A character is at most two code units, so few texts need to be counted.
  const isShortEnough = text =>
    text.length <= maxLength ||
    (text.length <= maxLength * 2 && countCharacters(text) <= maxLength);
  return v.pipe(
    v.string(),
    v.check(
      text => text.trim() !== '' && isShortEnough(text),
      `expected 1 to ${maxLength} characters`,
    ),
  );
}

/** A rule over a whole record, reported at its field `fieldName`. */
function checkField(fieldName, isValid, message) {
  return v.forward(v.check(isValid, message), [fieldName]);
}

function sortWeekdays(weekdays) {
  return weekdays.length < 2 ? weekdays : Array.from(new Set(weekdays)).sort();
}

function isChronological(schedules) {
  return schedules.every(
    ({ startDate, endDate }, index) =>
      startDate <= endDate &&
      (index === 0 || schedules[index - 1].endDate < startDate),
  );
}

const idSchema = v.pipe(v.string(), v.nonEmpty());
const focusMinutesSchema = createIntegerSchema(
  MIN_FOCUS_MINUTES,
  MAX_FOCUS_MINUTES,
);

const repeatEntries = {
  repeatRule: v.picklist(REPEAT_RULES),
  repeatDays: v.pipe(
    v.array(createIntegerSchema(0, 6)),
    v.transform(sortWeekdays),
  ),
};

const weeklyHasDays = checkField(
  'repeatDays',
  rule => rule.repeatRule !== 'weekly' || rule.repeatDays.length > 0,
  'expected at least one weekday when repeatRule is "weekly"',
);

const pastSchedulesSchema = v.pipe(
  v.array(
    v.pipe(
      v.object({
        startDate: dateSchema,
        endDate: dateSchema,
        ...repeatEntries,
      }),
      weeklyHasDays,
    ),
  ),
  v.check(isChronological, 'expected ascending ranges that do not overlap'),
);

const taskSchema = v.pipe(
  v.object({
    id: idSchema,
    title: createNameSchema(MAX_TITLE_LENGTH),
    notes: v.nullable(v.string()),
    dueDate: v.nullable(dateSchema),
    dueTime: v.nullable(timeSchema),
    priority: v.picklist(PRIORITIES),
    categoryId: v.nullable(v.string()),
    status: v.picklist(['open', 'done']),
    completedAt: v.nullable(timestampSchema),
    ...repeatEntries,
    reminderOn: v.boolean(),
    rawInput: v.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    pastSchedules: v.exactOptional(pastSchedulesSchema),
  }),
  weeklyHasDays,
  checkField(
    'completedAt',
    task => task.status === 'open' || task.completedAt !== null,
    'expected a timestamp when status is "done"',
  ),
  // A habit is always open; its completions are its checks.
  v.transform(task =>
    isHabit(task) && task.status === 'done'
      ? { ...task, status: 'open', completedAt: null }
      : task,
  ),
);

const habitCheckSchema = v.object({
  id: idSchema,
  taskId: v.string(),
  date: dateSchema,
  checkedAt: timestampSchema,
});

const categorySchema = v.object({
  id: idSchema,
  name: createNameSchema(MAX_CATEGORY_NAME_LENGTH),
  color: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i, 'expected #RRGGBB')),
  sortOrder: v.pipe(v.number(), v.safeInteger()),
});

const focusSessionSchema = v.pipe(
  v.object({
    id: idSchema,
    taskId: v.nullable(v.string()),
    plannedMinutes: focusMinutesSchema,
    startedAt: timestampSchema,
    endedAt: v.nullable(timestampSchema),
    activeSeconds: v.pipe(v.number(), v.integer(), v.minValue(0)),
    state: v.picklist(['running', 'paused', 'completed', 'stopped']),
  }),
  checkField(
    'activeSeconds',
    session => session.activeSeconds <= session.plannedMinutes * 60,
    'expected at most plannedMinutes * 60',
  ),
  checkField(
    'endedAt',
    session => session.endedAt !== null || isLiveSession(session),
    'expected a timestamp when state is "completed" or "stopped"',
  ),
);

/** Unknown fields, and with them the premium settings, are left out. */
export const backupSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  tasks: v.array(taskSchema),
  habitChecks: v.array(habitCheckSchema),
  categories: v.array(categorySchema),
  focusSessions: v.array(focusSessionSchema),
  settings: v.object({
    weekStart: v.picklist(WEEK_STARTS),
    defaultFocusMin: focusMinutesSchema,
    remindersOn: v.boolean(),
    theme: v.picklist(THEMES),
  }),
});
