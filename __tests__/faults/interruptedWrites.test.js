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

// [name, number of writes, function that returns the operation to interrupt].
// A write of several keys takes two more writes, for its rollback record.
const OPERATIONS = [
  ['add', 1, actions => () => actions.addTask(createEntry())],
  [
    'add with a new category',
    4,
    actions => () => actions.addTask(createEntry({ newCategoryName: 'home' })),
  ],
  ['tick a task', 1, actions => () => actions.toggleTask(task.id)],
  ['tick a habit', 1, actions => () => actions.toggleTask(habit.id)],
  ['delete', 5, actions => () => actions.deleteTask(habit.id)],
  [
    'delete a category',
    4,
    actions => () => actions.deleteCategory(task.categoryId),
  ],
  ['Undo of a tick', 1, actions => actions.toggleTask(task.id).undo],
  ['Undo of a delete', 5, actions => actions.deleteTask(habit.id).undo],
  ['import', 8, actions => () => actions.importBackup(BACKUP)],
  ['erase', 8, actions => actions.eraseAllData],
];

/** Masks the ids that differ between two runs of one operation. */
function describeData(store) {
  return JSON.stringify(getStoredState(store), null, 1).replace(
    /"(?!0{8})[\da-f-]{36}"/g,
    'NEW_ID',
  );
}

function relaunchStore({ services }) {
  const storage = createFakeStorage(services.storage.getEntries());
  return openStore(createServicesWith({}, { storage }));
}

describe.each(OPERATIONS)('%s', (_, writeCount, prepareOperation) => {
  const writeIndexes = Array.from({ length: writeCount }, (__, index) => index);

  /** Every write from `afterCount` on fails, `count` times. */
  async function runOperation(afterCount, count) {
    const store = openStoreWith(OLD_VALUES);
    const operation = prepareOperation(store.actions);
    const oldData = describeData(store);
    store.services.storage.failWrites({ afterCount, count });
    return { store, operation, oldData, result: await operation() };
  }

  test(`opens with the new data after its ${writeCount} writes`, async () => {
    const { store, oldData, result } = await runOperation(writeCount, Infinity);

    expect(result.error).toBeUndefined();
    expect(describeData(store)).not.toBe(oldData);
    expect(describeData(relaunchStore(store))).toBe(describeData(store));
  });

  test.each(writeIndexes)(
    'opens with the old data after a kill at write %i',
    async writeIndex => {
      const { store, oldData } = await runOperation(writeIndex, Infinity);

      expect(describeData(relaunchStore(store))).toBe(oldData);
    },
  );

  test('keeps the old data through a second kill, during the rollback', async () => {
    const { store, oldData } = await runOperation(writeCount - 1, Infinity);
    for (let afterCount = 0; afterCount <= writeCount; afterCount += 1) {
      const nextStore = relaunchStore(store);
      nextStore.services.storage.failWrites({ afterCount });
      nextStore.actions.updateSettings({});

      expect(describeData(relaunchStore(nextStore))).toBe(oldData);
    }
  });

  test.each(writeIndexes)(
    'reports a failure of write %i, and succeeds on retry',
    async writeIndex => {
      const uninterrupted = await runOperation(0, 0);
      const { store, operation, oldData, result } = await runOperation(
        writeIndex,
        1,
      );
      expect(result).toEqual({ error: 'storage' });
      expect(store.getState().failure.kind).toBe('storage');
      expect(describeData(store)).toBe(oldData);

      await operation();

      expect(describeData(relaunchStore(store))).toBe(
        describeData(uninterrupted.store),
      );
    },
  );
});

test.each([0, 1])(
  'the first add of a fresh install stores nothing after a kill at write %i',
  afterCount => {
    const store = openStoreWith();
    store.services.storage.failWrites({ afterCount });
    store.actions.addTask(createEntry());

    expect(relaunchStore(store).getState()).toMatchObject({
      tasks: [],
      unreadableKeys: [],
    });
  },
);

test('erase reports a recovery copy that it could not delete', async () => {
  const store = openStoreWith({ ...OLD_VALUES, 'recovery.tasks.1': 'text' });
  store.services.storage.failWrites({ afterCount: 8 });

  expect(await store.actions.eraseAllData()).toEqual({
    error: 'eraseIncomplete',
  });
  expect(relaunchStore(store).getState().tasks).toEqual([]);
});
