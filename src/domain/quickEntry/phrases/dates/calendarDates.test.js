import {
  createTextResult,
  expectDue,
  expectEntry,
} from '../../testSupport/expectations';
import { parseLine } from '../../testSupport/parseLine';

test.each([
  ['12/3', '2027-12-03'],
  ['4/22/2029', '2029-04-22'],
  ['on 1-22', '2027-01-22'],
  ['4/22/29', '2029-04-22'],
  ['4.22.2029', '2029-04-22'],
  ['2027-02-01', '2027-02-01'],
])('reads a numeric date: %s', (phrase, dueDate) => {
  expectDue(phrase, dueDate);
});

test('reads the day first on a day-first device', () => {
  expect(parseLine('book flights 12/3', { dateOrder: 'DMY' })).toMatchObject({
    title: 'book flights',
    dueDate: '2027-03-12',
  });
});

test('reads 24/7 as a date only after a preposition', () => {
  const options = { dateOrder: 'DMY' };

  expect(parseLine('support is 24/7', options).dueDate).toBeNull();
  expect(parseLine('party on 24/7', options).dueDate).toBe('2027-07-24');
});

test.each([
  ['April 15', '2027-04-15'],
  ['jan. 15', '2027-01-15'],
  ['march the 3rd', '2027-03-03'],
  ['march third', '2027-03-03'],
  ['june twenty-first', '2027-06-21'],
  ['on june five', '2027-06-05'],
  ['March 3, 2028', '2028-03-03'],
  ['by 14th of March', '2027-03-14'],
  ['14 th feb', '2027-02-14'],
  ['5 may', '2027-05-05'],
  ['3 march 2028', '2028-03-03'],
  ['22nd, March', '2027-03-22'],
  ['on the twenty first of june', '2027-06-21'],
  ['on march15', '2027-03-15'],
  ['15jan', '2027-01-15'],
  ['15-Jan-2028', '2028-01-15'],
])('reads a month name: %s', (phrase, dueDate) => {
  expectDue(phrase, dueDate);
});

test.each([
  ['1/11', '2027-01-11'],
  ['1/5', '2028-01-05'],
  ['feb 29', '2028-02-29'],
])('takes the next such date from today: %s', (phrase, dueDate) => {
  expectDue(phrase, dueDate);
});

test.each([
  ['on the 15th', '2027-01-15'],
  ['on the 3rd', '2027-02-03'],
  ['on the third', '2027-02-03'],
  ['due 15th', '2027-01-15'],
  ['for the 15th', '2027-01-15'],
  ['on the 20th of next month', '2027-02-20'],
  ['on the 20th of this month', '2027-01-20'],
  ['next month on the 20th', '2027-02-20'],
])('reads a day of the month: %s', (phrase, dueDate) => {
  expectDue(phrase, dueDate);
});

test('skips a month that lacks the day', () => {
  expect(
    parseLine('task on the 31st', { now: new Date('2027-02-01T10:00:00') }),
  ).toMatchObject({ dueDate: '2027-03-31' });
});

test.each([
  ['monday, march 3rd', '2027-03-03'],
  ['tuesday the 5th', '2027-02-05'],
  ['friday, the 5th', '2027-02-05'],
  ['fri 3/5', '2027-03-05'],
  ['sat 23 jan', '2027-01-23'],
  ['3rd March, Wednesday', '2027-03-03'],
])(
  'lets a calendar date decide over the weekday beside it: %s',
  (phrase, dueDate) => {
    expectDue(phrase, dueDate);
  },
);

test('keeps the weekday when the ordinal after it is not a date', () => {
  expect(parseLine('meet friday 3rd floor')).toMatchObject({
    title: 'meet 3rd floor',
    dueDate: '2027-01-15',
  });
});

test.each([
  ['at 10 march 3rd', '2027-03-03', '10:00'],
  ['at 10 march 3', '2027-03-03', '10:00'],
  ['at 10 march twenty first', '2027-03-21', '10:00'],
  ['march 21 10 am', '2027-03-21', '10:00'],
  ['the 15th at 3pm', '2027-01-15', '15:00'],
])('tells the day from the hour: %s', (phrase, dueDate, dueTime) => {
  expectDue(phrase, dueDate, dueTime);
});

test('reads a month that is a name as text before a time', () => {
  expect(parseLine('call jan 5 pm')).toMatchObject({
    title: 'call jan',
    dueTime: '17:00',
  });
});

test.each([
  'party 2/30',
  'party 13/13',
  'party feb 29 2027',
  'party on the 30th of february',
  'party on the 32nd',
  'ship 2027-02-30',
])('keeps an impossible date as text: %s', line => {
  expect(parseLine(line)).toEqual(createTextResult(line));
});

test.each([
  'add 1/2 cup rice',
  '1/2 gallon milk',
  '1/4 inch',
  '1/4" bolts',
  'read 1/2 of it',
  'add 1 1/2 eggs',
  '3/4 sleeve top',
  'watch part 1/2',
])('keeps a fraction as text: %s', line => {
  expect(parseLine(line)).toEqual(createTextResult(line));
});

test.each([
  'ask if we may park',
  'we may first check',
  '2 may be broken',
  'march madness',
  'march 5 miles',
  'march 2027 budget',
  'chapter 3 june',
  'give april one more',
  'chapter 3.10',
  'version 1.2.10',
  '2nd draft',
  'rename march15',
  'meet on the 3rd floor',
  'cafe on 5th and main',
  'for the first time',
  'henry the 8th',
])('keeps ordinary words and numbers as text: %s', line => {
  expect(parseLine(line)).toEqual(createTextResult(line));
});

test.each([
  ['pay card 27th', 'pay card', '2027-01-27', null],
  ['dentist 21st 10am', 'dentist', '2027-01-21', '10:00'],
  ['pay insurance the 23rd', 'pay insurance', '2027-01-23', null],
  ['on the 15th pay rent', 'pay rent', '2027-01-15', null],
])(
  'reads an ordinal at the end or before a time: %s',
  (line, title, dueDate, dueTime) => {
    expectEntry(line, { title, dueDate, dueTime });
  },
);

test.each(["plan Jo's 21st", 'plan my 21st'])(
  'keeps an ordinal after a possessive as text: %s',
  line => {
    expectEntry(line, {});
  },
);

test.each([
  ['exam 28.1. 9:00', 'exam', '2027-01-28', '09:00'],
  ['exam 28. jan', 'exam', '2027-01-28', null],
  ['exam on 28.1', 'exam', '2027-01-28', null],
  ['exam 28.01.27', 'exam', '2027-01-28', null],
])('reads a date with full stops: %s', (line, title, dueDate, dueTime) => {
  expectEntry(
    line,
    { title, dueDate, dueTime },
    { uses24HourClock: true, dateOrder: 'DMY' },
  );
});

test.each(['read section 3.1.', 'update to 2.1'])(
  'keeps a section number as text: %s',
  line => {
    expectEntry(line, {}, { uses24HourClock: true, dateOrder: 'DMY' });
  },
);

test.each(['party 28/1 9pm', 'party 2/30 9pm', 'review in march at 3pm'])(
  'infers no day for a time beside a date that it cannot read: %s',
  line => {
    expectEntry(line, {});
  },
);
