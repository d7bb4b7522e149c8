import {
  createEntry,
  createServicesWith,
  flushPromises,
  installFakeTimers,
  launchStore,
} from '../../../__tests__/support/launchStore';
import { createTask, TODAY } from '../../../__tests__/support/records';

installFakeTimers();

const REMINDER = { title: 'Call', dueDate: TODAY, dueTime: '15:00' };
const task = createTask({ ...REMINDER, reminderOn: true });

async function launchWith({ tasks = [], permission = 'granted' } = {}) {
  const services = createServicesWith({ tasks });
  services.notifier.setPermission(permission);
  return { ...(await launchStore(services)), notifier: services.notifier };
}

describe('reminders', () => {
  test('are scheduled at launch', async () => {
    const { notifier } = await launchWith({ tasks: [task] });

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
      const { actions, notifier } = await launchWith({ tasks: [task] });
      const pendingBefore = notifier.getPending();
      const { undo } = actions[actionName](task.id);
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
    const { actions, notifier } = await launchWith({ tasks: [task] });
    actions.updateTask(task.id, changes);
    await flushPromises();

    expect(notifier.getPending()[0]).toMatchObject(expected);
  });

  test('are not scheduled again by an unrelated change', async () => {
    const { actions, notifier } = await launchWith({ tasks: [task] });
    const schedule = jest.spyOn(notifier, 'schedule');
    actions.addTask(createEntry());
    await flushPromises();

    expect(schedule).not.toHaveBeenCalled();
  });

  test('that the system dropped return on foreground', async () => {
    const { notifier, sync } = await launchWith({ tasks: [task] });
    await notifier.cancel(notifier.getPending()[0].id);
    await sync.refresh();

    expect(notifier.getPending()).toHaveLength(1);
  });

  test('report a notifier failure and recover at the next sync', async () => {
    const { actions, getState, notifier, sync } = await launchWith();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Full'));
    actions.addTask(createEntry(REMINDER));
    await flushPromises();
    expect(getState().failure.kind).toBe('notifications');

    await sync.refresh();

    expect(notifier.getPending()).toHaveLength(1);
  });

  test('ask for exact alarms only once one is needed', async () => {
    const { actions, getState, notifier, sync } = await launchWith();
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
    const app = await launchWith({ tasks: [task] });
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

    actions.toggleTask(task.id);
    await flushPromises();

    expect(notifier.cancel).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  test('is not requested at launch, even with a reminder due', async () => {
    const { notifier } = await launchWith({
      tasks: [task],
      permission: 'undetermined',
    });

    expect(notifier.getPermissionRequestCount()).toBe(0);
  });

  test.each([
    ['a task without a time', 0, 'addTask', createEntry()],
    ['the first reminder', 1, 'addTask', createEntry(REMINDER)],
    ['the first focus start', 1, 'startFocus', { plannedMinutes: 25 }],
  ])(
    'on %s is requested %i times',
    async (_, expected, actionName, argument) => {
      const { actions, notifier } = await launchWith({
        permission: 'undetermined',
      });
      actions[actionName](argument);
      await flushPromises();

      expect(notifier.getPermissionRequestCount()).toBe(expected);
      expect(notifier.getPending()).toHaveLength(expected);
    },
  );

  test('is not requested on a change of theme', async () => {
    const { actions, notifier } = await launchWith({
      tasks: [task],
      permission: 'undetermined',
    });
    actions.updateSettings({ theme: 'dark' });
    await flushPromises();

    expect(notifier.getPermissionRequestCount()).toBe(0);
  });

  test('is requested when reminders are turned on', async () => {
    const { actions, notifier } = await launchWith({
      tasks: [task],
      permission: 'undetermined',
    });
    actions.updateSettings({ remindersOn: false });
    actions.updateSettings({ remindersOn: true });
    await flushPromises();

    expect(notifier.getPermissionRequestCount()).toBe(1);
  });

  test('when denied saves the task, and schedules it once granted', async () => {
    const { actions, getState, notifier, sync } = await launchWith({
      permission: 'denied',
    });
    actions.addTask(createEntry(REMINDER));
    await flushPromises();
    expect(getState()).toMatchObject({
      tasks: [REMINDER],
      notificationPermission: 'denied',
    });

    notifier.setPermission('granted');
    await sync.refresh();

    expect(getState().notificationPermission).toBe('granted');
    expect(notifier.getPending()).toHaveLength(1);
  });
});
