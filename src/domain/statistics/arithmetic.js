export function sumBy(items, getValue) {
  let total = 0;
  items.forEach(item => {
    total += getValue(item);
  });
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

/** Like findPeakIndex, but null when several indexes hold the largest value. */
export function findUniquePeakIndex(values) {
  const index = findPeakIndex(values);
  return values.lastIndexOf(values[index]) === index ? index : null;
}
