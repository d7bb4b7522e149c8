import { inspect } from 'node:util';
import { createBackupText } from '../../src/domain/backup/testSupport/createBackupValue';
import {
  createServicesWith,
  installFakeTimers,
  openPremiumStore,
  openStore,
  openStoreWith,
  pickBackupFile,
} from '../support/launchStore';
import { createEntry, createTask } from '../support/records';

installFakeTimers();

const USER_TEXT = 'Divorce';

beforeEach(() => jest.spyOn(console, 'warn'));
afterEach(() => console.warn.mockRestore());

const readLog = () => inspect(console.warn.mock.calls, { depth: null });

function launchWithText(key, text) {
  const services = createServicesWith();
  services.storage.set(key, text);
  openStore(services);
}

function pickText(text) {
  return pickBackupFile(openPremiumStore(), { text });
}

test('a failed write is logged with its cause', () => {
  const { actions, services } = openStoreWith();
  services.storage.failWrites();

  actions.addTask(createEntry());

  expect(readLog()).toContain('Simulated write failure for key "tasks"');
});

test.each([
  ['stored text that is not JSON', () => launchWithText('tasks', USER_TEXT)],
  ['a journal that is not JSON', () => launchWithText('rollback', USER_TEXT)],
  [
    'a record that is set aside',
    () => openStoreWith({ tasks: [createTask({ title: USER_TEXT, id: 1 })] }),
  ],
  [
    'an invalid value on save',
    () => openStoreWith().actions.addTask(createEntry({ dueTime: USER_TEXT })),
  ],
  ['a file that is not JSON', () => pickText(USER_TEXT)],
  ...['tasks', 'tasks.0', 'tasks.0.status', 'tasks.0.dueTime', 'version'].map(
    path => [
      `an invalid ${path} in a backup`,
      () => pickText(createBackupText([path, USER_TEXT])),
    ],
  ),
  [
    'a duplicate name in a backup',
    () =>
      pickText(
        createBackupText(
          ['categories.0.name', USER_TEXT],
          ['categories.1.name', USER_TEXT],
        ),
      ),
  ],
])("%s is logged without the user's text", async (_, causeError) => {
  await causeError();

  expect(console.warn).toHaveBeenCalled();
  expect(readLog()).not.toContain(USER_TEXT);
});
