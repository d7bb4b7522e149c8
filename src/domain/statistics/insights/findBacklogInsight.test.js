import {
  createHabit,
  createTask,
  TODAY,
} from '../../../../__tests__/support/records';
import {
  computeFixtureStatistics,
  createTasksDoneAt,
} from '../testSupport/fixtures';
import { findBacklogInsight } from './findBacklogInsight';

function findInsight(openTasks, pageIndex = 0) {
  const tasks = [
    ...openTasks,
    ...[TODAY, '2027-01-04'].flatMap(date => createTasksDoneAt(10, date)),
  ];
  const statistics = computeFixtureStatistics({ tasks }, { pageIndex });
  return findBacklogInsight(statistics, tasks, TODAY);
}

test('names the habit with the most missed days', () => {
  const habits = [
    createHabit({ repeatRule: 'weekdays' }),
    createHabit({ title: 'Read' }),
  ];

  expect(findInsight(habits)).toEqual({
    type: 'missedHabit',
    values: { title: 'Read', dayCount: 6 },
  });
});

test('names no habit on a tie', () => {
  expect(findInsight([createHabit(), createHabit()])).toBeNull();
});

test('names the longest overdue task when it has more days than any habit', () => {
  const tasks = [
    createHabit(),
    createTask({ dueDate: '2027-01-08' }),
    createTask({ title: 'Tax return', dueDate: '2027-01-02' }),
  ];

  expect(findInsight(tasks)).toEqual({
    type: 'overdueTask',
    values: { title: 'Tax return', dayCount: 9 },
  });
});

test('does not mention a single day', () => {
  expect(findInsight([createTask({ dueDate: '2027-01-10' })])).toBeNull();
});

test('names no overdue task for an earlier period', () => {
  expect(findInsight([createTask({ dueDate: '2027-01-02' })], 1)).toBeNull();
});
