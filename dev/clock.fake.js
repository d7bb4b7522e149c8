/** Follows `Date.now()` plus an offset, so that Jest's fake timers drive it. */
export function createFakeClock({ offsetMs = 0 } = {}) {
  let currentOffsetMs = offsetMs;

  return {
    getNow: () => new Date(Date.now() + currentOffsetMs),

    advanceBy(durationMs) {
      currentOffsetMs += durationMs;
    },

    setNow(instant) {
      currentOffsetMs = instant.getTime() - Date.now();
    },

    getOffsetMs: () => currentOffsetMs,
  };
}
