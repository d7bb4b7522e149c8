import { TODAY } from '../../__tests__/support/records';
import {
  formatCount,
  formatCountdown,
  formatDate,
  formatDuration,
  formatRelativeDate,
  formatRepeat,
  formatTime,
  formatWeekday,
} from './formatting';

test.each([
  ['MDY', 'short', 'Jan 15'],
  ['MDY', 'medium', 'Fri, Jan 15'],
  ['MDY', 'long', 'Friday, January 15'],
  ['DMY', 'short', '15 Jan'],
  ['DMY', 'medium', 'Fri, 15 Jan'],
  ['DMY', 'long', 'Friday, 15 January'],
])('follows the date order %s in a %s date', (dateOrder, length, expected) => {
  expect(formatDate('2027-01-15', length, { dateOrder, today: TODAY })).toBe(
    expected,
  );
});

test.each([
  ['MDY', 'Dec 31, 2026'],
  ['DMY', '31 Dec 2026'],
])('adds another year to a %s date', (dateOrder, expected) => {
  expect(formatDate('2026-12-31', 'short', { dateOrder, today: TODAY })).toBe(
    expected,
  );
});

test.each([
  ['2027-01-10', 'Yesterday'],
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-13', 'Wed, Jan 13'],
])('names %s as %s', (date, expected) => {
  expect(formatRelativeDate(date, { dateOrder: 'MDY', today: TODAY })).toBe(
    expected,
  );
});

test.each([
  ['15:05', true, '15:05'],
  ['15:05', false, '3:05 PM'],
  ['00:00', false, '12:00 AM'],
])(
  'shows %s with uses24HourClock %s as %s',
  (time, uses24HourClock, expected) => {
    expect(formatTime(time, { uses24HourClock })).toBe(expected);
  },
);

test('names a weekday in three lengths', () => {
  expect(
    ['narrow', 'short', 'long'].map(length => formatWeekday(0, length)),
  ).toEqual(['S', 'Sun', 'Sunday']);
});

test.each([
  ['daily', [], 'Every day'],
  ['weekdays', [], 'Weekdays'],
  ['weekly', [1], 'Every Monday'],
  ['weekly', [0, 6], 'Weekends'],
  ['weekly', [0, 1, 3], 'Mon, Wed, Sun'],
])('describes the rule %s %j as %s', (repeatRule, repeatDays, expected) => {
  expect(formatRepeat({ repeatRule, repeatDays }, { weekStart: 1 })).toBe(
    expected,
  );
});

test.each([
  [0, '0m'],
  [29, '<1m'],
  [43, '1m'],
  [89, '1m'],
  [110, '2m'],
  [3569, '59m'],
  [3570, '1h'],
  [4500, '1h 15m'],
])('formats %i seconds of focus as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [9, '00:09'],
  [1500, '25:00'],
  [10800, '180:00'],
])('formats a countdown of %i seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

test('separates thousands', () => {
  expect([999, 1234567].map(formatCount)).toEqual(['999', '1,234,567']);
});
