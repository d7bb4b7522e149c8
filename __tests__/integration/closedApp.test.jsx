import { addDays } from '../../src/utils/dates';
import { createHabit, createTask, TODAY } from '../support/records';
import { createClosedPhone } from './support/createPhone';

const DAY_COUNT = 90;
const REFILL_TITLE = 'Keep your reminders coming';
const habits = ['08:00', '08:00', '20:00'].map((dueTime, index) =>
  createHabit({ title: `Habit ${index}`, dueTime, reminderOn: true }),
);
const task = createTask({
  title: 'Renew passport',
  dueDate: '2027-03-20',
  dueTime: '09:00',
  reminderOn: true,
});

/** The app stays closed for DAY_COUNT days, and is killed every 15th. */
async function runClosedDays(os, { onDayEnd, ...options } = {}) {
  const phone = await createClosedPhone(os, {
    now: `${TODAY}T07:00:00-05:00`,
    data: { tasks: [...habits, task] },
    ...options,
  });
  for (let index = 0; index < DAY_COUNT; index += 1) {
    await phone.waitUntil(`${addDays(TODAY, index)}T22:00:00-05:00`);
    await onDayEnd?.(phone, index);
    if (index % 15 === 0) {
      phone.killProcess();
    }
  }
  return phone.notifications.alerts;
}

function expectEveryReminderOnce(alerts) {
  expect(alerts).toHaveLength(habits.length * DAY_COUNT + 1);
  expect(new Set(alerts.map(({ id }) => id)).size).toBe(alerts.length);
  expect(alerts.map(({ title }) => title)).toContain('Renew passport');
}

test.each([
  ['exact', true],
  ['inexact', false],
])(
  'Android delivers 90 days of reminders with %s alarms',
  async (_, canScheduleExactly) => {
    expectEveryReminderOnce(
      await runClosedDays('android', { canScheduleExactly }),
    );
  },
);

test('iOS ends with the notice, at the first reminder left out', async () => {
  const alerts = await runClosedDays('ios');

  expect(alerts).toHaveLength(60);
  expect(alerts.at(-1)).toMatchObject({
    title: REFILL_TITLE,
    at: Date.parse('2027-01-30T20:00:00-05:00'),
  });
});

test('iOS delivers 90 days of reminders with one Done a week', async () => {
  const onDayEnd = (phone, index) =>
    index % 7 === 0 && phone.tapNotification('Habit 2', 'Done');

  expectEveryReminderOnce(await runClosedDays('ios', { onDayEnd }));
});
