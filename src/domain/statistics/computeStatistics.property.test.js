import { listDaySessions, sumFocusSeconds } from '../focus/totals';
import { computeTodayProgress } from '../tasks/computeTodayProgress';
import { sumBy } from './arithmetic';
import { sumFocusByCategory } from './categoryTotals';
import { computeStatistics } from './computeStatistics';
import { listDayRecords } from './listDayRecords';
import { assertProperty } from './testSupport/arbitraries';

function computeDailyBuckets(data, options) {
  return computeStatistics(data, { ...options, range: '7d', pageIndex: 0 })
    .buckets;
}

test('bars, pie and breakdown add up to the completed total', () => {
  assertProperty(({ data, options }) => {
    const statistics = computeStatistics(data, options);

    const totals = [
      sumBy(statistics.buckets, row => row.taskCount + row.checkCount),
      sumBy(statistics.categoryCounts, row => row.completedCount),
      statistics.plannedCompletedCount + statistics.extraCount,
    ];

    expect(new Set(totals)).toEqual(new Set([statistics.completedCount]));
  });
});

test('bars, pie and hours add up to the focus total', () => {
  assertProperty(({ data, options }) => {
    const statistics = computeStatistics(data, options);

    const totals = [
      sumBy(statistics.buckets, row => row.focusSeconds),
      sumBy(sumFocusByCategory(statistics.days, data), row => row.focusSeconds),
      sumBy(statistics.hourFocusSeconds, Number),
    ];

    expect(new Set(totals)).toEqual(new Set([statistics.focusSeconds]));
  });
});

test("a day's session rows account for its bucket", () => {
  assertProperty(({ data, options }) => {
    computeDailyBuckets(data, options).forEach(bucket => {
      const sessions = listDaySessions(data.focusSessions, bucket.startDate);

      expect(sumFocusSeconds(sessions)).toBe(bucket.focusSeconds);
    });
  });
});

test("a day's records account for everything done and planned in its bucket", () => {
  assertProperty(({ data, options, today }) => {
    computeDailyBuckets(data, options).forEach(bucket => {
      const { done, notDone, doneOnOtherDay, ...totals } = listDayRecords(
        data,
        bucket.startDate,
        today,
      );

      expect(totals).toEqual(bucket);
      expect(done).toHaveLength(bucket.completedCount);
      expect([...notDone, ...doneOnOtherDay]).toHaveLength(
        bucket.plannedCount - bucket.plannedCompletedCount,
      );
    });
  });
});

test("Today's ring and Stats count the same completions", () => {
  assertProperty(({ data, options, today }) => {
    expect(computeTodayProgress(data, today).completedCount).toBe(
      computeDailyBuckets(data, options)[6].completedCount,
    );
  });
});
