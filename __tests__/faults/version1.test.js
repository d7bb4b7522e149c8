import { FORMAT_VERSION } from '../../src/constants/app';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { computeStatistics } from '../../src/domain/statistics/computeStatistics';
import backup from '../fixtures/version1.backup.json';
import storedValues from '../fixtures/version1.store.json';
import {
  advanceSeconds,
  createServicesWith,
  installFakeTimers,
  launchStore,
  openPremiumStore,
  openStore,
  openStoreWith,
} from '../support/launchStore';
import { NOW } from '../support/records';

// The fixtures stand for data on users' phones. Never edit them: when a test
// here fails, the build needs a migration.

installFakeTimers();

function getCollections({
  tasks,
  habitChecks,
  categories,
  focusSessions,
  settings,
}) {
  return { tasks, habitChecks, categories, focusSessions, settings };
}

function importFixture() {
  const store = openPremiumStore();
  store.actions.importBackup(parseBackup(JSON.stringify(backup)));
  return store;
}

function getMigratedValues() {
  const values = getCollections(storedValues);
  const settings = { ...values.settings };
  delete settings.exactAlarmsExplained;
  return { ...values, settings };
}

test('the version 1 store opens whole', () => {
  const state = openStoreWith(storedValues).getState();

  expect(state).toMatchObject({ ...getMigratedValues(), isPremium: true });
  expect(state.recoveryNotice).toEqual({});
});

test.each([0, 1, 2, 3, 4])(
  'a kill at write %i of the migration leaves a store that migrates whole',
  afterCount => {
    const services = createServicesWith(storedValues);
    services.storage.failWrites({ afterCount });
    openStore(services);
    services.storage.failWrites({ count: 0 });

    openStore(services);

    expect(services.storage.getEntries()).toEqual(
      createServicesWith({
        ...getMigratedValues(),
        formatVersion: FORMAT_VERSION,
      }).storage.getEntries(),
    );
  },
);

test('a write that version 1 left unfinished is rolled back', () => {
  const rollback = [['tasks', JSON.stringify(storedValues.tasks)]];
  const store = openStoreWith({ ...storedValues, tasks: [], rollback });

  expect(store.getState().tasks).toEqual(storedValues.tasks);
});

test('the live session and the reminder of the version 1 store go on', async () => {
  const services = createServicesWith(storedValues);
  services.notifier.setPermission('granted');
  const { getState } = await launchStore(services);
  await advanceSeconds(12 * 60);

  expect(getState().focusSessions[2]).toMatchObject({
    state: 'completed',
    activeSeconds: 1500,
  });
  expect(services.notifier.getPending()).toMatchObject([{ title: 'pay rent' }]);
});

test('the version 1 backup imports whole', () => {
  expect(importFixture().getState()).toMatchObject(getCollections(backup));
});

test.each([
  ['store', () => openStoreWith(storedValues)],
  ['backup', importFixture],
])('the history of the version 1 %s keeps its meaning', (_, openFixture) => {
  const options = { range: '30d', pageIndex: 0, now: NOW, weekStart: 0 };

  expect(computeStatistics(openFixture().getState(), options)).toMatchObject({
    completedCount: 5,
    // Version 1 also planned the unchecked first day of each of the two habits.
    plannedCount: 9,
    focusSeconds: 2100,
    habitStreaks: [{ currentStreak: 3, bestStreak: 3 }],
  });
});
