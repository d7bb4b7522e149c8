import { expectEntry } from '../../testSupport/expectations';

test.each([
  ['rent every month', 'rent', '2027-01-11', { unit: 'month', interval: 1 }],
  [
    'pay rent monthly',
    'pay rent',
    '2027-01-11',
    { unit: 'month', interval: 1 },
  ],
  [
    'water plants every 3 days',
    'water plants',
    '2027-01-11',
    { unit: 'day', interval: 3 },
  ],
  [
    'file VAT quarterly',
    'file VAT',
    '2027-01-11',
    { unit: 'month', interval: 3 },
  ],
  ['renew annually', 'renew', '2027-01-11', { unit: 'year', interval: 1 }],
  ['mow fortnightly', 'mow', '2027-01-11', { unit: 'week', interval: 2 }],
  ['mow every other week', 'mow', '2027-01-11', { unit: 'week', interval: 2 }],
])(
  'starts a repeating task today when no day is named: %s',
  (line, title, dueDate, recurrence) => {
    expectEntry(line, { title, dueDate, recurrence });
  },
);

test('starts it tomorrow when its time has passed', () => {
  expectEntry('water plants every other day 8am', {
    title: 'water plants',
    dueDate: '2027-01-12',
    dueTime: '08:00',
    recurrence: { unit: 'day', interval: 2 },
  });
});

test.each([
  [
    'bins every other friday',
    'bins',
    '2027-01-15',
    null,
    { unit: 'week', interval: 2 },
  ],
  [
    'bins every other wednesday at 8pm',
    'bins',
    '2027-01-13',
    '20:00',
    { unit: 'week', interval: 2 },
  ],
  [
    'sync every other monday',
    'sync',
    '2027-01-11',
    null,
    { unit: 'week', interval: 2 },
  ],
  [
    'sync every 2 weeks on monday 9am',
    'sync',
    '2027-01-18',
    '09:00',
    { unit: 'week', interval: 2 },
  ],
  [
    'sync every other friday starting jan 20',
    'sync',
    '2027-01-22',
    null,
    { unit: 'week', interval: 2 },
  ],
])(
  'starts it on the first named weekday whose time has not passed: %s',
  (line, title, dueDate, dueTime, recurrence) => {
    expectEntry(line, { title, dueDate, dueTime, recurrence });
  },
);

test.each([
  [
    'pay rent on the 1st of every month',
    'pay rent',
    '2027-02-01',
    null,
    { unit: 'month', interval: 1, dayOfMonth: 1 },
  ],
  [
    'pay rent every month on the 1st at 9am',
    'pay rent',
    '2027-02-01',
    '09:00',
    { unit: 'month', interval: 1, dayOfMonth: 1 },
  ],
  [
    'invoice on the last day of every month',
    'invoice',
    '2027-01-31',
    null,
    { unit: 'month', interval: 1, dayOfMonth: 31 },
  ],
  [
    'pay card every 15th',
    'pay card',
    '2027-01-15',
    null,
    { unit: 'month', interval: 1, dayOfMonth: 15 },
  ],
])(
  'keeps the named day of the month: %s',
  (line, title, dueDate, dueTime, recurrence) => {
    expectEntry(line, { title, dueDate, dueTime, recurrence });
  },
);

test('takes the last day of a month that lacks the named day', () => {
  expectEntry(
    'rent every month on the 31st',
    {
      title: 'rent',
      dueDate: '2027-02-28',
      recurrence: { unit: 'month', interval: 1, dayOfMonth: 31 },
    },
    { now: new Date('2027-02-03T10:00:00') },
  );
});

test.each([
  [
    "mum's birthday 14 March every year",
    "mum's birthday",
    '2027-03-14',
    { unit: 'year', interval: 1 },
  ],
  ['card every march 3', 'card', '2027-03-03', { unit: 'year', interval: 1 }],
  [
    'service car every 6 months from march 1',
    'service car',
    '2027-03-01',
    { unit: 'month', interval: 6 },
  ],
])('starts it on the typed date: %s', (line, title, dueDate, recurrence) => {
  expectEntry(line, { title, dueDate, recurrence });
});

test('keeps an end, which a repeating task cannot hold, in the title', () => {
  expectEntry('water every 3 days until friday', {
    title: 'water until friday',
    dueDate: '2027-01-11',
    recurrence: { unit: 'day', interval: 3 },
  });
});

test.each([
  'swim 3 times every week',
  'take pills twice a day',
  'book club first monday of the month 7pm',
  'club every 2nd tuesday 7pm',
  'gym every other mon, wed and fri',
  'gym 3x/week 7am',
  'pills every 4 hours',
  'pay 1st and 15th of every month',
  'swim every week except friday',
  'swim every weekend except sat and sun',
  'water every 1000 days',
])(
  'says that it cannot hold a repeat, and keeps its time as text: %s',
  line => {
    expectEntry(line, { notice: 'unsupportedRepeat' });
  },
);

test.each([
  [
    'take meds 8am and 8pm every day',
    'take meds 8am and 8pm',
    null,
    'daily',
    'severalTimes',
  ],
  [
    'meds at 8am, 2pm and 8pm',
    'meds at 8am, 2pm and 8pm',
    null,
    'none',
    'severalTimes',
  ],
  [
    'meds tomorrow at 9 and 5',
    'meds at 9 and 5',
    '2027-01-12',
    'none',
    'severalTimes',
  ],
  [
    'class mon 9am and wed 5pm',
    'class mon 9am and wed 5pm',
    null,
    'none',
    'severalTimes',
  ],
  [
    'brush teeth every morning and night',
    'brush teeth morning and night',
    null,
    'daily',
    'severalTimes',
  ],
])(
  'applies none of several times: %s',
  (line, title, dueDate, repeatRule, notice) => {
    expectEntry(line, { title, dueDate, repeatRule, notice });
  },
);

test('applies neither of two schedules on one line', () => {
  expectEntry('wake at 7 on weekdays and 9 on weekends', {
    notice: 'severalTimes',
  });
});
