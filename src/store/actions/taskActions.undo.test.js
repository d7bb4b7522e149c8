import {
  getStoredState,
  installFakeTimers,
  openStoreWith,
} from '../../../__tests__/support/launchStore';
import {
  createCheck,
  createEntry,
  createHabit,
  createSession,
  createTask,
} from '../../../__tests__/support/records';

installFakeTimers();

const ACTION_NAMES = ['toggleTask', 'postponeTask', 'deleteTask'];
const task = createTask();
const data = {
  tasks: [task, createTask()],
  habitChecks: [createCheck(task, '2027-01-05')],
  focusSessions: [createSession({ taskId: task.id })],
};

test.each(ACTION_NAMES)('Undo of %s restores everything', actionName => {
  const store = openStoreWith(data);
  const stateBefore = getStoredState(store);
  const { undo } = store.actions[actionName](task.id);
  expect(getStoredState(store)).not.toEqual(stateBefore);

  undo();

  expect(getStoredState(store)).toEqual(stateBefore);
});

test.each(ACTION_NAMES)(
  'Undo of %s expires with an erase',
  async actionName => {
    const store = openStoreWith(data);
    const { undo } = store.actions[actionName](task.id);
    await store.actions.eraseAllData();

    expect(undo()).toEqual({ error: 'undoExpired' });
    expect(store.getState().tasks).toEqual([]);
  },
);

test('Undo keeps a title that was edited since', () => {
  const store = openStoreWith(data);
  const { undo } = store.actions.toggleTask(task.id);
  store.actions.updateTask(task.id, { title: 'New' });
  undo();

  expect(store.getState().tasks[0]).toMatchObject({
    title: 'New',
    status: 'open',
  });
});

test.each([
  ['became a habit', { repeatRule: 'daily' }],
  ['was given a time', { dueTime: '09:00' }],
])('Undo does not remove the date of a task that %s since', (_, changes) => {
  const store = openStoreWith(data);
  const { undo } = store.actions.postponeTask(task.id);
  const { task: editedTask } = store.actions.updateTask(task.id, changes);

  expect(undo()).toEqual({ error: 'undoExpired' });
  expect(store.getState().tasks[0]).toEqual(editedTask);
});

test('a run of actions on one task is undone one step at a time', () => {
  const store = openStoreWith(data);
  const actionNames = [
    'postponeTask',
    'postponeTask',
    'toggleTask',
    'deleteTask',
  ];
  const steps = actionNames.map(actionName => ({
    stateBefore: getStoredState(store),
    undo: store.actions[actionName](task.id).undo,
  }));

  steps.reverse().forEach(({ stateBefore, undo }) => {
    undo();
    expect(getStoredState(store)).toEqual(stateBefore);
  });
});

test('Undo of a change to a task that was deleted since expires', () => {
  const store = openStoreWith(data);
  const { undo } = store.actions.toggleTask(task.id);
  store.actions.deleteTask(task.id);

  expect(undo()).toEqual({ error: 'undoExpired' });
});

describe('Undo of a deleted habit', () => {
  const createHabits = length => Array.from({ length }, () => createHabit());

  test('restores it paused when a new habit has reached the free limit', () => {
    const tasks = createHabits(3);
    const store = openStoreWith({ tasks });
    const { undo } = store.actions.deleteTask(tasks[0].id);
    store.actions.addTask(createEntry({ repeatRule: 'daily' }));

    expect(undo()).toEqual({ isPaused: true });
    expect(store.getState().tasks[0].pausedOn).toBe('2027-01-11');
  });

  test('restores it as it was after a lapse', () => {
    const tasks = createHabits(5);
    const store = openStoreWith({ tasks });

    store.actions.deleteTask(tasks[0].id).undo();

    expect(store.getState().tasks).toEqual(tasks);
  });
});
