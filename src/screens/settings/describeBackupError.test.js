import { createBackupValue } from '../../domain/backup/testSupport/createBackupValue';
import { i18n } from '../../localization/i18n';
import { describeBackupError } from './describeBackupError';

test.each([
  ['missingField', ['habitChecks'], 'The list of check-ins is missing.'],
  ['invalidField', ['settings', 'theme'], "The theme setting isn't valid."],
  ['invalidField', ['tasks', 0], "The entry for task 1 isn't valid."],
  [
    'invalidField',
    ['tasks', 1199, 'pastSchedules', 0, 'endDate'],
    "The schedule history of task 1,200 isn't valid.",
  ],
  [
    'duplicateField',
    ['categories', 1, 'name'],
    'The name of category 2 appears twice.',
  ],
])('describes %s at %j', (error, path, expectedMessage) => {
  expect(describeBackupError({ error, path }, i18n.t)).toBe(expectedMessage);
});

test('has a name for every field of a backup', () => {
  const backup = createBackupValue();
  const fieldNames = [
    backup,
    backup.settings,
    ...Object.values(backup).filter(Array.isArray).flat(),
  ].flatMap(Object.keys);

  expect(
    fieldNames.filter(
      name => name !== 'app' && !i18n.exists(`backup.fields.${name}`),
    ),
  ).toEqual([]);
});
