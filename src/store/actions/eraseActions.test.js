import { createFakeStorage } from '../../../dev/storage.fake';
import {
  advanceSeconds,
  createServicesWith,
  flushPromises,
  getStoredState,
  installFakeTimers,
  launchStore,
  openStore,
  openStoreWith,
  PREMIUM_STATUS,
} from '../../../__tests__/support/launchStore';
import {
  createCategory,
  createCheck,
  createEntry,
  createHabit,
  createSession,
  TODAY,
} from '../../../__tests__/support/records';

installFakeTimers();

const habit = createHabit();
const data = {
  tasks: [habit],
  habitChecks: [createCheck(habit, TODAY)],
  categories: [createCategory()],
  focusSessions: [createSession()],
};

test('leaves the state of a fresh install', async () => {
  const { actions, services } = openStoreWith(data);
  actions.updateSettings({ theme: 'dark' });
  actions.startBreak();

  expect(await actions.eraseAllData()).toEqual({});
  expect(getStoredState(openStore(services))).toEqual(
    getStoredState(openStoreWith()),
  );
});

test('keeps the subscription', async () => {
  const { actions, services } = openStoreWith(data);
  actions.applyPremiumStatus(PREMIUM_STATUS);
  await actions.eraseAllData();

  expect(openStore(services).getState().isPremium).toBe(true);
});

test('removes the timer and every notification', async () => {
  const { actions, services } = await launchStore(createServicesWith());
  actions.addTask(createEntry({ repeatRule: 'daily', dueTime: '10:16' }));
  actions.startFocus({ plannedMinutes: 25 });
  await advanceSeconds(120);
  const { getPending, getDelivered, getCountdown } = services.notifier;
  expect(getDelivered()).toHaveLength(1);

  await actions.eraseAllData();
  await flushPromises();

  expect([getPending(), getDelivered(), getCountdown()]).toEqual([
    [],
    [],
    null,
  ]);
});

test('removes recovery copies', async () => {
  const storage = createFakeStorage({ tasks: '[{"title":"secret' });
  const purgeDeletedData = jest.spyOn(storage, 'purgeDeletedData');
  const { actions } = openStore(createServicesWith({}, { storage }));
  await actions.eraseAllData();

  expect(JSON.stringify(storage.getEntries())).not.toContain('secret');
  expect(purgeDeletedData).toHaveBeenCalled();
});

test('removes exported files', async () => {
  const { actions, services } = openStoreWith();
  await services.backupFiles.shareFile({ fileName: 'backup.json', text: '' });

  await actions.eraseAllData();

  expect(services.backupFiles.getCachedFileNames()).toEqual([]);
});

test('reports an exported file that could not be removed', async () => {
  const { actions, getState, services } = openStoreWith(data);
  services.backupFiles.setFailure(new Error('Busy'));

  expect(await actions.eraseAllData()).toEqual({ error: 'eraseIncomplete' });
  expect(getState().tasks).toEqual([]);
});

test('removes delivered notifications when an exported file remains', async () => {
  const { actions, services } = await launchStore(createServicesWith());
  actions.addTask(createEntry({ dueDate: TODAY, dueTime: '10:16' }));
  await advanceSeconds(120);
  expect(services.notifier.getDelivered()).toHaveLength(1);
  services.backupFiles.setFailure(new Error('Busy'));

  await actions.eraseAllData();

  expect(services.notifier.getDelivered()).toEqual([]);
});

test('reports a failed write and keeps the data', async () => {
  const { actions, getState, services } = openStoreWith(data);
  services.storage.failWrites();

  expect(await actions.eraseAllData()).toEqual({ error: 'storage' });
  expect(getState()).toMatchObject(data);
});
