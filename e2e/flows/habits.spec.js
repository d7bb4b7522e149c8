const { expect, test } = require('../support/app');

const MINUTES_PER_DAY = 1440;

function advanceDays(app, dayCount) {
  return app.advanceClock(dayCount * MINUTES_PER_DAY);
}

async function addLine(app, text) {
  await app.openScenario('empty');
  await app.submitEntry(text);
}

async function checkDays(app, title, dayCount) {
  for (let index = 0; index < dayCount; index += 1) {
    await advanceDays(app, 1);
    await app.pressControl('checkbox', title);
  }
}

async function changeRepeat(app, title, optionName) {
  await app.pressButton(new RegExp(`^${title}`));
  await app.pressButton(/^Repeat/);
  await app.pressControl('radio', optionName);
  await app.pressButton('Done');
  await app.pressButton('Save');
}

async function openHistory(app, title) {
  await app.pressButton(new RegExp(`^${title}`));
  await app.pressButton(/^History/);
}

function expectMetric(app, label) {
  return expect(app.getControl('group', label)).toBeVisible();
}

test('a habit added too late for its first day is perfect the morning after three checks', async ({
  app,
}) => {
  await addLine(app, 'run every day 7am');
  await checkDays(app, 'run', 3);
  await advanceDays(app, 1);

  await openHistory(app, 'run');

  await expectMetric(app, 'Completion, 100%');
});

test('a forgotten yesterday is repaired in three taps', async ({ app }) => {
  await addLine(app, 'run every day');
  await checkDays(app, 'run', 2);
  await advanceDays(app, 2);

  await openHistory(app, 'run');
  await app.pressControl('radio', 'Done');

  await expectMetric(app, 'Best streak, 3 days');
});

test("a change to Weekdays keeps that Sunday's check in the streak", async ({
  app,
}) => {
  await addLine(app, 'run every day');
  await checkDays(app, 'run', 6);

  await changeRepeat(app, 'run', 'Weekdays');

  await openHistory(app, 'run');
  await expectMetric(app, 'Best streak, 6 days');
});

test('Never keeps the time and the history of a habit', async ({ app }) => {
  await addLine(app, 'run every day 7pm');
  await checkDays(app, 'run', 2);

  await changeRepeat(app, 'run', 'Never');

  await expect(app.getControl('button', /^run.*7:00 PM/)).toBeVisible();
  await openHistory(app, 'run');
  await expectMetric(app, 'Check-ins, 2');
});

test('a corrected start drops the missed year', async ({ app }) => {
  await addLine(app, 'read every day from 1/1/2026');
  await app.pressControl('checkbox', 'read');

  await app.pressButton(/^read/);
  await app.pressButton(/^Starts/);
  await app.page.getByLabel('date picker').fill('2027-01-11');
  await app.pressButton('Save');

  await openHistory(app, 'read');
  await expectMetric(app, 'Completion, 100%');
});

test('a rule applies at once after an edit with the clock a year ahead', async ({
  app,
}) => {
  await addLine(app, 'run every day');
  await advanceDays(app, 364);
  await changeRepeat(app, 'run', 'Weekly, on chosen days');
  await advanceDays(app, -359);

  await changeRepeat(app, 'run', 'Weekdays');

  await expect(app.getControl('checkbox', 'run')).toBeHidden();
});

test('a monthly task returns next month', async ({ app }) => {
  await addLine(app, 'rent every month');
  await app.pressControl('checkbox', 'rent');
  await expect(app.getText(/Feb 11/)).toBeVisible();

  await advanceDays(app, 31);

  await expect(app.getControl('checkbox', 'rent')).not.toBeChecked();
});
