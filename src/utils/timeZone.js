// Hermes's Date keeps the time zone in which the process started. Every local
// date and time therefore derives from getUtcOffset, never from Date's fields.

// eslint-disable-next-line no-restricted-properties
let readUtcOffset = epochMs => -new Date(epochMs).getTimezoneOffset();

/** The phone's entry file replaces Date's zone with the device's, once. */
export function setUtcOffsetSource(source) {
  readUtcOffset = source;
}

/** @returns {number} whole minutes east of UTC at `epochMs` */
export function getUtcOffset(epochMs) {
  return Math.round(readUtcOffset(epochMs));
}
