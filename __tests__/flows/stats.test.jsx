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
import {
  renderApp,
  returnToForeground,
  suspendApp,
} from '../support/renderApp';
import { getCard, openStats, readHeading } from '../support/statistics';

function createTasksDoneOn(date, count) {
  return Array.from({ length: count }, () =>
    createDoneTask({ dueDate: date, completedAt: `${date}T09:00:00-05:00` }),
  );
}

async function openStatsWith(data, options) {
  const services = await renderApp({ data, ...options });
  await openStats();
  return services;
}

test('without a completion or a session, Stats offers to start focus', async () => {
  await openStatsWith({ tasks: [createTask({ dueDate: TODAY })] });
  expect(
    screen.getByText('Complete a task or a focus session to see stats.'),
  ).toBeOnTheScreen();

  await pressButton('Start focus');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('an idle week shows zeros, and the pager stops at the first record', async () => {
  await openStatsWith({ tasks: createTasksDoneOn('2027-01-02', 2) });
  expect(readHeading('completed')).toBe(
    'Completed · Today 0 done nothing planned',
  );
  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();

  await pressButton('Previous period');

  expect(screen.getByText('Dec 29, 2026 – Jan 4')).toBeOnTheScreen();
  expect(readHeading('completed')).toBe('Completed 2 0.5 a day');
  expect(
    screen.getByRole('button', { name: 'Previous period' }),
  ).toBeDisabled();
});

test('focus alone has no rate, and no card that needs completions', async () => {
  await openStatsWith({ focusSessions: [createSession()] });

  expect(
    screen.getByLabelText('Completion rate, nothing planned'),
  ).toBeOnTheScreen();
  expect(readHeading('focus')).toBe('Focus 25m 25m a day');
  expect(
    screen.getAllByTestId(/-card$/).map(card => card.props.testID),
  ).toEqual(['summary-card', 'completed-card', 'focus-card', 'insights-card']);
});

test('more completions than planned are not shown as a fraction', async () => {
  await openStatsWith({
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
  await openStatsWith({ tasks });

  expect(
    screen.getByLabelText('Up 50 pts on the previous period'),
  ).toBeOnTheScreen();
  expect(readHeading('trend')).toBe('Completion trend 100% was 50%');
});

test('ten completions yield insights in place of the stated minimum', async () => {
  await openStatsWith({ tasks: createTasksDoneOn(TODAY, 10) });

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
  await openStatsWith({ tasks, habitChecks: [createCheck(tasks[0], TODAY)] });
  expect(getCard('habits').getAllByText('Habit')).toHaveLength(5);

  await pressButton('Show all 8');

  expect(getCard('habits').getAllByText('Habit')).toHaveLength(8);
});

test("dates and hours follow the device's order and clock", async () => {
  await openStatsWith(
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

test('the period moves on at midnight', async () => {
  await openStatsWith({ tasks: [createDoneTask()] });

  suspendApp(24 * 3600000);
  await returnToForeground();

  expect(screen.getByText('Jan 6 – 12')).toBeOnTheScreen();
  expect(readHeading('completed')).toBe(
    'Completed · Today 0 done nothing planned',
  );
});

test('a hidden Stats tab is not recomputed', async () => {
  await openStatsWith({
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

test('a lapse returns a long range to 7 days', async () => {
  const { billing } = await openStatsWith(
    { tasks: [createDoneTask()] },
    { isPremium: true },
  );
  await pressControl('radio', '12 months');
  expect(screen.getByText('Feb 2026 – Jan 2027')).toBeOnTheScreen();

  billing.setMode('expired');
  await returnToForeground();

  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  expect(screen.getByText('Jan 5 – 11')).toBeOnTheScreen();
});

test('a locked range stays closed when the paywall is dismissed', async () => {
  await openStatsWith({ tasks: [createDoneTask()] });

  await pressControl('radio', '30 days, needs Premium');
  await pressButton('Close');

  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
});

test('a locked range opens after a purchase', async () => {
  await openStatsWith({ tasks: [createDoneTask()] });

  await pressControl('radio', '30 days, needs Premium');
  await pressButton(/^Subscribe/);

  expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
});
