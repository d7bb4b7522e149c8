import {
  createData,
  createHabit,
  NOW,
  TODAY,
} from '../../../__tests__/support/records';
import { createReminderId } from './notificationIds';
import { planNotifications } from './planNotifications';

const habit = createHabit({ dueTime: '10:00', reminderOn: true });
const lateReminder = {
  id: createReminderId({ taskId: habit.id, date: TODAY, time: '10:00' }),
  at: Date.parse(`${TODAY}T10:00:00-05:00`),
};

function planWith({ state, now = NOW, ...system }) {
  return planNotifications(
    createData({
      tasks: [habit],
      focusBreak: null,
      settings: { remindersOn: true },
      ...state,
    }),
    {
      pending: [],
      deliveredIds: [],
      canScheduleExactly: true,
      keepsLate: true,
      ...system,
    },
    now,
  );
}

describe('a reminder that the system is late with', () => {
  const pending = [lateReminder];

  test('stays pending, within the 60 slots', () => {
    const { cancelledIds, expected } = planWith({ pending });

    expect([cancelledIds, expected.length]).toEqual([[], 59]);
  });

  test.each([
    ['its habit is deleted', { state: { tasks: [] } }],
    ['reminders are off', { state: { settings: { remindersOn: false } } }],
    ['the data was replaced', { keepsLate: false }],
    ['it has just been delivered', { deliveredIds: [lateReminder.id] }],
    ['a day has passed', { now: new Date('2027-01-12T10:01:00') }],
  ])('is cancelled once %s', (_, options) => {
    expect(planWith({ pending, ...options }).cancelledIds).toEqual([
      lateReminder.id,
    ]);
  });
});

test.each([
  ['stays while the app is closed', false, []],
  ['is withdrawn once the app is open', true, ['refill']],
])('the delivered notice %s', (_, isForeground, expected) => {
  const plan = planWith({ deliveredIds: ['refill'], state: { isForeground } });

  expect(plan.withdrawnIds).toEqual(expected);
});

test("leaves Android's countdown and group summary in the tray", () => {
  expect(planWith({ deliveredIds: ['countdown', '0'] }).withdrawnIds).toEqual(
    [],
  );
});

test("keeps today's reminder beside one that a wrong clock delivered early", () => {
  const earlyId = createReminderId({
    taskId: habit.id,
    date: '2027-02-01',
    time: '10:00',
  });

  const plan = planWith({ deliveredIds: [earlyId, lateReminder.id] });

  expect(plan.withdrawnIds).not.toContain(lateReminder.id);
});
