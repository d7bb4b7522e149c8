import { PREMIUM_SETTINGS } from '../../dev/createStoredEntries';
import {
  BASELINE_SIZE,
  createGeneratedData,
} from '../../dev/sampleData/createGeneratedData';
import { createDefaultSettings } from '../../src/domain/settings';
import {
  createServicesWith,
  getStoredState,
  installFakeTimers,
  openStore,
} from '../support/launchStore';
import { createTask, NOW } from '../support/records';

installFakeTimers();

const FREE_BYTE_COUNT = 100000;
const data = {
  ...createGeneratedData({ now: NOW, ...BASELINE_SIZE }),
  settings: { ...createDefaultSettings(1), ...PREMIUM_SETTINGS },
};

function openOnFullDisk(values = data) {
  const services = createServicesWith(values);
  services.storage.limitFreeSpace(FREE_BYTE_COUNT);
  return openStore(services);
}

test.each([
  ['deleteTask', data.habitChecks[0].taskId],
  ['deleteCategory', data.categories[0].id],
  ['eraseAllData', undefined],
])('%s works on two years of data', async (actionName, id) => {
  const store = openOnFullDisk();

  const { error } = await store.actions[actionName](id);

  expect(error).toBeUndefined();
  expect(getStoredState(openStore(store.services))).toEqual(
    getStoredState(store),
  );
});

test('Undo restores a deleted habit', () => {
  const store = openOnFullDisk();

  store.actions.deleteTask(data.habitChecks[0].taskId).undo();

  expect(openStore(store.services).getState().tasks).toEqual(data.tasks);
});

test('erase works when a recovery copy does not fit', async () => {
  const store = openOnFullDisk({ ...data, tasks: [...data.tasks, null] });

  expect(await store.actions.eraseAllData()).toEqual({});
  expect(openStore(store.services).getState()).toMatchObject({
    tasks: [],
    hasRecoveryCopies: false,
  });
});

test('an import that does not fit keeps the data', () => {
  const tasks = [createTask()];
  const store = openOnFullDisk({ tasks, settings: data.settings });

  expect(store.actions.importBackup(data)).toEqual({ error: 'storage' });
  expect(openStore(store.services).getState().tasks).toEqual(tasks);
});
