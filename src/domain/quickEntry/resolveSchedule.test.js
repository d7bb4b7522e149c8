import { expectDue } from './testSupport/expectations';
import { parseLine } from './testSupport/parseLine';

test.each([
  ['friday at 1', '2027-01-15', '13:00'],
  ['friday at 6:59', '2027-01-15', '18:59'],
  ['friday at 7', '2027-01-15', '07:00'],
  ['friday at 11', '2027-01-15', '11:00'],
  ['friday at 12', '2027-01-15', '12:00'],
])(
  'reads 1 to 6 as afternoon and 7 to 11 as morning: %s',
  (phrase, dueDate, dueTime) => {
    expectDue(phrase, dueDate, dueTime);
  },
);

test.each([
  ['today at 9', '2027-01-11', '21:00'],
  ['today at 11', '2027-01-11', '11:00'],
  ['today 8am', '2027-01-11', '08:00'],
])(
  'moves a past morning hour to the evening on an explicit today: %s',
  (phrase, dueDate, dueTime) => {
    expectDue(phrase, dueDate, dueTime);
  },
);

test.each([
  ['at 6:30', '06:30'],
  ['at 12', '12:00'],
  ['today at 9:00', '09:00'],
  ['tonight at 8', '20:00'],
])('resolves %s on a 24-hour device', (phrase, dueTime) => {
  expect(parseLine(`train ${phrase}`, { uses24HourClock: true }).dueTime).toBe(
    dueTime,
  );
});

test.each([
  ['10:16am', '2027-01-11', '10:16'],
  ['10:15am', '2027-01-12', '10:15'],
  ['at 9', '2027-01-12', '09:00'],
  ['midnight', '2027-01-11', '23:59'],
  ['12am', '2027-01-12', '00:00'],
])(
  'puts a time without a date on today, or on tomorrow once it has passed: %s',
  (phrase, dueDate, dueTime) => {
    expectDue(phrase, dueDate, dueTime);
  },
);

test.each([
  ['tomorrow morning', '2027-01-12', '09:00'],
  ['this afternoon', '2027-01-11', '15:00'],
  ['friday in the evening', '2027-01-15', '18:00'],
  ['friday at night', '2027-01-15', '20:00'],
  ['friday early morning', '2027-01-15', '09:00'],
  ['in the evening on friday', '2027-01-15', '18:00'],
  ['for the morning of 23 March', '2027-03-23', '09:00'],
])(
  'reads a part of day beside a date as a time: %s',
  (phrase, dueDate, dueTime) => {
    expectDue(phrase, dueDate, dueTime);
  },
);

test.each([
  ['tonight at 8', '2027-01-11', '20:00'],
  ['this evening at 7', '2027-01-11', '19:00'],
  ['tomorrow morning at 5', '2027-01-12', '05:00'],
  ['at 5 tomorrow morning', '2027-01-12', '05:00'],
  ['5 in the morning', '2027-01-12', '05:00'],
  ['in the morning at 6', '2027-01-12', '06:00'],
  ["5 o'clock morning", '2027-01-12', '05:00'],
  ['9pm friday morning', '2027-01-15', '21:00'],
])(
  'lets a part of day beside a time decide only am or pm: %s',
  (phrase, dueDate, dueTime) => {
    expectDue(phrase, dueDate, dueTime);
  },
);

test.each([
  ['tonight at 12', '2027-01-11', '23:59'],
  ['tonight at 1', '2027-01-12', '01:00'],
  ['friday night 2am', '2027-01-16', '02:00'],
])('extends a night past midnight: %s', (phrase, dueDate, dueTime) => {
  expectDue(phrase, dueDate, dueTime);
});

test.each([
  ['movie night at 8', 'movie night', '20:00'],
  ['date night friday', 'date night', null],
  ['7am morning run', 'morning run', '07:00'],
  ['plan the evening friday', 'plan the evening', null],
])(
  'keeps a part of day that belongs to the title: %s',
  (line, title, dueTime) => {
    expect(parseLine(line)).toMatchObject({ title, dueTime });
  },
);
