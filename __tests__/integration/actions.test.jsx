import { createHabit, createTask, TODAY } from '../support/records';
import { createClosedPhone, PLATFORMS } from './support/createPhone';

const REMINDER = { dueTime: '23:00', reminderOn: true };
const task = createTask({ ...REMINDER, title: 'Call Ana', dueDate: TODAY });
const habit = createHabit({ ...REMINDER, title: 'Read' });

describe.each(PLATFORMS)('with the app closed on %s', os => {
  async function deliverReminders() {
    const phone = await createClosedPhone(os, {
      now: '2027-01-11T10:15:00-05:00',
      data: { tasks: [task, habit] },
    });
    await phone.waitUntil('2027-01-11T23:05:00-05:00');
    phone.killProcess();
    return phone;
  }

  test('two reminders of one minute both offer Done and In 1 hour', async () => {
    const { notifications } = await deliverReminders();
    const actions = [
      { id: 'done', title: 'Done', opensApp: false },
      { id: 'snooze', title: 'In 1 hour', opensApp: false },
    ];

    expect(notifications.getDisplayed().map(notifications.listActions)).toEqual(
      [actions, actions],
    );
  });

  test('Done survives a launch in the same process and a later write', async () => {
    const phone = await deliverReminders();
    await phone.tapNotification('Call Ana', 'Done');

    const { submitEntry } = await phone.openApp();
    await submitEntry('buy milk');

    expect(phone.readStored('tasks')).toMatchObject([
      { title: 'Call Ana', status: 'done' },
      { title: 'Read' },
      { title: 'buy milk' },
    ]);
  });

  test('Done reaches the screens that are mounted in the background', async () => {
    const phone = await deliverReminders();
    const { screen } = await phone.openApp();
    await phone.leaveApp();

    await phone.tapNotification('Read', 'Done');
    await phone.openApp();

    expect(screen.getByRole('checkbox', { name: 'Read' })).toBeChecked();
  });

  test("Done after midnight checks the reminder's own date", async () => {
    const phone = await deliverReminders();
    await phone.waitUntil('2027-01-12T00:30:00-05:00');

    await phone.tapNotification('Read', 'Done');

    expect(phone.readStored('habitChecks')).toMatchObject([{ date: TODAY }]);
  });

  test('a snooze fires an hour later, across a launch and a kill', async () => {
    const phone = await deliverReminders();
    await phone.tapNotification('Call Ana', 'In 1 hour');
    phone.killProcess();
    await phone.openApp();
    phone.killProcess();

    await phone.waitUntil('2027-01-12T08:00:00-05:00');

    expect(phone.notifications.alerts.slice(2)).toMatchObject([
      { title: 'Call Ana', at: Date.parse('2027-01-12T00:05:00-05:00') },
    ]);
  });

  test('a snooze is scheduled while the app is suspended', async () => {
    const phone = await deliverReminders();
    await phone.openApp();
    await phone.leaveApp();

    await phone.tapNotification('Call Ana', 'In 1 hour');

    expect(phone.notifications.listAlarms()[0].at).toBe(
      Date.parse('2027-01-12T00:05:00-05:00'),
    );
  });

  test('an action leaves no background task open', async () => {
    const phone = await deliverReminders();

    await phone.tapNotification('Call Ana', 'In 1 hour');

    expect(phone.notifications.backgroundTaskIds.size).toBe(0);
  });

  test('an action on a store of a newer version changes nothing', async () => {
    const phone = await deliverReminders();
    phone.writeStored('formatVersion', '99');
    const alarms = phone.notifications.listAlarms();

    await phone.tapNotification('Call Ana', 'Done');

    expect(phone.readStored('tasks')).toEqual([task, habit]);
    expect(phone.notifications.listAlarms()).toEqual(alarms);
  });
});
