const version1Backup = require('../../__tests__/fixtures/version1.backup.json');
const { expect, test } = require('../support/app');
const { chooseFile, exportBackup } = require('../support/backupFiles');

function parseContent(text) {
  return { ...JSON.parse(text), exportedAt: null };
}

test('export, erase and import restore every record', async ({ app }) => {
  await app.openScenario('sample');
  await app.pressButton('Settings');
  const text = await exportBackup(app);

  await app.pressButton('Erase all data');
  await app.getControl('textbox', 'Type ERASE to confirm').fill('ERASE');
  await app.pressButton('Erase everything');
  await expect(
    app.getText('Nothing planned. Type a task above.'),
  ).toBeVisible();

  await app.pressButton('Settings');
  await chooseFile(app, text);
  await app.pressButton('Replace my data');
  await expect(app.getText('Backup imported')).toBeVisible();

  expect(parseContent(await exportBackup(app))).toEqual(parseContent(text));
  await app.pressButton('Back');
  await expect(app.getControl('checkbox', 'Call dentist')).toBeVisible();
});

test('a truncated backup is refused and changes nothing', async ({ app }) => {
  await app.openScenario('sample');
  await app.pressButton('Settings');
  const text = await exportBackup(app);

  await chooseFile(app, text.slice(0, text.length / 2));
  await expect(app.getText(/damaged, cut short/)).toBeVisible();
  await app.pressButton('OK');

  expect(parseContent(await exportBackup(app))).toEqual(parseContent(text));
});

test('a version 1 backup imports', async ({ app }) => {
  await app.openScenario('sample');
  await app.pressButton('Settings');

  await chooseFile(app, JSON.stringify(version1Backup));
  await app.pressButton('Replace my data');
  await app.pressButton('Back');

  await expect(app.getControl('checkbox', 'stretch')).toBeVisible();
});

test('erase works on a nearly full disk', async ({ app }) => {
  await app.openScenario('baseline');
  await app.callService('storage', 'limitFreeSpace', 500000);
  await app.pressButton('Settings');

  await app.pressButton('Erase all data');
  await app.getControl('textbox', 'Type ERASE to confirm').fill('ERASE');
  await app.pressButton('Erase everything');

  await expect(app.getText('All data erased')).toBeVisible();
});

test('a free user downloads the copy of damaged data', async ({ app }) => {
  await app.openScenario('sample&free');
  await app.callService('storage', 'set', 'categories', '[null]');
  await app.page.reload();
  const download = app.page.waitForEvent('download');

  await app.pressButton('Share the copy');

  expect((await download).suggestedFilename()).toMatch(/damaged-data/);
});

test('the export continues after a purchase', async ({ app }) => {
  await app.openScenario('sample&free');
  await app.pressButton('Settings');
  await app.pressButton(/^Export backup/);
  const download = app.page.waitForEvent('download');

  await app.pressButton('Subscribe');

  expect((await download).suggestedFilename()).toMatch(/^sorrel-backup/);
});
