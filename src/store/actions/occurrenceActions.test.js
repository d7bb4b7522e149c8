import {
  getStoredState,
  installFakeTimers,
  openStoreWith,
} from '../../../__tests__/support/launchStore';
import {
  createCategory,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { startSeries } from '../../domain/tasks/task';

installFakeTimers();

const category = createCategory();
const SHARED_FIELDS = {
  title: 'Rent',
  notes: 'Flat 4',
  dueTime: '09:00',
  reminderOn: false,
  priority: 3,
  categoryId: category.id,
};

function createSeries(dueDate, fields) {
  return startSeries(createTask({ ...SHARED_FIELDS, dueDate, ...fields }), {
    unit: 'month',
    interval: 1,
  });
}

function openStoreWithTasks(...tasks) {
  return openStoreWith({ tasks, categories: [category] });
}

function listOpenDates(store) {
  return store
    .getState()
    .tasks.filter(task => task.status === 'open')
    .map(task => task.dueDate);
}

describe('a repeating task', () => {
  const snooze = { date: TODAY, until: `${TODAY}T11:00:00-05:00` };
  const series = createSeries(TODAY, { snooze });

  test('stays as completed, and adds the next occurrence', () => {
    const store = openStoreWithTasks(series);

    const { nextTask } = store.actions.toggleTask(series.id);

    expect(store.getState().tasks).toMatchObject([
      { id: series.id, status: 'done', dueDate: TODAY },
      {
        ...SHARED_FIELDS,
        id: nextTask.id,
        status: 'open',
        dueDate: '2027-02-11',
      },
    ]);
  });

  test('does not pass its snooze on', () => {
    const { nextTask } = openStoreWithTasks(series).actions.toggleTask(
      series.id,
    );

    expect(nextTask).not.toHaveProperty('snooze');
  });

  test('stays as it was when the write fails', () => {
    const store = openStoreWithTasks(series);
    store.services.storage.failWrites({ afterCount: 0, count: 1 });

    expect(store.actions.toggleTask(series.id)).toEqual({ error: 'storage' });
    expect(store.getState().tasks).toEqual([series]);
  });

  test.each(['postponeTask', 'moveOverdueToToday'])(
    'continues from its original date after %s',
    actionName => {
      const overdueSeries = createSeries('2027-01-01');
      const store = openStoreWithTasks(overdueSeries);
      store.actions[actionName](overdueSeries.id);

      store.actions.toggleTask(overdueSeries.id);

      expect(listOpenDates(store)).toEqual(['2027-02-01']);
    },
  );

  test('is a plain task when reopened, and adds no second occurrence', () => {
    const store = openStoreWithTasks(series);

    [1, 2, 3].forEach(() => store.actions.toggleTask(series.id));

    expect(listOpenDates(store)).toEqual(['2027-02-11']);
  });

  test('moves to its next date, without a completion, when skipped', () => {
    const store = openStoreWithTasks(series);

    store.actions.skipOccurrence(series.id);

    expect(store.getState().tasks).toMatchObject([
      { status: 'open', dueDate: '2027-02-11' },
    ]);
  });

  test('keeps its completed tasks when the series is deleted', () => {
    const store = openStoreWithTasks(series);

    store.actions.deleteTask(store.actions.toggleTask(series.id).nextTask.id);

    expect(store.getState().tasks).toMatchObject([{ status: 'done' }]);
  });

  test.each(['toggleTask', 'postponeTask', 'skipOccurrence'])(
    'is restored whole by Undo of %s',
    actionName => {
      const store = openStoreWithTasks(series);

      store.actions[actionName](series.id).undo();

      expect(store.getState().tasks).toEqual([series]);
    },
  );

  describe('that is completed twice', () => {
    function completeTwice() {
      const store = openStoreWithTasks(series);
      const first = store.actions.toggleTask(series.id);
      const second = store.actions.toggleTask(first.nextTask.id);
      return { store, first, second };
    }

    test('is restored by stepping back through both', () => {
      const { store, first, second } = completeTwice();

      second.undo();
      first.undo();

      expect(store.getState().tasks).toEqual([series]);
    });

    test('refuses the first Undo alone, which would leave two open tasks', () => {
      const { store, first } = completeTwice();

      expect(first.undo()).toEqual({ error: 'undoExpired' });
      expect(listOpenDates(store)).toEqual(['2027-03-11']);
    });
  });
});

test('skipOccurrence refuses a task that does not repeat', () => {
  const task = createTask();

  expect(openStoreWithTasks(task).actions.skipOccurrence(task.id)).toEqual({
    error: 'notRepeating',
  });
});

describe('on the last valid date', () => {
  const series = createSeries('9999-12-31');

  test.each(['postponeTask', 'skipOccurrence'])('%s is refused', actionName => {
    expect(openStoreWithTasks(series).actions[actionName](series.id)).toEqual({
      error: 'dateOutOfRange',
    });
  });

  test('completing ends the series', () => {
    const store = openStoreWithTasks(series);

    store.actions.toggleTask(series.id);

    expect(store.getState().tasks).toMatchObject([{ status: 'done' }]);
  });
});

describe('moveOverdueToToday', () => {
  const overdueTasks = [
    createTask({ dueDate: '2026-12-20', dueTime: '09:00' }),
    createTask({ dueDate: '2027-01-10' }),
  ];
  const otherTasks = [
    createDoneTask({ dueDate: '2027-01-05' }),
    createHabit({ dueDate: '2027-01-05' }),
    createTask({ dueDate: '2027-01-12' }),
    createTask(),
  ];

  test('moves only the overdue tasks, and keeps their times', () => {
    const store = openStoreWithTasks(...overdueTasks, ...otherTasks);

    expect(store.actions.moveOverdueToToday().count).toBe(2);
    expect(store.getState().tasks).toMatchObject([
      { dueDate: TODAY, dueTime: '09:00' },
      { dueDate: TODAY },
      ...otherTasks,
    ]);
  });

  test('has one Undo for all of them', () => {
    const store = openStoreWithTasks(...overdueTasks);
    const stateBefore = getStoredState(store);

    store.actions.moveOverdueToToday().undo();

    expect(getStoredState(store)).toEqual(stateBefore);
  });

  test('Undo leaves a task that was rescheduled since', () => {
    const store = openStoreWithTasks(...overdueTasks);
    const { undo } = store.actions.moveOverdueToToday();
    store.actions.updateTask(overdueTasks[0].id, { dueDate: '2027-01-20' });

    undo();

    expect(listOpenDates(store)).toEqual(['2027-01-20', '2027-01-10']);
  });

  test('reports that nothing is overdue', () => {
    expect(
      openStoreWithTasks(...otherTasks).actions.moveOverdueToToday(),
    ).toEqual({ error: 'nothingOverdue' });
  });
});
