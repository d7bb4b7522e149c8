import { screen } from '@testing-library/react-native';
import { createList } from '../../src/domain/statistics/testSupport/fixtures';
import { pressButton, pressElement } from '../support/interactions';
import {
  createCategory,
  createCheck,
  createDoneTask,
  createHabit,
  createSession,
  createTask,
  TODAY,
} from '../support/records';
import {
  getCard,
  mountRemainingCards,
  readHeading,
  renderStats,
} from '../support/statistics';

const study = createCategory({ name: 'Study' });
const essay = createTask({ title: 'Essay', categoryId: study.id });
const DATA = {
  categories: [study],
  tasks: [essay, createDoneTask({ completedAt: `${TODAY}T07:00:00-05:00` })],
  focusSessions: [createSession({ taskId: essay.id })],
};

function chooseMeasure(cardName, name) {
  return pressElement(getCard(cardName).getByRole('radio', { name }));
}

test('Busiest hour switches from completions to focus time', async () => {
  await renderStats(DATA);
  expect(readHeading('hours')).toBe('Busiest hour 7–8 AM 1 done');

  await chooseMeasure('hours', 'Focus');

  expect(readHeading('hours')).toBe('Busiest hour 9–10 AM 25m');
});

test('By category switches to focus time', async () => {
  await renderStats(DATA);

  await chooseMeasure('categories', 'Focus');

  expect(screen.getByTestId('categories-chart')).toHaveAccessibleName(
    'Category chart: Study 100%',
  );
});

test('By category keeps focus without a task apart from Inbox', async () => {
  const inboxTask = createTask();
  await renderStats({
    tasks: [inboxTask],
    focusSessions: [createSession(), createSession({ taskId: inboxTask.id })],
  });

  expect(screen.getByTestId('categories-chart')).toHaveAccessibleName(
    'Category chart: Inbox 50%, No task 50%',
  );
});

test.each(['categories', 'calendar', 'hours'])(
  'with focus alone, the %s card opens on Focus',
  async cardName => {
    await renderStats(
      { focusSessions: [createSession()] },
      { isPremium: true },
    );
    await pressElement(screen.getByRole('radio', { name: '30 days' }));
    await mountRemainingCards();

    expect(
      getCard(cardName).getByRole('radio', { name: 'Focus' }),
    ).toBeChecked();
  },
);

test('a measure without data says so', async () => {
  await renderStats({ tasks: [createDoneTask()] });

  await chooseMeasure('categories', 'Focus');

  expect(screen.getByText('No focus time in this period.')).toBeOnTheScreen();
});

test('another period opens on the measure that has data', async () => {
  const earlierTask = createDoneTask({
    completedAt: '2027-01-02T07:00:00-05:00',
  });
  await renderStats({ ...DATA, tasks: [...DATA.tasks, earlierTask] });
  await chooseMeasure('hours', 'Focus');

  await pressButton('Previous period');

  expect(readHeading('hours')).toBe('Busiest hour 7–8 AM 1 done');
});

test('Busiest hour explains checks that have no hour', async () => {
  const habit = createHabit();
  const checkedAt = `${TODAY}T09:00:00-05:00`;
  await renderStats({
    tasks: [habit],
    habitChecks: [createCheck(habit, '2027-01-09', { checkedAt })],
  });

  expect(getCard('hours').getByText(/have no hour/)).toBeOnTheScreen();
});

test('the Focus card lists the tasks with the most time', async () => {
  await renderStats(DATA);

  expect(screen.getByTestId('task-focus')).toHaveTextContent(/Essay.*25m/);
});

test('equal categories get equal percentages', async () => {
  const home = createCategory({ name: 'Home', sortOrder: 1 });
  await renderStats({
    categories: [study, home],
    tasks: [
      ...createList(8, () => createDoneTask({ categoryId: study.id })),
      ...createList(8, () => createDoneTask({ categoryId: home.id })),
      ...createList(2, () => createDoneTask()),
    ],
  });

  expect(getCard('categories').getAllByText('44%')).toHaveLength(2);
});

test('three sessions of 1:50 read 2m each and 6m in total', async () => {
  const tasks = ['A', 'B', 'C'].map(title => createTask({ title }));
  const focusSessions = tasks.map(task =>
    createSession({ taskId: task.id, activeSeconds: 110, state: 'stopped' }),
  );
  await renderStats({ tasks, focusSessions });

  expect(readHeading('focus')).toMatch(/^Focus 6m/);
  expect(screen.getAllByTestId('task-focus')[0]).toHaveTextContent(/2m$/);
});

test('five minutes in a week do not read as 0m a day', async () => {
  const focusSessions = [createSession({ activeSeconds: 300 })];
  await renderStats({ tasks: [createTask()], focusSessions });

  expect(readHeading('focus')).toBe('Focus 5m 1m a day');
});

test('three sessions stopped early yield a true insight', async () => {
  const fields = { state: 'stopped', activeSeconds: 300 };
  await renderStats({
    focusSessions: createList(3, () => createSession(fields)),
  });

  expect(screen.getByTestId('insights-card')).toHaveTextContent(
    /You focus most between 9 and 10 AM\.$/,
  );
});

test("an insight shows a habit's title as typed", async () => {
  const title = '<b>{{days}}</b> $t(stats.title)';
  await renderStats({
    tasks: [createHabit({ title }), ...createList(10, () => createDoneTask())],
  });

  expect(
    getCard('insights').getByText(`${title} was missed most: 6 days.`),
  ).toBeOnTheScreen();
});
