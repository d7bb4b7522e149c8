import { createPreciseTimestamp } from '../../utils/dates';

export function createEndTimestamp(now, durationSeconds) {
  return createPreciseTimestamp(now.getTime() + durationSeconds * 1000);
}

/** Whole seconds until `endsAt`, rounded up and never negative. */
export function countSecondsUntil(endsAt, now) {
  return Math.max(0, Math.ceil((Date.parse(endsAt) - now.getTime()) / 1000));
}

/**
 * Limits the end of `countdown` to at most `maxSeconds` from `now`, so
 * that setting the clock back cannot prolong it.
 */
export function limitCountdown(countdown, maxSeconds, now) {
  return countSecondsUntil(countdown.endsAt, now) > maxSeconds
    ? { ...countdown, endsAt: createEndTimestamp(now, maxSeconds) }
    : countdown;
}
