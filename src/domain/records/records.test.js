import * as v from 'valibot';
import {
  createCategory,
  createCheck,
  createHabit,
  createPastSchedule,
  createSession,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { createDefaultSettings } from '../settings';
import { LIST_RECORDS, SINGLE_RECORDS } from './index';

const RULE = createPastSchedule('2027-01-01', '2027-01-05');
const ENDS_AT = '2027-01-11T10:40:00.000-05:00';
const RECORDS = {
  tasks: createTask(),
  habitChecks: createCheck(createHabit(), TODAY),
  categories: createCategory(),
  focusSessions: createSession(),
  settings: createDefaultSettings(1),
  focusBreak: { endsAt: ENDS_AT },
};

/** The verdicts of launch, save and import on a record with `fields`. */
function runChecks(key, fields) {
  const definition = LIST_RECORDS[key] ?? SINGLE_RECORDS[key];
  const record = { ...RECORDS[key], ...fields };
  return {
    launch: definition.isReadable(record),
    save: definition.findInvalidField(record) === null,
    import: v.is(definition.schema, record),
  };
}

test.each([
  ['tasks', { notes: 'a', dueDate: TODAY, dueTime: '09:00', unknownField: 1 }],
  ['tasks', { repeatRule: 'weekdays', pastSchedules: [RULE] }],
  ['tasks', { dueDate: '9999-12-31' }],
  ['tasks', { endDate: TODAY, pausedOn: TODAY, skippedDates: [TODAY] }],
  [
    'tasks',
    {
      recurrence: {
        unit: 'month',
        interval: 1,
        anchorDate: TODAY,
        dayOfMonth: 31,
      },
    },
  ],
  ['tasks', { snooze: { date: TODAY, until: ENDS_AT } }],
  ['habitChecks', { taskId: 'gone' }],
  ['categories', {}],
  ['focusSessions', { state: 'paused', endedAt: null }],
  ['focusSessions', { state: 'running', endedAt: null, endsAt: ENDS_AT }],
  ['settings', { weekStart: 0 }],
  ['focusBreak', { endsAt: ENDS_AT }],
])('accepts %s with %j', (key, fields) => {
  expect(runChecks(key, fields)).toEqual({
    launch: true,
    save: true,
    import: true,
  });
});

test.each([
  ['tasks', { id: 1 }],
  ['tasks', { title: null }],
  ['tasks', { notes: {} }],
  ['tasks', { createdAt: 0 }],
  ['tasks', { dueDate: 20270111 }],
  ['tasks', { dueDate: 'soon' }],
  ['tasks', { dueTime: 9 }],
  ['tasks', { dueTime: 'x' }],
  ['tasks', { status: 'done' }],
  ['tasks', { repeatDays: null }],
  ['tasks', { repeatRule: 'monthly' }],
  ['tasks', { pastSchedules: [null] }],
  ['tasks', { pastSchedules: [{ ...RULE, endDate: 'soon' }] }],
  ['tasks', { pastSchedules: [{ ...RULE, repeatDays: 1 }] }],
  ['tasks', { endDate: 'soon' }],
  ['tasks', { skippedDates: [1] }],
  ['tasks', { recurrence: { unit: 'day', interval: 0 } }],
  ['tasks', { snooze: { date: TODAY } }],
  ['focusSessions', { state: 'running' }],
  ['habitChecks', { date: null }],
  ['habitChecks', { checkedAt: null }],
  ['categories', { id: null }],
  ['categories', { name: 1 }],
  ['categories', { color: null }],
  ['focusSessions', { activeSeconds: '60' }],
  ['focusSessions', { plannedMinutes: null }],
  ['focusSessions', { endedAt: null }],
  ['focusSessions', { state: 'running', endsAt: 'soon' }],
  ['settings', { weekStart: 6 }],
  ['settings', { defaultFocusMin: 0 }],
  ['focusBreak', { endsAt: 'soon' }],
  ['tasks', { repeatRule: 'daily', dueDate: 'soon' }],
  ['settings', { theme: 'sepia' }],
])('rejects %s with %j', (key, fields) => {
  expect(runChecks(key, fields)).toEqual({
    launch: false,
    save: false,
    import: false,
  });
});

// A field that is added to a definition must be added to its hasCommonShape too.
test.each(
  Object.entries(LIST_RECORDS).flatMap(([key, { fieldNames }]) =>
    fieldNames.map(name => [key, name]),
  ),
)('launch refuses %s with an object as %s', (key, name) => {
  expect(runChecks(key, { [name]: {} }).launch).toBe(false);
});
