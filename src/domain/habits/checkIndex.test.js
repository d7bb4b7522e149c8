import {
  createCheck,
  createHabit,
  TODAY,
} from '../../../__tests__/support/records';
import { countChecksOn, getCheckedDates } from './checkIndex';

const habit = createHabit();
const checks = [
  createCheck(habit, '2027-01-09'),
  createCheck(createHabit(), TODAY),
  createCheck(habit, '2027-01-10'),
];

test('returns the checked dates of one habit', () => {
  expect(getCheckedDates(checks, habit.id)).toEqual(
    new Set(['2027-01-09', '2027-01-10']),
  );
});

test('returns no dates for a habit without checks', () => {
  expect(getCheckedDates(checks, 'other').size).toBe(0);
});

test('keeps the dates of each version of the collection apart', () => {
  const nextChecks = [...checks, createCheck(habit, TODAY)];

  expect(
    [checks, nextChecks, checks].map(version =>
      getCheckedDates(version, habit.id).has(TODAY),
    ),
  ).toEqual([false, true, false]);
});

test('counts the checks of all habits on one date', () => {
  expect(countChecksOn([...checks, createCheck(habit, TODAY)], TODAY)).toBe(2);
});
