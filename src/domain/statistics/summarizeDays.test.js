import {
  createCheck,
  createDoneTask,
  createHabit,
  createSession,
  TODAY,
} from '../../../__tests__/support/records';
import {
  computeFixtureStatistics,
  createList,
  createTimestampAt,
} from './testSupport/fixtures';

describe('daily averages and comparisons', () => {
  const createSessionOn = (date, activeSeconds) =>
    createSession({ endedAt: createTimestampAt(date), activeSeconds });

  test('averages only over the days since the first record', () => {
    const tasks = createList(6, () =>
      createDoneTask({ createdAt: createTimestampAt('2027-01-09') }),
    );

    expect(
      computeFixtureStatistics({ tasks, focusSessions: [createSession()] }),
    ).toMatchObject({
      countedDayCount: 3,
      completionsPerDay: 2,
      focusSecondsPerDay: 500,
    });
  });

  test('compares totals as daily averages', () => {
    const focusSessions = [
      createSessionOn('2027-01-03', 1200),
      createSessionOn(TODAY, 6300),
    ];

    expect(
      computeFixtureStatistics({ focusSessions }).comparison.focusPercentage,
    ).toBe(50);
  });

  test('reports a decrease under half a percent as zero', () => {
    const focusSessions = [
      createSessionOn('2026-12-29', 1000),
      createSessionOn(TODAY, 999),
    ];

    expect(
      computeFixtureStatistics({ focusSessions }).comparison.focusPercentage,
    ).toBe(0);
  });

  test('compares rates in points', () => {
    const habit = createHabit();
    const habitChecks = ['2027-01-01', '2027-01-02', TODAY].map(date =>
      createCheck(habit, date),
    );

    expect(
      computeFixtureStatistics({ tasks: [habit], habitChecks }).comparison,
    ).toMatchObject({
      ratePoints: 14 - 50,
      completedPercentage: -71,
    });
  });

  test.each([TODAY, '2027-01-04'])(
    'makes no comparison with data on %s only',
    date => {
      const { comparison } = computeFixtureStatistics({
        tasks: [
          createDoneTask({
            dueDate: date,
            completedAt: createTimestampAt(date),
          }),
        ],
        focusSessions: [createSessionOn(date, 600)],
      });

      expect(comparison).toEqual({
        ratePoints: null,
        completedPercentage: null,
        focusPercentage: null,
      });
    },
  );
});
