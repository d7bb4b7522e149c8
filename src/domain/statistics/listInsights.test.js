import {
  createDoneTask,
  createSession,
  TODAY,
} from '../../../__tests__/support/records';
import {
  computeFixtureStatistics,
  createList,
  createTimestampAt,
  pluckField,
} from './testSupport/fixtures';

function createDoneTasks(count, date, time, fields) {
  const completedAt = createTimestampAt(date, time);
  return createList(count, () => createDoneTask({ completedAt, ...fields }));
}

function createSessions(count, date, fields) {
  const endedAt = createTimestampAt(date);
  return createList(count, () => createSession({ endedAt, ...fields }));
}

function findValues(type, collections, options) {
  const { insights } = computeFixtureStatistics(collections, options);
  return insights.find(insight => insight.type === type)?.values;
}

test('says nothing with nine completions and two sessions', () => {
  const { insights } = computeFixtureStatistics(
    {
      tasks: createDoneTasks(9, TODAY, '09:00', { dueDate: TODAY }),
      focusSessions: createSessions(2, '2026-12-20'),
    },
    { range: '30d' },
  );

  expect(insights).toEqual([]);
});

test.each([
  [6, 'beforeNoon', 60],
  [3, 'afterNoon', 70],
])(
  'with %i of ten before noon, reports %s',
  (morningCount, type, percentage) => {
    const tasks = [
      ...createDoneTasks(morningCount, TODAY, '11:59'),
      ...createDoneTasks(10 - morningCount, TODAY, '12:00'),
    ];

    expect(findValues(type, { tasks })).toEqual({ percentage });
  },
);

test.each([
  [5, 5, { onTimeCount: 5, datedCount: 10 }],
  [4, 6, undefined],
  [9, 0, undefined],
])(
  'with %i tasks on time and %i late, reports %j',
  (onTimeCount, lateCount, expected) => {
    const tasks = [
      ...createDoneTasks(onTimeCount, TODAY, '23:00', { dueDate: TODAY }),
      ...createDoneTasks(lateCount, TODAY, '09:00', { dueDate: '2027-01-10' }),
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
      ...createSessions(previousCount, '2026-12-29'),
      ...createSessions(count, TODAY),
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
      ...createSessions(count, TODAY),
      ...createSessions(3 - count, TODAY, { state: 'stopped' }),
    ];

    expect(findValues('completedSessions', { focusSessions })).toEqual(
      expected,
    );
  },
);

// The 30 days hold five Mondays and four Tuesdays.
test.each([
  [9, { weekday: 2, completionsPerDay: 2 }],
  [10, undefined],
])(
  'with %i on Mondays and eight on Tuesdays, the best weekday is %j',
  (mondayCount, expected) => {
    const fields = { createdAt: createTimestampAt('2026-11-01') };
    const tasks = [
      ...createDoneTasks(mondayCount, TODAY, '09:00', fields),
      ...createDoneTasks(8, '2027-01-05', '09:00', fields),
    ];

    expect(findValues('bestWeekday', { tasks }, { range: '30d' })).toEqual(
      expected,
    );
  },
);

test('lists only the first three insights that apply', () => {
  const { insights } = computeFixtureStatistics({
    tasks: createDoneTasks(10, TODAY, '09:00', { dueDate: TODAY }),
    focusSessions: [
      ...createSessions(3, '2026-12-29'),
      ...createSessions(5, TODAY),
    ],
  });

  expect(pluckField(insights, 'type')).toEqual([
    'beforeNoon',
    'focusIncrease',
    'onTime',
  ]);
});

test('names no best weekday for one week', () => {
  const tasks = createDoneTasks(10, TODAY, '09:00');

  expect(findValues('bestWeekday', { tasks })).toBeUndefined();
});
