import fc from 'fast-check';
import { sumFocusByCategory } from './categoryTotals';
import { buildHabitStrip, summarizeStatuses } from './computeHabitStreaks';
import { computeStatistics } from './computeStatistics';
import { buildCalendar } from './heatMaps';
import { findBacklogInsight } from './insights/findBacklogInsight';
import { summarizeBuckets } from './summarizeDays';
import { computeTaskFocus } from './summarizeSessions';
import { assertProperty } from './testSupport/arbitraries';
import { pluckField } from './testSupport/fixtures';
import {
  computeCategories,
  computeHours,
  computeTaskSeconds,
  listBacklog,
} from './testSupport/reference/breakdowns';
import { listBuckets } from './testSupport/reference/dates';
import { listHabitRows } from './testSupport/reference/habits';
import {
  computeComparison,
  computeTotals,
  listCountedDates,
} from './testSupport/reference/totals';

function assertAgreement(assertCase) {
  assertProperty(({ data, options, today }) => {
    const previousOptions = { ...options, pageIndex: options.pageIndex + 1 };
    const buckets = listBuckets(today, options);
    assertCase(computeStatistics(data, options), {
      ...options,
      data,
      today,
      buckets,
      dates: buckets.flat(),
      previousBuckets: listBuckets(today, previousOptions),
    });
  });
}

function indexField(rows, keyName, fieldName) {
  return Object.fromEntries(rows.map(row => [row[keyName], row[fieldName]]));
}

describe('agrees with the naive reference calculation', () => {
  test('on the totals of the period and of each bucket', () => {
    assertAgreement((statistics, { data, dates, buckets, today }) => {
      expect(statistics).toMatchObject({
        ...computeTotals(data, dates, today),
        countedDayCount: listCountedDates(data, dates, today).length,
        buckets: buckets.map(days => computeTotals(data, days, today)),
      });
    });
  });

  test('on the buckets of the previous period', () => {
    assertAgreement((statistics, { data, previousBuckets, range, today }) => {
      expect(summarizeBuckets(statistics.previousDays, range)).toMatchObject(
        previousBuckets.map(days => computeTotals(data, days, today)),
      );
    });
  });

  test('on the comparison', () => {
    assertAgreement((statistics, { data, dates, previousBuckets, today }) => {
      const expected = computeComparison(
        data,
        dates,
        previousBuckets.flat(),
        today,
      );

      Object.entries(statistics.comparison).forEach(([name, change]) => {
        expect(change === null).toBe(expected[name] === null);
        expect(Math.abs(change - expected[name])).toBeLessThan(0.501);
      });
    });
  });

  test('on the hours', () => {
    assertAgreement((statistics, { data, dates, weekStart, today }) => {
      const countedDates = listCountedDates(data, dates, today);
      const hours = computeHours(data, countedDates, weekStart);

      expect(statistics).toMatchObject({
        hours,
        busiestHour: hours.completedCount.peakHour,
        hourFocusSeconds: hours.focusSeconds.values,
      });
    });
  });

  test('on the categories', () => {
    assertAgreement(({ categoryCounts, days }, { data, dates }) => {
      const categoryFocus = sumFocusByCategory(days, data);

      expect({
        counts: indexField(categoryCounts, 'categoryId', 'completedCount'),
        seconds: indexField(categoryFocus, 'categoryId', 'focusSeconds'),
      }).toEqual(computeCategories(data, dates));
    });
  });

  test('on the tasks with the most focus', () => {
    assertAgreement((statistics, { data, dates }) => {
      const { unlinked = 0, ...seconds } = computeTaskSeconds(data, dates);

      const { topTasks, unlinkedSeconds } = computeTaskFocus(
        statistics,
        data.tasks,
      );

      expect(unlinkedSeconds).toBe(unlinked);
      expect(
        topTasks.map(row => seconds[`${row.title} ${row.categoryId}`]),
      ).toEqual(
        Object.values(seconds)
          .sort((a, b) => b - a)
          .slice(0, 10),
      );
    });
  });

  test('on each day of the calendar', () => {
    assertAgreement((statistics, { data, dates, weekStart, today }) => {
      const totals = dates.map(date => computeTotals(data, [date], today));

      ['completedCount', 'focusSeconds'].forEach(measure => {
        const { weeks } = buildCalendar(statistics.days, measure, weekStart);
        expect(pluckField(weeks.flat().filter(Boolean), 'value')).toEqual(
          pluckField(totals, measure),
        );
      });
    });
  });

  test("on each habit's days, rates and streaks", () => {
    assertAgreement((statistics, { data, buckets, today }) => {
      const expected = listHabitRows(data, buckets, today).sort(
        (first, second) => second.currentStreak - first.currentStreak,
      );

      const rows = statistics.habitStreaks.map(row => ({
        ...row,
        completionRate: summarizeStatuses(row.statuses).completionRate,
        bucketRates: pluckField(
          buildHabitStrip(row.statuses, statistics.buckets),
          'completionRate',
        ),
      }));

      expect(rows).toEqual(expected);
    });
  });

  test('on the most missed habit or the longest overdue task', () => {
    assertAgreement((statistics, { data, dates, buckets, today }) => {
      fc.pre(statistics.completedCount >= 10);
      const habitRows = listHabitRows(data, buckets, today);
      const [expected] = listBacklog(data, dates, habitRows, today).sort(
        (first, second) => second.dayCount - first.dayCount,
      );

      const insight = findBacklogInsight(statistics, data.tasks, today);

      expect(insight?.type).toBe(expected?.type);
      expect(insight?.values.dayCount).toBe(expected?.dayCount);
    });
  });
});
