import fc from 'fast-check';
import { createTask, TODAY } from '../../../__tests__/support/records';
import { addDays, addMonths } from '../../utils/dates';
import {
  createRecurrence,
  findNextOccurrenceDate,
  listLaterOccurrenceDates,
} from './recurrence';

function createSeries(unit, interval, dueDate) {
  return createTask({
    dueDate,
    recurrence: createRecurrence({ unit, interval }, dueDate),
  });
}

test.each([
  ['continues from today', 'day', 3, TODAY, '2027-01-14'],
  ['continues from an early completion', 'week', 2, '2027-01-20', '2027-02-03'],
  ['in days passes its missed dates', 'day', 3, '2027-01-01', '2027-01-13'],
  ['in weeks passes today', 'week', 2, '2026-12-28', '2027-01-25'],
  ['in months skips no date', 'month', 1, '2026-10-01', '2026-11-01'],
  ['in years skips no date', 'year', 1, '2024-03-05', '2025-03-05'],
  ['crosses a year', 'month', 3, '2027-11-15', '2028-02-15'],
  ['in days ends with the last valid year', 'day', 2, '9999-12-30', null],
  ['in months ends with the last valid year', 'month', 1, '9999-12-01', null],
])('a series %s', (_, unit, interval, dueDate, expected) => {
  const { recurrence } = createSeries(unit, interval, dueDate);

  expect(findNextOccurrenceDate(recurrence, TODAY)).toBe(expected);
});

test('a short month takes its last day, and the next returns to the 31st', () => {
  expect(
    listLaterOccurrenceDates(createSeries('month', 1, '2027-01-31'), TODAY, 3),
  ).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

test('February 29 becomes February 28, and returns in a leap year', () => {
  expect(
    listLaterOccurrenceDates(createSeries('year', 1, '2028-02-29'), TODAY, 4),
  ).toEqual(['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']);
});

test('the later dates of an overdue series are all after the given date', () => {
  expect(
    listLaterOccurrenceDates(createSeries('month', 1, '2026-10-11'), TODAY, 2),
  ).toEqual(['2027-02-11', '2027-03-11']);
});

test('the later dates stop at the last valid year', () => {
  expect(
    listLaterOccurrenceDates(createSeries('year', 1, '9998-05-01'), TODAY, 3),
  ).toEqual(['9999-05-01']);
});

test.each([
  ['its date', '2027-01-15', '2027-02-15'],
  ['its creation when undated', null, '2027-02-01'],
])('a stored rule without an anchor follows %s', (_, dueDate, expected) => {
  const recurrence = { unit: 'month', interval: 1 };

  expect(
    listLaterOccurrenceDates(createTask({ dueDate, recurrence }), TODAY, 1),
  ).toEqual([expected]);
});

test('the nth date is n intervals from the first, without drift', () => {
  const addUnits = {
    day: addDays,
    week: (date, count) => addDays(date, 7 * count),
    month: addMonths,
    year: (date, count) => addMonths(date, 12 * count),
  };
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(addUnits)),
      fc.integer({ min: 1, max: 14 }),
      fc.nat(1500),
      (unit, interval, dayOffset) => {
        const date = addDays(TODAY, dayOffset);
        const series = createSeries(unit, interval, date);

        expect(listLaterOccurrenceDates(series, TODAY, 13)).toEqual(
          Array.from({ length: 13 }, (_, index) =>
            addUnits[unit](date, (index + 1) * interval),
          ),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
