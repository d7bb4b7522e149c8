const { captureStates } = require('../support/captureStates');

const LONG_TITLE = 'Read every chapter of the course book and take notes '
  .repeat(4)
  .slice(0, 200);

async function openFocus(app) {
  await app.openScenario('sample');
  await app.openTab('Focus');
}

async function startSession(app, taskName) {
  await app.pressButton('Link a task');
  await app.getControl('textbox', 'Search tasks').fill(taskName);
  await app.pressControl('radio', new RegExp(`^${taskName}`));
  await app.pressButton('Start');
}

async function runSession(app, minuteCount) {
  await openFocus(app);
  await startSession(app, 'Review pull requests');
  await app.advanceClock(minuteCount);
}

async function openSessions(app) {
  await runSession(app, 25);
  await app.pressButton('Finish');
  await app.pressButton(/^Focus today/);
}

async function openSessionEditor(app) {
  await openSessions(app);
  await app.pressButton(/^Review pull requests/);
}

captureStates({
  focus: openFocus,
  'focus-running': async app => {
    await runSession(app, 8);
    await app.getText(/^1[67]:/).waitFor();
  },
  'focus-long-title': async app => {
    await app.openScenario('sample');
    await app.submitEntry(LONG_TITLE);
    await app.openTab('Focus');
    await app.pressControl('radio', 'Custom');
    await app.page.keyboard.type('180\n');
    await startSession(app, 'Read every chapter');
  },
  'focus-tab-countdown': async app => {
    await runSession(app, 8);
    await app.openTab('Today');
  },
  'focus-completed': app => runSession(app, 25),
  'focus-paused': async app => {
    await runSession(app, 8);
    await app.pressButton('Pause');
  },
  'focus-break': async app => {
    await runSession(app, 25);
    await app.pressButton('5-min break');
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
  'focus-sessions': openSessions,
  'focus-sessions-empty': async app => {
    await app.openScenario('empty');
    await app.openTab('Focus');
    await app.pressButton(/^Focus today/);
  },
  'focus-session-editor': openSessionEditor,
  'focus-session-deleted': async app => {
    await openSessionEditor(app);
    await app.pressButton('Delete session');
  },
  'focus-session-add': async app => {
    await openSessions(app);
    await app.pressButton('Add a session');
    await app.pressButton(/^Ended at/);
    await app.page.getByLabel('time picker').fill('18:00');
    await app.pressButton('Save');
  },
});
