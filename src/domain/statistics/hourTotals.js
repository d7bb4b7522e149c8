import { getTimestampHour, listWeekdays } from '../../utils/dates';
import { findPeakIndex, sumBy } from './arithmetic';
import { createHeatScale } from './heatLevels';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/**
 * @typedef {object} HourTotals
 * @property {number[]} hourCounts completions in each of the 24 hours
 * @property {?number} busiestHour 0 to 23; null without completions
 * @property {?number} busiestHourWeekday the weekday with the most completions
 * in `busiestHour`; 0 is Sunday
 * @property {{weekday: number, hourCounts: number[], levels: number[]}[]} weekdayHours
 * seven rows from `weekStart`, with a count and a heat level (0 to 4) per hour
 */

/** @returns {HourTotals} */
export function computeHourTotals(days, weekStart) {
  const weekdays = listWeekdays(weekStart);
  const rows = weekdays.map(() => HOURS.map(() => 0));
  for (const { weekday, tasks, checks } of days) {
    const row = rows[weekdays.indexOf(weekday)];
    for (const task of tasks) {
      row[getTimestampHour(task.completedAt)] += 1;
    }
    for (const check of checks) {
      row[getTimestampHour(check.checkedAt)] += 1;
    }
  }

  const hourCounts = HOURS.map(hour => sumBy(rows, row => row[hour]));
  const busiestHour = findPeakIndex(hourCounts);
  const getLevel = createHeatScale(rows.flat());
  return {
    hourCounts,
    busiestHour,
    busiestHourWeekday:
      busiestHour === null
        ? null
        : weekdays[findPeakIndex(rows.map(row => row[busiestHour]))],
    weekdayHours: rows.map((row, index) => ({
      weekday: weekdays[index],
      hourCounts: row,
      levels: row.map(getLevel),
    })),
  };
}
