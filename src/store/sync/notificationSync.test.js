import {
  flushPromises,
  installFakeTimers,
} from '../../../__tests__/support/launchStore';
import { createEntry, TODAY } from '../../../__tests__/support/records';
import {
  launchWithTasks,
  remindedTask,
  REMINDER,
} from './testSupport/launchWithTasks';

installFakeTimers();

describe('reminders', () => {
  test('are scheduled at launch', async () => {
    const { notifier } = await launchWithTasks({ tasks: [remindedTask] });

    expect(notifier.getPending()).toMatchObject([
      {
        title: 'Call',
        body: 'Due now',
        at: Date.parse('2027-01-11T15:00:00-05:00'),
      },
    ]);
  });

  test.each(['toggleTask', 'postponeTask', 'deleteTask'])(
    'follow %s and its Undo',
    async actionName => {
      const { actions, notifier } = await launchWithTasks({
        tasks: [remindedTask],
      });
      const pendingBefore = notifier.getPending();
      const { undo } = actions[actionName](remindedTask.id);
      await flushPromises();
      expect(notifier.getPending()).not.toContainEqual(pendingBefore[0]);

      undo();
      await flushPromises();

      expect(notifier.getPending()).toEqual(pendingBefore);
    },
  );

  test.each([
    [{ title: 'Write' }, { title: 'Write' }],
    [{ dueTime: '16:00' }, { at: Date.parse('2027-01-11T16:00:00-05:00') }],
    [{ repeatRule: 'daily' }, { body: 'Time for your habit' }],
  ])('follow the edit %j', async (changes, expected) => {
    const { actions, notifier } = await launchWithTasks({
      tasks: [remindedTask],
    });
    actions.updateTask(remindedTask.id, changes);
    await flushPromises();

    expect(notifier.getPending()[0]).toMatchObject(expected);
  });

  test('are not scheduled again by an unrelated change', async () => {
    const { actions, notifier } = await launchWithTasks({
      tasks: [remindedTask],
    });
    const schedule = jest.spyOn(notifier, 'schedule');
    actions.addTask(createEntry());
    await flushPromises();

    expect(schedule).not.toHaveBeenCalled();
  });

  test('that the system dropped return on foreground', async () => {
    const { notifier, sync } = await launchWithTasks({ tasks: [remindedTask] });
    await notifier.cancel(notifier.getPending()[0].id);
    await sync.refresh();

    expect(notifier.getPending()).toHaveLength(1);
  });

  test('report a notifier failure and recover at the next sync', async () => {
    const { actions, getState, notifier, sync } = await launchWithTasks();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Full'));
    actions.addTask(createEntry(REMINDER));
    await flushPromises();
    expect(getState().failure.kind).toBe('notifications');

    await sync.refresh();

    expect(notifier.getPending()).toHaveLength(1);
  });

  test('ask for exact alarms only once one is needed', async () => {
    const { actions, getState, notifier, sync } = await launchWithTasks();
    notifier.setCanScheduleExactly(false);
    await sync.refresh();
    expect(getState()).toMatchObject({
      canScheduleExactly: false,
      needsExactAlarms: false,
    });

    actions.addTask(createEntry(REMINDER));
    await flushPromises();

    expect(getState().needsExactAlarms).toBe(true);
  });
});

describe('a reminder that the system is late with', () => {
  async function launchWithLateReminder() {
    const app = await launchWithTasks({ tasks: [remindedTask] });
    const pendingIds = await app.notifier.getPendingIds();
    app.notifier.getPendingIds = async () => pendingIds;
    jest.spyOn(app.notifier, 'cancel');
    jest.setSystemTime(new Date(`${TODAY}T15:05:00`));
    return app;
  }

  test('survives an unrelated change', async () => {
    const { actions, notifier } = await launchWithLateReminder();

    actions.addTask(createEntry());
    await flushPromises();

    expect(notifier.cancel).not.toHaveBeenCalled();
  });

  test('is cancelled when its task is completed', async () => {
    const { actions, notifier } = await launchWithLateReminder();

    actions.toggleTask(remindedTask.id);
    await flushPromises();

    expect(notifier.cancel).toHaveBeenCalledTimes(1);
  });
});
