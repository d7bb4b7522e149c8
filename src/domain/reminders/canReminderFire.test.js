import {
  createHabit,
  createTask,
  NOW,
  TODAY,
} from '../../../__tests__/support/records';
import { canReminderFire } from './canReminderFire';

const STATE = {
  settings: { remindersOn: true },
  notificationPermission: 'granted',
  habitChecks: [],
};
const LATER = { dueDate: TODAY, dueTime: '15:00', reminderOn: true };
const PASSED = { ...LATER, dueTime: '09:00' };
const snooze = { date: TODAY, until: `${TODAY}T11:00:00-05:00` };

test.each([
  ['a later task', true, createTask(LATER)],
  [
    'a task with its reminder off',
    false,
    createTask({ ...LATER, reminderOn: false }),
  ],
  ['a task whose time has passed', false, createTask(PASSED)],
  ['a snoozed task', true, createTask({ ...PASSED, snooze })],
  ['a habit that reminds again tomorrow', true, createHabit(PASSED)],
  [
    'a habit after its last reminder',
    false,
    createHabit({ ...PASSED, endDate: TODAY }),
  ],
  ['a paused habit', false, createHabit({ ...LATER, pausedOn: TODAY })],
])('for %s is %s', (_, expected, task) => {
  expect(canReminderFire(task, STATE, NOW)).toBe(expected);
});

test.each([
  ['permission is denied', false, { notificationPermission: 'denied' }],
  [
    'permission is undetermined',
    true,
    { notificationPermission: 'undetermined' },
  ],
  ['reminders are off', false, { settings: { remindersOn: false } }],
])('while %s is %s', (_, expected, fields) => {
  expect(canReminderFire(createTask(LATER), { ...STATE, ...fields }, NOW)).toBe(
    expected,
  );
});
