import {
  createCheck,
  createHabit,
  createPastSchedule,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { buildHabitStrip, summarizeStatuses } from './computeHabitStreaks';
import { computeFixtureStatistics, pluckField } from './testSupport/fixtures';

const DAILY_UNTIL_THURSDAY = createPastSchedule('2027-01-01', '2027-01-07');

function computeForHabit(habit, dates, options) {
  const habitChecks = dates.map(date => createCheck(habit, date));
  return computeFixtureStatistics({ tasks: [habit], habitChecks }, options);
}

test('marks done, missed, skipped, unscheduled and pending days', () => {
  const habit = createHabit({
    repeatRule: 'weekdays',
    skippedDates: ['2027-01-08'],
  });

  const { habitStreaks, buckets } = computeForHabit(habit, [
    '2027-01-05',
    '2027-01-07',
  ]);

  const strip = buildHabitStrip(habitStreaks[0].statuses, buckets);
  expect(pluckField(strip, 'status').join(' ')).toBe(
    'done missed done skipped unscheduled unscheduled pending',
  );
});

test.each([
  [['2027-01-09'], 50],
  [['2027-01-09', TODAY], 67],
])("with checks on %j, a habit's rate is %i", (dates, expectedRate) => {
  const habit = createHabit({ dueDate: '2027-01-09' });

  const [row] = computeForHabit(habit, dates).habitStreaks;

  expect(summarizeStatuses(row.statuses).completionRate).toBe(expectedRate);
});

test('gives each month its own status and rate over 12 months', () => {
  const habit = createHabit({ dueDate: '2026-12-01' });

  const { habitStreaks, buckets } = computeForHabit(habit, ['2027-01-02'], {
    range: '12m',
  });

  expect(
    buildHabitStrip(habitStreaks[0].statuses, buckets).slice(9),
  ).toMatchObject([
    { status: 'unscheduled', completionRate: null },
    { status: 'missed', completionRate: 0 },
    { status: 'done', completionRate: 10 },
  ]);
});

test.each([
  ['its unchecked first day', { dueDate: '2027-01-09' }, [0, 0, 0, 0, 0, 1, 1]],
  ['a skipped day', { skippedDates: ['2027-01-06'] }, [1, 0, 1, 1, 1, 1, 1]],
  ['a pause', { pausedOn: '2027-01-08' }, [1, 1, 1, 0, 0, 0, 0]],
  ['the days after its end', { endDate: '2027-01-08' }, [1, 1, 1, 1, 0, 0, 0]],
])('does not plan a habit for %s', (_, fields, expectedCounts) => {
  const { buckets } = computeForHabit(createHabit(fields), []);

  expect(pluckField(buckets, 'plannedCount')).toEqual(expectedCounts);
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

test("gives the streaks as of an earlier period's last day", () => {
  const dates = ['03', '04', '05', '06', '07'].map(day => `2027-01-${day}`);

  const [row] = computeForHabit(createHabit(), dates, {
    pageIndex: 1,
  }).habitStreaks;

  expect(row).toMatchObject({ currentStreak: 2, bestStreak: 2 });
});

test('has no row or top streak for a habit that did not exist yet', () => {
  expect(
    computeForHabit(createHabit(), [TODAY], { range: '12m', pageIndex: 1 }),
  ).toMatchObject({ habitStreaks: [], topStreak: 0 });
});

test.each([{ pausedOn: '2027-01-04' }, { endDate: '2027-01-03' }])(
  'a habit with %j has a row only in the periods in which it ran',
  fields => {
    const countRows = pageIndex =>
      computeForHabit(createHabit(fields), [], { pageIndex }).habitStreaks
        .length;

    expect([0, 1].map(countRows)).toEqual([0, 1]);
  },
);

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
