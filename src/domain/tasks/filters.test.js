import {
  createCategory,
  createCheck,
  createDoneTask,
  createHabit,
  createTask,
  NOW,
  TODAY,
} from '../../../__tests__/support/records';
import { isInInbox, isLate, isListedToday, isOverdue } from './filters';

test.each([
  ['a task due yesterday', createTask({ dueDate: '2027-01-10' }), true],
  [
    'a task due earlier today',
    createTask({ dueDate: TODAY, dueTime: '00:01' }),
    false,
  ],
  ['an undated task', createTask(), false],
  ['a done task', createDoneTask({ dueDate: '2027-01-10' }), false],
  ['a habit', createHabit({ dueDate: '2027-01-10' }), false],
])('isOverdue of %s', (_, task, expected) => {
  expect(isOverdue(task, TODAY)).toBe(expected);
});

test('keeps a checked habit listed after an edit unschedules today', () => {
  const habit = createHabit({ repeatRule: 'weekly', repeatDays: [2] });

  expect(isListedToday(habit, [], TODAY)).toBe(false);
  expect(isListedToday(habit, [createCheck(habit, TODAY)], TODAY)).toBe(true);
});

test.each([
  ['a dated task without a category', createTask({ dueDate: TODAY }), true],
  [
    'a task whose category is missing',
    createTask({ categoryId: 'gone' }),
    true,
  ],
  ['a task with a category', createTask({ categoryId: 'work' }), false],
  ['a done task', createDoneTask(), false],
  ['a habit', createHabit(), false],
])('isInInbox of %s', (_, task, expected) => {
  expect(isInInbox(task, [createCategory({ id: 'work' })])).toBe(expected);
});

describe('isLate at 10:15', () => {
  const dueTime = '10:14';

  test.each([
    ['a task due at 10:14', createTask({ dueDate: TODAY, dueTime }), true],
    [
      'a task due at 10:15',
      createTask({ dueDate: TODAY, dueTime: '10:15' }),
      false,
    ],
    ['an untimed task', createTask({ dueDate: TODAY }), false],
    ["tomorrow's task", createTask({ dueDate: '2027-01-12', dueTime }), false],
    ['a done task', createDoneTask({ dueDate: TODAY, dueTime }), false],
    ['an unchecked habit', createHabit({ dueTime }), true],
    ['a skipped habit', createHabit({ dueTime, skippedDates: [TODAY] }), false],
    [
      'a habit added today',
      createHabit({ dueTime, createdAt: `${TODAY}T10:15:00-05:00` }),
      false,
    ],
  ])('of %s', (_, task, expected) => {
    expect(isLate(task, [], NOW)).toBe(expected);
  });
});
