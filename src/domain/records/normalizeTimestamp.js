import { createTimestamp } from '../../utils/dates';

/** Gives a `Z` timestamp the device's offset, and keeps its fraction. */
function applyDeviceOffset(timestamp) {
  const local = createTimestamp(Date.parse(`${timestamp.slice(0, 19)}Z`));
  const fraction = timestamp.slice(19, -1).replace(/^\.0+$/, '');
  return `${local.slice(0, 19)}${fraction}${local.slice(19)}`;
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
