/**
 * Writes a caught error to the device's log. Nothing leaves the phone.
 * @param {string} operation a constant name, never the user's text
 * @param {Error} cause its message must not hold the user's text either
 */
export function logError(operation, cause) {
  // The message and the stack of a JSON.parse error quote the input.
  const isParseError = cause?.name === 'SyntaxError';
  console.warn(`${operation} failed`, isParseError ? cause.name : cause);
}
