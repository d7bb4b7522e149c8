import { countDaysBetween } from '../../utils/dates';

/**
 * Each change is signed, and null unless both periods have data and the
 * records cover at least half of the previous period.
 * @typedef {object} Comparison
 * @property {?number} ratePoints change of the completion rate, in points
 * @property {?number} completedPercentage change of `completionsPerDay`
 * @property {?number} focusPercentage change of `focusSecondsPerDay`
 */

function compareDailyAverages(current, previous, totalName) {
  // Cross-multiplied, so that an exact half is not lost to division error.
  const currentValue = current[totalName] * previous.countedDayCount;
  const previousValue = previous[totalName] * current.countedDayCount;
  if (currentValue === 0 || previousValue === 0) {
    return null;
  }
  const change = ((currentValue - previousValue) * 100) / previousValue;
  // Adding 0 turns the -0 of a small decrease into 0.
  return Math.round(change) + 0;
}

function compareRates(current, previous) {
  return current.completionRate === null || previous.completionRate === null
    ? null
    : current.completionRate - previous.completionRate;
}

/** @returns {Comparison} of two results of summarizePeriod */
export function comparePeriods(current, previous) {
  const dayCount = countDaysBetween(previous.startDate, previous.endDate) + 1;
  if (previous.countedDayCount * 2 < dayCount) {
    return {
      ratePoints: null,
      completedPercentage: null,
      focusPercentage: null,
    };
  }
  return {
    ratePoints: compareRates(current, previous),
    completedPercentage: compareDailyAverages(
      current,
      previous,
      'completedCount',
    ),
    focusPercentage: compareDailyAverages(current, previous, 'focusSeconds'),
  };
}
