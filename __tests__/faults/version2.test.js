import { parseBackup } from '../../src/domain/backup/parseBackup';
import { computeStatistics } from '../../src/domain/statistics/computeStatistics';
import backup from '../fixtures/version2.backup.json';
import storedValues from '../fixtures/version2.store.json';
import {
  getStoredState,
  installFakeTimers,
  openStoreWith,
} from '../support/launchStore';

// The fixtures hold every field of format version 2. Never edit them once that
// version is released: when a test here fails, the build needs a migration.

installFakeTimers();

test('the version 2 store opens whole', () => {
  const { tasks, habitChecks, categories, focusSessions, settings } =
    storedValues;

  expect(getStoredState(openStoreWith(storedValues))).toMatchObject({
    tasks,
    habitChecks,
    categories,
    focusSessions,
    settings,
  });
});

test('the version 2 backup is read whole', () => {
  const { tasks, habitChecks, categories, focusSessions, settings } = backup;

  expect(parseBackup(JSON.stringify(backup))).toMatchObject({
    tasks,
    habitChecks,
    categories,
    focusSessions,
    settings,
  });
});

test('the history of the version 2 store keeps its meaning', () => {
  const now = new Date('2027-01-14T12:00:00');
  const options = { range: '7d', pageIndex: 0, now, weekStart: 1 };

  const statistics = computeStatistics(
    openStoreWith(storedValues).getState(),
    options,
  );

  // Planned: two tasks, three days of Stretch and two missed days of Journal.
  expect(statistics).toMatchObject({
    completedCount: 3,
    plannedCount: 7,
    focusSeconds: 990,
  });
});
