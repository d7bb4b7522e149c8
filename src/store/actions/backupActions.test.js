import {
  exportEraseAndImport,
  getStoredState,
  installFakeTimers,
  openPremiumStore,
  openStore,
  openStoreWith,
  pickBackupFile,
} from '../../../__tests__/support/launchStore';
import { createTask, NOW } from '../../../__tests__/support/records';
import { SCENARIOS } from '../../../dev/sampleData/scenarios';
import { parseBackup } from '../../domain/backup/parseBackup';
import { createBackupText } from '../../domain/backup/testSupport/createBackupValue';

installFakeTimers();

const DATA = { tasks: [createTask()] };

test.each(['sample', 'crowded', 'empty'])(
  'restores the %s scenario after an erase and a restart',
  async name => {
    const store = openPremiumStore(SCENARIOS[name](NOW));
    store.actions.updateSettings({ theme: 'dark', defaultFocusMin: 50 });
    const expectedState = getStoredState(store);

    await exportEraseAndImport(store);

    expect(getStoredState(openStore(store.services))).toEqual(expectedState);
  },
);

describe('without Premium', () => {
  test('shares no file', async () => {
    const { actions, services } = openStoreWith(DATA);

    expect(await actions.exportBackup()).toEqual({ error: 'backupLocked' });
    expect(services.backupFiles.getSharedFiles()).toEqual([]);
  });

  test('reads no file', async () => {
    const file = { text: createBackupText() };

    expect(await pickBackupFile(openStoreWith(DATA), file)).toEqual({
      error: 'backupLocked',
    });
  });

  test('imports nothing', () => {
    const store = openStoreWith(DATA);
    const expectedState = getStoredState(store);

    const result = store.actions.importBackup(parseBackup(createBackupText()));

    expect(result).toEqual({ error: 'backupLocked' });
    expect(getStoredState(store)).toEqual(expectedState);
  });
});

test('changes nothing until the picked backup is imported', async () => {
  const store = openPremiumStore(DATA);
  const expectedState = getStoredState(store);

  const { backup } = await pickBackupFile(store, { text: createBackupText() });

  expect(backup.tasks).toHaveLength(2);
  expect(getStoredState(store)).toEqual(expectedState);
});

test('returns no backup when the picker is dismissed', async () => {
  expect(await pickBackupFile(openPremiumStore(DATA), null)).toEqual({
    backup: null,
  });
});

test('returns the code and the path of an invalid field', async () => {
  const text = createBackupText(['tasks.1.priority', 9]);

  expect(await pickBackupFile(openPremiumStore(DATA), { text })).toEqual({
    error: 'invalidField',
    path: ['tasks', 1, 'priority'],
  });
});

test('names the encoding of a file that is not UTF-8', async () => {
  const { actions, services } = openPremiumStore(DATA);
  services.backupFiles.setFailure(new URIError('URI malformed'));

  expect((await actions.pickBackup()).error).toBe('notUtf8');
});

test('refuses a file by its reported size', async () => {
  const file = { text: createBackupText(), byteCount: 50000001 };

  expect((await pickBackupFile(openPremiumStore(DATA), file)).error).toBe(
    'tooLarge',
  );
});

test.each([
  ['exportBackup', 'exportFailed'],
  ['pickBackup', 'unreadable'],
])(
  '%s reports a failure of the file system as %s',
  async (actionName, expected) => {
    const { actions, services } = openPremiumStore(DATA);
    services.backupFiles.setFailure(new Error('ENOSPC'));

    expect((await actions[actionName]()).error).toBe(expected);
  },
);

test('imports the preferences without the premium fields', () => {
  const { actions, getState } = openPremiumStore(DATA);
  const text = createBackupText(['settings.premiumActive', false]);

  actions.importBackup(parseBackup(text));

  expect(getState().settings).toMatchObject({
    premiumActive: true,
    theme: 'dark',
  });
});

test('ends a running session on import', () => {
  const { actions, getState } = openPremiumStore(DATA);
  actions.startFocus({ plannedMinutes: 25 });
  const backup = parseBackup(createBackupText());

  actions.importBackup(backup);

  expect(getState().focusSessions).toEqual(backup.focusSessions);
});

test('keeps the old data when a write fails midway', () => {
  const store = openPremiumStore(DATA);
  const expectedState = getStoredState(store);
  store.services.storage.failWrites({ afterCount: 3 });

  const result = store.actions.importBackup(parseBackup(createBackupText()));

  expect(result).toEqual({ error: 'storage' });
  expect(getStoredState(store)).toEqual(expectedState);
  expect(getStoredState(openStore(store.services))).toEqual(expectedState);
});
