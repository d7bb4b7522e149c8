import {
  createCategory,
  createCheck,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { isInInbox, isListedToday, isOverdue } from './filters';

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
