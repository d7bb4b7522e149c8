import fc from 'fast-check';
import { sumBy } from './arithmetic';
import { computeDayFocus } from './computeDayFocus';
import { computeDayProgress } from './computeDayProgress';
import { computeStatistics } from './computeStatistics';
import { listDayRecords } from './listDayRecords';
import { STATISTICS_CASE } from './testSupport/arbitraries';
import { computeReference } from './testSupport/computeReference';

function assertProperty(assertCase) {
  fc.assert(fc.property(STATISTICS_CASE, assertCase), {
    seed: 20270111,
    numRuns: 120,
  });
}

function computeDailyBuckets(data, options) {
  return computeStatistics(data, { ...options, range: '7d', pageIndex: 0 })
    .buckets;
}

test('bars, pie, hours and heat maps add up to one total', () => {
  assertProperty(({ data, options }) => {
    const statistics = computeStatistics(data, options);
    const sumCompletions = rows => sumBy(rows, row => row?.completedCount ?? 0);

    const totals = [
      sumCompletions(statistics.buckets),
      sumBy(statistics.buckets, row => row.taskCount + row.checkCount),
      sumCompletions(statistics.categoryCounts),
      sumBy(statistics.hourCounts, Number),
      sumBy(statistics.weekdayHours, row => sumBy(row.hourCounts, Number)),
      sumCompletions(statistics.heatMap.weeks.flat()),
    ];

    expect(new Set(totals)).toEqual(new Set([statistics.completedCount]));
  });
});

test('focus bars and categories add up to the focus total', () => {
  assertProperty(({ data, options }) => {
    const { buckets, categoryFocus, focusSeconds } = computeStatistics(
      data,
      options,
    );

    expect(sumBy(buckets, row => row.focusSeconds)).toBe(focusSeconds);
    expect(sumBy(categoryFocus, row => row.focusSeconds)).toBe(focusSeconds);
  });
});

test('pie percentages add up to 100, each within a point of its share', () => {
  assertProperty(({ data, options }) => {
    const { categoryCounts, completedCount } = computeStatistics(data, options);
    fc.pre(completedCount > 0);

    expect(sumBy(categoryCounts, row => row.percentage)).toBe(100);
    categoryCounts.forEach(row => {
      const share = (row.completedCount * 100) / completedCount;
      expect(Math.abs(row.percentage - share)).toBeLessThan(1);
    });
  });
});

test('Focus and Stats agree on today', () => {
  assertProperty(({ data, options, today }) => {
    const { focusSeconds, sessionCount } = computeDailyBuckets(
      data,
      options,
    )[6];

    expect(computeDayFocus(data.focusSessions, today)).toEqual({
      focusSeconds,
      sessionCount,
    });
  });
});

test("Today's ring and Stats agree on today", () => {
  assertProperty(({ data, options, today }) => {
    const { completedCount, plannedCount } = computeDailyBuckets(
      data,
      options,
    )[6];

    expect(computeDayProgress(data, today)).toEqual({
      completedCount,
      plannedCount,
    });
  });
});

test('the records of a day account for its bucket', () => {
  assertProperty(({ data, options }) => {
    computeDailyBuckets(data, options).forEach(bucket => {
      const { completions, sessions, ...totals } = listDayRecords(
        data,
        bucket.startDate,
      );

      expect(totals).toEqual(bucket);
      expect(completions).toHaveLength(bucket.completedCount);
      expect(sumBy(sessions, row => row.activeSeconds)).toBe(
        bucket.focusSeconds,
      );
    });
  });
});

test('agrees with the naive reference calculation', () => {
  assertProperty(({ data, options, today }) => {
    const expected = computeReference(data, today, options);

    const statistics = computeStatistics(data, options);

    expect(statistics).toMatchObject(expected.figures);
    expect(
      Object.fromEntries(
        statistics.categoryCounts.map(row => [
          row.categoryId,
          row.completedCount,
        ]),
      ),
    ).toEqual(expected.countByCategoryId);
    expect(
      Object.fromEntries(
        statistics.habitStreaks.map(({ taskId, currentStreak, bestStreak }) => [
          taskId,
          { currentStreak, bestStreak },
        ]),
      ),
    ).toEqual(expected.streaksByTaskId);
  });
});
