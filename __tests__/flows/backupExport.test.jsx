import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, waitForAnimations } from '../support/interactions';
import { openSettings } from '../support/navigation';
import { createTask } from '../support/records';
import { advanceTime } from '../support/renderApp';

const DATA = { tasks: [createTask({ title: 'Old task' })] };

function openSettingsWithData(options) {
  return openSettings({ data: DATA, isPremium: true, ...options });
}

const getExportRow = () =>
  screen.getByRole('button', { name: 'Export backup' });

test('shares a file with the data', async () => {
  const { backupFiles } = await openSettingsWithData();

  await pressButton('Export backup');

  expect(JSON.parse(backupFiles.getSharedFiles()[0].text)).toMatchObject(DATA);
});

test('confirms the export', async () => {
  await openSettingsWithData();

  await pressButton('Export backup');

  expect(screen.getByText('Backup exported')).toBeOnTheScreen();
});

test('shows the busy state before it builds the file', async () => {
  const { backupFiles } = await openSettingsWithData();

  fireEvent.press(getExportRow());
  await advanceTime(0);

  expect(getExportRow()).toBeBusy();
  expect(backupFiles.getSharedFiles()).toEqual([]);
});

test('disables Erase during an export', async () => {
  await openSettingsWithData();

  fireEvent.press(getExportRow());
  await advanceTime(0);

  expect(screen.getByRole('button', { name: 'Erase all data' })).toBeDisabled();
});

test('a second tap shares no second file', async () => {
  const { backupFiles } = await openSettingsWithData();

  fireEvent.press(getExportRow());
  fireEvent.press(getExportRow());
  await waitForAnimations();

  expect(backupFiles.getSharedFiles()).toHaveLength(1);
});

test('reports a failed export', async () => {
  const { backupFiles } = await openSettingsWithData();
  backupFiles.setFailure(new Error('ENOSPC'));

  await pressButton('Export backup');

  expect(screen.getByText("Couldn't export a backup")).toBeOnTheScreen();
});

test('warns when the file is too large to import', async () => {
  const tasks = [createTask({ notes: '語'.repeat(17000000) })];
  await openSettingsWithData({ data: { tasks } });

  await pressButton('Export backup');

  expect(screen.getByText(/imports at most 50 MB/)).toBeOnTheScreen();
});

describe('for a free user', () => {
  test('Settings says that an export needs Premium', async () => {
    await openSettingsWithData({ isPremium: false });

    expect(screen.getByText(/new phone needs Premium/)).toBeOnTheScreen();
  });

  test.each([/^Export backup/, /^Import backup/])(
    '%s opens the paywall',
    async name => {
      await openSettingsWithData({ isPremium: false });

      await pressButton(name);

      expect(screen.getByText(/^Keep a backup/)).toBeOnTheScreen();
    },
  );

  test('closing the paywall exports nothing', async () => {
    const { backupFiles } = await openSettingsWithData({ isPremium: false });
    await pressButton(/^Export backup/);

    await pressButton('Close');

    expect(backupFiles.getSharedFiles()).toEqual([]);
  });

  test('the export continues after a purchase', async () => {
    const { backupFiles } = await openSettingsWithData({ isPremium: false });
    await pressButton(/^Export backup/);

    await pressButton('Subscribe');
    await waitForAnimations();

    expect(backupFiles.getSharedFiles()).toHaveLength(1);
  });
});
