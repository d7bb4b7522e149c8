import { createHabit, TODAY } from '../../../__tests__/support/records';
import {
  buildHabitMonth,
  findInitialCalendarDate,
  getUnmarkedStatus,
} from './calendar';

const OPTIONS = { today: TODAY, weekStart: 1 };

test('lays out a month in weeks, with the status of each day', () => {
  const habit = createHabit({ repeatRule: 'weekdays', dueDate: '2026-12-29' });
  const checkedDates = new Set(['2027-01-05']);

  const { weeks } = buildHabitMonth(habit, checkedDates, TODAY, OPTIONS);

  const statuses = weeks.map(week => week.map(day => day?.status));
  expect(statuses[0].slice(3, 6)).toEqual([undefined, 'missed', 'unscheduled']);
  expect(statuses[1].slice(0, 2)).toEqual(['missed', 'done']);
  expect(weeks[4][6].date).toBe('2027-01-31');
});

test.each([
  ['a start', { dueDate: '2026-12-31' }, [], true],
  ['a check', {}, ['2026-12-20'], true],
  ['a skip', { skippedDates: ['2026-12-20'] }, [], true],
  ['nothing', {}, [], false],
])('pages back to a month with %s', (_, fields, dates, expected) => {
  expect(
    buildHabitMonth(createHabit(fields), new Set(dates), TODAY, OPTIONS)
      .hasEarlierMonth,
  ).toBe(expected);
});

test.each([
  ['a missed yesterday', {}, [], '2027-01-10'],
  ['today after a done yesterday', {}, ['2027-01-10'], TODAY],
  ['the day before a pause', { pausedOn: '2027-01-06' }, [], '2027-01-05'],
  ['the end date', { endDate: '2027-01-03' }, [], '2027-01-03'],
  ['today without a schedule', { repeatRule: 'none' }, [TODAY], TODAY],
])('opens on %s', (_, fields, dates, expected) => {
  expect(
    findInitialCalendarDate(createHabit(fields), new Set(dates), TODAY),
  ).toBe(expected);
});

test('gives the status of a day without its skip', () => {
  const habit = createHabit({ skippedDates: ['2027-01-05'] });

  expect(getUnmarkedStatus(habit, '2027-01-05', TODAY)).toBe('missed');
});
