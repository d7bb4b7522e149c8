import {
  createCategory,
  createCheck,
  createDoneTask,
  createHabit,
  createSession,
  TODAY,
} from '../../../__tests__/support/records';
import { sumFocusByCategory, UNLINKED_ROW_ID } from './categoryTotals';
import { computeFixtureStatistics, pluckField } from './testSupport/fixtures';

const work = createCategory({ sortOrder: 1 });
const home = createCategory({ name: 'Home', sortOrder: 0 });

test.each(['daily', 'none'])(
  'gives a check the category of its task, whose repeat is now %s',
  repeatRule => {
    const habit = createHabit({ categoryId: work.id, repeatRule });

    const { categoryCounts } = computeFixtureStatistics({
      categories: [work, home],
      tasks: [habit],
      habitChecks: [createCheck(habit, TODAY)],
    });

    expect(categoryCounts).toEqual([
      { categoryId: work.id, completedCount: 1 },
    ]);
  },
);

test('gives a session the category of its task, and its own row without one', () => {
  const task = createDoneTask({ categoryId: work.id });
  const data = {
    categories: [work, home],
    tasks: [task],
    focusSessions: [
      createSession({ taskId: task.id, activeSeconds: 60 }),
      createSession(),
    ],
  };

  const { days } = computeFixtureStatistics(data);

  expect(sumFocusByCategory(days, data)).toEqual([
    { categoryId: UNLINKED_ROW_ID, focusSeconds: 1500 },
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
