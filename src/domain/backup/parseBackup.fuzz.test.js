import fc from 'fast-check';
import { createTask, NOW, TODAY } from '../../../__tests__/support/records';
import { FORMAT_VERSION } from '../../constants/app';
import { readStoredData } from '../../store/persistence/readStoredData';
import { isHabit } from '../habits/schedule';
import { deriveNotifications } from '../reminders/deriveNotifications';
import { computeHabitHistory } from '../statistics/computeHabitHistory';
import { computeStatistics } from '../statistics/computeStatistics';
import {
  buildCompletedSections,
  buildHabitSections,
  buildTodaySections,
  buildUpcomingSections,
} from '../tasks/sections';
import { BackupError } from './BackupError';
import { createBackup } from './createBackup';
import { parseBackup } from './parseBackup';
import { createBackupText } from './testSupport/createBackupValue';

const SEED = 20270111;
const STORED_KEYS = [
  'tasks',
  'habitChecks',
  'categories',
  'focusSessions',
  'settings',
];

const EDGE_DATES = ['0001-01-01', '1900-01-01', '9998-12-31', '9999-12-31'];
const EDGE_VALUES = [
  ...[undefined, null, true, 0, 1, -1, 1e21, '', '23:59', [], [0, 6], {}],
  ...['open', 'done', 'none', 'daily', 'weekly', 'running', '__proto__'],
  ...['day', 'year', Number.MAX_SAFE_INTEGER],
  ...EDGE_DATES,
  ...EDGE_DATES.flatMap(date => [
    `${date}T00:00:00Z`,
    `${date}T23:59:59.999999+23:59`,
  ]),
];

function listPaths(value) {
  return Object.entries(value).flatMap(([key, child]) => [
    ...(child instanceof Object ? listPaths(child) : []).map(
      path => `${key}.${path}`,
    ),
    key,
  ]);
}

// The optional fields, which createBackupValue leaves out.
const createOptionalEdits = () => [
  ['tasks.1.endDate', '2027-03-31'],
  ['tasks.1.pausedOn', '2027-01-10'],
  ['tasks.1.skippedDates', ['2027-01-05']],
  [
    'tasks.2',
    createTask({
      id: 'series',
      dueDate: TODAY,
      dueTime: '09:00',
      reminderOn: true,
      recurrence: {
        unit: 'month',
        interval: 1,
        anchorDate: TODAY,
        dayOfMonth: 11,
      },
      snooze: { date: TODAY, until: `${TODAY}T11:00:00-05:00` },
    }),
  ],
  ['focusSessions.0.showsCompletion', true],
];

const createText = (...edits) =>
  createBackupText(...createOptionalEdits(), ...edits);

// Children come before their parent, so no edit follows that of an ancestor.
const PATHS = listPaths(JSON.parse(createText()));

function runReaders(backup) {
  const options = { pageIndex: 0, now: NOW, weekStart: 1 };
  return [
    buildTodaySections(backup, TODAY),
    buildUpcomingSections(backup.tasks, TODAY),
    buildCompletedSections(backup.tasks),
    buildHabitSections(backup, TODAY),
    deriveNotifications({ ...backup, focusBreak: null }, NOW),
    computeStatistics(backup, { ...options, range: '12m' }),
    backup.tasks
      .filter(isHabit)
      .map(habit => computeHabitHistory(habit, backup.habitChecks, options)),
  ];
}

function findNonFiniteNumbers(value) {
  if (typeof value === 'number') {
    return Number.isFinite(value) ? [] : [value];
  }
  return value instanceof Object
    ? Object.values(value).flatMap(findNonFiniteNumbers)
    : [];
}

function expectRejectedOrUsable(text) {
  let backup;
  try {
    backup = parseBackup(text);
  } catch (error) {
    expect(error).toBeInstanceOf(BackupError);
    return;
  }
  const entries = STORED_KEYS.map(key => [key, JSON.stringify(backup[key])]);
  expect(readStoredData(entries, FORMAT_VERSION).damage).toEqual({});
  expect(findNonFiniteNumbers(runReaders(backup))).toEqual([]);
  expect(parseBackup(createBackup(backup, NOW).text)).toStrictEqual({
    ...backup,
    exportedAt: expect.any(String),
    orphanedCheckCount: 0,
  });
}

test('rejects or can use every edge value in every field', () => {
  PATHS.forEach(path =>
    EDGE_VALUES.forEach(value =>
      expectRejectedOrUsable(createText([path, value])),
    ),
  );
});

test('rejects or can use a backup with several random fields', () => {
  const edit = fc.tuple(
    fc.nat(PATHS.length - 1),
    fc.oneof(fc.constantFrom(...EDGE_VALUES), fc.jsonValue({ maxDepth: 2 })),
  );
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), edits => {
      const orderedEdits = [...edits]
        .sort(([first], [second]) => first - second)
        .map(([index, value]) => [PATHS[index], value]);
      expectRejectedOrUsable(createText(...orderedEdits));
    }),
    { seed: SEED, numRuns: 2000 },
  );
});

test('rejects or can use a text with a random splice', () => {
  const text = createText();
  const insertion = fc.oneof(fc.string(), fc.nat(9).map(String));
  fc.assert(
    fc.property(
      fc.nat(text.length),
      fc.nat(3),
      insertion,
      (index, count, part) =>
        expectRejectedOrUsable(
          text.slice(0, index) + part + text.slice(index + count),
        ),
    ),
    { seed: SEED, numRuns: 2000 },
  );
});
