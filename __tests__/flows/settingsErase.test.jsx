import { fireEvent, screen } from '@testing-library/react-native';
import {
  getButton,
  openTab,
  pressButton,
  typeText,
} from '../support/interactions';
import { createCategory, createHabit } from '../support/records';
import { readStored, renderApp } from '../support/renderApp';

const FIELD_LABEL = 'Type ERASE to confirm';
const DATA = {
  tasks: [createHabit({ dueTime: '18:00', reminderOn: true })],
  categories: [createCategory({ name: 'Garden' })],
};

function renderWithData() {
  return renderApp({
    data: DATA,
    isPremium: true,
    permission: 'granted',
  });
}

async function typeConfirmation(text) {
  await pressButton('Settings');
  await pressButton('Erase all data');
  typeText(FIELD_LABEL, text);
}

async function eraseAllData() {
  await typeConfirmation('erase ');
  await pressButton('Erase everything');
}

test('says that it resets the preferences', async () => {
  await renderWithData();

  await typeConfirmation('');

  expect(screen.getByText(/resets your preferences/)).toBeOnTheScreen();
});

test('another word disables the button', async () => {
  await renderWithData();

  await typeConfirmation('yes');

  expect(getButton('Erase everything')).toBeDisabled();
});

test('Return after another word erases nothing, and says why', async () => {
  const services = await renderWithData();
  await typeConfirmation('yes');

  fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');

  expect(screen.getByText("That doesn't match ERASE.")).toBeOnTheScreen();
  expect(readStored(services, 'tasks')).toEqual(DATA.tasks);
});

test('Cancel erases nothing after the word was typed', async () => {
  const services = await renderWithData();
  await typeConfirmation('ERASE');

  await pressButton('Cancel');

  expect(readStored(services, 'tasks')).toEqual(DATA.tasks);
});

test('ends the timer and the reminders', async () => {
  const services = await renderWithData();
  await openTab('Focus');
  await pressButton('Start');
  await openTab('Today');
  expect(services.notifier.getPending()).not.toEqual([]);

  await eraseAllData();

  expect(services.notifier.getPending()).toEqual([]);
  expect(readStored(services, 'focusSessions')).toEqual([]);
});

test('keeps Premium', async () => {
  const services = await renderWithData();

  await eraseAllData();

  expect(readStored(services, 'settings').premiumActive).toBe(true);
});

test('Lists leaves a category that was open during the erase', async () => {
  await renderWithData();
  await openTab('Lists');
  await pressButton(/^Garden/);
  await openTab('Today');

  await eraseAllData();
  await openTab('Lists');

  expect(screen.getByText('Categories')).toBeOnTheScreen();
  expect(screen.queryByText('Garden')).toBeNull();
});

test('says so when an exported file could not be deleted', async () => {
  const services = await renderWithData();
  services.backupFiles.setFailure(new Error('EACCES'));

  await eraseAllData();

  expect(screen.getByText('A copy may remain')).toBeOnTheScreen();
  expect(readStored(services, 'tasks')).toEqual([]);
});

test('reports a failed write instead of success', async () => {
  const services = await renderWithData();
  services.storage.failWrites();

  await eraseAllData();

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(readStored(services, 'tasks')).toEqual(DATA.tasks);
});
