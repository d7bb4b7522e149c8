import {
  createCheck,
  createData,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { computeTodayProgress } from './computeTodayProgress';

function formatProgress(tasks, habitChecks = []) {
  const { completedCount, totalCount } = computeTodayProgress(
    createData({ tasks, habitChecks }),
    TODAY,
  );
  return `${completedCount}/${totalCount}`;
}

test("stays short of full when overdue tasks are done and today's is open", () => {
  const tasks = [
    createDoneTask({ dueDate: '2027-01-08' }),
    createDoneTask({ dueDate: '2027-01-09' }),
    createTask({ dueDate: TODAY }),
  ];

  expect(formatProgress(tasks)).toBe('2/3');
});

test('leaves out a task due today that was completed yesterday', () => {
  const completedAt = '2027-01-10T20:00:00-05:00';

  expect(
    formatProgress([createDoneTask({ dueDate: TODAY, completedAt })]),
  ).toBe('0/0');
});

test.each([
  ['an overdue task', { dueDate: '2027-01-02' }, '0/1'],
  ['a task added today', { createdAt: `${TODAY}T08:00:00-05:00` }, '0/1'],
  ['an older undated task', {}, '0/0'],
  ["tomorrow's task", { dueDate: '2027-01-12' }, '0/0'],
  ['an unchecked habit', { repeatRule: 'daily' }, '0/1'],
  ['a skipped habit', { repeatRule: 'daily', skippedDates: [TODAY] }, '0/0'],
  ['a paused habit', { repeatRule: 'daily', pausedOn: TODAY }, '0/0'],
  ["another day's habit", { repeatRule: 'weekly', repeatDays: [2] }, '0/0'],
])('counts %s', (_, fields, expected) => {
  expect(formatProgress([createTask(fields)])).toBe(expected);
});

test("counts a habit once, by today's check", () => {
  const habit = createHabit();
  const checks = ['2027-01-10', TODAY].map(date => createCheck(habit, date));

  expect(formatProgress([habit], checks)).toBe('1/1');
});
