import {
  createCheck,
  createHabit,
  createPastSchedule,
  NOW,
} from '../../../__tests__/support/records';
import { computeHabitHistory } from './computeHabitHistory';
import { pluckField } from './testSupport/fixtures';

const HABIT_FIELDS = { repeatRule: 'weekdays', dueDate: '2026-12-29' };
const CHECKED_DATES = [
  '2026-12-29',
  '2026-12-30',
  '2026-12-31',
  '2027-01-05',
  '2027-01-08',
];

function computeHistory(fields, dates, options) {
  const habit = createHabit(fields);
  return computeHabitHistory(
    habit,
    dates.map(date => createCheck(habit, date)),
    { pageIndex: 0, now: NOW, weekStart: 1, ...options },
  );
}

test('covers the whole life of the habit, today included', () => {
  expect(computeHistory(HABIT_FIELDS, CHECKED_DATES)).toMatchObject({
    currentStreak: 1,
    bestStreak: 3,
    checkCount: 5,
    completionRate: 50,
  });
});

test('rates each weekday from the week start', () => {
  const history = computeHistory(HABIT_FIELDS, CHECKED_DATES, { weekStart: 0 });

  expect(pluckField(history.weekdayRates, 'completionRate')).toEqual([
    null,
    0,
    100,
    50,
    50,
    50,
    null,
  ]);
});

test('names the weekday with the highest rate', () => {
  expect(
    computeHistory(HABIT_FIELDS, CHECKED_DATES, { weekStart: 0 }).bestWeekday,
  ).toBe(2);
});

test.each([
  ['a tie', HABIT_FIELDS, ['2027-01-05', '2027-01-06']],
  ['no checks', HABIT_FIELDS, []],
  [
    'one scheduled weekday',
    { repeatRule: 'weekly', repeatDays: [2] },
    ['2027-01-05'],
  ],
])('names no best weekday with %s', (_, fields, dates) => {
  expect(computeHistory(fields, dates).bestWeekday).toBeNull();
});

test('lays out this month with the status of each day', () => {
  const { calendar } = computeHistory(HABIT_FIELDS, CHECKED_DATES);
  const statuses = calendar.weeks.map(week => week.map(day => day?.status));

  expect(statuses[0].slice(3, 6)).toEqual([undefined, 'missed', 'unscheduled']);
  expect(statuses[1].slice(0, 2)).toEqual(['missed', 'done']);
  expect(statuses[2].slice(0, 2)).toEqual(['pending', 'future']);
  expect(calendar.weeks[4][6].date).toBe('2027-01-31');
});

test.each([
  [0, { startDate: '2027-01-01', hasEarlierPage: true }],
  [1, { startDate: '2026-12-01', hasEarlierPage: false }],
])("bounds page %i by the habit's first month", (pageIndex, expected) => {
  expect(
    computeHistory(HABIT_FIELDS, [], { pageIndex }).calendar,
  ).toMatchObject(expected);
});

test('keeps a check that precedes every stored schedule', () => {
  const pastSchedules = [createPastSchedule('2027-01-02', '2027-01-04')];

  expect(computeHistory({ pastSchedules }, ['2026-12-20'])).toMatchObject({
    checkCount: 1,
    calendar: { hasEarlierPage: true },
  });
});

test('has no rate before the habit starts', () => {
  expect(computeHistory({ dueDate: '2027-03-01' }, [])).toMatchObject({
    completionRate: null,
    bestWeekday: null,
    calendar: { hasEarlierPage: false },
  });
});
