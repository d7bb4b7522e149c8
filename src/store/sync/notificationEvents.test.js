import {
  flushPromises,
  installFakeTimers,
} from '../../../__tests__/support/launchStore';
import { createTask, TODAY } from '../../../__tests__/support/records';
import {
  launchWithTasks,
  remindedHabit,
  remindedTask,
} from './testSupport/launchWithTasks';

installFakeTimers();

/** Moves the clock five minutes past the first reminder of `task`. */
async function deliverReminder(task) {
  const app = await launchWithTasks({ tasks: [task] });
  const [{ id, at, body }] = app.notifier.getPending();
  jest.setSystemTime(at + 300000);
  const pressAction = actionId => app.notifier.pressAction(id, actionId);
  return { ...app, body, pressAction };
}

describe('Done', () => {
  test.each([
    ['completes a task', remindedTask, { tasks: [{ status: 'done' }] }],
    ['checks a habit', remindedHabit, { habitChecks: [{ date: TODAY }] }],
  ])('%s once, however often it arrives', async (_, task, expected) => {
    const { getState, pressAction } = await deliverReminder(task);

    await pressAction('done');
    await pressAction('done');

    expect(getState()).toMatchObject(expected);
  });

  test.each(['postponeTask', 'deleteTask'])(
    'does nothing after %s',
    async actionName => {
      const { actions, getState, pressAction } =
        await deliverReminder(remindedTask);
      actions[actionName](remindedTask.id);
      const { tasks } = getState();

      await pressAction('done');

      expect(getState().tasks).toBe(tasks);
    },
  );

  test('refills the slots with no screen', async () => {
    const { notifier, pressAction, sync } =
      await deliverReminder(remindedHabit);
    sync.stop();

    await pressAction('done');

    expect(notifier.getPending()).toHaveLength(60);
  });
});

describe("on a series' later date", () => {
  const rent = createTask({
    ...remindedTask,
    dueDate: '2027-01-01',
    recurrence: {
      unit: 'month',
      interval: 1,
      anchorDate: '2027-01-01',
      dayOfMonth: 1,
    },
  });

  test('the reminder says that an earlier occurrence is open', async () => {
    expect((await deliverReminder(rent)).body).toBe(
      'Due again. Done ticks off the earlier one, which is still open.',
    );
  });

  test('Done completes only the open occurrence, even when it arrives twice', async () => {
    const { getState, pressAction } = await deliverReminder(rent);

    await pressAction('done');
    await pressAction('done');

    expect(getState().tasks).toMatchObject([
      { dueDate: '2027-01-01', status: 'done' },
      { dueDate: '2027-02-01', status: 'open' },
    ]);
  });
});

describe('In 1 hour', () => {
  test('reminds an hour after the press, and keeps the due time', async () => {
    const { getState, notifier, pressAction } =
      await deliverReminder(remindedTask);

    await pressAction('snooze');

    expect(notifier.getPending()).toMatchObject([
      { at: Date.parse(`${TODAY}T16:05:00-05:00`) },
    ]);
    expect(getState().tasks[0].dueTime).toBe('15:00');
  });

  test.each([
    ['completed', remindedTask, 'toggleTask'],
    ['postponed', remindedTask, 'postponeTask'],
    ['given another time', remindedTask, 'updateTask', { dueTime: '09:00' }],
    ['deleted', remindedTask, 'deleteTask'],
    ['checked', remindedHabit, 'toggleTask'],
    ['skipped', remindedHabit, 'setHabitDay', TODAY, 'skipped'],
    ['paused', remindedHabit, 'pauseHabit'],
  ])('ends when its task is %s', async (_, task, actionName, ...rest) => {
    const { actions, notifier, pressAction } = await deliverReminder(task);
    await pressAction('snooze');

    actions[actionName](task.id, ...rest);
    await flushPromises();

    expect(notifier.getPending().map(({ at }) => at)).not.toContain(
      Date.parse(`${TODAY}T16:05:00-05:00`),
    );
  });
});
