import { SECONDS_PER_HOUR } from '../../../utils/dates';

const ROUND_MULTIPLES = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const MINUTE_STEPS = [5, 10, 15, 30];
const OUTLIER_RATIO = 4;
const MIN_OUTLIER_SAMPLE_COUNT = 4;
const OUTLIER_HEADROOM = 1.25;

/** The smallest round whole number that is at least `minimum`. */
export function findCountStep(minimum) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, minimum)));
  return ROUND_MULTIPLES.map(multiple => multiple * magnitude).find(
    step => step >= minimum && Number.isInteger(step),
  );
}

/** The smallest round duration that is at least `minimum`; both in seconds. */
export function findDurationStep(minimum) {
  return (
    MINUTE_STEPS.map(minutes => minutes * 60).find(step => step >= minimum) ??
    findCountStep(minimum / SECONDS_PER_HOUR) * SECONDS_PER_HOUR
  );
}

/**
 * Ticks from 0 in two or three round steps, whichever fit `values` closer. They
 * stay below a single outlier, which would flatten every other bar.
 */
export function createTicks(values, findStep) {
  const positiveValues = values
    .filter(value => value > 0)
    .sort((a, b) => b - a);
  const [largest = 0, secondLargest] = positiveValues;
  const hasOutlier =
    positiveValues.length >= MIN_OUTLIER_SAMPLE_COUNT &&
    largest > secondLargest * OUTLIER_RATIO;
  const extent = hasOutlier ? secondLargest * OUTLIER_HEADROOM : largest;
  const [half, third] = [findStep(extent / 2), findStep(extent / 3)];
  return 2 * half <= 3 * third
    ? [0, half, 2 * half]
    : [0, third, 2 * third, 3 * third];
}

export function clampValue(value, minimum, maximum) {
  return Math.max(minimum, Math.min(maximum, value));
}

/** The band under `offset`; the nearest one when `offset` is outside them all. */
export function findBandIndex(offset, bandSize, bandCount) {
  return clampValue(Math.floor(offset / bandSize), 0, bandCount - 1);
}
