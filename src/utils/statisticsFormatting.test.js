import {
  formatAverage,
  formatBucket,
  formatHour,
  formatHourBounds,
  formatHourRange,
  formatPeriod,
  formatRate,
  formatShare,
} from './statisticsFormatting';

const today = '2027-01-11';

test.each([
  ['2027-01-05', '2027-01-11', 'MDY', 'Jan 5 – 11'],
  ['2027-01-05', '2027-01-11', 'DMY', '5 – 11 Jan'],
  ['2026-12-29', '2027-01-04', 'MDY', 'Dec 29, 2026 – Jan 4'],
  ['2026-12-01', '2026-12-07', 'MDY', 'Dec 1 – 7, 2026'],
  ['2026-11-25', '2026-12-01', 'DMY', '25 Nov – 1 Dec 2026'],
])(
  'formats %s to %s in %s order',
  (startDate, endDate, dateOrder, expected) => {
    expect(
      formatPeriod({ startDate, endDate }, '7d', { dateOrder, today }),
    ).toBe(expected);
  },
);

test.each([
  ['7d', 'MDY', 'Tue, Dec 1'],
  ['30d', 'DMY', 'Tue, 1 Dec'],
  ['12m', 'MDY', 'December 2026'],
])('names a %s bucket in %s order', (range, dateOrder, expected) => {
  expect(
    formatBucket({ startDate: '2026-12-01' }, range, { dateOrder, today }),
  ).toBe(expected);
});

test.each([
  [0, false, '12a', '12–1 AM'],
  [11, false, '11a', '11 AM–12 PM'],
  [12, false, '12p', '12–1 PM'],
  [23, false, '11p', '11 PM–12 AM'],
  [9, true, '09', '09:00–10:00'],
  [23, true, '23', '23:00–24:00'],
])(
  'formats hour %i with uses24HourClock %s',
  (hour, uses24HourClock, label, range) => {
    expect(formatHour(hour, { uses24HourClock })).toBe(label);
    expect(formatHourRange(hour, { uses24HourClock })).toBe(range);
  },
);

test('distinguishes no rate from a rate of 0', () => {
  expect([null, 0].map(formatRate)).toEqual(['—', '0%']);
});

test('keeps one decimal of an average below 10', () => {
  expect([4.26, 5, 12.6].map(formatAverage)).toEqual(['4.3', '5', '13']);
});

test('never shows a positive average as 0', () => {
  expect([0, 0.01].map(formatAverage)).toEqual(['0', '<0.1']);
});

test('never shows a positive share as 0%', () => {
  expect(formatShare(1, 500)).toBe('<1%');
});

test.each([
  [9, false, { start: '9', end: '11 AM' }],
  [23, false, { start: '11 PM', end: '1 AM' }],
  [23, true, { start: '23:00', end: '01:00' }],
])(
  'bounds two hours from %i with uses24HourClock %s',
  (hour, uses24HourClock, expected) => {
    expect(formatHourBounds(hour, 2, { uses24HourClock })).toEqual(expected);
  },
);
