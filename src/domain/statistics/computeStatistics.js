import { countDaysBetween, getLocalDate } from '../../utils/dates';
import { countByCategory } from './categoryTotals';
import { collectDays } from './collectDays';
import { comparePeriods } from './comparePeriods';
import { computeHabitStreaks } from './computeHabitStreaks';
import { computeHourTotals } from './hourTotals';
import { getPeriod } from './periods';
import { findFirstRecordDate, hasAnyActivity } from './recordDates';
import { summarizeBuckets, summarizePeriod } from './summarizeDays';

/**
 * Totals and DailyAverages (summarizeDays.js), and:
 * @typedef {object} Statistics
 * @property {boolean} hasActivity false selects the empty state; ignores the period
 * @property {boolean} hasEarlierPage
 * @property {Totals[]} buckets oldest first: days, or months for '12m'
 * @property {Totals & DailyAverages} previous the period before
 * @property {Comparison} comparison comparePeriods.js
 * @property {{completedCount: HourTotals, focusSeconds: HourTotals}} hours hourTotals.js
 * @property {?number} busiestHour by completions
 * @property {number[]} hourFocusSeconds 24 entries
 * @property {{categoryId: ?string, completedCount: number}[]} categoryCounts largest first
 * @property {HabitStreak[]} habitStreaks computeHabitStreaks.js
 * @property {number} topStreak the highest current streak
 * @property {DayRecords[]} days collectDays.js; the input of the functions that
 * only one card needs, which that card calls when it shows
 * @property {DayRecords[]} previousDays
 */

/**
 * docs/statistics.md defines each value.
 * @param {{tasks, habitChecks, categories, focusSessions}} data
 * @param {{range: '7d' | '30d' | '12m', pageIndex: number, now: Date, weekStart: 0 | 1}} options
 * `pageIndex` 0 is the period that ends today, and 1 the period before it
 * @returns {Statistics}
 */
export function computeStatistics(data, { range, pageIndex, now, weekStart }) {
  const today = getLocalDate(now);
  const period = getPeriod(range, pageIndex, today);
  const { startDate } = getPeriod(range, pageIndex + 1, today);
  const firstRecordDate = findFirstRecordDate(data, startDate, today);

  const collected = collectDays(data, { ...period, startDate }, today);
  const previousDayCount = countDaysBetween(startDate, period.startDate);
  const previousDays = collected.days.slice(0, previousDayCount);
  const days = collected.days.slice(previousDayCount);

  const current = summarizePeriod(days, firstRecordDate);
  const previous = summarizePeriod(previousDays, firstRecordDate);
  const countedDays = days.slice(days.length - current.countedDayCount);
  const hours = computeHourTotals(countedDays, weekStart);
  const habitStreaks = computeHabitStreaks(collected.timelines, period);
  return {
    hasActivity: hasAnyActivity(data),
    hasEarlierPage: firstRecordDate < period.startDate,
    ...current,
    buckets: summarizeBuckets(days, range),
    previous,
    comparison: comparePeriods(current, previous),
    hours,
    busiestHour: hours.completedCount.peakHour,
    hourFocusSeconds: hours.focusSeconds.values,
    categoryCounts: countByCategory(days, collected.timelines, data),
    habitStreaks,
    topStreak: habitStreaks[0]?.currentStreak ?? 0,
    days,
    previousDays,
  };
}
