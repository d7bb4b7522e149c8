import {
  flushPromises,
  installFakeTimers,
  PREMIUM_STATUS,
} from '../../../__tests__/support/launchStore';
import { createEntry, TODAY } from '../../../__tests__/support/records';
import {
  launchWithTasks,
  remindedHabit,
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

describe('a delivered reminder', () => {
  async function launchAndDeliver(task = remindedTask) {
    const app = await launchWithTasks({ tasks: [task] });
    jest.setSystemTime(new Date(`${TODAY}T15:05:00`));
    return app;
  }

  test.each([
    ['completed', 'toggleTask'],
    ['postponed', 'postponeTask'],
    ['deleted', 'deleteTask'],
    ['given another time', 'updateTask', { dueTime: '09:00' }],
  ])('is withdrawn when its task is %s', async (_, actionName, ...rest) => {
    const { actions, notifier } = await launchAndDeliver();

    actions[actionName](remindedTask.id, ...rest);
    await flushPromises();

    expect(notifier.getDelivered()).toEqual([]);
  });

  test.each([
    ['checked', 'toggleTask'],
    ['skipped', 'setHabitDay', TODAY, 'skipped'],
    ['paused', 'pauseHabit'],
  ])('is withdrawn when its habit is %s', async (_, actionName, ...rest) => {
    const { actions, notifier } = await launchAndDeliver(remindedHabit);

    actions[actionName](remindedHabit.id, ...rest);
    await flushPromises();

    expect(notifier.getDelivered()).toEqual([]);
  });

  test('is withdrawn by an import of the same task', async () => {
    const { actions, getState, notifier } = await launchAndDeliver();
    actions.applyPremiumStatus(PREMIUM_STATUS);

    actions.importBackup(getState());
    await flushPromises();

    expect(notifier.getDelivered()).toEqual([]);
  });

  test('stays when its task is renamed', async () => {
    const { actions, notifier } = await launchAndDeliver();

    actions.updateTask(remindedTask.id, { title: 'Write' });
    await flushPromises();

    expect(notifier.getDelivered()).toHaveLength(1);
  });

  test("is replaced by its habit's next one", async () => {
    const { notifier, sync } = await launchAndDeliver(remindedHabit);
    jest.setSystemTime(new Date('2027-01-12T15:05:00'));

    await sync.refresh();

    expect(notifier.getDelivered()).toMatchObject([
      { at: Date.parse('2027-01-12T15:00:00-05:00') },
    ]);
  });
});
