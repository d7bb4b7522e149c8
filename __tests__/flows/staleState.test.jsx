import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressControl,
  swipeRow,
  typeText,
} from '../support/interactions';
import {
  createCategory,
  createHabit,
  createTask,
  TODAY,
} from '../support/records';
import {
  readStored,
  renderApp,
  returnToForeground,
  suspendApp,
} from '../support/renderApp';

const HOUR_MS = 3600000;

async function completeSessionFromEditor() {
  await renderApp({
    data: { tasks: [createTask({ title: 'Report', dueDate: TODAY })] },
  });
  await pressButton('Report');
  await pressButton('Start focus');
  suspendApp(HOUR_MS);
  await returnToForeground();
}

test('an example does not replace a typed line', async () => {
  await renderApp();
  typeText('New task', 'buy milk');

  await pressButton(/^read 10 pages/);

  expect(screen.getByLabelText('New task')).toHaveDisplayValue('buy milk');
});

test('a waiting chip follows the deletion of its category', async () => {
  await renderApp({ data: { categories: [createCategory()] } });
  typeText('New task', 'report #work');
  await openTab('Lists');
  for (const name of ['Work', 'Edit category', 'Delete category', 'Delete']) {
    await pressButton(name);
  }

  await openTab('Today');

  expect(screen.getByText('work · new')).toBeOnTheScreen();
});

test('Erase also drops a typed line', async () => {
  await renderApp();
  typeText('New task', 'a secret');
  await pressButton('Settings');
  await pressButton('Erase all data');

  typeText('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase everything');

  expect(screen.getByLabelText('New task')).toHaveDisplayValue('');
});

test('a new default length replaces the one chosen on Focus', async () => {
  await renderApp();
  await openTab('Focus');
  await pressControl('radio', '45 minutes');
  await pressButton('Settings');
  await pressButton('Focus length');

  await pressControl('radio', '15 minutes');
  await pressButton('Back');

  expect(screen.getByText('15:00')).toBeOnTheScreen();
});

test('the task of a session from the editor stays linked for the next', async () => {
  await completeSessionFromEditor();

  await pressButton('Finish');

  expect(
    screen.getByRole('button', { name: 'Linked task: Report' }),
  ).toBeOnTheScreen();
});

test('the completion view has ended by the next day', async () => {
  await completeSessionFromEditor();

  suspendApp(24 * HOUR_MS);
  await returnToForeground();

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a swipe after an unnoticed midnight skips the new day', async () => {
  const habit = createHabit();
  const services = await renderApp({ data: { tasks: [habit] } });
  suspendApp(24 * HOUR_MS);

  await swipeRow(habit, 'right');

  expect(readStored(services, 'tasks')[0].skippedDates).toEqual(['2027-01-12']);
});

test('a habit added while the clock was ahead shows when it starts', async () => {
  const habit = createHabit({ createdAt: '2027-03-01T08:00:00-05:00' });
  await renderApp({ data: { tasks: [habit] } });
  await openTab('Lists');

  await pressButton(/^Habits/);

  expect(screen.getByText(/Starts Mon, Mar 1/)).toBeOnTheScreen();
});
