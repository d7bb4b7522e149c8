import {
  createCategory,
  createCheck,
  createHabit,
  createPastSchedule,
  createSession,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { createDefaultSettings } from '../../domain/settings';
import { SHAPE_CHECKS } from './shapes';

const RULE = createPastSchedule('2027-01-01', '2027-01-05');
const ENDS_AT = '2027-01-11T10:40:00.000-05:00';
const RECORDS = {
  tasks: createTask(),
  habitChecks: createCheck(createHabit(), TODAY),
  categories: createCategory(),
  focusSessions: createSession(),
};

function checkShape(key, fields) {
  return SHAPE_CHECKS[key](
    key in RECORDS
      ? [RECORDS[key], { ...RECORDS[key], ...fields }]
      : { ...createDefaultSettings(1), ...fields },
  );
}

test.each([
  ['tasks', { notes: 'a', dueDate: TODAY, dueTime: '09:00', unknownField: 1 }],
  ['tasks', { repeatRule: 'weekdays', pastSchedules: [RULE] }],
  ['habitChecks', { taskId: 'gone' }],
  ['categories', {}],
  ['focusSessions', { state: 'paused', endedAt: null }],
  ['focusSessions', { state: 'running', endedAt: null, endsAt: ENDS_AT }],
  ['settings', { weekStart: 0 }],
  ['focusBreak', { endsAt: ENDS_AT }],
])('accepts %s with %j', (key, fields) => {
  expect(checkShape(key, fields)).toBe(true);
});

test.each([
  ['tasks', { id: 1 }],
  ['tasks', { title: null }],
  ['tasks', { notes: {} }],
  ['tasks', { createdAt: 0 }],
  ['tasks', { dueDate: 20270111 }],
  ['tasks', { dueTime: 9 }],
  ['tasks', { status: 'done' }],
  ['tasks', { repeatDays: null }],
  ['tasks', { repeatRule: 'monthly' }],
  ['tasks', { pastSchedules: [null] }],
  ['tasks', { pastSchedules: [{ ...RULE, endDate: 'soon' }] }],
  ['tasks', { pastSchedules: [{ ...RULE, repeatDays: 1 }] }],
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
  ['settings', { theme: 'sepia' }],
  ['focusBreak', { endsAt: 'soon' }],
])('rejects %s with %j', (key, fields) => {
  expect(checkShape(key, fields)).toBe(false);
});
