/**
 * Writes a caught error to the device's log. Nothing leaves the phone.
 * @param {string} operation a constant name, never the user's text
 */
export function logError(operation, cause) {
  console.warn(`${operation} failed`, cause);
}
