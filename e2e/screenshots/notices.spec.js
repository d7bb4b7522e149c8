const { captureStates } = require('../support/captureStates');

captureStates({
  'notice-recovery': async app => {
    await app.openScenario('sample');
    await app.callService('storage', 'set', 'focusSessions', '[{"id":');
    await app.page.reload();
    await app.getControl('button', 'OK').waitFor();
  },
  'notice-recovery-records': async app => {
    await app.openScenario('sample');
    await app.callService('storage', 'set', 'habitChecks', '[1,2,3]');
    await app.callService('storage', 'set', 'categories', '[null]');
    await app.callService('storage', 'set', 'focusSessions', '{');
    await app.page.reload();
    await app.getControl('button', 'OK').waitFor();
  },
  'update-required': async app => {
    await app.openScenario('sample');
    await app.callService('storage', 'set', 'formatVersion', '99');
    await app.page.reload();
    await app.getText('Update Sorrel').waitFor();
  },
  'notice-failed-write': async app => {
    await app.openScenario('sample');
    await app.callService('storage', 'failWrites');
    await app.pressControl('checkbox', 'Call dentist');
  },
  'notice-exact-alarms': async app => {
    await app.openScenario('sample');
    await app.callService('notifier', 'setCanScheduleExactly', false);
  },
  crash: async app => {
    await app.openScenario('sample');
    await app.page.evaluate(() => {
      window.preview.services.DateTimePicker = null;
    });
    await app.pressButton(/^Call dentist/);
    await app.pressButton(/^Date/);
    await app.getControl('button', 'Retry').waitFor();
    // React logs the error that it caught.
    app.errors.length = 0;
  },
});
