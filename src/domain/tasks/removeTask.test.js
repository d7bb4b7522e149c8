import {
  createCategory,
  createCheck,
  createHabit,
  createSession,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { removeTask, restoreTask } from './removeTask';

const category = createCategory();
const [first, last] = [createTask(), createHabit()];
const habit = createHabit({ categoryId: category.id });
const data = {
  categories: [category],
  tasks: [first, habit, last],
  habitChecks: [createCheck(last, TODAY), createCheck(habit, TODAY)],
  focusSessions: [
    createSession({ taskId: habit.id }),
    createSession({ taskId: last.id }),
  ],
};

function removeAndRestore(task, laterChanges) {
  const { changes, removal } = removeTask(data, task.id);
  const laterData = { ...data, ...changes, ...laterChanges };
  return { ...laterData, ...restoreTask(laterData, removal) };
}

test('deletes the checks of the task and unlinks its sessions', () => {
  expect(removeTask(data, habit.id).changes).toEqual({
    tasks: [first, last],
    habitChecks: [data.habitChecks[0]],
    focusSessions: [
      { ...data.focusSessions[0], taskId: null },
      data.focusSessions[1],
    ],
  });
});

test('keeps the identity of unaffected collections, so they are not written', () => {
  const restoredData = removeAndRestore(first);

  expect(restoredData.habitChecks).toBe(data.habitChecks);
  expect(restoredData.focusSessions).toBe(data.focusSessions);
});

test('restores the task at its index, with its checks and session links', () => {
  expect(removeAndRestore(habit)).toEqual(data);
});

test('keeps a task that was added before the restore', () => {
  const added = createTask();

  expect(
    removeAndRestore(habit, { tasks: [first, last, added] }).tasks,
  ).toEqual([first, habit, last, added]);
});

test('restores without a category that was deleted since', () => {
  expect(
    removeAndRestore(habit, { categories: [] }).tasks[1].categoryId,
  ).toBeNull();
});

test('restores a task only once', () => {
  expect(restoreTask(data, removeTask(data, habit.id).removal)).toEqual({});
});
