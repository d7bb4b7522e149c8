import { fireEvent, screen } from '@testing-library/react-native';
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
import {
  getCard,
  listCardNames,
  readFooter,
  readHeading,
  renderStats,
} from '../support/statistics';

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

  expect(readHeading('completed')).toBe('Completed 0 in this period');
});

test('the pager has no period after today', async () => {
  await renderStats({ tasks: createTasksDoneOn('2027-01-02', 2) });
  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
});

test('the pager ends at the period of the first record', async () => {
  await renderStats({ tasks: createTasksDoneOn('2027-01-02', 2) });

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

test('focus alone shows no card that needs a plan, a habit or an insight', async () => {
  await renderStats({ focusSessions: [createSession()] });

  expect(listCardNames()).toEqual([
    'summary',
    'completed',
    'focus',
    'categories',
    'hours',
  ]);
});

test('insights are the third card', async () => {
  await renderStats({
    tasks: [...createTasksDoneOn(TODAY, 10), createHabit()],
  });

  expect(listCardNames()).toEqual([
    'summary',
    'completed',
    'insights',
    'focus',
    'categories',
    'hours',
    'habits',
    'trend',
  ]);
});

test('the pager names the range once the range control has scrolled away', async () => {
  await renderStats({ tasks: [createDoneTask()] });
  const layout = { width: 350, height: 120 };
  fireEvent(screen.getByTestId('stats-header'), 'layout', {
    nativeEvent: { layout },
  });

  fireEvent.scroll(screen.getByTestId('stats-cards'), {
    nativeEvent: {
      contentOffset: { y: 500 },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 800 },
    },
  });

  expect(screen.getByText('7 days · Jan 5 – 11')).toBeOnTheScreen();
});

describe('with two planned tasks open and two undated ones done', () => {
  const tasks = [1, 2].flatMap(() => [
    createTask({ dueDate: TODAY }),
    createDoneTask(),
  ]);

  test('the summary separates planned from extra', async () => {
    await renderStats({ tasks });

    expect(getCard('summary').getByText('0 of 2 planned')).toBeOnTheScreen();
    expect(getCard('summary').getByText('2 extra')).toBeOnTheScreen();
  });

  test('today reads the same way', async () => {
    await renderStats({ tasks });

    expect(readFooter('completed')).toBe(
      'Today 0 of 2 planned · 2 extra · 100%',
    );
  });
});

test('the summary names planned tasks that were finished before the period', async () => {
  const completedAt = '2027-01-02T09:00:00-05:00';
  await renderStats({
    tasks: [createDoneTask({ dueDate: TODAY, completedAt })],
  });

  expect(getCard('summary').getByText('1 finished earlier')).toBeOnTheScreen();
});

test('the trend makes no comparison with a barely started period', async () => {
  const createdAt = '2027-01-04T08:00:00-05:00';
  await renderStats({
    tasks: [
      createTask({ dueDate: '2027-01-04', createdAt }),
      createDoneTask({ dueDate: TODAY, createdAt }),
    ],
  });

  expect(readHeading('trend')).toBe('Completion trend 100% 1 of 1 planned');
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

test('a long list of habits is collapsed until asked for', async () => {
  const tasks = Array.from({ length: 8 }, () => createHabit());
  await renderStats({ tasks, habitChecks: [createCheck(tasks[0], TODAY)] });
  expect(getCard('habits').getAllByText('Habit')).toHaveLength(5);

  await pressButton('Show 3 more');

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
  expect(readFooter('completed')).toBe('Today Nothing planned');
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
