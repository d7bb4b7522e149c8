import {
  createCheck,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { buildSearchIndex } from './searchTasks';
import {
  buildCompletedSections,
  buildHabitSections,
  buildSearchSections,
  buildSortedSections,
  buildTodaySections,
  buildUpcomingSections,
  countHiddenTasks,
} from './sections';

const overdue = createTask({ dueDate: '2027-01-10' });
const dueToday = createTask({ dueDate: TODAY });
const dueTomorrow = createTask({ dueDate: '2027-01-12' });
const undated = createTask();
const done = createDoneTask({ dueDate: TODAY });
const daily = createHabit();
const onTuesdays = createHabit({ repeatRule: 'weekly', repeatDays: [2] });
const tasks = [
  daily,
  onTuesdays,
  undated,
  done,
  dueTomorrow,
  dueToday,
  overdue,
];

test("Today lists overdue tasks, today's tasks and today's habits", () => {
  expect(buildTodaySections({ tasks, habitChecks: [] }, TODAY)).toEqual([
    { kind: 'overdue', tasks: [overdue] },
    { kind: 'today', tasks: [dueToday] },
    { kind: 'habits', tasks: [daily] },
  ]);
});

test('Today ends with the undated tasks that were added today', () => {
  const added = createTask({ createdAt: `${TODAY}T00:00:00-05:00` });

  expect(
    buildTodaySections(
      { tasks: [added, undated, daily], habitChecks: [] },
      TODAY,
    ),
  ).toEqual([
    { kind: 'habits', tasks: [daily] },
    { kind: 'addedToday', tasks: [added] },
  ]);
});

test.each([
  [5, 0],
  [6, 3],
  [19, 16],
])('of %i overdue tasks, %i are hidden', (taskCount, expected) => {
  expect(countHiddenTasks(Array(taskCount).fill(overdue))).toBe(expected);
});

test('Today keeps a checked habit', () => {
  const habitChecks = [createCheck(daily, TODAY)];

  expect(buildTodaySections({ tasks: [daily], habitChecks }, TODAY)).toEqual([
    { kind: 'habits', tasks: [daily] },
  ]);
});

test('Today lists the oldest overdue task first', () => {
  const older = createTask({ dueDate: '2027-01-02' });
  const [section] = buildTodaySections(
    { tasks: [overdue, older], habitChecks: [] },
    TODAY,
  );

  expect(section.tasks).toEqual([older, overdue]);
});

test('Upcoming groups the open one-off tasks after today by day', () => {
  const later = createTask({ dueDate: '2027-02-01' });
  const timed = createTask({ dueDate: '2027-01-12', dueTime: '09:00' });

  expect(buildUpcomingSections([later, ...tasks, timed], TODAY)).toEqual([
    { kind: 'day', date: '2027-01-12', tasks: [timed, dueTomorrow] },
    { kind: 'day', date: '2027-02-01', tasks: [later] },
  ]);
});

test('Completed groups by day, newest first', () => {
  const newest = createDoneTask({ completedAt: '2027-01-11T10:00:00-05:00' });
  const oldest = createDoneTask({ completedAt: '2027-01-10T23:00:00-05:00' });

  expect(buildCompletedSections([oldest, ...tasks, newest])).toEqual([
    { kind: 'day', date: TODAY, tasks: [newest, done] },
    { kind: 'day', date: '2027-01-10', tasks: [oldest] },
  ]);
});

test('Completed stays newest first in the hour that daylight saving repeats', () => {
  const first = createDoneTask({ completedAt: '2026-11-01T01:45:00-04:00' });
  const second = createDoneTask({ completedAt: '2026-11-01T01:15:00-05:00' });

  expect(buildCompletedSections([first, second])[0].tasks).toEqual([
    second,
    first,
  ]);
});

test('Habits separates the active habits from the paused and finished ones', () => {
  const paused = createHabit({ pausedOn: TODAY });
  const finished = createHabit({ endDate: '2027-01-10' });

  expect(
    buildHabitSections({ tasks: [paused, finished, ...tasks] }, TODAY),
  ).toEqual([
    { kind: 'activeHabits', tasks: [daily, onTuesdays] },
    { kind: 'inactiveHabits', tasks: [paused, finished] },
  ]);
});

test('a search has a section for open matches and one for completed ones', () => {
  expect(
    buildSearchSections(buildSearchIndex([done, daily, undated]), 'task'),
  ).toEqual([
    { kind: 'open', tasks: [undated] },
    { kind: 'done', tasks: [done] },
  ]);
});

test('a list sorted by due date counts today among the next seven days', () => {
  const seventh = createTask({ dueDate: '2027-01-17' });
  const eighth = createTask({ dueDate: '2027-01-18' });

  expect(
    buildSortedSections(
      [daily, undated, eighth, seventh, dueToday, overdue],
      'dueDate',
      TODAY,
    ),
  ).toEqual([
    { kind: 'overdue', tasks: [overdue] },
    { kind: 'nextSevenDays', tasks: [dueToday, seventh] },
    { kind: 'later', tasks: [eighth] },
    { kind: 'noDate', tasks: [undated] },
    { kind: 'habits', tasks: [daily] },
  ]);
});

test('a list sorted by priority starts with high, then orders by due date', () => {
  const [low, medium, high] = [1, 2, 3].map(priority =>
    createTask({ priority }),
  );

  expect(
    buildSortedSections(
      [undated, overdue, low, medium, high],
      'priority',
      TODAY,
    ),
  ).toEqual([
    { kind: 'high', tasks: [high] },
    { kind: 'medium', tasks: [medium] },
    { kind: 'low', tasks: [low] },
    { kind: 'noPriority', tasks: [overdue, undated] },
  ]);
});
