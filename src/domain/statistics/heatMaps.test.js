import { createSession, TODAY } from '../../../__tests__/support/records';
import { buildCalendar, createHeatScale, listHourCells } from './heatMaps';
import {
  computeFixtureStatistics,
  createTasksDoneAt,
} from './testSupport/fixtures';

test('keeps all four levels beside one outlier', () => {
  const getLevel = createHeatScale([0, 1, 1, 2, 2, 3, 3, 4, 4, 4, 500]);

  expect([0, 1, 2, 3, 4, 500].map(getLevel)).toEqual([0, 1, 2, 3, 4, 4]);
});

test.each([
  ['completedCount', '2027-01-10'],
  ['focusSeconds', TODAY],
])('by %s, the only active day is %s', (measure, expectedDate) => {
  const { days } = computeFixtureStatistics({
    tasks: createTasksDoneAt(1, '2027-01-10'),
    focusSessions: [createSession()],
  });

  const { weeks, activeDayCount } = buildCalendar(days, measure, 1);

  expect(activeDayCount).toBe(1);
  expect(weeks.flat().filter(day => day?.level > 0)).toMatchObject([
    { date: expectedDate },
  ]);
});

test.each([
  [0, [null, null, 5, 6, 7, 8, 9, 10, 11, null, null, null, null, null]],
  [1, [null, 5, 6, 7, 8, 9, 10, 11, null, null, null, null, null, null]],
])(
  'starts calendar weeks on weekday %i without moving the period',
  (weekStart, expectedDays) => {
    const { days } = computeFixtureStatistics({}, { weekStart });

    const { weeks } = buildCalendar(days, 'completedCount', weekStart);

    expect(weeks.flat().map(day => day && Number(day.date.slice(8)))).toEqual(
      expectedDays,
    );
  },
);

test('shades the hours of every weekday on one scale', () => {
  const { hours } = computeFixtureStatistics({
    tasks: [
      ...createTasksDoneAt(1, TODAY, '12:00'),
      ...createTasksDoneAt(2, '2027-01-05', '10:00'),
    ],
  });

  const cells = listHourCells(hours.completedCount.rows);

  expect(cells.filter(cell => cell.level > 0)).toMatchObject([
    { weekday: 1, column: 12, level: 2 },
    { weekday: 2, column: 10, level: 4 },
  ]);
});
