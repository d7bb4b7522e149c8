/* global TextEncoder */
import * as v from 'valibot';
import { FORMAT_VERSION } from '../../constants/app';
import { MAX_BACKUP_MEGABYTES } from '../../constants/limits';
import { getCategoryNameKey } from '../categories/category';
import { listFinishedSessions } from '../focus/session';
import { isHabit } from '../habits/schedule';
import { FIRST_FORMAT_VERSION, migrateData } from '../migrations/migrateData';
import { createIntegerSchema } from '../records/fieldSchemas';
import { BackupError } from './BackupError';
import { BACKUP_APP_ID, backupSchema } from './backupSchema';

const MAX_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1000 * 1000;

const versionSchema = v.object({
  version: createIntegerSchema(FIRST_FORMAT_VERSION),
});

const getId = record => record.id;

// [collection, field that is reported, key that must be unique]
const UNIQUE_KEYS = [
  ['tasks', 'id', getId],
  ['habitChecks', 'id', getId],
  ['habitChecks', 'date', check => check.date + check.taskId],
  ['categories', 'id', getId],
  ['categories', 'name', category => getCategoryNameKey(category.name)],
  ['focusSessions', 'id', getId],
];

/** @throws {BackupError} when a file of `byteCount` bytes is too large to read */
export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new BackupError(
      'tooLarge',
      `size ${byteCount} exceeds the limit of ${MAX_BACKUP_MEGABYTES} MB`,
    );
  }
}

/** Whether `text`, as a UTF-8 file, is too large to import. */
export function exceedsBackupSize(text) {
  // A code unit takes at most three bytes, so few texts need to be encoded.
  return (
    text.length * 3 > MAX_BYTE_COUNT &&
    new TextEncoder().encode(text).length > MAX_BYTE_COUNT
  );
}

function parseJson(text) {
  // trim() also removes a byte-order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError('empty', 'text is empty');
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    // error.message quotes the text, and a BackupError is logged.
    throw new BackupError('notJson', `JSON.parse threw a ${error.name}`);
  }
}

function assertSupportedOrigin(value) {
  if (value?.app !== BACKUP_APP_ID) {
    throw new BackupError('otherApp', `expected "${BACKUP_APP_ID}"`, ['app']);
  }
  if (Number.isInteger(value.version) && value.version > FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `${value.version} is newer than the supported ${FORMAT_VERSION}`,
      ['version'],
    );
  }
}

function parseFields(schema, value) {
  const { output, issues } = v.safeParse(schema, value, { abortEarly: true });
  if (!issues) {
    return output;
  }
  const [{ input, expected, message, path }] = issues;
  const keys = path.map(item => item.key);
  if (input === undefined) {
    throw new BackupError('missingField', 'required field is missing', keys);
  }
  // valibot's own messages end with the received value.
  const reason = message.startsWith('Invalid')
    ? `expected ${expected ?? 'another value'}`
    : message;
  throw new BackupError('invalidField', reason, keys);
}

function assertUniqueKeys(backup) {
  UNIQUE_KEYS.forEach(([collectionName, fieldName, getKey]) => {
    const keys = new Set();
    backup[collectionName].forEach((record, index) => {
      keys.add(getKey(record));
      const isDuplicate = keys.size <= index;
      if (isDuplicate) {
        throw new BackupError(
          'duplicateField',
          'duplicates an earlier record',
          [collectionName, index, fieldName],
        );
      }
    });
  });
}

/** A habit is always open; its completions are its checks. */
function reopenHabit(task) {
  return task.status === 'done' && isHabit(task)
    ? { ...task, status: 'open', completedAt: null }
    : task;
}

function clearDanglingLinks(records, fieldName, ids) {
  return records.map(record =>
    record[fieldName] === null || ids.has(record[fieldName])
      ? record
      : { ...record, [fieldName]: null },
  );
}

/**
 * Migrates and validates all of `text`. Dangling links become null; orphaned checks
 * and live sessions are dropped; `settings` holds only the preferences.
 * @returns {{exportedAt: string, tasks: object[], habitChecks: object[],
 *   orphanedCheckCount: number, categories: object[], focusSessions: object[],
 *   settings: object}}
 * @throws {BackupError} for the first fault
 */
export function parseBackup(text) {
  assertBackupSize(text.length);
  const value = parseJson(text);
  assertSupportedOrigin(value);
  const { version } = parseFields(versionSchema, value);
  const backup = parseFields(backupSchema, migrateData(value, version));
  assertUniqueKeys(backup);

  const { exportedAt, tasks, habitChecks, categories, settings } = backup;
  const taskIds = new Set(tasks.map(getId));
  const categoryIds = new Set(categories.map(getId));
  const finishedSessions = listFinishedSessions(backup.focusSessions);
  const linkedChecks = habitChecks.filter(check => taskIds.has(check.taskId));
  return {
    exportedAt,
    tasks: clearDanglingLinks(
      tasks.map(reopenHabit),
      'categoryId',
      categoryIds,
    ),
    habitChecks: linkedChecks,
    orphanedCheckCount: habitChecks.length - linkedChecks.length,
    categories,
    focusSessions: clearDanglingLinks(finishedSessions, 'taskId', taskIds),
    settings,
  };
}
