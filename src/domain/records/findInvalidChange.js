import { indexById } from '../../utils/collections';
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

/** Only a deletion or an insertion moves records, and needs the index by id. */
function findPreviousVersion(previousRecords, record, index) {
  const candidate = previousRecords[index];
  return candidate === undefined || candidate.id === record.id
    ? candidate
    : indexById(previousRecords).get(record.id);
}

function findInvalidListField(definition, records, previousRecords) {
  for (let index = 0; index < records.length; index += 1) {
    const record = records[index];
    if (record !== previousRecords[index]) {
      const previous = findPreviousVersion(previousRecords, record, index);
      const fieldName =
        record !== previous && definition.findInvalidField(record, previous);
      if (fieldName) {
        return fieldName;
      }
    }
  }
  return null;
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
