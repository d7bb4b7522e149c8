import { createHeatScale } from './heatLevels';
import { splitIntoWeeks } from './periods';
import { countCompletions, sumFocusSeconds } from './summarizeDays';

/**
 * @typedef {object} HeatMapDay
 * @property {string} date
 * @property {number} weekday 0 is Sunday
 * @property {number} completedCount
 * @property {number} focusSeconds
 * @property {number} level 0 to 4 by completions; 1 for a day with focus only
 */

/**
 * @returns {{weeks: (HeatMapDay | null)[][], activeDayCount: number}} each week has
 * seven entries from `weekStart`, null outside the period
 */
export function buildHeatMap(days, weekStart) {
  const getLevel = createHeatScale(days.map(countCompletions));
  const cells = days.map(day => {
    const completedCount = countCompletions(day);
    const minimumLevel = day.sessions.length > 0 ? 1 : 0;
    return {
      date: day.date,
      weekday: day.weekday,
      completedCount,
      focusSeconds: sumFocusSeconds(day.sessions),
      level: Math.max(minimumLevel, getLevel(completedCount)),
    };
  });
  return {
    weeks: splitIntoWeeks(cells, weekStart),
    activeDayCount: cells.filter(cell => cell.level > 0).length,
  };
}
