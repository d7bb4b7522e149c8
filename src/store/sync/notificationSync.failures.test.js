import {
  advanceSeconds,
  flushPromises,
  installFakeTimers,
} from '../../../__tests__/support/launchStore';
import { createEntry } from '../../../__tests__/support/records';
import {
  launchWithTasks,
  remindedHabit,
  remindedTask,
  REMINDER,
} from './testSupport/launchWithTasks';

installFakeTimers();

describe.each([
  ['rejects', () => Promise.reject(new Error('Native call failed'))],
  ['never settles', () => new Promise(() => {})],
])('a notifier call that %s', (_, failCall) => {
  async function launchWithFailure(methodName, options) {
    const app = await launchWithTasks(options);
    jest.spyOn(app.notifier, methodName).mockImplementationOnce(failCall);
    return app;
  }

  async function addHabitWithFailure(methodName, options) {
    const app = await launchWithFailure(methodName, options);
    app.actions.addTask(createEntry({ ...REMINDER, repeatRule: 'daily' }));
    await advanceSeconds(5);
    return app;
  }

  test('leaves the other 59 scheduled, and is reported', async () => {
    const { getState, notifier } = await addHabitWithFailure('schedule');

    expect(notifier.getPending()).toHaveLength(59);
    expect(getState().failure.kind).toBe('notifications');
  });

  test('is made up for by the next sync', async () => {
    const { notifier, sync } = await addHabitWithFailure('schedule');

    await sync.refresh();

    expect(notifier.getPending()).toHaveLength(60);
  });

  test.each([
    'getPermission',
    'listPending',
    'listDeliveredIds',
    'canScheduleExactly',
  ])('in %s does not stop scheduling', async methodName => {
    const { notifier } = await addHabitWithFailure(methodName);

    expect(notifier.getPending()).toHaveLength(60);
  });

  test('in requestPermission does not stop later syncs', async () => {
    const { notifier, sync } = await addHabitWithFailure('requestPermission', {
      permission: 'undetermined',
    });

    notifier.setPermission('granted');
    await sync.refresh();

    expect(notifier.getPending()).toHaveLength(60);
  });

  test('in showCountdown is repeated by the next sync', async () => {
    const { actions, notifier, sync } =
      await launchWithFailure('showCountdown');
    actions.startFocus({ plannedMinutes: 25 });
    await advanceSeconds(5);

    await sync.refresh();

    expect(notifier.getCountdown().title).toBe('Focusing');
  });

  test.each(['cancel', 'clearDelivered', 'listPending'])(
    'in %s ends Erase with an error',
    async methodName => {
      const { actions } = await launchWithFailure(methodName, {
        tasks: [remindedTask],
      });

      const erasure = actions.eraseAllData();
      await advanceSeconds(5);

      expect(await erasure).toEqual({ error: 'eraseIncomplete' });
    },
  );

  test('in the background leaves no message for the next launch', async () => {
    const { actions, getState, sync } = await launchWithFailure('listPending');
    sync.suspend();

    actions.syncNotifications();
    await advanceSeconds(5);

    expect(getState().failure).toBeNull();
  });
});

test('Erase resolves only once nothing is pending', async () => {
  const { actions, notifier, sync } = await launchWithTasks({
    tasks: [remindedHabit],
  });
  sync.stop();

  await actions.eraseAllData();

  expect(notifier.getPending()).toEqual([]);
});

test('a change during a slow call is applied after it', async () => {
  const { actions, notifier } = await launchWithTasks();
  const { schedule } = notifier;
  notifier.schedule = notification =>
    new Promise(resolve => setTimeout(resolve, 1000)).then(() =>
      schedule(notification),
    );
  const { task } = actions.addTask(createEntry(REMINDER));
  await flushPromises();

  actions.deleteTask(task.id);
  await advanceSeconds(1);

  expect(notifier.getPending()).toEqual([]);
});
