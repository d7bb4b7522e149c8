import {
  createCategory,
  createCheck,
  createData,
  createDoneTask,
  createHabit,
  createPastSchedule,
  createSession,
  NOW,
} from '../../../__tests__/support/records';
import { createDefaultSettings, getPreferences } from '../settings';
import { createBackup } from './createBackup';
import { parseBackup } from './parseBackup';

function createState(collections) {
  return { ...createData(collections), settings: createDefaultSettings(1) };
}

test('names the file after the local date', () => {
  const { fileName } = createBackup(createState(), NOW);

  expect(fileName).toBe('sorrel-backup-2027-01-11.json');
});

test('parses back to identical records', () => {
  const category = createCategory({ name: '😀'.repeat(30) });
  const task = createDoneTask({
    title: '😀'.repeat(200),
    notes: 'Line 1\r\n"Line 2" \u2028 \\',
    categoryId: category.id,
  });
  const habit = createHabit({
    pastSchedules: [
      createPastSchedule('2027-01-01', '2027-01-05', {
        repeatRule: 'weekly',
        repeatDays: [1, 3],
      }),
    ],
  });
  const data = createState({
    tasks: [task, habit],
    habitChecks: [createCheck(habit, '2027-01-04')],
    categories: [category],
    focusSessions: [createSession({ taskId: task.id })],
  });

  expect(parseBackup(createBackup(data, NOW).text)).toStrictEqual({
    ...data,
    exportedAt: expect.stringMatching(/^2027-01-11T10:15:00[+-]/),
    orphanedCheckCount: 0,
    settings: getPreferences(data.settings),
  });
});

test.each(['running', 'paused'])('leaves out a %s session', state => {
  const finishedSession = createSession();
  const focusSessions = [
    finishedSession,
    createSession({ state, endedAt: null }),
  ];

  const { text } = createBackup(createState({ focusSessions }), NOW);

  expect(JSON.parse(text).focusSessions).toEqual([finishedSession]);
});

test('leaves out the premium settings', () => {
  const { text } = createBackup(createState(), NOW);

  expect(text).not.toContain('premium');
});
