import { migrateData } from '../../domain/migrations/migrateData';
import { LIST_RECORDS, SINGLE_RECORDS } from '../../domain/records';
import { logError } from '../../utils/logError';

/** @returns the value, or undefined when `text` is not JSON */
function parseText(key, text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    logError(`parse "${key}"`, error);
    return undefined;
  }
}

/** @returns `value` itself when it is valid, or undefined when no part of it is */
function keepValidPart(key, value) {
  if (key in SINGLE_RECORDS) {
    return SINGLE_RECORDS[key].isReadable(value) ? value : undefined;
  }
  if (!Array.isArray(value)) {
    return undefined;
  }
  const { isReadable } = LIST_RECORDS[key];
  return value.every(isReadable) ? value : value.filter(isReadable);
}

/**
 * Parses, migrates and checks the stored text of each key.
 * @param {[key: string, text: string][]} entries
 * @param {number} version the format of `entries`
 * @returns {{data: object, migratedKeys: string[], damage: object}} `damage`
 *   maps a key to the number of its records that were set aside, or to null
 *   when the whole value was
 */
export function readStoredData(entries, version) {
  const values = Object.fromEntries(
    entries.map(([key, text]) => [key, parseText(key, text)]),
  );
  const migratedValues = migrateData(values, version);
  const data = {};
  const damage = {};
  Object.entries(migratedValues).forEach(([key, value]) => {
    const validPart = keepValidPart(key, value);
    if (validPart === undefined) {
      damage[key] = null;
      return;
    }
    data[key] = validPart;
    if (validPart !== value) {
      damage[key] = value.length - validPart.length;
    }
  });
  const migratedKeys = Object.keys(migratedValues).filter(
    key => migratedValues[key] !== values[key],
  );
  return { data, migratedKeys, damage };
}
