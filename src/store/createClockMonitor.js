/* global performance */

// The two clocks are read in sequence, so a smaller difference is measurement error.
const TOLERANCE_MS = 1000;

/**
 * Measures how far the device's clock is set back, against the monotonic
 * `performance.now()`. A forward step is ignored: the monotonic clock can stop
 * while the device sleeps, which looks the same.
 */
export function createClockMonitor() {
  let referenceOffsetMs = -Infinity;

  function setReference(now) {
    referenceOffsetMs = now.getTime() - performance.now();
  }

  /** Returns the setback since the reference, and makes `now` the reference. */
  function consumeSetbackMs(now) {
    const previousOffsetMs = referenceOffsetMs;
    setReference(now);
    const setbackMs = Math.round(previousOffsetMs - referenceOffsetMs);
    return setbackMs > TOLERANCE_MS ? setbackMs : 0;
  }

  return { setReference, consumeSetbackMs };
}
