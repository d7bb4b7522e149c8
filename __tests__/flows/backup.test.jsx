import { fireEvent, screen } from '@testing-library/react-native';
import { createBackupText } from '../../src/domain/backup/testSupport/createBackupValue';
import {
  openTab,
  pressButton,
  waitForAnimations,
} from '../support/interactions';
import { createCategory, createTask } from '../support/records';
import {
  advanceTime,
  readStored,
  renderApp,
  returnToForeground,
} from '../support/renderApp';

const DATA = {
  tasks: [
    createTask({
      title: 'Old task',
      dueDate: '2027-01-12',
      dueTime: '09:00',
      reminderOn: true,
    }),
  ],
  categories: [createCategory({ name: 'Garden' })],
};

function renderWithData({ isPremium = true } = {}) {
  return renderApp({
    data: DATA,
    isPremium,
    prepareServices: ({ notifier }) => notifier.setPermission('granted'),
  });
}

async function pickFile({ backupFiles }, file = { text: createBackupText() }) {
  backupFiles.setNextPickedFile(file);
  await pressButton('Settings');
  await pressButton('Import backup');
}

test('shows the busy state before it builds and shares the file', async () => {
  const { backupFiles } = await renderWithData();
  await pressButton('Settings');

  fireEvent.press(screen.getByRole('button', { name: 'Export backup' }));
  expect(screen.getByRole('button', { name: 'Export backup' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Erase all data' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Export backup' }));
  expect(backupFiles.getSharedFiles()).toEqual([]);
  await waitForAnimations();

  const sharedFiles = backupFiles.getSharedFiles();
  expect(sharedFiles).toHaveLength(1);
  expect(JSON.parse(sharedFiles[0].text)).toMatchObject(DATA);
  expect(screen.getByText('Backup exported')).toBeOnTheScreen();
});

test('reports a failed export', async () => {
  const { backupFiles } = await renderWithData();
  backupFiles.setFailure(new Error('ENOSPC'));
  await pressButton('Settings');

  await pressButton('Export backup');

  expect(screen.getByText("Couldn't export a backup")).toBeOnTheScreen();
});

test('previews the date and the counts', async () => {
  const services = await renderWithData();

  await pickFile(services);

  expect(screen.getByText(/from Jan 11 at 10:15 AM/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Categories: 1 now, 2 in the backup'),
  ).toBeOnTheScreen();
});

test('Cancel in the preview changes nothing', async () => {
  const services = await renderWithData();
  await pickFile(services);

  await pressButton('Cancel');

  expect(readStored(services, 'tasks')).toEqual(DATA.tasks);
});

test('an import replaces the records, the preferences and the reminders', async () => {
  const services = await renderWithData();

  await pickFile(services);
  await pressButton('Replace my data');

  expect(screen.getByText('Backup imported')).toBeOnTheScreen();
  expect(screen.getByText('45 min')).toBeOnTheScreen();
  expect(readStored(services, 'tasks')).toMatchObject([
    { id: 'task' },
    { id: 'habit' },
  ]);
  const titles = services.notifier.getPending().map(({ title }) => title);
  expect(new Set(titles)).toEqual(new Set(['Habit']));
});

test('Lists shows the imported categories', async () => {
  const services = await renderWithData();
  await openTab('Lists');

  await pickFile(services);
  await pressButton('Replace my data');
  await pressButton('Back');

  expect(screen.getByText('Café')).toBeOnTheScreen();
  expect(screen.queryByText('Garden')).toBeNull();
});

test('a dismissed picker shows no dialog', async () => {
  await pickFile(await renderWithData(), null);

  expect(screen.queryByText('Replace your data?')).toBeNull();
  expect(screen.queryByText("Couldn't import this file")).toBeNull();
  expect(screen.getByRole('button', { name: 'Import backup' })).not.toBeBusy();
});

test.each([
  [/^It is empty/, { text: '' }],
  [/isn't a Sorrel backup/, { text: '{"todos":[]}' }],
  [/newer version of Sorrel/, { text: createBackupText(['version', 2]) }],
  [/larger than 50 MB/, { text: '', byteCount: 60000000 }],
  [
    /^The due date of task 1 isn't valid/,
    { text: createBackupText(['tasks.0.dueDate', '2027-02-30']) },
  ],
])('names the cause %s', async (expectedMessage, file) => {
  await pickFile(await renderWithData(), file);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a lapse during the preview refuses the import', async () => {
  const services = await renderWithData();
  await pickFile(services);
  services.billing.setMode('expired');
  await returnToForeground();

  await pressButton('Replace my data');

  expect(screen.getByText(/^Backups need Premium/)).toBeOnTheScreen();
  expect(readStored(services, 'tasks')).toEqual(DATA.tasks);
});

test.each([/^Export backup/, /^Import backup/])(
  '%s opens the paywall for a free user, and nothing else',
  async name => {
    const { backupFiles } = await renderWithData({ isPremium: false });
    backupFiles.setNextPickedFile({ text: createBackupText() });
    await pressButton('Settings');

    await pressButton(name);
    expect(screen.getByText(/^Keep a backup/)).toBeOnTheScreen();
    await pressButton('Close');
    await advanceTime(1000);

    expect(backupFiles.getSharedFiles()).toEqual([]);
    expect(screen.getByText('Preferences')).toBeOnTheScreen();
  },
);

test('the export continues after a purchase', async () => {
  const { backupFiles } = await renderWithData({ isPremium: false });
  await pressButton('Settings');
  await pressButton(/^Export backup/);

  await pressButton('Subscribe');
  await advanceTime(1000);

  expect(backupFiles.getSharedFiles()).toHaveLength(1);
});
