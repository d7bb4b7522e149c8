import {
  getStoredState,
  installFakeTimers,
  openStoreWith,
} from '../../../__tests__/support/launchStore';
import {
  createCheck,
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
  store.actions.updateTask(task.id, changes);

  expect(undo()).toEqual({ error: 'undoExpired' });
  expect(store.getState().tasks[0].dueDate).toBe('2027-01-12');
});
