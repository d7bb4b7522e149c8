export function sumBy(items, getValue) {
  let total = 0;
  for (const item of items) {
    total += getValue(item);
  }
  return total;
}

/** @returns {?number} a whole percentage, capped at 100; null when `total` is 0 */
export function computeRate(count, total) {
  return total === 0 ? null : Math.min(100, Math.round((count * 100) / total));
}

/** @returns {number} the unrounded mean; 0 when `count` is 0 */
export function computeAverage(total, count) {
  return count === 0 ? 0 : total / count;
}

/** @returns {?number} the first index of the largest value; null unless it is positive */
export function findPeakIndex(values) {
  const peakValue = Math.max(...values);
  return peakValue > 0 ? values.indexOf(peakValue) : null;
}

/**
 * Largest remainder method; the lower index wins a tie.
 * @param {number[]} counts positive integers
 * @returns {number[]} whole percentages that add up to 100
 */
export function allocatePercentages(counts) {
  const total = sumBy(counts, count => count);
  const percentages = counts.map(count => Math.floor((count * 100) / total));
  const shortfall = 100 - sumBy(percentages, percentage => percentage);
  counts
    .map((count, index) => ({ index, remainder: (count * 100) % total }))
    .sort(
      (first, second) =>
        second.remainder - first.remainder || first.index - second.index,
    )
    .slice(0, shortfall)
    .forEach(({ index }) => {
      percentages[index] += 1;
    });
  return percentages;
}
