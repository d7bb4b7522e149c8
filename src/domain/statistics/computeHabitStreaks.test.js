import {
  createCheck,
  createHabit,
  createPastSchedule,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import {
  computeFixtureStatistics,
  createTimestampAt,
  pluckField,
} from './testSupport/fixtures';

const DAILY_UNTIL_THURSDAY = createPastSchedule('2027-01-01', '2027-01-07');

function computeForHabit(habit, dates, options) {
  const habitChecks = dates.map(date => createCheck(habit, date));
  return computeFixtureStatistics({ tasks: [habit], habitChecks }, options);
}

test('marks done, missed, unscheduled and pending days', () => {
  const [row] = computeForHabit(createHabit({ repeatRule: 'weekdays' }), [
    '2027-01-05',
    '2027-01-07',
    '2027-01-08',
  ]).habitStreaks;

  expect(pluckField(row.strip, 'status')).toEqual([
    'done',
    'missed',
    'done',
    'done',
    'unscheduled',
    'unscheduled',
    'pending',
  ]);
  expect(row).toMatchObject({ currentStreak: 2, completionRate: 60 });
});

test('gives each month its own status and rate over 12 months', () => {
  const habit = createHabit({ dueDate: '2026-12-01' });

  const [row] = computeForHabit(habit, ['2027-01-02'], {
    range: '12m',
  }).habitStreaks;

  expect(row.strip.slice(9)).toMatchObject([
    { status: 'unscheduled', completionRate: null },
    { status: 'missed', completionRate: 0 },
    { status: 'partial', completionRate: 9 },
  ]);
});

test('plans a habit created mid-range from its first day', () => {
  const habit = createHabit({ createdAt: createTimestampAt('2027-01-09') });

  const { buckets } = computeForHabit(habit, []);

  expect(pluckField(buckets, 'plannedCount')).toEqual([0, 0, 0, 0, 1, 1, 1]);
});

test('plans the days before a schedule change by the earlier schedule', () => {
  const habit = createHabit({
    repeatRule: 'weekly',
    repeatDays: [1],
    pastSchedules: [DAILY_UNTIL_THURSDAY],
  });

  const { buckets } = computeForHabit(habit, []);

  expect(pluckField(buckets, 'plannedCount')).toEqual([1, 1, 1, 0, 0, 0, 1]);
});

test('keeps the planned days and checks of a former habit, without a streak row', () => {
  const task = createTask({ pastSchedules: [DAILY_UNTIL_THURSDAY] });

  expect(computeForHabit(task, ['2027-01-06'])).toMatchObject({
    completedCount: 1,
    plannedCount: 3,
    habitStreaks: [],
    topStreak: 0,
  });
});

test('keeps streaks on an earlier page', () => {
  const [row] = computeForHabit(createHabit(), ['2027-01-10', TODAY], {
    pageIndex: 3,
  }).habitStreaks;

  expect(row).toMatchObject({
    currentStreak: 2,
    bestStreak: 2,
    completionRate: null,
  });
});

test('ranks habits and takes the top streak by current streak, not best', () => {
  const [lapsed, active] = [createHabit(), createHabit()];
  const habitChecks = [
    createCheck(lapsed, '2027-01-02'),
    createCheck(lapsed, '2027-01-03'),
    createCheck(active, TODAY),
  ];

  const statistics = computeFixtureStatistics({
    tasks: [lapsed, active],
    habitChecks,
  });

  expect(pluckField(statistics.habitStreaks, 'taskId')).toEqual([
    active.id,
    lapsed.id,
  ]);
  expect(statistics.topStreak).toBe(1);
});
