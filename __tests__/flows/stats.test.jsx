import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../support/interactions';
import {
  createCheck,
  createDoneTask,
  createHabit,
  createSession,
  createTask,
  TODAY,
} from '../support/records';
import { returnToForeground, suspendApp } from '../support/renderApp';
import { getCard, readHeading, renderStats } from '../support/statistics';

function createTasksDoneOn(date, count) {
  return Array.from({ length: count }, () =>
    createDoneTask({ dueDate: date, completedAt: `${date}T09:00:00-05:00` }),
  );
}

test('without a completion or a session, Stats offers to start focus', async () => {
  await renderStats({ tasks: [createTask({ dueDate: TODAY })] });
  expect(
    screen.getByText('Complete a task or a focus session to see stats.'),
  ).toBeOnTheScreen();

  await pressButton('Start focus');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('an idle week shows zeros', async () => {
  await renderStats({ tasks: createTasksDoneOn('2027-01-02', 2) });

  expect(readHeading('completed')).toBe(
    'Completed · Today 0 done nothing planned',
  );
});

test('the pager runs from today back to the first record', async () => {
  await renderStats({ tasks: createTasksDoneOn('2027-01-02', 2) });
  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();

  await pressButton('Previous period');

  expect(screen.getByText('Dec 29, 2026 – Jan 4')).toBeOnTheScreen();
  expect(readHeading('completed')).toBe('Completed 2 0.5 a day');
  expect(
    screen.getByRole('button', { name: 'Previous period' }),
  ).toBeDisabled();
});

test('focus alone shows its time and no rate', async () => {
  await renderStats({ focusSessions: [createSession()] });

  expect(
    screen.getByLabelText('Completion rate, nothing planned'),
  ).toBeOnTheScreen();
  expect(readHeading('focus')).toBe('Focus 25m 25m a day');
});

test('focus alone shows no card that needs completions', async () => {
  await renderStats({ focusSessions: [createSession()] });

  expect(
    screen.getAllByTestId(/-card$/).map(card => card.props.testID),
  ).toEqual(['summary-card', 'completed-card', 'focus-card', 'insights-card']);
});

test('more completions than planned are not shown as a fraction', async () => {
  await renderStats({
    tasks: [createDoneTask(), createDoneTask({ dueDate: TODAY })],
  });

  expect(readHeading('completed')).toBe('Completed · Today 2 done 1 planned');
});

test('the summary compares the rate with the previous period', async () => {
  const tasks = [
    ...createTasksDoneOn('2027-01-02', 1),
    createTask({ dueDate: '2027-01-02' }),
    ...createTasksDoneOn(TODAY, 1),
  ];
  await renderStats({ tasks });

  expect(
    screen.getByLabelText('Up 50 pts on the previous period'),
  ).toBeOnTheScreen();
  expect(readHeading('trend')).toBe('Completion trend 100% was 50%');
});

test('ten completions yield insights in place of the stated minimum', async () => {
  await renderStats({ tasks: createTasksDoneOn(TODAY, 10) });

  const card = getCard('insights');
  expect(
    card.getByText('You get 100% of things done before noon.'),
  ).toBeOnTheScreen();
  expect(
    card.getByText('10 of 10 dated tasks were done on time.'),
  ).toBeOnTheScreen();
  expect(card.queryByText(/at least 10 completions/)).toBeNull();
});

test('a long list of habits is collapsed until asked for', async () => {
  const tasks = Array.from({ length: 8 }, () => createHabit());
  await renderStats({ tasks, habitChecks: [createCheck(tasks[0], TODAY)] });
  expect(getCard('habits').getAllByText('Habit')).toHaveLength(5);

  await pressButton('Show all 8');

  expect(getCard('habits').getAllByText('Habit')).toHaveLength(8);
});

test("dates and hours follow the device's order and clock", async () => {
  await renderStats(
    { tasks: [createDoneTask()] },
    {
      prepareServices: ({ deviceLocale }) =>
        deviceLocale.setPreferences({
          dateOrder: 'DMY',
          uses24HourClock: true,
        }),
    },
  );

  expect(screen.getByText('5 – 11 Jan')).toBeOnTheScreen();
  expect(readHeading('hours')).toBe('Busiest hour 09:00–10:00 1 done');
});

test('the period advances on the next day', async () => {
  await renderStats({ tasks: [createDoneTask()] });

  suspendApp(24 * 3600000);
  await returnToForeground();

  expect(screen.getByText('Jan 6 – 12')).toBeOnTheScreen();
  expect(readHeading('completed')).toBe(
    'Completed · Today 0 done nothing planned',
  );
});

test('a hidden Stats tab is not recomputed', async () => {
  await renderStats({
    tasks: [createDoneTask(), createTask({ title: 'Call', dueDate: TODAY })],
  });

  await openTab('Today');
  await pressControl('checkbox', /Call/);
  expect(
    screen.getByLabelText('Tasks done, 1', { includeHiddenElements: true }),
  ).toBeOnTheScreen();

  await openTab('Stats');
  expect(screen.getByLabelText('Tasks done, 2')).toBeOnTheScreen();
});
