import {
  createTextResult,
  expectDue,
  expectEntry,
} from '../../testSupport/expectations';
import { parseLine } from '../../testSupport/parseLine';

test.each([
  ['today', '2027-01-11'],
  ['tonight', '2027-01-11'],
  ['TOMORROW', '2027-01-12'],
  ['tmr', '2027-01-12'],
  ['tmrw', '2027-01-12'],
  ['tommorow', '2027-01-12'],
  ['day after tomorrow', '2027-01-13'],
  ['the day after tomorrow', '2027-01-13'],
  ['this weekend', '2027-01-16'],
  ['next weekend', '2027-01-23'],
  ['next week', '2027-01-18'],
  ['the week after next', '2027-01-25'],
])('reads a relative day: %s', (phrase, dueDate) => {
  expectDue(phrase, dueDate);
});

test('starts next week on the configured week start', () => {
  expect(parseLine('plan next week', { weekStart: 0 })).toMatchObject({
    dueDate: '2027-01-17',
  });
});

test.each(['2027-01-16', '2027-01-17'])(
  'reads this weekend as today on %s',
  date => {
    expect(
      parseLine('bake this weekend', { now: new Date(`${date}T10:00:00`) })
        .dueDate,
    ).toBe(date);
  },
);

test.each([
  ['friday', '2027-01-15'],
  ['this friday', '2027-01-15'],
  ['this coming friday', '2027-01-15'],
  ['MONDAY', '2027-01-18'],
  ['mon', '2027-01-18'],
  ['tues', '2027-01-12'],
  ['wed', '2027-01-13'],
  ['thurs', '2027-01-14'],
  ['fri', '2027-01-15'],
])('reads a weekday as the next one, never today: %s', (phrase, dueDate) => {
  expectDue(phrase, dueDate);
});

test.each([
  ['next friday', '2027-01-22'],
  ['friday next week', '2027-01-22'],
  ['next week on tuesday', '2027-01-19'],
  ['next sunday', '2027-01-24'],
  ['friday after next', '2027-01-29'],
])('reads a weekday in a later week: %s', (phrase, dueDate) => {
  expectDue(phrase, dueDate);
});

test('places next sunday by the week start', () => {
  expect(parseLine('task next sunday', { weekStart: 0 })).toMatchObject({
    dueDate: '2027-01-17',
  });
});

test.each([
  ['on sat', '2027-01-16', null],
  ['by sun', '2027-01-17', null],
  ['this sat', '2027-01-16', null],
  ['next sat', '2027-01-23', null],
  ['sat 11am', '2027-01-16', '11:00'],
  ['sun at 9', '2027-01-17', '09:00'],
  ['sun morning', '2027-01-17', '09:00'],
])('reads sat and sun in context: %s', (phrase, dueDate, dueTime) => {
  expectDue(phrase, dueDate, dueTime);
});

test.each([
  ['in 30 days', '2027-02-10'],
  ['in two weeks', '2027-01-25'],
  ['in twenty-one days', '2027-02-01'],
  ['in a couple of days', '2027-01-13'],
  ["in 3 days' time", '2027-01-14'],

  ['in 2 weeks on friday', '2027-01-29'],
  ['in 2 months', '2027-03-11'],
  ['in 2 years', '2029-01-11'],
  ['3 days from now', '2027-01-14'],
  ['a week from today', '2027-01-18'],
  ['two weeks from friday', '2027-01-29'],
])('reads an offset in days: %s', (phrase, dueDate) => {
  expectDue(phrase, dueDate);
});

test.each([
  ['in 20 minutes', '2027-01-11', '10:35'],
  ['in 20min', '2027-01-11', '10:35'],
  ['in forty five minutes', '2027-01-11', '11:00'],
  ['in an hour', '2027-01-11', '11:15'],
  ['in half an hour', '2027-01-11', '10:45'],
  ['in an hour and a half', '2027-01-11', '11:45'],
  ['in about 1.5 hours', '2027-01-11', '11:45'],
  ['in 1 hour and 30 minutes', '2027-01-11', '11:45'],
  ['after 2 hrs', '2027-01-11', '12:15'],
  ['40 minutes from now', '2027-01-11', '10:55'],
  ['in 14 hours', '2027-01-12', '00:15'],
])('reads an offset in minutes: %s', (phrase, dueDate, dueTime) => {
  expectDue(phrase, dueDate, dueTime);
});

test('reads the length of a timer as an offset', () => {
  expect(parseLine('timer for 20 minutes')).toMatchObject({
    title: 'timer',
    dueTime: '10:35',
  });
});

test('clamps a month offset to the end of a shorter month', () => {
  expect(
    parseLine('task in 1 month', { now: new Date('2027-01-31T10:00:00') }),
  ).toMatchObject({ dueDate: '2027-02-28' });
});

test('adds days by calendar across a daylight-saving change', () => {
  expect(
    parseLine('task in 2 days', { now: new Date('2027-03-13T23:30:00') }),
  ).toMatchObject({ dueDate: '2027-03-15' });
});

test.each([
  'buy sun cream',
  'fix sat nav',

  'work on sat prep',
  'black friday deals',
  'usa today',
  'mon cheri',
  'last friday notes',
  'pack for the weekend',
  'this or that',
  'run for 2 hours',
  'read bible in a year',
  'put in 2 weeks notice',
  'turn in one day pass',
  'join in 30 day challenge',
  'rest after 2 hours of work',
  '2 hours from home',
  '2 days from home',
  'task in 9999 years',
  'task in half a day',
  '5 min work out',
])('keeps as text: %s', line => {
  expect(parseLine(line)).toEqual(createTextResult(line));
});

test.each([
  ['send report by end of day', 'send report', '2027-01-11'],
  ['send report end of the week', 'send report', '2027-01-15'],
  ['send report end of next week', 'send report', '2027-01-22'],
  ['send invoice end of month', 'send invoice', '2027-01-31'],
  ['tax return by end of february', 'tax return', '2027-02-28'],
  ['renew passport next month', 'renew passport', '2027-02-01'],
  ['mow lawn on the weekend', 'mow lawn', '2027-01-16'],
])('reads the end or start of a period: %s', (line, title, dueDate) => {
  expectEntry(line, { title, dueDate });
});

test('reads the end of the week as today on a weekend', () => {
  expectEntry(
    'send report end of the week',
    { title: 'send report', dueDate: '2027-01-17' },
    { now: new Date('2027-01-17T10:00:00') },
  );
});

test.each([
  ['submit friday eod', 'submit', '2027-01-15'],
  ['submit by end of day tomorrow', 'submit', '2027-01-12'],
])('takes the day beside "end of day": %s', (line, title, dueDate) => {
  expectEntry(line, { title, dueDate });
});

test.each([
  ['call today monday', 'call', '2027-01-11'],
  ['call tomorrow, tuesday', 'call', '2027-01-12'],
  ['call tomorrow jan 12', 'call', '2027-01-12'],
])(
  'takes today or tomorrow over the weekday that restates it: %s',
  (line, title, dueDate) => {
    expectEntry(line, { title, dueDate });
  },
);

test('reads "this" with today\'s weekday as today', () => {
  expectEntry('submit timesheet this monday', {
    title: 'submit timesheet',
    dueDate: '2027-01-11',
  });
});

test("reads today's weekday as today before 04:00", () => {
  expectEntry(
    'library tuesday 10:00',
    { title: 'library', dueDate: '2027-01-12', dueTime: '10:00' },
    { now: new Date('2027-01-12T00:40:00') },
  );
});

test.each([
  ['renew pass 2 days before jan 20', 'renew pass', '2027-01-18'],
  ['renew pass 5 days before jan 12', 'renew pass', '2027-01-11'],
  ['pack the day before jan 20', 'pack', '2027-01-19'],
  ['call the day after friday', 'call', '2027-01-16'],
  ['dentist a week on friday', 'dentist', '2027-01-22'],
])(
  'counts from a named date, never into the past: %s',
  (line, title, dueDate) => {
    expectEntry(line, { title, dueDate });
  },
);

test.each([
  ['check oven in 20m', 'check oven', '2027-01-11', '10:35'],
  ['check oven in 1h30', 'check oven', '2027-01-11', '11:45'],
])(
  'reads a short offset at the end of the line: %s',
  (line, title, dueDate, dueTime) => {
    expectEntry(line, { title, dueDate, dueTime });
  },
);

test.each([
  'write end of month report',
  'swim in 50m pool',
  'print in 3d',
  'buy TV black friday',
])('keeps a short form before an ordinary word as text: %s', line => {
  expectEntry(line, {});
});

test.each([
  ['the night before friday', '2027-01-14', null],
  ['within the next 2 hours', '2027-01-11', '12:15'],
  ['by the end of the year', '2027-12-31', null],
  ['by the end of next month', '2027-02-28', null],
  ['in two and a half hours', '2027-01-11', '12:45'],
])('reads a deadline: %s', (phrase, dueDate, dueTime) => {
  expectDue(phrase, dueDate, dueTime);
});

test.each([
  'dinner on christmas eve at 7pm',
  "dinner on valentine's day at 7pm",
])('infers no day for a time on a holiday: %s', line => {
  expectEntry(line, {});
});
