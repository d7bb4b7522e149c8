import {
  createHabit,
  createPastSchedule,
  TODAY,
} from '../../../__tests__/support/records';
import { toDayNumber } from '../../utils/dates';
import { listHabitDayStatuses } from './days';
import { buildSchedule } from './schedule';
import { computeCurrentStreak, measureStreaks } from './streaks';
import { getJanuaryDate } from './testSupport/statuses';

const DAILY = createHabit();
const WEEKDAYS = createHabit({ repeatRule: 'weekdays' });

/** @param {number[]} days days of January 2027; today is Monday the 11th */
function createDates(days) {
  return new Set(days.map(getJanuaryDate));
}

function computeBestStreak(habit, checkedDates, today) {
  const todayNumber = toDayNumber(today);
  const statuses = listHabitDayStatuses(
    buildSchedule(habit, checkedDates),
    toDayNumber(getJanuaryDate(1)),
    todayNumber,
    todayNumber,
  );
  return measureStreaks(statuses).bestStreak;
}

test.each([
  ['survives an unchecked today', DAILY, [8, 9, 10], 3],
  ['includes a checked today', DAILY, [8, 9, 10, 11], 4],
  ['ends at a missed day', DAILY, [7, 8, 10], 1],
  ['is zero after a missed yesterday', DAILY, [8, 9], 0],
  ['continues over unscheduled days', WEEKDAYS, [7, 8, 11], 3],
  ['counts a check on an unscheduled day', WEEKDAYS, [8, 9], 2],
  [
    'continues over a skipped day',
    createHabit({ skippedDates: ['2027-01-09'] }),
    [7, 8, 10],
    3,
  ],
  ['stays during a pause', createHabit({ pausedOn: '2027-01-06' }), [4, 5], 2],
  [
    'counts checks before the start',
    createHabit({ dueDate: TODAY }),
    [3, 9],
    2,
  ],
  [
    'reaches back to the start',
    createHabit({ dueDate: '2027-01-10' }),
    [10],
    1,
  ],
  ['is zero before the start', createHabit({ dueDate: '2027-02-01' }), [], 0],
])('the current streak %s', (_, habit, days, expected) => {
  expect(computeCurrentStreak(habit, createDates(days), TODAY)).toBe(expected);
});

test('judges each day by the rule that applied on it', () => {
  const habit = createHabit({
    pastSchedules: [
      createPastSchedule('2027-01-01', '2027-01-09', {
        repeatRule: 'weekly',
        repeatDays: [5],
      }),
    ],
  });
  const checkedDates = createDates([1, 8, 10]);

  expect(computeCurrentStreak(habit, checkedDates, TODAY)).toBe(3);
  expect(computeBestStreak(habit, checkedDates, TODAY)).toBe(3);
});

test.each([
  ['is the longest run ever', DAILY, [2, 3, 4, 6, 10, 11], 3],
  ['includes today', DAILY, [2, 10, 11], 2],
  ['continues over unscheduled days', WEEKDAYS, [1, 4, 5, 7], 3],
  ['counts a check on an unscheduled day', WEEKDAYS, [8, 9, 10], 3],
  ['ignores a check after today', DAILY, [11, 12, 13], 1],
  ['is zero without checks', DAILY, [], 0],
])('the best streak %s', (_, habit, days, expected) => {
  expect(computeBestStreak(habit, createDates(days), TODAY)).toBe(expected);
});
