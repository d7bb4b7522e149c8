import {
  createCategory,
  createCheck,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { countHabitProgress, countTasks } from './countTasks';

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

test('counts a paused habit in no list', () => {
  const tasks = [createHabit({ pausedOn: TODAY })];

  expect(countTasks({ tasks, categories: [] }, TODAY)).toMatchObject({
    open: 0,
    habits: 0,
    completed: 0,
  });
});

test("counts only the habits that are planned today in the day's progress", () => {
  const habits = [
    createHabit(),
    createHabit(),
    createHabit({ skippedDates: [TODAY] }),
    createHabit({ repeatRule: 'weekly', repeatDays: [2] }),
  ];

  expect(
    countHabitProgress(habits, [createCheck(habits[0], TODAY)], TODAY),
  ).toEqual({ checkedCount: 1, plannedCount: 2 });
});
