import {
  createCategory,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { countTasks } from './countTasks';

test('counts the rows of each list and the open items of each category', () => {
  const categories = [
    createCategory({ id: 'work' }),
    createCategory({ id: 'home' }),
  ];
  const tasks = [
    createTask({ dueDate: TODAY }),
    createTask({ categoryId: 'gone' }),
    createTask({ categoryId: 'work', dueDate: '2027-01-12' }),
    createHabit({ categoryId: 'work', dueDate: '2027-01-12' }),
    createDoneTask({ categoryId: 'work' }),
  ];

  expect(countTasks({ tasks, categories }, TODAY)).toEqual({
    open: 4,
    inbox: 2,
    upcoming: 1,
    habits: 1,
    completed: 1,
    byCategoryId: new Map([
      ['work', 2],
      ['home', 0],
    ]),
  });
});
