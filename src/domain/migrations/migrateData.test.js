import { FORMAT_VERSION } from '../../constants/app';
import { FIRST_FORMAT_VERSION, migrateData } from './migrateData';

test('leaves data of the current format as it is', () => {
  const data = { settings: { exactAlarmsExplained: true } };

  expect(migrateData(data, FORMAT_VERSION)).toBe(data);
});

test.each([{}, { settings: null }, { settings: 7, tasks: [null] }])(
  'passes the malformed data %j on to validation',
  data => {
    expect(migrateData(data, FIRST_FORMAT_VERSION)).toEqual(data);
  },
);

describe('version 2', () => {
  const before = {
    tasks: [{ id: 'habit', pastSchedules: [{ repeatRule: 'none' }] }],
    focusSessions: [{ state: 'running', endsAt: '2027-01-11T10:25:00-05:00' }],
    settings: { theme: 'dark', exactAlarmsExplained: true },
  };

  test('removes exactAlarmsExplained', () => {
    const after = { ...before, settings: { theme: 'dark' } };

    expect(migrateData(before, 1)).toStrictEqual(after);
  });

  test('keeps the identity of a list, which is then not written again', () => {
    expect(migrateData(before, 1).tasks).toBe(before.tasks);
  });
});
