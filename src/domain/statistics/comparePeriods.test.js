import {
  createCheck,
  createHabit,
  TODAY,
} from '../../../__tests__/support/records';
import {
  computeFixtureStatistics,
  createSessionsEndedAt,
  createTasksDoneAt,
} from './testSupport/fixtures';

const NO_COMPARISON = {
  ratePoints: null,
  completedPercentage: null,
  focusPercentage: null,
};

// The previous period runs from December 29 to January 4.
function compareFocus(secondsByDate) {
  const focusSessions = Object.entries(secondsByDate).flatMap(
    ([date, activeSeconds]) =>
      createSessionsEndedAt(1, date, '09:00', { activeSeconds }),
  );
  return computeFixtureStatistics({ focusSessions }).comparison.focusPercentage;
}

test('compares totals as averages of the days since the first record', () => {
  expect(compareFocus({ '2027-01-01': 2400, [TODAY]: 6300 })).toBe(50);
});

test('makes no comparison when the records cover under half of the previous period', () => {
  expect(compareFocus({ '2027-01-02': 1500, [TODAY]: 6000 })).toBeNull();
});

test('reports a decrease under half a percent as zero', () => {
  expect(compareFocus({ '2026-12-29': 1000, [TODAY]: 999 })).toBe(0);
});

test('compares rates in points', () => {
  const habit = createHabit();
  const habitChecks = ['2027-01-01', '2027-01-02', TODAY].map(date =>
    createCheck(habit, date),
  );

  expect(
    computeFixtureStatistics({ tasks: [habit], habitChecks }).comparison,
  ).toMatchObject({ ratePoints: 14 - 50, completedPercentage: -71 });
});

test.each([TODAY, '2027-01-04'])(
  'makes no comparison with data on %s only',
  date => {
    const { comparison } = computeFixtureStatistics({
      tasks: createTasksDoneAt(1, date, '09:00', { dueDate: date }),
      focusSessions: createSessionsEndedAt(1, date),
    });

    expect(comparison).toEqual(NO_COMPARISON);
  },
);
