import { screen } from '@testing-library/react-native';
import { createBackupText } from '../../src/domain/backup/testSupport/createBackupValue';
import { pressButton } from '../support/interactions';
import { createTask, TODAY } from '../support/records';
import { renderApp } from '../support/renderApp';

test('12. a corrupted backup gets an error and changes nothing', async () => {
  const { backupFiles, storage } = await renderApp({
    data: { tasks: [createTask({ title: 'Keep me', dueDate: TODAY })] },
    isPremium: true,
  });
  const expectedEntries = storage.getEntries();
  backupFiles.setNextPickedFile({ text: createBackupText().slice(0, 400) });

  await pressButton('Settings');
  await pressButton('Import backup');
  expect(screen.getByText("Couldn't import this file")).toBeOnTheScreen();
  expect(screen.getByText(/damaged, cut short/)).toBeOnTheScreen();
  await pressButton('OK');
  await pressButton('Back');

  expect(storage.getEntries()).toEqual(expectedEntries);
  expect(screen.getByText('Keep me')).toBeOnTheScreen();
});
