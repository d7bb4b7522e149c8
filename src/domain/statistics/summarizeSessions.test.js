import {
  createDoneTask,
  createSession,
  createTask,
} from '../../../__tests__/support/records';
import { computeTaskFocus, summarizeSessions } from './summarizeSessions';
import { computeFixtureStatistics, createList } from './testSupport/fixtures';

function computeForTasks(tasks, focusSessions) {
  const statistics = computeFixtureStatistics({ tasks, focusSessions });
  return computeTaskFocus(statistics, tasks);
}

test('averages finished sessions and counts those that ran to the end', () => {
  const statistics = computeFixtureStatistics({
    focusSessions: [
      createSession(),
      createSession({ state: 'stopped', activeSeconds: 91 }),
    ],
  });

  expect(summarizeSessions(statistics)).toMatchObject({
    averageSessionSeconds: 795.5,
    completedSessionRate: 50,
  });
});

test('lists the ten tasks with the most time, largest first', () => {
  const tasks = createList(12, index => createTask({ title: `${index}` }));
  const sessions = tasks.map((task, index) =>
    createSession({ taskId: task.id, activeSeconds: 60 + index }),
  );

  const { topTasks } = computeForTasks(tasks, sessions);

  expect(topTasks.map(row => row.title).join()).toBe('11,10,9,8,7,6,5,4,3,2');
});

test('adds up the occurrences of a repeating task', () => {
  const tasks = [
    createDoneTask({ title: 'Accounts' }),
    createTask({ title: 'Accounts' }),
  ];
  const sessions = tasks.map(task => createSession({ taskId: task.id }));

  expect(computeForTasks(tasks, sessions).topTasks).toMatchObject([
    { title: 'Accounts', focusSeconds: 3000 },
  ]);
});

test('keeps time without a task out of the ranking', () => {
  expect(computeForTasks([], [createSession()])).toEqual({
    topTasks: [],
    unlinkedSeconds: 1500,
  });
});
