import {
  createCheck,
  createDoneTask,
  createHabit,
  createSession,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import {
  computeFixtureStatistics,
  createList,
  createTasksDoneAt,
  createTimestampAt,
} from './testSupport/fixtures';

test('counts undated completions as extra, not as planned ones', () => {
  const tasks = [
    ...createList(2, () => createTask({ dueDate: TODAY })),
    ...createTasksDoneAt(2, TODAY),
  ];

  expect(computeFixtureStatistics({ tasks })).toMatchObject({
    plannedCount: 2,
    plannedCompletedCount: 0,
    extraCount: 2,
    completionRate: 100,
  });
});

test('counts a late task as planned in its period and as extra on its day', () => {
  const tasks = [createDoneTask({ dueDate: '2027-01-10' })];

  const statistics = computeFixtureStatistics({ tasks });

  expect(statistics).toMatchObject({ plannedCompletedCount: 1, extraCount: 0 });
  expect(statistics.buckets[6].extraCount).toBe(1);
});

test('counts a planned task that was finished before the period as early', () => {
  const tasks = createTasksDoneAt(1, '2027-01-04', '09:00', { dueDate: TODAY });

  expect(computeFixtureStatistics({ tasks })).toMatchObject({
    plannedCount: 1,
    completedCount: 0,
    earlyCount: 1,
  });
});

test('plans a checked day that the schedule does not cover', () => {
  const habit = createHabit({ dueDate: '2027-02-01' });

  expect(
    computeFixtureStatistics({
      tasks: [habit],
      habitChecks: [createCheck(habit, TODAY)],
    }),
  ).toMatchObject({ plannedCount: 1, plannedCompletedCount: 1 });
});

test('plans only the open occurrence of a repeating task', () => {
  const dueDate = '2027-01-05';
  const recurrence = { unit: 'day', interval: 2, anchorDate: dueDate };

  expect(
    computeFixtureStatistics({ tasks: [createTask({ dueDate, recurrence })] }),
  ).toMatchObject({ plannedCount: 1, habitStreaks: [] });
});

test('averages only over the days since the first record', () => {
  const createdAt = createTimestampAt('2027-01-09');
  const tasks = createTasksDoneAt(6, TODAY, '09:00', { createdAt });

  expect(
    computeFixtureStatistics({ tasks, focusSessions: [createSession()] }),
  ).toMatchObject({
    countedDayCount: 3,
    completionsPerDay: 2,
    focusSecondsPerDay: 500,
  });
});
