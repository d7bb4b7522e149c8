import { FORMAT_VERSION } from '../../constants/app';
import { BackupError } from './BackupError';
import {
  assertBackupSize,
  exceedsBackupSize,
  parseBackup,
} from './parseBackup';
import { createBackupText } from './testSupport/createBackupValue';

function catchError(text) {
  try {
    parseBackup(text);
  } catch (error) {
    expect(error).toBeInstanceOf(BackupError);
    return error;
  }
  throw new Error('parseBackup accepted the text');
}

function getEditFault(path, value) {
  const error = catchError(createBackupText([path, value]));
  return { code: error.code, path: error.path.join('.') };
}

test.each([
  ['empty', ''],
  ['empty', '\uFEFF \r\n'],
  ['notJson', 'title,due\nMilk,today'],
  ['notJson', createBackupText().slice(0, -20)],
  ['otherApp', 'null'],
  ['otherApp', '[]'],
  ['otherApp', '{"app":"other","version":7}'],
  ['newerVersion', createBackupText(['version', FORMAT_VERSION + 1])],
])('reports %s for %j', (code, text) => {
  expect(catchError(text).code).toBe(code);
});

test('refuses more than 50 MB', () => {
  expect(() => assertBackupSize(50000000)).not.toThrow();
  expect(catchError(' '.repeat(50000001)).code).toBe('tooLarge');
});

test.each([
  [false, 'x', 50000000],
  [true, '語', 16666667],
])('measures the size in bytes: %s for %s × %i', (expected, text, count) => {
  expect(exceedsBackupSize(text.repeat(count))).toBe(expected);
});

test('names the field in the message', () => {
  const text = createBackupText(['tasks.1.dueDate', '2027-02-30']);

  expect(catchError(text).message).toBe(
    'tasks[1].dueDate: expected a real date as YYYY-MM-DD, from 1900 on',
  );
});

test.each([
  'version',
  'exportedAt',
  'habitChecks',
  'settings',
  'settings.theme',
  'tasks.1.title',
  'tasks.0.dueDate',
  'categories.0.color',
])('reports that %s is missing', path => {
  expect(getEditFault(path, undefined)).toEqual({ code: 'missingField', path });
});

test.each([
  ['version', 0],
  ['version', '1'],
  ['exportedAt', '2027-01-11T10:15:00'],
  ['tasks', {}],
  ['tasks.0', null],
  ['tasks.0.id', ''],
  ['tasks.0.title', ' \n'],
  ['tasks.0.title', 'x'.repeat(201)],
  ['tasks.0.title', '😀'.repeat(201)],
  ['tasks.0.notes', 5],
  ['tasks.0.dueDate', '2027-02-29'],
  ['tasks.0.dueDate', '2027-04-31'],
  ['tasks.0.dueDate', '01/11/2027'],
  ['tasks.0.dueDate', '1899-12-31'],
  ['tasks.0.dueDate', '+010000-01'],
  ['tasks.0.dueTime', '24:00'],
  ['tasks.0.priority', 4],
  ['tasks.0.status', 'archived'],
  ['tasks.0.completedAt', null],
  ['tasks.0.createdAt', '0001-01-01T00:00:00Z'],
  ['tasks.0.updatedAt', '2027-02-30T08:00:00-05:00'],
  ['tasks.0.reminderOn', 'true'],
  ['tasks.1.repeatRule', 'monthly'],
  ['tasks.1.repeatDays', []],
  ['tasks.1.repeatDays.0', 7],
  ['tasks.1.pastSchedules.1.repeatDays', []],
  ['habitChecks.0.date', '2027-13-01'],
  ['categories.0.name', 'x'.repeat(31)],
  ['categories.0.color', 'red'],
  ['categories.0.color', '#FFF'],
  ['categories.0.sortOrder', 0.5],
  ['focusSessions.0.plannedMinutes', 181],
  ['focusSessions.0.activeSeconds', -1],
  ['focusSessions.0.activeSeconds', 1501],
  ['focusSessions.0.endedAt', null],
  ['settings.weekStart', 6],
  ['settings.defaultFocusMin', 0],
  ['settings.theme', 'sepia'],
])('reports %s of %j as invalid', (path, value) => {
  expect(getEditFault(path, value)).toEqual({ code: 'invalidField', path });
});

test.each([
  ['ends before it starts', 'tasks.1.pastSchedules.0.endDate', '2026-12-31'],
  ['overlaps another', 'tasks.1.pastSchedules.1.startDate', '2027-01-03'],
])('reports a past schedule that %s', (_, path, value) => {
  expect(getEditFault(path, value)).toEqual({
    code: 'invalidField',
    path: 'tasks.1.pastSchedules',
  });
});

test.each([
  ['tasks.1.id', 'task'],
  ['habitChecks.1.id', 'first'],
  ['habitChecks.1.date', '2027-01-04'],
  ['categories.1.id', 'work'],
  ['categories.1.name', 'WORK '],
  ['focusSessions.1.id', 'first'],
])('reports %s of %j as a duplicate', (path, value) => {
  expect(getEditFault(path, value)).toEqual({ code: 'duplicateField', path });
});
