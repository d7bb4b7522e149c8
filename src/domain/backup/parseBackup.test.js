import { createTimestamp } from '../../utils/dates';
import { parseBackup } from './parseBackup';
import {
  createBackupText,
  createBackupValue,
} from './testSupport/createBackupValue';

const parseEdited = (...edits) => parseBackup(createBackupText(...edits));

function reverseKeys(_, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test('returns the date, the records and the preferences', () => {
  expect(parseEdited()).toEqual({
    ...createBackupValue(),
    app: undefined,
    version: undefined,
    orphanedCheckCount: 0,
  });
});

test.each([
  ['a byte-order mark', value => `\uFEFF${JSON.stringify(value)}`],
  [
    'tabs and CRLF',
    value => `${JSON.stringify(value, null, '\t')}\n`.replace(/\n/g, '\r\n'),
  ],
  ['another key order', value => JSON.stringify(value, reverseKeys)],
])('reads a file with %s like a clean one', (_, serializeValue) => {
  expect(parseBackup(serializeValue(createBackupValue()))).toStrictEqual(
    parseEdited(),
  );
});

test('opens a habit that the file marks as done', () => {
  expect(
    parseEdited(
      ['tasks.1.status', 'done'],
      ['tasks.1.completedAt', '2027-01-11T09:00:00-05:00'],
    ),
  ).toStrictEqual(parseEdited());
});

test.each(['comment', 'tasks.0.starred', 'settings.premiumActive'])(
  'leaves out the unknown field %s',
  path => {
    expect(parseEdited([path, true])).toStrictEqual(parseEdited());
  },
);

test.each([
  '2027-01-11T02:30:15Z',
  '2027-07-01T03:59:59.000Z',
  '2026-11-01T05:30:00Z',
  '2026-11-01T06:30:00Z',
])("gives %s the device's offset at that instant", timestamp => {
  const { tasks } = parseEdited(['tasks.0.completedAt', timestamp]);

  expect(tasks[0].completedAt).toBe(createTimestamp(Date.parse(timestamp)));
});

test.each(['2027-01-11 10:15:00+05:30', '2027-01-11T10:15:00+0530'])(
  'writes %s in the stored form',
  timestamp => {
    const { exportedAt } = parseEdited(['exportedAt', timestamp]);

    expect(exportedAt).toBe('2027-01-11T10:15:00+05:30');
  },
);

test('writes an eastern offset with its minutes, and keeps the milliseconds', () => {
  const spy = jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(-345);
  const { exportedAt } = parseEdited(['exportedAt', '2027-01-11T20:00:00.25Z']);
  spy.mockRestore();

  expect(exportedAt).toBe('2027-01-12T01:45:00.25+05:45');
});

test.each([
  ['exportedAt', '2027-01-11T23:30:00+09:00'],
  ['exportedAt', '2027-01-11T23:30:00+00:00'],
  ['tasks.0.dueDate', '2028-02-29'],
  ['tasks.0.dueDate', '1900-01-01'],
  ['tasks.0.dueDate', '9998-12-31'],
  ['tasks.0.title', '<b>{{count}}</b>'],
  ['focusSessions.0.endedAt', '2020-01-01T00:00:00-05:00'],
])('keeps %s of %j', (path, value) => {
  const backup = parseEdited([path, value]);

  expect(backup).toHaveProperty(path, value);
});

test('sorts the repeat days and removes duplicates', () => {
  const { tasks } = parseEdited(['tasks.1.repeatDays', [5, 0, 5]]);

  expect(tasks[1].repeatDays).toEqual([0, 5]);
});

test.each(['tasks.0.categoryId', 'focusSessions.0.taskId'])(
  'clears a dangling %s',
  path => {
    expect(parseEdited([path, 'deleted'])).toHaveProperty(path, null);
  },
);

test('drops a check whose task is missing', () => {
  const { habitChecks } = parseEdited(['habitChecks.0.taskId', 'deleted']);

  expect(habitChecks).toMatchObject([{ id: 'second' }]);
});

test('counts the checks that it drops', () => {
  const backup = parseEdited(['habitChecks.0.taskId', 'deleted']);

  expect(backup.orphanedCheckCount).toBe(1);
});

test('keeps checks of two tasks on one date', () => {
  const { habitChecks } = parseEdited(
    ['habitChecks.1.taskId', 'task'],
    ['habitChecks.1.date', '2027-01-04'],
  );

  expect(habitChecks).toHaveLength(2);
});

test.each(['running', 'paused'])('drops a %s session', state => {
  const { focusSessions } = parseEdited(
    ['focusSessions.0.state', state],
    ['focusSessions.0.endedAt', null],
  );

  expect(focusSessions).toMatchObject([{ id: 'second' }]);
});
