import {
  addDays,
  addMonths,
  addSeconds,
  countDaysBetween,
  createPreciseTimestamp,
  createTimestamp,
  getLaterDate,
  getLocalDate,
  getLocalTime,
  getMonthStartDate,
  getTimestampDate,
  getTimestampHour,
  getTimestampTime,
  getWeekday,
  getWeekStartDate,
  listWeekdays,
  toLocalInstant,
} from './dates';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('adds days by calendar: %s and %i is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('clamps the day when the resulting month is shorter', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('counts backwards as a negative number of days', () => {
  expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
});

test('numbers Sunday 0, also before 1970', () => {
  expect(['2027-01-10', '2027-01-16', '1969-12-21'].map(getWeekday)).toEqual([
    0, 6, 0,
  ]);
});

test('lists the weekdays from the week start', () => {
  expect(listWeekdays(1)).toEqual([1, 2, 3, 4, 5, 6, 0]);
});

test('puts a Sunday in the week that the week start selects', () => {
  expect(getWeekStartDate('2027-01-10', 0)).toBe('2027-01-10');
  expect(getWeekStartDate('2027-01-10', 1)).toBe('2027-01-04');
});

test('finds the first day of the month', () => {
  expect(getMonthStartDate('2027-02-28')).toBe('2027-02-01');
});

test('picks the later date in either argument order', () => {
  expect(getLaterDate('2027-01-02', '2026-12-31')).toBe('2027-01-02');
  expect(getLaterDate('2026-12-31', '2027-01-02')).toBe('2027-01-02');
});

test('reads the local date and time, not those of UTC', () => {
  const instant = new Date('2027-01-12T02:05:00Z');

  expect([getLocalDate(instant), getLocalTime(instant)]).toEqual([
    '2027-01-11',
    '21:05',
  ]);
});

test('resolves a time that daylight saving skips to after the gap', () => {
  expect(createTimestamp(toLocalInstant('2027-03-14', '02:30'))).toBe(
    '2027-03-14T03:30:00-04:00',
  );
});

test('writes timestamps with the local UTC offset', () => {
  const instant = new Date('2027-01-11T15:15:00.250Z');

  expect(createTimestamp(instant)).toBe('2027-01-11T10:15:00-05:00');
  expect(createPreciseTimestamp(instant)).toBe('2027-01-11T10:15:00.250-05:00');
});

test('reads the day and hour from the timestamp, so travel moves no history', () => {
  const timestamp = '2027-01-12T01:30:00+14:00';

  expect(getTimestampDate(timestamp)).toBe('2027-01-12');
  expect(getTimestampTime(timestamp)).toBe('01:30');
  expect(getTimestampHour(timestamp)).toBe(1);
});

test.each(['+09:00', '+00:00', '-03:30'])(
  'adding seconds keeps the offset %s',
  offset => {
    expect(addSeconds(`2027-01-11T00:10:00${offset}`, -3600)).toBe(
      `2027-01-10T23:10:00${offset}`,
    );
  },
);
