const { captureStates } = require('../support/captureStates');

async function openFocus(app) {
  await app.openScenario('sample');
  await app.openTab('Focus');
}

async function runSession(app, minuteCount) {
  await openFocus(app);
  await app.pressButton('Link a task');
  await app.pressControl('radio', /^Review pull requests/);
  await app.pressButton('Start');
  await app.advanceClock(minuteCount);
}

captureStates({
  focus: openFocus,
  'focus-running': async app => {
    await runSession(app, 8);
    await app.getText(/^1[67]:/).waitFor();
  },
  'focus-completed': app => runSession(app, 25),
  'focus-paused': async app => {
    await runSession(app, 8);
    await app.pressButton('Pause');
  },
  'focus-break': async app => {
    await runSession(app, 25);
    await app.pressButton('Take a 5-min break');
    await app.advanceClock(1);
    await app.getText(/^0[34]:/).waitFor();
  },
  'focus-custom-length': async app => {
    await openFocus(app);
    await app.pressControl('radio', 'Custom');
    await app.page.keyboard.type('200\n');
  },
  'focus-task-picker': async app => {
    await openFocus(app);
    await app.pressButton('Link a task');
  },
});
