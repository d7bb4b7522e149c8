import { createTextResult, expectEntry } from '../../testSupport/expectations';
import { parseLine } from '../../testSupport/parseLine';

test.each([
  ['3pm', '15:00'],
  ['4PM', '16:00'],
  ['3 p.m.', '15:00'],
  ['at 4:30 p.m.', '16:30'],
  ['3.30pm', '15:30'],
  ['730am', '07:30'],
  ['7 30 am', '07:30'],
  ['at 7 10 am', '07:10'],
  ['7: 30 am', '07:30'],
  ['12am', '00:00'],
  ['12pm', '12:00'],
  ['18:30 pm', '18:30'],
  ['@5pm', '17:00'],
  ['at5pm', '17:00'],
])('reads a time with am or pm: %s', (phrase, dueTime) => {
  expect(parseLine(`task ${phrase}`)).toMatchObject({ title: 'task', dueTime });
});

test.each([
  ['15:00', '15:00'],
  ['00:30', '00:30'],
  ['06:30', '06:30'],
  ['0500 hrs', '05:00'],
  ['at 1705 hours', '17:05'],
  ['at 1500', '15:00'],
])('reads a 24-hour time: %s', (phrase, dueTime) => {
  expect(parseLine(`task ${phrase}`)).toMatchObject({ title: 'task', dueTime });
});

test.each([
  ['noon', '12:00'],
  ['12 noon', '12:00'],
  ['12 pm noon', '12:00'],
  ['midnight', '23:59'],
  ['at 12 midnight', '23:59'],
  ['ten a.m.', '10:00'],
  ['six thirty am', '06:30'],
  ['six-thirty am', '06:30'],
  ['six oh five am', '06:05'],
  ["9 o'clock", '09:00'],
  ['9 o’ clock pm', '21:00'],
  ['half past six', '18:30'],
  ['at half six', '18:30'],
  ['quarter to 7 am', '06:45'],
  ['a quarter after 11', '11:15'],
  ['quarter to midnight', '23:45'],
  ['at ten to six', '17:50'],
  ['quarter to 12 am', '23:45'],
])('reads a time in words: %s', (phrase, dueTime) => {
  expect(parseLine(`task ${phrase}`)).toMatchObject({ title: 'task', dueTime });
});

test.each([
  ['2-4pm', '14:00'],
  ['from 2 to 4pm', '14:00'],
  ['11-1pm', '11:00'],
  ['11-1am', '23:00'],
  ['9am - 5pm', '09:00'],
  ['14:00-15:00', '14:00'],
  ['10 to noon', '10:00'],
  ['between 2 and 4 pm', '14:00'],
  ['friday between 2 and 4', '14:00'],
])('reads a range by its start: %s', (phrase, dueTime) => {
  expect(parseLine(`task ${phrase}`)).toMatchObject({ title: 'task', dueTime });
});

test.each([
  ['stand-up at 9', 'stand-up', '09:00'],
  ['stand-up at nine', 'stand-up', '09:00'],
  ['call at about 5ish', 'call', '17:00'],
  ['call at 4 sharp', 'call', '16:00'],
  ['call at 4, then go', 'call, then go', '16:00'],
  ['call at 4 friday', 'call', '16:00'],
  ['lunch at 1 with Sam', 'lunch with Sam', '13:00'],
])(
  'reads a bare hour after at before a boundary: %s',
  (line, title, dueTime) => {
    expect(parseLine(line)).toMatchObject({ title, dueTime });
  },
);

test.each([
  ['alarm for 7', 'alarm', '07:00'],
  ['alarm 7 friday', 'alarm', '07:00'],
  ['meeting for 3 friday', 'meeting', '15:00'],
  ['send by 5 friday', 'send', '17:00'],
  ['eat eight tonight', 'eat', '20:00'],
  ['go friday 9.30', 'go', '09:30'],
  ['go 0645 friday', 'go', '06:45'],
  ['alarm 6', 'alarm', '06:00'],
  ['6 tomorrow morning go', 'go', '06:00'],
  ['read chapter 3 in the morning', 'read chapter 3', '09:00'],
  ['go two thirty friday', 'go', '14:30'],
  ['go friday evening 7', 'go', '19:00'],
  ['call john 3:15', 'call john', '15:15'],
])('reads a bare hour in other clear contexts: %s', (line, title, dueTime) => {
  expect(parseLine(line)).toMatchObject({ title, dueTime });
});

test.each([
  'look at 3 flats',
  'look at one more',
  'look at 1040',
  'party at 123 Main St',
  'call 25:00',
  'call 13 am',
  'call at 0',
  'table for 6',
  'smoke alarm 2',
  'increase by 5',
  'finish by 2030',
  'read 5 to 10 pages',
  'choose between 2',
  'pay 9.30',
  'john 3:16',
  'psalm 23:10',
  '1:10 scale',
  'log 1:30 hours',
  'log 1500 hours',
  'study 5 hrs',
  'midnight mass',
  'morning pages',
  'take 2 at night',
  'i am',
  'meeting with pm',
  'one-off fee',
])('keeps as text: %s', line => {
  expect(parseLine(line)).toEqual(createTextResult(line));
});

test.each([
  ['table for 6 tonight', 'table for 6', '2027-01-11'],
  ['read chapter 8 tonight', 'read chapter 8', '2027-01-11'],
  ['buy 6 tonight', 'buy 6', '2027-01-11'],
])('keeps a count beside a date in the title: %s', (line, title, dueDate) => {
  expect(parseLine(line)).toMatchObject({ title, dueDate });
});

test.each([
  ['meet Joe at 4 at the cafe', 'meet Joe at the cafe', '2027-01-11', '16:00'],
  ['at 5 pick up Ben', 'pick up Ben', '2027-01-11', '17:00'],
  ['tomorrow at 9 call the bank', 'call the bank', '2027-01-12', '09:00'],
  [
    'call plumber tomorrow at 2 if he has not come',
    'call plumber if he has not come',
    '2027-01-12',
    '14:00',
  ],
])(
  'reads "at N" at the start, after a date or before a function word: %s',
  (line, title, dueDate, dueTime) => {
    expectEntry(line, { title, dueDate, dueTime });
  },
);

test.each([
  ['finish slides by 5', 'finish slides', '2027-01-11', '17:00'],
  ['dentist thurs 4ish', 'dentist', '2027-01-14', '16:00'],
  ['call Ann 5pm-ish', 'call Ann', '2027-01-11', '17:00'],
  [
    'pick up dry cleaning after 5pm',
    'pick up dry cleaning',
    '2027-01-11',
    '17:00',
  ],
  ['call tomorrow 5p', 'call', '2027-01-12', '17:00'],
  ['meeting 2-3 tomorrow', 'meeting', '2027-01-12', '14:00'],
  ['meeting tomorrow 2-3', 'meeting', '2027-01-12', '14:00'],
])('reads a short form of a time: %s', (line, title, dueDate, dueTime) => {
  expectEntry(line, { title, dueDate, dueTime });
});

test.each([
  ['dentist tue 10', 'dentist', '2027-01-12', '10:00'],
  ['train friday 0745', 'train', '2027-01-15', '07:45'],
])(
  'reads an hour that follows a date and ends the line: %s',
  (line, title, dueDate, dueTime) => {
    expectEntry(line, { title, dueDate, dueTime });
  },
);

test.each([
  ['seminar tomorrow 14h30', 'seminar', '2027-01-12', '14:30'],
  ['seminar at 14.30', 'seminar', '2027-01-11', '14:30'],
  ['seminar at 14h', 'seminar', '2027-01-11', '14:00'],
])('reads 24-hour notations: %s', (line, title, dueDate, dueTime) => {
  expectEntry(
    line,
    { title, dueDate, dueTime },
    { uses24HourClock: true, dateOrder: 'DMY' },
  );
});

test.each([
  ['call mom in the morning', 'call mom', '2027-01-12', '09:00'],
  [
    'tomorrow call the vet in the afternoon',
    'call the vet',
    '2027-01-12',
    '15:00',
  ],
  ['call bank tomorrow am', 'call bank', '2027-01-12', '09:00'],
  ['at 3 call vet in the afternoon', 'call vet', '2027-01-11', '15:00'],
])('reads a part of day as a time: %s', (line, title, dueDate, dueTime) => {
  expectEntry(line, { title, dueDate, dueTime });
});

test('counts minutes back from a time', () => {
  expectEntry('leave 10 minutes before 5pm', {
    title: 'leave',
    dueDate: '2027-01-11',
    dueTime: '16:50',
  });
});

test('takes the later time of a change', () => {
  expectEntry('move meeting from 3pm to 4pm', {
    dueDate: '2027-01-11',
    dueTime: '16:00',
  });
});

test.each([
  'cut budget by 5 percent',
  'buy 2 by 4',
  'study 2h',
  'buy milk at 7-11',
  'call at 800-555-1234',
])('keeps an amount, a size or a name as text: %s', line => {
  expectEntry(line, {});
});

test.each([
  ['party friday at 12 Oak Street', 'party at 12 Oak Street', '2027-01-15'],
  ['read pages 2-3 tomorrow', 'read pages 2-3', '2027-01-12'],
])('keeps an address or a label beside a date: %s', (line, title, dueDate) => {
  expectEntry(line, { title, dueDate });
});

test.each([
  [
    'meet Bo at 5 friday bring cash',
    'meet Bo friday bring cash',
    '2027-01-15',
    '17:00',
  ],
  ['party saturday night from 7 to 11', 'party', '2027-01-16', '19:00'],
  ['alarm for 6 15 tomorrow', 'alarm', '2027-01-12', '06:15'],
  ['change the alarm to six', 'change the alarm to six', '2027-01-12', '06:00'],
  ['run 6:30 morning', 'run', '2027-01-12', '06:30'],
  ['tea friday 4 ish', 'tea', '2027-01-15', '16:00'],
  ['tea friday at twenty past three', 'tea', '2027-01-15', '15:20'],
])(
  'reads an hour beside a day, a part of day or an alarm: %s',
  (line, title, dueDate, dueTime) => {
    expectEntry(line, { title, dueDate, dueTime });
  },
);

test.each([
  ['read ch. 3-4 fri', 'read ch. 3-4'],
  ['worksheets 2-5 by friday', 'worksheets 2-5'],
  ['do ex 2-3 fri', 'do ex 2-3'],
  ['problem set 2-3 fri', 'problem set 2-3'],
])('reads no time in a range of labels: %s', (line, title) => {
  expectEntry(line, { title, dueDate: '2027-01-15' });
});
