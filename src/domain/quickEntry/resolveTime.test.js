import { expectEntry } from './testSupport/expectations';

test('takes an hour with a leading zero as typed', () => {
  expectEntry(
    'flight tomorrow 04:30',
    { title: 'flight', dueDate: '2027-01-12', dueTime: '04:30' },
    { uses24HourClock: true },
  );
});

test.each([
  ['dinner with Sam friday at 7', 'dinner with Sam', '2027-01-15', '19:00'],
  ['drinks thursday at 8', 'drinks', '2027-01-14', '20:00'],
  ['bed at 10', 'bed', '2027-01-11', '22:00'],
  ['wake up at 6 tomorrow', 'wake up', '2027-01-12', '06:00'],
  ['get up at 6', 'get up', '2027-01-12', '06:00'],
  [
    'breakfast with Tom tomorrow at 6:30',
    'breakfast with Tom',
    '2027-01-12',
    '06:30',
  ],
  ['breakfast at 7', 'breakfast', '2027-01-12', '07:00'],
  ['morning run tomorrow at 6', 'morning run', '2027-01-12', '06:00'],
])(
  'lets a word in the line decide the hours 5 to 11: %s',
  (line, title, dueDate, dueTime) => {
    expectEntry(line, { title, dueDate, dueTime });
  },
);

test('lets a word decide for a habit too', () => {
  expectEntry('wake up every day at 6', {
    title: 'wake up',
    dueTime: '06:00',
    repeatRule: 'daily',
  });
});

test('lets a word decide before the 24-hour setting', () => {
  expectEntry(
    'dinner friday 7:30',
    { title: 'dinner', dueDate: '2027-01-15', dueTime: '19:30' },
    { uses24HourClock: true },
  );
});

test.each([
  ['pick up kids at 3', 'pick up kids', '2027-01-11', '15:00'],
  ['dentist tomorrow 2:30', 'dentist', '2027-01-12', '14:30'],
  ['call at 6', 'call', '2027-01-11', '18:00'],
])(
  'reads 1 to 4, and 5 or 6 without minutes, as afternoon on a 24-hour device: %s',
  (line, title, dueDate, dueTime) => {
    expectEntry(line, { title, dueDate, dueTime }, { uses24HourClock: true });
  },
);

test('reads 7 as morning on a later day', () => {
  expectEntry('meet Sam friday at 7', {
    title: 'meet Sam',
    dueDate: '2027-01-15',
    dueTime: '07:00',
  });
});

test('moves a past 7 or 8 to this evening', () => {
  expectEntry('call mom at 8', {
    title: 'call mom',
    dueDate: '2027-01-11',
    dueTime: '20:00',
  });
});

test('moves a past 9 to this evening from 17:00', () => {
  expectEntry(
    'take pills at 9',
    { title: 'take pills', dueDate: '2027-01-11', dueTime: '21:00' },
    { now: new Date('2027-01-11T17:00:00') },
  );
});

test('keeps the morning once the evening hour has passed too', () => {
  expectEntry(
    'gym at 7',
    { title: 'gym', dueDate: '2027-01-12', dueTime: '07:00' },
    { now: new Date('2027-01-11T22:00:00') },
  );
});

test('keeps the morning and sets no date when the list supplies the day', () => {
  expectEntry(
    'gym at 7',
    { title: 'gym', dueTime: '07:00' },
    { hasDefaultDay: true },
  );
});

test('reads an alarm for today as the hour that is still ahead', () => {
  expectEntry('alarm for 6 today', {
    title: 'alarm',
    dueDate: '2027-01-11',
    dueTime: '18:00',
  });
});

test('reads "tonight at 1am" after midnight as the coming 01:00', () => {
  expectEntry(
    'take meds tonight at 1am',
    { title: 'take meds', dueDate: '2027-01-12', dueTime: '01:00' },
    { now: new Date('2027-01-12T00:40:00') },
  );
});
