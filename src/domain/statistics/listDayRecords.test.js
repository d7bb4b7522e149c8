import {
  createCategory,
  createCheck,
  createData,
  createDoneTask,
  createHabit,
  createSession,
  TODAY,
} from '../../../__tests__/support/records';
import { listDayRecords } from './listDayRecords';
import { createTimestampAt } from './testSupport/fixtures';

test('lists the completions of one day in time order, with task and category', () => {
  const category = createCategory();
  const habit = createHabit({ categoryId: category.id });
  const task = createDoneTask();
  const otherTask = createDoneTask({
    completedAt: createTimestampAt('2027-01-10'),
  });
  const check = createCheck(habit, TODAY);
  const data = createData({
    tasks: [task, otherTask, habit],
    habitChecks: [check],
    categories: [category],
  });

  expect(listDayRecords(data, TODAY).completions).toEqual([
    {
      id: check.id,
      type: 'habit',
      task: habit,
      category,
      timestamp: check.checkedAt,
    },
    {
      id: task.id,
      type: 'task',
      task,
      category: null,
      timestamp: task.completedAt,
    },
  ]);
});

test('lists a finished session whose task is missing, and no live session', () => {
  const session = createSession({ taskId: 'missing' });
  const liveSession = createSession({ state: 'running', endedAt: null });
  const data = createData({ focusSessions: [session, liveSession] });

  expect(listDayRecords(data, TODAY).sessions).toEqual([
    {
      id: session.id,
      task: null,
      category: null,
      timestamp: session.endedAt,
      activeSeconds: 1500,
      state: 'completed',
    },
  ]);
});
