import { getLocalDate } from '../../utils/dates';
import { computeAverage, computeRate, sumBy } from './arithmetic';
import { buildHeatMap } from './buildHeatMap';
import { computeCategoryTotals } from './categoryTotals';
import { collectDays } from './collectDays';
import { computeHabitStreaks } from './computeHabitStreaks';
import { computeHourTotals } from './hourTotals';
import { listInsights } from './listInsights';
import { getPeriod, splitIntoBuckets } from './periods';
import { findFirstRecordDate, hasAnyActivity } from './recordDates';
import { comparePeriods, summarizePeriod } from './summarizeDays';

/**
 * Totals and DailyAverages (summarizeDays.js), HourTotals (hourTotals.js), and:
 * @typedef {object} Statistics
 * @property {boolean} hasActivity false selects the empty state; ignores the period
 * @property {boolean} hasEarlierPage
 * @property {Totals[]} buckets oldest first: days, or months for '12m'
 * @property {Totals & DailyAverages & {buckets: Totals[]}} previous the period
 * before, with the same number of buckets
 * @property {Comparison} comparison summarizeDays.js
 * @property {number} completedSessionCount sessions that ran to the end
 * @property {?number} completedSessionRate 0 to 100; null without sessions
 * @property {number} averageSessionSeconds unrounded; 0 without sessions
 * @property {{categoryId: ?string, completedCount: number, percentage: number}[]} categoryCounts
 * @property {{categoryId: ?string, focusSeconds: number}[]} categoryFocus
 * @property {HabitStreak[]} habitStreaks computeHabitStreaks.js
 * @property {number} topStreak the highest current streak
 * @property {{weeks: (HeatMapDay | null)[][], activeDayCount: number}} heatMap buildHeatMap.js
 * @property {Insight[]} insights listInsights.js
 */

function summarizeSessions(days, { focusSeconds, sessionCount }) {
  const completedSessionCount = sumBy(
    days,
    day => day.sessions.filter(({ state }) => state === 'completed').length,
  );
  return {
    completedSessionCount,
    completedSessionRate: computeRate(completedSessionCount, sessionCount),
    averageSessionSeconds: computeAverage(focusSeconds, sessionCount),
  };
}

/**
 * docs/statistics.md defines each figure.
 * @param {{tasks, habitChecks, categories, focusSessions}} data
 * @param {{range: '7d' | '30d' | '12m', pageIndex: number, now: Date, weekStart: 0 | 1}} options
 * `pageIndex` 0 is the period that ends today, and 1 the period before it
 * @returns {Statistics}
 */
export function computeStatistics(data, { range, pageIndex, now, weekStart }) {
  const today = getLocalDate(now);
  const firstRecordDate = findFirstRecordDate(data, today);
  const { startDate, endDate } = getPeriod(range, pageIndex, today);
  const previousStartDate = getPeriod(range, pageIndex + 1, today).startDate;

  const allDays = collectDays(data, previousStartDate, endDate);
  const days = allDays.filter(day => day.date >= startDate);
  const previousDays = allDays.filter(day => day.date < startDate);
  const current = summarizePeriod(days, range, firstRecordDate);
  const previous = summarizePeriod(previousDays, range, firstRecordDate);
  const bucketDays = splitIntoBuckets(days, range);
  const habitStreaks = computeHabitStreaks(data, bucketDays, today);

  const figures = {
    hasActivity: hasAnyActivity(data),
    hasEarlierPage: firstRecordDate < startDate,
    ...current,
    previous,
    comparison: comparePeriods(current, previous),
    ...summarizeSessions(days, current),
    ...computeCategoryTotals(days, data),
    ...computeHourTotals(days, weekStart),
    habitStreaks,
    topStreak: habitStreaks[0]?.currentStreak ?? 0,
    heatMap: buildHeatMap(days, weekStart),
  };
  return { ...figures, insights: listInsights(figures, days) };
}
