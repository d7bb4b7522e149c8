import {
  createHabit,
  createPastSchedule,
  createTask,
} from '../../../__tests__/support/records';
import { addDays, fromDayNumber, toDayNumber } from '../../utils/dates';
import {
  buildSchedule,
  findNextScheduledDay,
  hasSchedule,
  isScheduledOn,
} from './schedule';

const PAST_DAILY = createPastSchedule('2027-01-04', '2027-01-06');

/** The scheduled days of the month from Monday 4 to Sunday 10 January. */
function listScheduledDays(task, checkedDates = []) {
  return [4, 5, 6, 7, 8, 9, 10].filter(day =>
    isScheduledOn(task, new Set(checkedDates), addDays('2026-12-31', day)),
  );
}

test.each([
  ['daily', [], [4, 5, 6, 7, 8, 9, 10]],
  ['weekdays', [], [4, 5, 6, 7, 8]],
  ['weekly', [0, 3], [6, 10]],
  ['none', [], []],
])('schedules the days of the rule %s', (repeatRule, repeatDays, expected) => {
  expect(listScheduledDays(createTask({ repeatRule, repeatDays }))).toEqual(
    expected,
  );
});

test('starts a habit on its dueDate', () => {
  expect(listScheduledDays(createHabit({ dueDate: '2027-01-09' }))).toEqual([
    9, 10,
  ]);
});

test('starts an undated habit on the day it was created', () => {
  expect(
    listScheduledDays(createHabit({ createdAt: '2027-01-08T23:30:00-05:00' })),
  ).toEqual([8, 9, 10]);
});

test('starts a habit on its earliest check when that is earlier', () => {
  const habit = createHabit({ dueDate: '2027-01-10' });

  expect(listScheduledDays(habit, ['2027-01-09', '2027-01-08'])).toEqual([
    8, 9, 10,
  ]);
});

test('does not delay the start to a later first check', () => {
  expect(
    listScheduledDays(createHabit({ dueDate: '2027-01-09' }), ['2027-01-10']),
  ).toEqual([9, 10]);
});

test('starts the current rule at a check on the day after a past rule', () => {
  const habit = createHabit({
    dueDate: '2027-02-01',
    pastSchedules: [PAST_DAILY],
  });

  expect(listScheduledDays(habit, ['2027-01-07'])).toEqual([
    4, 5, 6, 7, 8, 9, 10,
  ]);
});

test('applies a past rule to its own days and the current rule after them', () => {
  const habit = createHabit({
    repeatRule: 'weekly',
    repeatDays: [6],
    pastSchedules: [PAST_DAILY],
  });

  expect(listScheduledDays(habit)).toEqual([4, 5, 6, 9]);
});

test('does not start the current rule at a check of a past rule', () => {
  const habit = createHabit({
    dueDate: '2027-01-10',
    pastSchedules: [PAST_DAILY],
  });

  expect(listScheduledDays(habit, ['2027-01-05'])).toEqual([4, 5, 6, 10]);
});

test('keeps the past days of a habit that became a one-off task', () => {
  const task = createTask({ pastSchedules: [PAST_DAILY] });

  expect(listScheduledDays(task)).toEqual([4, 5, 6]);
});

test('finds a schedule on a former habit and a habit, but not on a task', () => {
  const task = createTask({ pastSchedules: [PAST_DAILY] });

  expect([task, createHabit(), createTask()].map(hasSchedule)).toEqual([
    true,
    true,
    false,
  ]);
});

describe('findNextScheduledDay', () => {
  const findNextDay = (task, date) =>
    findNextScheduledDay(buildSchedule(task, new Set()), toDayNumber(date));

  test('looks six days ahead for a weekly habit', () => {
    const habit = createHabit({ repeatRule: 'weekly', repeatDays: [1] });

    expect(fromDayNumber(findNextDay(habit, '2027-01-05'))).toBe('2027-01-11');
  });

  test('skips the gap between a past rule and a distant start', () => {
    const habit = createHabit({
      dueDate: '2999-01-01',
      pastSchedules: [PAST_DAILY],
    });

    expect(fromDayNumber(findNextDay(habit, '2027-01-07'))).toBe('2999-01-01');
  });

  test('returns Infinity once the schedule has ended', () => {
    expect(
      findNextDay(createTask({ pastSchedules: [PAST_DAILY] }), '2027-01-07'),
    ).toBe(Infinity);
  });
});
