import { screen } from '@testing-library/react-native';
import { createBackupText } from '../../src/domain/backup/testSupport/createBackupValue';
import { openTab, pressButton } from '../support/interactions';
import { createCategory, createTask } from '../support/records';
import {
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
    permission: 'granted',
  });
}

async function pickFile({ backupFiles }, file = { text: createBackupText() }) {
  backupFiles.setNextPickedFile(file);
  await pressButton('Settings');
  await pressButton('Import backup');
}

describe('the preview', () => {
  test("shows the backup's date", async () => {
    await pickFile(await renderWithData());

    expect(screen.getByText(/from Jan 11 at 10:15 AM/)).toBeOnTheScreen();
  });

  test('compares the counts', async () => {
    await pickFile(await renderWithData());

    expect(
      screen.getByLabelText('Categories: 1 now, 2 in the backup'),
    ).toBeOnTheScreen();
  });

  test('names only the preferences when nothing else is dropped', async () => {
    await pickFile(await renderWithData());

    expect(screen.getByText('Replaces your preferences')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Discards|Drops|Ends) /)).toBeNull();
  });

  test('names a running timer', async () => {
    const services = await renderWithData();
    await openTab('Focus');
    await pressButton('Start');
    await openTab('Today');

    await pickFile(services);

    expect(screen.getByText('Discards your focus timer')).toBeOnTheScreen();
  });

  test('names the checks that have lost their habit', async () => {
    const text = createBackupText(['habitChecks.0.taskId', 'deleted']);

    await pickFile(await renderWithData(), { text });

    expect(
      screen.getByText('Drops 1 check-in with no habit'),
    ).toBeOnTheScreen();
  });
});

test('Cancel in the preview changes nothing', async () => {
  const services = await renderWithData();
  await pickFile(services);

  await pressButton('Cancel');

  expect(readStored(services, 'tasks')).toEqual(DATA.tasks);
});

describe('a confirmed import', () => {
  async function importFile() {
    const services = await renderWithData();
    await pickFile(services);
    await pressButton('Replace my data');
    return services;
  }

  test('says that it is done', async () => {
    await importFile();

    expect(screen.getByText('Backup imported')).toBeOnTheScreen();
  });

  test('replaces the records', async () => {
    expect(readStored(await importFile(), 'tasks')).toMatchObject([
      { id: 'task' },
      { id: 'habit' },
    ]);
  });

  test('replaces the preferences', async () => {
    await importFile();

    expect(screen.getByText('45 min')).toBeOnTheScreen();
  });

  test('replaces the reminders', async () => {
    const { notifier } = await importFile();

    const titles = notifier.getPending().map(({ title }) => title);
    expect(titles).toContain('Habit');
    expect(titles).not.toContain('Old task');
  });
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
  [/newer version of Sorrel/, { text: createBackupText(['version', 99]) }],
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

test('closing the paywall opens no picker', async () => {
  const { backupFiles } = await renderWithData({ isPremium: false });
  backupFiles.setNextPickedFile({ text: createBackupText() });
  await pressButton('Settings');
  await pressButton(/^Import backup/);

  await pressButton('Close');

  expect(screen.getByText('Preferences')).toBeOnTheScreen();
  expect(screen.queryByText('Replace your data?')).toBeNull();
});
