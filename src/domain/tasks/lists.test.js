import {
  createCategory,
  createData,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { findDestinationList, isInList } from './lists';

const TOMORROW = '2027-01-12';
const categoryId = 'work';
const data = {
  ...createData({ categories: [createCategory({ id: categoryId })] }),
  today: TODAY,
};

test.each([
  ['today', 'upcoming', createTask({ dueDate: TOMORROW, categoryId })],
  ['today', 'category', createTask({ categoryId })],
  ['today', 'inbox', createTask()],
  ['today', 'inbox', createTask({ categoryId: 'deleted' })],
  ['today', 'habits', createHabit({ dueDate: TOMORROW })],
  ['today', 'completed', createDoneTask({ categoryId })],
  ['upcoming', 'today', createTask({ dueDate: TODAY, categoryId })],
  ['inbox', 'category', createTask({ dueDate: TOMORROW, categoryId })],
  ['inbox', 'habits', createHabit()],
  ['habits', 'today', createTask({ dueDate: TODAY })],
])('a task that is not in %s is found in %s', (listName, expected, task) => {
  expect(findDestinationList(task, { listName }, data).listName).toBe(expected);
});

test.each([
  ['category', false],
  ['today', false],
  ['habits', true],
])('a paused habit is in the list %s: %s', (listName, expected) => {
  const habit = createHabit({ categoryId, pausedOn: TODAY });

  expect(isInList(habit, { listName, categoryId }, data)).toBe(expected);
});
