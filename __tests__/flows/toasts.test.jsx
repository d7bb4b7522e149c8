import { fireEvent, screen } from '@testing-library/react-native';
import { TOAST_DURATION_MS } from '../../src/constants/limits';
import {
  listRowTitles,
  pressButton,
  pressControl,
  submitEntry,
  swipeRow,
  typeText,
  waitForAnimations,
} from '../support/interactions';
import { createHabit, createTask, TODAY } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';
import { chooseRepeat } from '../support/editor';

const first = createTask({ title: 'First', dueDate: TODAY });
const second = createTask({ title: 'Second', dueDate: TODAY });
const renderTasks = () => renderApp({ data: { tasks: [first, second] } });

describe('Undo', () => {
  test('steps back through a quick run of actions, newest first', async () => {
    await renderTasks();
    await swipeRow(first, 'left');
    await swipeRow(second, 'left');

    await pressButton('Undo');
    expect(listRowTitles()).toEqual(['Second']);
    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['First', 'Second']);
  });

  test('outlasts a plain toast', async () => {
    await renderTasks();
    await swipeRow(first, 'left');
    await submitEntry('call mom tomorrow');

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['First', 'Second']);
  });

  test('does not hide an error', async () => {
    const services = await renderTasks();
    await swipeRow(first, 'left');
    services.storage.failWrites();

    await pressControl('checkbox', 'Second');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });

  test('stays for another try when its write fails', async () => {
    const services = await renderTasks();
    await swipeRow(first, 'left');
    services.storage.failWrites();

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('says so when it no longer applies', async () => {
    const lateTask = createTask({ title: 'Late', dueDate: '2027-01-08' });
    await renderApp({ data: { tasks: [lateTask] } });
    await swipeRow(lateTask, 'right');
    await pressButton(/^Late/);
    await chooseRepeat('Every day');
    await pressButton('Save');

    await pressButton('Undo');

    expect(screen.getByText('That can no longer be undone')).toBeOnTheScreen();
  });

  test('is withdrawn by an erase', async () => {
    await renderTasks();
    await swipeRow(first, 'left');
    await pressButton('Settings');
    await pressButton('Erase all data');
    typeText('Type ERASE to confirm', 'ERASE');

    await pressButton('Erase everything');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('expires for the whole run at once', async () => {
    await renderTasks();
    await swipeRow(first, 'left');
    await swipeRow(second, 'left');

    await advanceTime(TOAST_DURATION_MS);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test("a double tap on a habit's circle checks it once", async () => {
  await renderApp({ data: { tasks: [createHabit({ title: 'Stretch' })] } });
  const getCircle = () => screen.getByRole('checkbox', { name: 'Stretch' });

  fireEvent.press(getCircle());
  await advanceTime(120);
  fireEvent.press(getCircle());
  await waitForAnimations();

  expect(getCircle()).toBeChecked();
});
