import { sumFocusSeconds } from '../focus/totals';
import { splitIntoWeeks } from './periods';
import { countCompletions } from './summarizeDays';

const MAX_HEAT_LEVEL = 4;

// The scale saturates here, so that one outlier does not flatten the others.
const SATURATION_QUANTILE = 0.9;

/** @returns {(value: number) => number} 0 for a value of 0, else 1 to MAX_HEAT_LEVEL */
export function createHeatScale(values) {
  const positiveValues = values
    .filter(value => value > 0)
    .sort((first, second) => first - second);
  const index = Math.ceil(positiveValues.length * SATURATION_QUANTILE) - 1;
  const saturationValue = positiveValues[index] ?? 1;
  return value =>
    Math.ceil(MAX_HEAT_LEVEL * Math.min(1, value / saturationValue));
}

/**
 * @param {'completedCount' | 'focusSeconds'} measure
 * @returns {{
 *   weeks: ({date: string, weekday: number, value: number, level: number} | null)[][],
 *   activeDayCount: number,
 * }} each week has seven entries from `weekStart`, null outside the period
 */
export function buildCalendar(days, measure, weekStart) {
  const values = days.map(day =>
    measure === 'focusSeconds'
      ? sumFocusSeconds(day.sessions)
      : countCompletions(day),
  );
  const getLevel = createHeatScale(values);
  const cells = days.map(({ date, weekday }, index) => ({
    date,
    weekday,
    value: values[index],
    level: getLevel(values[index]),
  }));
  return {
    weeks: splitIntoWeeks(cells, weekStart),
    activeDayCount: values.filter(value => value > 0).length,
  };
}

/**
 * @param {{weekday: number, values: number[]}[]} rows of HourTotals
 * @returns {{row: number, column: number, weekday: number, value: number, level: number}[]}
 * `column` is the hour
 */
export function listHourCells(rows) {
  const getLevel = createHeatScale(rows.flatMap(row => row.values));
  return rows.flatMap(({ weekday, values }, row) =>
    values.map((value, column) => ({
      row,
      column,
      weekday,
      value,
      level: getLevel(value),
    })),
  );
}
