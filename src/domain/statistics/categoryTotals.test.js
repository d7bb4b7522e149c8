import {
  createCategory,
  createCheck,
  createDoneTask,
  createHabit,
  createSession,
  TODAY,
} from '../../../__tests__/support/records';
import { computeFixtureStatistics, pluckField } from './testSupport/fixtures';

const work = createCategory({ sortOrder: 1 });
const home = createCategory({ name: 'Home', sortOrder: 0 });

test('gives a check and a session the category of their task', () => {
  const habit = createHabit({ categoryId: work.id });

  const statistics = computeFixtureStatistics({
    categories: [work, home],
    tasks: [habit],
    habitChecks: [createCheck(habit, TODAY)],
    focusSessions: [
      createSession({ taskId: habit.id, activeSeconds: 60 }),
      createSession(),
    ],
  });

  expect(statistics.categoryCounts).toMatchObject([
    { categoryId: work.id, completedCount: 1 },
  ]);
  expect(statistics.categoryFocus).toMatchObject([
    { categoryId: null, focusSeconds: 1500 },
    { categoryId: work.id, focusSeconds: 60 },
  ]);
});

test('counts a missing category and an orphaned check as Inbox', () => {
  const { categoryCounts } = computeFixtureStatistics({
    tasks: [createDoneTask({ categoryId: 'missing' })],
    habitChecks: [createCheck({ id: 'missing' }, TODAY)],
  });

  expect(categoryCounts).toMatchObject([
    { categoryId: null, completedCount: 2 },
  ]);
});

test('orders equal slices by sortOrder, with Inbox last', () => {
  const { categoryCounts } = computeFixtureStatistics({
    categories: [work, home],
    tasks: [null, work.id, home.id].map(categoryId =>
      createDoneTask({ categoryId }),
    ),
  });

  expect(pluckField(categoryCounts, 'categoryId')).toEqual([
    home.id,
    work.id,
    null,
  ]);
});
