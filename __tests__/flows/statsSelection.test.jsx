import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import {
  createCategory,
  createCheck,
  createDoneTask,
  createHabit,
  createSession,
} from '../support/records';
import {
  adjustChart,
  dragChart,
  measureChart,
  mountRemainingCards,
  readHeading,
  renderStats,
  tapChart,
} from '../support/statistics';

const TUESDAY = '2027-01-05';
const CHART_WIDTH = 310;
const TUESDAY_POINT = { x: 20, y: 50 };
const WEDNESDAY_X = 60;

const work = createCategory();
const habit = createHabit({ title: 'Stretch', dueDate: TUESDAY });
const report = createDoneTask({
  title: 'Send report',
  categoryId: work.id,
  dueDate: TUESDAY,
  completedAt: `${TUESDAY}T14:30:00-05:00`,
});
const DATA = {
  categories: [work],
  tasks: [habit, report],
  habitChecks: [createCheck(habit, TUESDAY), createCheck(habit, '2027-01-06')],
  focusSessions: [
    createSession({
      taskId: report.id,
      endedAt: `${TUESDAY}T14:00:00-05:00`,
      activeSeconds: 600,
      state: 'stopped',
    }),
  ],
};

async function openRange(name, data = DATA) {
  await renderStats(data, { isPremium: true });
  await pressControl('radio', name);
  await mountRemainingCards();
  measureChart('completed-chart', CHART_WIDTH);
}

test('a tap selects a bar in its own card only', async () => {
  await openRange('7 days');

  await tapChart('completed-chart', TUESDAY_POINT);

  expect(readHeading('completed')).toBe('Completed · Tue, Jan 5 2 of 2 100%');
  expect(readHeading('focus')).toBe('Focus 10m 1m a day');
});

test('a tap on the selected bar shows the whole period', async () => {
  await openRange('7 days');

  await tapChart('completed-chart', TUESDAY_POINT);
  await tapChart('completed-chart', TUESDAY_POINT);

  expect(readHeading('completed')).toBe('Completed 3 0.4 a day');
});

test('a drag selects the bucket where it ends', async () => {
  await openRange('7 days');
  measureChart('trend-chart', CHART_WIDTH);

  await dragChart('trend-chart', 250, WEDNESDAY_X);

  expect(readHeading('trend')).toBe('Trend · Wed, Jan 6 100% no earlier rate');
});

test('a screen reader steps through the bars and stops at the last', async () => {
  await openRange('7 days');

  adjustChart('completed-chart', 'increment');
  adjustChart('completed-chart', 'decrement');

  expect(screen.getByTestId('completed-chart')).toHaveAccessibilityValue({
    text: 'Yesterday, 0 of 1, 0%',
  });
});

test('another page clears the selection', async () => {
  await openRange('7 days');
  adjustChart('focus-chart', 'increment');
  expect(readHeading('focus')).toBe('Focus · Tue, Jan 5 10m 1 session');

  await pressButton('Previous period');

  expect(readHeading('focus')).toBe('Focus 0m no sessions');
});

test('a selected day lists the records behind its figures', async () => {
  await openRange('7 days');
  await tapChart('completed-chart', TUESDAY_POINT);

  await pressButton('Details for Tuesday, January 5');

  const [check, task, session] = screen.getAllByTestId('day-record');
  expect(check).toHaveTextContent(/Stretch.*Inbox · Habit.*8:00 AM/);
  expect(task).toHaveTextContent(/Send report.*Work.*2:30 PM/);
  expect(session).toHaveTextContent(/Send report.*Stopped 2:00 PM.*10m/);
});

test('a day with hundreds of records mounts only the first rows', async () => {
  const tasks = Array.from({ length: 300 }, () => createDoneTask());
  await openRange('7 days', { tasks });

  await pressButton('Details for Monday, January 11');

  expect(screen.getByLabelText('Done, 300')).toBeOnTheScreen();
  expect(screen.getAllByTestId('day-record').length).toBeLessThan(30);
});

test('a selected month has no day to open', async () => {
  await openRange('12 months');

  adjustChart('completed-chart', 'decrement');

  expect(readHeading('completed')).toBe('Completed · January 2027 3 of 8 38%');
  expect(screen.queryByRole('button', { name: /^Details/ })).toBeNull();
});

test('the pie names its largest slice to a screen reader', async () => {
  await openRange('7 days');

  expect(screen.getByTestId('categories-chart')).toHaveAccessibleName(
    'Category chart: most in Inbox, 67%',
  );
});

test('a tap selects the pie slice under it', async () => {
  await openRange('7 days');

  await tapChart('categories-chart', { x: 20, y: 30 });

  expect(screen.getByTestId('categories-chart')).toHaveAccessibilityValue({
    text: 'Work, 1 done, 33%',
  });
});

test.each([
  [0, 'Sun, Jan 3 0 done'],
  [1, 'Mon, Jan 4 0 done'],
])(
  'with week start %i, a calendar row starts on that day',
  async (weekStart, expected) => {
    await openRange('30 days', { ...DATA, settings: { weekStart } });
    const fourthOrFifthRowY = 18 + 36 * (weekStart + 3.5);

    await tapChart('calendar-chart-0', { x: 5, y: fourthOrFifthRowY });

    expect(readHeading('calendar')).toBe(expected);
  },
);

test('the second half of the year calendar ends on today', async () => {
  await openRange('12 months');

  adjustChart('calendar-chart-1', 'decrement');

  expect(readHeading('calendar')).toBe('Today 0 done');
});

test('the hour grid names the weekday and hour of a selected cell', async () => {
  await openRange('30 days');
  expect(readHeading('hours')).toBe('Busiest hour 8–9 AM peaks on Tuesdays');

  adjustChart('hours-chart', 'decrement');

  expect(readHeading('hours')).toBe('By hour · Sundays 11 PM–12 AM 0 done');
});
