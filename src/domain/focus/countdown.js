import { createPreciseTimestamp } from '../../utils/dates';

// A countdown is a running session or a break: an object with `endsAt`.

export function createEndTimestamp(now, durationSeconds) {
  return createPreciseTimestamp(now.getTime() + durationSeconds * 1000);
}

/** Whole seconds until `endsAt`, rounded up and never negative. */
export function countSecondsUntil(endsAt, now) {
  return Math.max(0, Math.ceil((Date.parse(endsAt) - now.getTime()) / 1000));
}

/**
 * Moves `endsAt` back by `clockSetbackMs`, so that the elapsed time stays. A
 * setback while the app was closed is unknown, so `maxSeconds` bounds the rest.
 */
export function correctCountdown(countdown, maxSeconds, now, clockSetbackMs) {
  const endMs = Date.parse(countdown.endsAt);
  const correctedEndMs = Math.min(
    endMs - clockSetbackMs,
    now.getTime() + maxSeconds * 1000,
  );
  return correctedEndMs === endMs
    ? countdown
    : { ...countdown, endsAt: createPreciseTimestamp(correctedEndMs) };
}
