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
  createTimestampAt,
  pluckField,
} from './testSupport/fixtures';

describe('completion rate', () => {
  test('is 75% for three of four tasks due today', () => {
    const tasks = [
      ...createList(3, () => createDoneTask({ dueDate: TODAY })),
      createTask({ dueDate: TODAY }),
    ];
    const expected = { completedCount: 3, plannedCount: 4, completionRate: 75 };

    const statistics = computeFixtureStatistics({ tasks });

    expect(statistics).toMatchObject(expected);
    expect(statistics.buckets[6]).toMatchObject(expected);
  });

  test('is null when nothing is planned', () => {
    expect(
      computeFixtureStatistics({ tasks: [createDoneTask()] }),
    ).toMatchObject({
      completedCount: 1,
      completionRate: null,
    });
  });

  test('is capped at 100%', () => {
    const tasks = [createDoneTask({ dueDate: TODAY }), createDoneTask()];

    expect(computeFixtureStatistics({ tasks }).completionRate).toBe(100);
  });

  test('plans a late task on its due date and counts it on its completion date', () => {
    const tasks = [createDoneTask({ dueDate: '2027-01-10' })];

    const { buckets } = computeFixtureStatistics({ tasks });

    expect(buckets.slice(5)).toMatchObject([
      { completedCount: 0, plannedCount: 1, completionRate: 0 },
      { completedCount: 1, plannedCount: 0, completionRate: null },
    ]);
  });

  test('never plans the rest of this month', () => {
    const tasks = [createHabit(), createTask({ dueDate: '2027-01-12' })];

    expect(
      computeFixtureStatistics({ tasks }, { range: '12m' }).plannedCount,
    ).toBe(10);
  });

  test('splits completions into tasks and habit checks', () => {
    const habit = createHabit({ dueDate: TODAY });

    const { buckets } = computeFixtureStatistics({
      tasks: [habit, createDoneTask(), createDoneTask()],
      habitChecks: [createCheck(habit, TODAY)],
    });

    expect(buckets[6]).toMatchObject({
      taskCount: 2,
      checkCount: 1,
      plannedCount: 1,
    });
  });
});

describe('focus', () => {
  test('counts completed and stopped sessions, but no live session', () => {
    const focusSessions = [
      createSession(),
      createSession({ state: 'stopped', activeSeconds: 91 }),
      createSession({ state: 'running', endedAt: null }),
      createSession({ state: 'paused' }),
    ];

    expect(computeFixtureStatistics({ focusSessions })).toMatchObject({
      focusSeconds: 1591,
      sessionCount: 2,
    });
  });

  test('counts a session across midnight whole on the day it ended', () => {
    const session = createSession({
      startedAt: createTimestampAt('2027-01-10', '23:45'),
      endedAt: createTimestampAt(TODAY, '00:10'),
    });

    const { buckets } = computeFixtureStatistics({ focusSessions: [session] });

    expect(pluckField(buckets, 'focusSeconds').slice(5)).toEqual([0, 1500]);
  });
});

describe('empty state', () => {
  test('applies to open tasks and a live session', () => {
    const statistics = computeFixtureStatistics({
      tasks: [createTask(), createHabit()],
      focusSessions: [createSession({ state: 'running', endedAt: null })],
    });

    expect(statistics).toMatchObject({ hasActivity: false, busiestHour: null });
  });

  test.each([
    ['tasks', createDoneTask()],
    ['habitChecks', createCheck(createHabit(), TODAY)],
    ['focusSessions', createSession()],
  ])('does not apply to an idle week with other %s', (name, record) => {
    const statistics = computeFixtureStatistics(
      { [name]: [record] },
      { now: new Date(2027, 1, 1) },
    );

    expect(statistics.hasActivity).toBe(true);
    expect(pluckField(statistics.buckets, 'completedCount')).toEqual([
      0, 0, 0, 0, 0, 0, 0,
    ]);
  });
});
