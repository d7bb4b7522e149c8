import {
  createData,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../../../../__tests__/support/records';
import {
  computeFixtureStatistics,
  createSessionsEndedAt,
  createTasksDoneAt,
  createTimestampAt,
  pluckField,
} from '../testSupport/fixtures';
import { listInsights } from './listInsights';

function listFixtureInsights(collections, options) {
  const statistics = computeFixtureStatistics(collections, options);
  return listInsights(statistics, createData(collections).tasks, TODAY);
}

function findValues(type, collections, options) {
  return listFixtureInsights(collections, options).find(
    insight => insight.type === type,
  )?.values;
}

test('says nothing with nine completions and two sessions', () => {
  const insights = listFixtureInsights({
    tasks: [...createTasksDoneAt(9, TODAY), createHabit()],
    focusSessions: createSessionsEndedAt(2, TODAY),
  });

  expect(insights).toEqual([]);
});

test.each([
  [6, 'beforeNoon', 60],
  [3, 'afterNoon', 70],
])(
  'with %i of ten before noon, reports %s',
  (morningCount, type, percentage) => {
    const tasks = [
      ...createTasksDoneAt(morningCount, TODAY, '11:59'),
      ...createTasksDoneAt(10 - morningCount, TODAY, '12:00'),
    ];

    expect(findValues(type, { tasks })).toEqual({ percentage });
  },
);

test('counts a completion at 1 AM as after noon', () => {
  const tasks = createTasksDoneAt(10, TODAY, '01:00');

  expect(findValues('afterNoon', { tasks })).toEqual({ percentage: 100 });
});

test('counts an overdue task as late, and one due today as neither', () => {
  const tasks = [
    ...createTasksDoneAt(10, TODAY, '09:00', { dueDate: TODAY }),
    createTask({ dueDate: '2027-01-10' }),
    createTask({ dueDate: TODAY }),
  ];

  expect(findValues('onTime', { tasks })).toEqual({
    onTimeCount: 10,
    datedCount: 11,
  });
});

test.each([
  [5, 5, { onTimeCount: 5, datedCount: 10 }],
  [4, 6, undefined],
  [9, 0, undefined],
])(
  'with %i tasks on time and %i late, reports %j',
  (onTimeCount, lateCount, expected) => {
    const tasks = [
      ...createTasksDoneAt(onTimeCount, TODAY, '23:00', { dueDate: TODAY }),
      ...createTasksDoneAt(lateCount, TODAY, '09:00', {
        dueDate: '2027-01-10',
      }),
      createDoneTask(),
    ];

    expect(findValues('onTime', { tasks })).toEqual(expected);
  },
);

test.each([
  [3, 4, { extraSecondsPerDay: 214 }],
  [4, 3, undefined],
  [3, 3, undefined],
  [2, 9, undefined],
])(
  'from %i sessions to %i, reports a focus increase of %j',
  (previousCount, count, expected) => {
    const focusSessions = [
      ...createSessionsEndedAt(previousCount, '2026-12-29'),
      ...createSessionsEndedAt(count, TODAY),
    ];

    expect(findValues('focusIncrease', { focusSessions })).toEqual(expected);
  },
);

test.each([
  [2, { completedSessionCount: 2, sessionCount: 3 }],
  [1, undefined],
])(
  'with %i of three sessions run to the end, reports %j',
  (count, expected) => {
    const focusSessions = [
      ...createSessionsEndedAt(count, TODAY),
      ...createSessionsEndedAt(3 - count, TODAY, '09:00', { state: 'stopped' }),
    ];

    expect(findValues('completedSessions', { focusSessions })).toEqual(
      expected,
    );
  },
);

// The 30 days hold five Sundays and four Tuesdays.
test.each([
  [9, { weekday: 2, completionsPerDay: 2 }],
  [10, undefined],
])(
  'with %i on Sundays and eight on Tuesdays, the best weekday is %j',
  (sundayCount, expected) => {
    const fields = { createdAt: createTimestampAt('2026-11-01') };
    const tasks = [
      ...createTasksDoneAt(sundayCount, '2027-01-10', '09:00', fields),
      ...createTasksDoneAt(8, '2027-01-05', '09:00', fields),
    ];

    expect(findValues('bestWeekday', { tasks }, { range: '30d' })).toEqual(
      expected,
    );
  },
);

test('leaves the unfinished today out of the best weekday', () => {
  const fields = { createdAt: createTimestampAt('2026-11-01') };
  const tasks = [
    ...createTasksDoneAt(8, '2027-01-04', '09:00', fields),
    ...createTasksDoneAt(7, '2027-01-05', '09:00', fields),
  ];

  expect(findValues('bestWeekday', { tasks }, { range: '30d' })).toEqual({
    weekday: 1,
    completionsPerDay: 2,
  });
});

test('gives focus, completions and the backlog one row each', () => {
  const insights = listFixtureInsights({
    tasks: [
      ...createTasksDoneAt(10, TODAY, '09:00', { dueDate: TODAY }),
      createHabit(),
    ],
    focusSessions: [
      ...createSessionsEndedAt(3, '2026-12-29'),
      ...createSessionsEndedAt(5, TODAY),
    ],
  });

  expect(pluckField(insights, 'type')).toEqual([
    'focusHours',
    'onTime',
    'missedHabit',
  ]);
});

test('names no half of the day on a tie', () => {
  const tasks = ['09:00', '15:00'].flatMap(time =>
    createTasksDoneAt(5, TODAY, time),
  );

  expect(listFixtureInsights({ tasks })).toEqual([]);
});

test.each([
  [['10:30', '10:30', '10:30'], { startHour: 10, hourCount: 1 }],
  [['09:30', '10:30', '10:30'], { startHour: 9, hourCount: 2 }],
  [['23:30', '23:30', '00:30'], { startHour: 23, hourCount: 2 }],
])('with sessions that end at %j, focus is at %j', (times, expected) => {
  const focusSessions = times.flatMap(time =>
    createSessionsEndedAt(1, '2027-01-10', time),
  );

  expect(findValues('focusHours', { focusSessions })).toEqual(expected);
});

test('names no best weekday for one week', () => {
  const tasks = createTasksDoneAt(10, TODAY, '09:00');

  expect(findValues('bestWeekday', { tasks })).toBeUndefined();
});
