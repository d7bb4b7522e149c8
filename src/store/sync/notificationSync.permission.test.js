import {
  flushPromises,
  installFakeTimers,
} from '../../../__tests__/support/launchStore';
import { createEntry } from '../../../__tests__/support/records';
import {
  launchWithTasks,
  remindedTask,
  REMINDER,
} from './testSupport/launchWithTasks';

installFakeTimers();

describe('permission', () => {
  test('is not requested at launch, even with a reminder due', async () => {
    const { notifier } = await launchWithTasks({
      tasks: [remindedTask],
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
      const { actions, notifier } = await launchWithTasks({
        permission: 'undetermined',
      });
      actions[actionName](argument);
      await flushPromises();

      expect(notifier.getPermissionRequestCount()).toBe(expected);
      expect(notifier.getPending()).toHaveLength(expected);
    },
  );

  test('is not requested on a change of theme', async () => {
    const { actions, notifier } = await launchWithTasks({
      tasks: [remindedTask],
      permission: 'undetermined',
    });
    actions.updateSettings({ theme: 'dark' });
    await flushPromises();

    expect(notifier.getPermissionRequestCount()).toBe(0);
  });

  test('is requested when reminders are turned on', async () => {
    const { actions, notifier } = await launchWithTasks({
      tasks: [remindedTask],
      permission: 'undetermined',
    });
    actions.updateSettings({ remindersOn: false });
    actions.updateSettings({ remindersOn: true });
    await flushPromises();

    expect(notifier.getPermissionRequestCount()).toBe(1);
  });

  test('when denied still saves the task', async () => {
    const { actions, getState } = await launchWithTasks({
      permission: 'denied',
    });

    actions.addTask(createEntry(REMINDER));
    await flushPromises();

    expect(getState()).toMatchObject({
      tasks: [REMINDER],
      notificationPermission: 'denied',
    });
  });

  test('when granted later schedules the saved reminder', async () => {
    const { actions, getState, notifier, sync } = await launchWithTasks({
      permission: 'denied',
    });
    actions.addTask(createEntry(REMINDER));
    await flushPromises();

    notifier.setPermission('granted');
    await sync.refresh();

    expect(getState().notificationPermission).toBe('granted');
    expect(notifier.getPending()).toHaveLength(1);
  });
});
