import { diffRecords } from './diffRecords';
import { LIST_RECORDS, SINGLE_RECORDS } from './index';

const ERROR_CODES = {
  tasks: 'taskInvalid',
  habitChecks: 'checkInvalid',
  categories: 'categoryInvalid',
  focusSessions: 'sessionInvalid',
  settings: 'settingsInvalid',
  focusBreak: 'breakInvalid',
};

class InvalidValueError extends Error {
  constructor(key, fieldName) {
    super(`invalid value for field "${fieldName}" in "${key}"`);
    this.name = 'InvalidValueError';
    this.code = ERROR_CODES[key];
    this.fieldName = fieldName;
  }
}

function findInvalidListField(definition, records, previousRecords) {
  const { insertions, edits } = diffRecords(previousRecords, records);
  return [...insertions.map(([, record]) => [record]), ...edits]
    .map(([record, previous]) => definition.findInvalidField(record, previous))
    .find(fieldName => fieldName !== null);
}

function findInvalidField(key, value, previousValue) {
  if (value === previousValue || value === null) {
    return null;
  }
  return key in LIST_RECORDS
    ? findInvalidListField(LIST_RECORDS[key], value, previousValue)
    : SINGLE_RECORDS[key].findInvalidField(value, previousValue);
}

/**
 * Checks the fields in which `changes` differs from `data`.
 * @returns {(Error & {code: string, fieldName: string}) | null}
 */
export function findInvalidChange(changes, data) {
  for (const [key, value] of Object.entries(changes)) {
    const fieldName = findInvalidField(key, value, data[key]);
    if (fieldName) {
      return new InvalidValueError(key, fieldName);
    }
  }
  return null;
}
