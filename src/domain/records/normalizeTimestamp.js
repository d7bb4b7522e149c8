import { MILLISECONDS_PER_MINUTE, padTwoDigits } from '../../utils/dates';

function formatOffset(offsetMinutes) {
  const hours = padTwoDigits(Math.floor(Math.abs(offsetMinutes) / 60));
  const minutes = padTwoDigits(Math.abs(offsetMinutes) % 60);
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Gives a `Z` timestamp the device's offset. moment is too slow per record. */
function applyDeviceOffset(timestamp) {
  const instant = new Date(`${timestamp.slice(0, 19)}Z`);
  const offsetMinutes = -Math.round(instant.getTimezoneOffset());
  const wallClock = new Date(
    instant.getTime() + offsetMinutes * MILLISECONDS_PER_MINUTE,
  ).toISOString();
  const fraction = timestamp.slice(19, -1).replace(/^\.0+$/, '');
  return `${wallClock.slice(0, 19)}${fraction}${formatOffset(offsetMinutes)}`;
}

/** Readers expect the `T`, and an offset as ±HH:mm. */
export function normalizeTimestamp(text) {
  const timestamp = text.replace(' ', 'T');
  if (timestamp.endsWith('Z')) {
    return applyDeviceOffset(timestamp);
  }
  return timestamp[timestamp.length - 3] === ':'
    ? timestamp
    : `${timestamp.slice(0, -2)}:${timestamp.slice(-2)}`;
}
