const { chooseFile, exportBackup } = require('../support/backupFiles');
const { captureStates } = require('../support/captureStates');

async function openSettings(app, query = 'sample') {
  await app.openScenario(query);
  await app.pressButton('Settings');
}

async function openRow(app, name) {
  await openSettings(app);
  await app.pressButton(name);
}

captureStates({
  settings: openSettings,
  'settings-denied': async app => {
    await openSettings(app, 'sample&free');
    await app.callService('notifier', 'setPermission', 'denied');
  },
  'settings-exact-alarms': async app => {
    await openSettings(app);
    await app.callService('notifier', 'setCanScheduleExactly', false);
    await app.pressButton('Not now');
  },
  'settings-restoring': async app => {
    await openSettings(app);
    await app.callService('billing', 'setMode', 'silent');
    await app.pressButton('Restore purchases');
    await app.getText(/^Sorrel \d/).scrollIntoViewIfNeeded();
  },
  'settings-theme': app => openRow(app, /^Theme/),
  'settings-focus-length': app => openRow(app, /^Focus length/),
  'settings-privacy': app => openRow(app, 'Privacy'),
  'settings-terms': app => openRow(app, 'Terms'),
  'settings-erase': async app => {
    await openRow(app, 'Erase all data');
    await app.getControl('textbox', 'Type ERASE to confirm').fill('ERASE');
  },
  'settings-import-preview': async app => {
    await openSettings(app, 'baseline');
    const text = await exportBackup(app);
    await openSettings(app);
    await chooseFile(app, text);
    await app.getControl('button', 'Replace my data').waitFor();
  },
  'settings-import-losses': async app => {
    await openSettings(app);
    const backup = JSON.parse(await exportBackup(app));
    backup.tasks = backup.tasks.filter(task => task.repeatRule === 'none');
    await app.openScenario('sample');
    await app.openTab('Focus');
    await app.pressButton('Start');
    await app.openTab('Today');
    await app.pressButton('Settings');
    await chooseFile(app, JSON.stringify(backup));
    await app.getControl('button', 'Replace my data').waitFor();
  },
  'settings-recovery': async app => {
    await app.openScenario('sample&free');
    await app.callService('storage', 'set', 'categories', '[null]');
    await app.page.reload();
    await app.pressButton('OK');
    await app.pressButton('Settings');
  },
  'settings-import-error': async app => {
    await openSettings(app);
    await chooseFile(app, '{"app":"sorrel","version":1,"tasks":[{"id');
    await app.getControl('button', 'OK').waitFor();
  },
});
