import {
  createCheck,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { getPeriod } from './periods';
import {
  computeFixtureStatistics,
  createTimestampAt,
  pluckField,
} from './testSupport/fixtures';

test.each([
  ['7d', 0, '2027-01-05', TODAY],
  ['7d', 1, '2026-12-29', '2027-01-04'],
  ['30d', 0, '2026-12-13', TODAY],
  ['30d', 2, '2026-10-14', '2026-11-12'],
  ['12m', 0, '2026-02-01', TODAY],
  ['12m', 1, '2025-02-01', '2026-01-31'],
])('%s page %i runs from %s to %s', (range, pageIndex, startDate, endDate) => {
  expect(getPeriod(range, pageIndex, TODAY)).toEqual({ startDate, endDate });
});

test.each([
  ['2027-01-05', false],
  ['2027-01-04', true],
])('with a first record on %s, hasEarlierPage is %s', (date, expected) => {
  const tasks = [createTask({ createdAt: createTimestampAt(date) })];

  expect(computeFixtureStatistics({ tasks }).hasEarlierPage).toBe(expected);
});

test.each([
  ['2027-03-16', '2027-03-14T23:30:00-04:00', '2027-03-10'],
  ['2027-11-09', '2027-11-07T23:30:00-05:00', '2027-11-03'],
])(
  'keeps seven days in the daylight-saving week up to %s',
  (today, completedAt, startDate) => {
    const statistics = computeFixtureStatistics(
      { tasks: [createHabit(), createDoneTask({ completedAt })] },
      { now: new Date(`${today}T00:05:00`) },
    );

    expect(statistics).toMatchObject({
      startDate,
      plannedCount: 7,
      busiestHour: 23,
    });
    expect(pluckField(statistics.buckets, 'completedCount')).toEqual([
      0, 0, 0, 0, 1, 0, 0,
    ]);
  },
);

test('keeps the day and hour of records made in other zones', () => {
  const tasks = ['2027-01-10T01:00:00+14:00', '2027-01-09T23:00:00-11:00'].map(
    completedAt => createDoneTask({ completedAt }),
  );

  const { buckets, hours } = computeFixtureStatistics({ tasks });

  expect(pluckField(buckets, 'completedCount')).toEqual([0, 0, 0, 0, 1, 1, 0]);
  const { values } = hours.completedCount;
  expect([values[1], values[23]]).toEqual([1, 1]);
});

test('leaves out a completion dated tomorrow after travel to the west', () => {
  const tasks = [createDoneTask({ completedAt: '2027-01-12T01:00:00+14:00' })];

  expect(computeFixtureStatistics({ tasks }, { range: '12m' })).toMatchObject({
    completedCount: 0,
    categoryCounts: [],
    busiestHour: null,
  });
});

test('counts a leap day in February and in a streak', () => {
  const habit = createHabit();
  const habitChecks = ['2028-02-28', '2028-02-29', '2028-03-01'].map(date =>
    createCheck(habit, date),
  );

  const { buckets, topStreak } = computeFixtureStatistics(
    { tasks: [habit], habitChecks },
    { range: '12m', now: new Date(2028, 2, 1, 12) },
  );

  expect(buckets[10]).toMatchObject({
    endDate: '2028-02-29',
    plannedCount: 29,
    completedCount: 2,
  });
  expect(topStreak).toBe(3);
});
