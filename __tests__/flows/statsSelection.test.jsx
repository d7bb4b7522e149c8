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
  getCard,
  LEFT_EDGE,
  mountRemainingCards,
  readFooter,
  readHeading,
  renderStats,
  RIGHT_EDGE,
  tapChart,
} from '../support/statistics';

const TUESDAY = '2027-01-05';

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
}

test('a tap selects a bar in its own card only', async () => {
  await openRange('7 days');

  await tapChart('completed-chart', LEFT_EDGE);

  expect(readHeading('completed')).toBe('Completed · Tue, Jan 5 2');
  expect(readFooter('completed')).toBe('Tue, Jan 5 2 of 2 · 100%');
  expect(readHeading('focus')).toBe('Focus 10m 1m a day');
});

test('a tap on the selected bar shows the whole period', async () => {
  await openRange('7 days');

  await tapChart('completed-chart', LEFT_EDGE);
  await tapChart('completed-chart', LEFT_EDGE);

  expect(readHeading('completed')).toBe('Completed 3 0.4 a day');
});

test('a drag selects the bucket where it ends', async () => {
  await openRange('7 days');

  await dragChart('trend-chart', RIGHT_EDGE, LEFT_EDGE);

  expect(readHeading('trend')).toBe('Trend · Tue, Jan 5 100% 2 of 2 planned');
});

test('a screen reader steps through the bars and stops at the last', async () => {
  await openRange('7 days');

  await tapChart('completed-chart', RIGHT_EDGE);
  adjustChart('completed-chart', 'increment');
  adjustChart('completed-chart', 'decrement');

  expect(screen.getByTestId('completed-chart')).toHaveAccessibilityValue({
    text: 'Yesterday, 0 of 1 · 0%',
  });
});

test('another page clears the selection', async () => {
  await openRange('7 days');
  adjustChart('focus-chart', 'increment');
  expect(readHeading('focus')).toBe('Focus · Tue, Jan 5 10m 1 session');

  await pressButton('Previous period');

  expect(readHeading('focus')).toBe('Focus 0m no sessions');
});

test('a selection does not return with its range', async () => {
  await openRange('7 days');
  await tapChart('completed-chart', LEFT_EDGE);

  await pressControl('radio', '30 days');
  await pressControl('radio', '7 days');

  expect(readHeading('completed')).toBe('Completed 3 0.4 a day');
});

test('a selected month has no day to open', async () => {
  await openRange('12 months');

  adjustChart('completed-chart', 'decrement');

  expect(readFooter('completed')).toBe('January 2027 3 of 8 · 38%');
  expect(screen.queryByRole('button', { name: /^Details/ })).toBeNull();
});

test('the pie names its slices to a screen reader', async () => {
  await openRange('7 days');

  expect(screen.getByTestId('categories-chart')).toHaveAccessibleName(
    'Category chart: Inbox 67%, Work 33%',
  );
});

test('a tap selects the pie slice under it', async () => {
  await openRange('7 days');

  // The top left corner is at 315 degrees, in the last third of the ring.
  await tapChart('categories-chart', LEFT_EDGE);

  expect(screen.getByTestId('categories-chart')).toHaveAccessibilityValue({
    text: 'Work, 1 done, 33%',
  });
});

test.each([
  [0, ['Sun', 'Mon']],
  [1, ['Mon', 'Tue']],
])(
  'with week start %i, the calendar starts with %j',
  async (weekStart, expected) => {
    await openRange('30 days', { ...DATA, settings: { weekStart } });

    const labels = getCard('calendar').getAllByText(/^(Sun|Mon|Tue)$/, {
      includeHiddenElements: true,
    });

    expect(labels.slice(0, 2).map(label => label.props.children)).toEqual(
      expected,
    );
  },
);

test('the second half of the year calendar ends on today', async () => {
  await openRange('12 months');

  adjustChart('calendar-chart-1', 'decrement');

  expect(readFooter('calendar')).toBe('Today 0 done');
});

test('the hour grid names the weekday and hour of a selected cell', async () => {
  await openRange('30 days');

  adjustChart('hours-chart', 'decrement');

  expect(readFooter('hours')).toBe('Sundays · 11 PM–12 AM 0 done');
});

test('the hour grid names no weekday on a tie', async () => {
  await openRange('30 days');

  expect(readHeading('hours')).toBe('Busiest hour 8–9 AM 2 done');
});

test('the hour grid names no weekday from one completion', async () => {
  await openRange('30 days', { tasks: [report] });

  expect(readHeading('hours')).toBe('Busiest hour 2–3 PM 1 done');
});

test('the hour grid names the one weekday that leads the busiest hour', async () => {
  const { completedAt } = report;
  await openRange('30 days', {
    tasks: Array.from({ length: 10 }, () => createDoneTask({ completedAt })),
  });

  expect(readHeading('hours')).toBe('Busiest hour 2–3 PM peaks on Tuesdays');
});
