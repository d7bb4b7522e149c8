export const HISTORY_DAY_COUNT = 364;

/** Moves over the year from `startValue` to `endValue`, which applies today. */
export function interpolateByAge(startValue, endValue, ageInDays) {
  return endValue + ((startValue - endValue) * ageInDays) / HISTORY_DAY_COUNT;
}
