import { formatCount, formatDuration } from '../../../utils/formatting';
import { formatRate } from '../../../utils/statisticsFormatting';
import { createTicks, findCountStep, findDurationStep } from './scale';

/** @typedef {{ticks: number[], maximum: number, formatValue: (value: number) => string}} Axis */

function createAxis(ticks, formatValue) {
  return { ticks, maximum: ticks[ticks.length - 1], formatValue };
}

export const RATE_AXIS = createAxis([0, 50, 100], formatRate);

export function createCountAxis(counts) {
  return createAxis(createTicks(counts, findCountStep), formatCount);
}

export function createDurationAxis(durationsInSeconds) {
  return createAxis(
    createTicks(durationsInSeconds, findDurationStep),
    seconds => (seconds === 0 ? '0' : formatDuration(seconds)),
  );
}
