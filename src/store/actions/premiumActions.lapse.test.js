import {
  installFakeTimers,
  openPremiumStore,
} from '../../../__tests__/support/launchStore';
import {
  createCategory,
  createEntry,
  createHabit,
} from '../../../__tests__/support/records';

installFakeTimers();

const tasks = Array.from({ length: 4 }, () => createHabit());
const categories = Array.from('abcdef', name => createCategory({ name }));
const habitId = tasks[3].id;

async function openLapsedStore() {
  const store = openPremiumStore({ tasks, categories });
  await store.actions.refreshPremium();
  return store;
}

test('a lapse ends Premium and keeps every record', async () => {
  const { getState } = await openLapsedStore();

  expect(getState()).toMatchObject({ isPremium: false, tasks, categories });
});

test.each([
  ['checking a habit', actions => actions.toggleTask(habitId)],
  [
    'changing a schedule',
    actions => actions.updateTask(habitId, { repeatRule: 'weekdays' }),
  ],
  ['undoing a deletion', actions => actions.deleteTask(habitId).undo()],
  [
    'renaming a category',
    actions => actions.updateCategory(categories[5].id, { name: 'g' }),
  ],
])('a lapse allows %s over the limit', async (_name, runAction) => {
  const { actions } = await openLapsedStore();

  expect(runAction(actions).error).toBeUndefined();
});

test('a lapse blocks a new habit', async () => {
  const { actions } = await openLapsedStore();

  expect(actions.addTask(createEntry({ repeatRule: 'daily' }))).toEqual({
    error: 'habitLimit',
  });
});

test('a lapse blocks a new category', async () => {
  const { actions } = await openLapsedStore();

  expect(actions.addCategory({ name: 'h' })).toEqual({
    error: 'categoryLimit',
  });
});
