import { createFakeStorage } from '../../dev/storage.fake';
import storedValues from '../fixtures/version1.store.json';
import {
  createServicesWith,
  getStoredState,
  installFakeTimers,
  openStore,
  openStoreWith,
} from '../support/launchStore';
import {
  createCategory,
  createCheck,
  createEntry,
  createHabit,
  createSession,
  TODAY,
} from '../support/records';

installFakeTimers();

const task = storedValues.tasks[0];
const habit = createHabit();
const OLD_VALUES = {
  ...storedValues,
  tasks: [...storedValues.tasks, habit],
  habitChecks: [...storedValues.habitChecks, createCheck(habit, '2027-01-10')],
  focusSessions: [createSession({ taskId: habit.id })],
  focusBreak: { endsAt: '2027-01-11T10:18:00.000-05:00' },
};
const BACKUP = {
  tasks: [habit],
  habitChecks: [createCheck(habit, TODAY)],
  categories: [createCategory()],
  focusSessions: [createSession()],
  settings: { ...storedValues.settings, theme: 'light' },
};

// [name, function that returns the operation to interrupt]
const OPERATIONS = [
  ['add', actions => () => actions.addTask(createEntry())],
  [
    'add with a new category',
    actions => () => actions.addTask(createEntry({ newCategoryName: 'home' })),
  ],
  ['tick a task', actions => () => actions.toggleTask(task.id)],
  ['tick a habit', actions => () => actions.toggleTask(habit.id)],
  [
    'start a session',
    actions => () => actions.startFocus({ plannedMinutes: 25 }),
  ],
  ['delete', actions => () => actions.deleteTask(habit.id)],
  [
    'delete a category',
    actions => () => actions.deleteCategory(task.categoryId),
  ],
  ['Undo of a tick', actions => actions.toggleTask(task.id).undo],
  ['Undo of a delete', actions => actions.deleteTask(habit.id).undo],
  ['import', actions => () => actions.importBackup(BACKUP)],
  ['erase', actions => actions.eraseAllData],
];

// More writes than any operation makes.
const WRITE_INDEXES = Array.from({ length: 12 }, (_, index) => index);

/** Masks the ids that differ between two runs of one operation. */
function describeData(store) {
  return JSON.stringify(getStoredState(store), null, 1).replace(
    /"(?!0{8})[\da-f-]{36}"/g,
    'NEW_ID',
  );
}

function relaunchStore({ services }, failingWrites = { count: 0 }) {
  const storage = createFakeStorage(services.storage.getEntries());
  storage.failWrites(failingWrites);
  return openStore(createServicesWith({}, { storage }));
}

describe.each(OPERATIONS)('%s', (_, prepareOperation) => {
  /** Every write from `afterCount` on fails, `count` times. */
  async function runOperation(afterCount, count) {
    const store = openStoreWith(OLD_VALUES);
    const operation = prepareOperation(store.actions);
    const oldData = describeData(store);
    store.services.storage.failWrites({ afterCount, count });
    const { error } = await operation();
    return { store, operation, oldData, error };
  }

  async function getNewData() {
    return describeData((await runOperation(0, 0)).store);
  }

  test('opens with the new data when no write fails', async () => {
    const { store, oldData, error } = await runOperation(
      WRITE_INDEXES.length,
      Infinity,
    );

    expect(error).toBeUndefined();
    expect(describeData(store)).not.toBe(oldData);
    expect(describeData(relaunchStore(store))).toBe(describeData(store));
  });

  test('reports a failure of its first write', async () => {
    const { store, error } = await runOperation(0, 1);

    expect(error).toBe('storage');
    expect(store.getState().failure.kind).toBe('storage');
  });

  describe.each(WRITE_INDEXES)('interrupted at write %i', writeIndex => {
    test('shows, and opens with, the data that its result reports', async () => {
      const { store, oldData, error } = await runOperation(
        writeIndex,
        Infinity,
      );
      const expectedData = error === 'storage' ? oldData : await getNewData();

      expect(describeData(store)).toBe(expectedData);
      expect(describeData(relaunchStore(store))).toBe(expectedData);
    });

    test('keeps that data through a second kill, at the next launch', async () => {
      const { store } = await runOperation(writeIndex, Infinity);
      WRITE_INDEXES.forEach(afterCount => {
        const killedStore = relaunchStore(store, { afterCount });

        expect(describeData(relaunchStore(killedStore))).toBe(
          describeData(store),
        );
      });
    });

    test('stores the new data once writes succeed again', async () => {
      const { store, operation, error } = await runOperation(writeIndex, 1);
      if (error) {
        await operation();
      }

      expect(describeData(relaunchStore(store))).toBe(await getNewData());
    });
  });
});

test('a later edit keeps a deletion whose last writes failed', () => {
  const store = openStoreWith(OLD_VALUES);
  store.services.storage.failWrites({ afterCount: 1, count: 1 });
  store.actions.deleteTask(habit.id);

  store.actions.addTask(createEntry());

  expect(describeData(relaunchStore(store))).toBe(describeData(store));
});

test('erase reports a recovery copy that it could not delete', async () => {
  const store = openStoreWith({ ...OLD_VALUES, 'recovery.tasks.1': 'text' });
  store.services.storage.failWrites({ afterCount: 1 });

  expect(await store.actions.eraseAllData()).toEqual({
    error: 'eraseIncomplete',
  });
  expect(relaunchStore(store).getState().tasks).toEqual([]);
});
