import {
  createCheck,
  createHabit,
  NOW,
} from '../../../__tests__/support/records';
import { computeHabitHistory } from './computeHabitHistory';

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
    { now: NOW, weekStart: 1, ...options },
  );
}

test('covers the whole life of the habit', () => {
  expect(computeHistory(HABIT_FIELDS, CHECKED_DATES)).toMatchObject({
    currentStreak: 1,
    bestStreak: 3,
    checkCount: 5,
    completionRate: 56,
  });
});

test('rates each weekday from the week start', () => {
  const history = computeHistory(HABIT_FIELDS, CHECKED_DATES, { weekStart: 0 });

  expect(history.weekdayRates.map(row => row.completionRate)).toEqual([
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
  ['a tie', HABIT_FIELDS, ['2027-01-06', '2027-01-07']],
  ['no checks', HABIT_FIELDS, []],
  [
    'one scheduled weekday',
    { repeatRule: 'weekly', repeatDays: [2] },
    ['2027-01-05'],
  ],
])('names no best weekday with %s', (_, fields, dates) => {
  expect(computeHistory(fields, dates).bestWeekday).toBeNull();
});

test('leaves an unchecked today out of every rate', () => {
  const history = computeHistory({ dueDate: '2027-01-09' }, [
    '2027-01-09',
    '2027-01-10',
  ]);

  expect(history.completionRate).toBe(100);
  expect(history.weekdayRates[0].completionRate).toBeNull();
});

test('does not count an unchecked first day', () => {
  const dates = ['2027-01-09', '2027-01-10', '2027-01-11'];

  expect(computeHistory({ dueDate: '2027-01-08' }, dates).completionRate).toBe(
    100,
  );
});

test('does not count a skipped day', () => {
  const fields = { dueDate: '2027-01-09', skippedDates: ['2027-01-10'] };

  expect(computeHistory(fields, ['2027-01-09']).completionRate).toBe(100);
});

test('counts a check before the start', () => {
  expect(computeHistory({}, ['2026-12-20']).checkCount).toBe(1);
});

test('has no rate before the habit starts', () => {
  expect(computeHistory({ dueDate: '2027-03-01' }, [])).toMatchObject({
    completionRate: null,
    bestWeekday: null,
  });
});
