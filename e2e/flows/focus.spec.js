const { expect, test } = require('../support/app');

const MINUTES_PER_DAY = 1440;

async function openFocus(app) {
  await app.openScenario('empty');
  await app.openTab('Focus');
}

async function startHourSession(app) {
  await app.pressControl('radio', '60 minutes');
  await app.pressButton('Start');
}

async function restartApp(app) {
  await app.page.reload();
  await app.openTab('Focus');
}

test('the dial keeps its position in every state', async ({ app }) => {
  await openFocus(app);
  const getDialBox = caption => app.getControl('timer', caption).boundingBox();
  const expectedBox = await getDialBox(/Ready/);

  await app.pressButton('Start');
  expect(await getDialBox(/of 25 min/)).toEqual(expectedBox);
  await app.pressButton('Pause');
  expect(await getDialBox(/Paused/)).toEqual(expectedBox);
  await app.pressButton('Resume');
  await app.advanceClock(25);
  expect(await getDialBox(/well spent/)).toEqual(expectedBox);
  await app.pressButton('5-min break');
  expect(await getDialBox(/Break/)).toEqual(expectedBox);
});

test('a session stopped days after its pause counts on the day of the pause', async ({
  app,
}) => {
  await openFocus(app);
  await startHourSession(app);
  await app.advanceClock(50);
  await app.pressButton('Pause');
  await app.advanceClock(3 * MINUTES_PER_DAY);
  await restartApp(app);

  await app.pressButton('Stop');

  await expect(app.getText('Saved 50m of focus for Mon, Jan 11')).toBeVisible();
});

test('the completion view and its length outlast restarts', async ({ app }) => {
  await openFocus(app);
  await startHourSession(app);
  await restartApp(app);
  await app.advanceClock(60);
  await restartApp(app);

  await app.pressButton('Finish');

  await expect(app.getText('60:00')).toBeVisible();
});

test('the elapsed time stays when the clock is set back', async ({ app }) => {
  await openFocus(app);
  await app.pressButton('Start');
  await app.advanceClock(10);
  await app.advanceClock(-60);

  await app.pressButton('Stop');

  await expect(app.getText('Saved 10m of focus')).toBeVisible();
});

test('a session over midnight checks its habit on the first day', async ({
  app,
}) => {
  await app.openScenario('empty');
  await app.submitEntry('read every day');
  await app.openTab('Focus');
  // From 10:15 to 23:10.
  await app.advanceClock(775);
  await app.pressButton('Link a task');
  await app.pressControl('radio', /^read/);
  await startHourSession(app);
  await app.advanceClock(60);

  await app.pressControl('checkbox', /Mark as done/);

  await expect(app.getText('Done for yesterday')).toBeVisible();
});
