const MAX_HEAT_LEVEL = 4;

// The scale saturates here, so that one outlier does not flatten the others.
const SATURATION_QUANTILE = 0.9;

/** @returns {(count: number) => number} 0 for a count of 0, else 1 to MAX_HEAT_LEVEL */
export function createHeatScale(counts) {
  const positiveCounts = counts
    .filter(count => count > 0)
    .sort((first, second) => first - second);
  const index = Math.ceil(positiveCounts.length * SATURATION_QUANTILE) - 1;
  const saturationCount = positiveCounts[index] ?? 1;
  return count =>
    Math.ceil(MAX_HEAT_LEVEL * Math.min(1, count / saturationCount));
}
