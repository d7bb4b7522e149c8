const { expect, test } = require('../support/app');

test('a typed line becomes a task that survives a reload', async ({ app }) => {
  await app.openScenario('empty');
  await app.submitEntry('pay rent friday 9am !high #bills');
  await app.pressButton('Create');
  await expect(app.getText('Added for Fri, Jan 15')).toBeVisible();

  await app.page.reload();
  await app.openTab('Lists');
  await app.pressButton(/^bills/);

  await expect(
    app.getControl(
      'button',
      'pay rent, Fri, Jan 15, 9:00 AM, High priority, Reminder on',
    ),
  ).toBeVisible();
});

test('the entry bar keeps the focus after Return', async ({ app }) => {
  await app.openScenario('empty');

  await app.submitEntry('first today');
  await expect(app.getControl('checkbox', 'first')).toBeVisible();
  await app.page.keyboard.type('second today\n');

  await expect(app.getControl('checkbox', 'second')).toBeVisible();
});

test('the add button focuses the entry bar of Today', async ({ app }) => {
  await app.openScenario('sample');
  await app.openTab('Focus');

  await app.pressButton('Add a task');

  await expect(app.page.getByPlaceholder('Add a task or habit…')).toBeFocused();
});

test("the add button focuses a category's own entry bar", async ({ app }) => {
  await app.openScenario('sample');
  await app.openTab('Lists');
  await app.pressButton(/^Work/);

  await app.pressButton('Add a task');

  await expect(app.page.getByPlaceholder('Add to Work…')).toBeFocused();
});

test('a swipe postpones a task without opening it, and Undo returns it', async ({
  app,
}) => {
  await app.openScenario('sample');
  await app.swipeRow(/^Call dentist/, 140);
  await expect(app.getControl('checkbox', 'Call dentist')).toBeHidden();
  await app.pressButton('Undo');

  await expect(app.getControl('checkbox', 'Call dentist')).toBeVisible();
});

test('a short swipe neither changes nor opens a task', async ({ app }) => {
  await app.openScenario('sample');
  await app.swipeRow(/^Call dentist/, -50);
  // The action's label is mounted until the row has slid back.
  await expect(app.getText('Delete')).toBeHidden();

  await expect(app.getControl('checkbox', 'Call dentist')).toBeVisible();
});

test('an edit shows in the list', async ({ app }) => {
  await app.openScenario('sample');
  await app.pressButton(/^Call dentist/);

  await app.getControl('textbox', 'Title').fill('Call the vet');
  await app.pressButton(/^Time/);
  await app.page.getByLabel('time picker').fill('16:30');
  await app.pressButton('Save');

  await expect(
    app.getControl('button', /^Call the vet, 4:30 PM/),
  ).toBeVisible();
});

test('a focus session that ends during a reload completes its task', async ({
  app,
}) => {
  await app.openScenario('empty');
  await app.submitEntry('write report today');
  await app.pressButton('write report');
  await app.pressButton('Start focus');
  await expect(app.getControl('button', 'Pause')).toBeVisible();

  await app.page.evaluate(() =>
    window.preview.services.clock.advanceBy(26 * 60000),
  );
  await app.page.reload();
  await app.openTab('Focus');
  await app.pressControl('checkbox', /Mark as done/);
  await app.openTab('Today');

  await expect(app.getText('All done for today')).toBeVisible();
});

test("the preview's panel fires a reminder, whose tap opens the task", async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 1200, height: 900 });
  await app.openScenario('empty');
  await app.submitEntry('call dentist 3pm');

  await app.pressButton('Fire');
  await app.pressButton('Tap');

  await expect(app.getControl('textbox', 'Title')).toHaveValue('call dentist');
});

test('a double tap on Start leaves the session running', async ({ app }) => {
  await app.openScenario('empty');
  await app.openTab('Focus');

  await app.doubleTapControl('button', 'Start');

  await expect(app.getText('24:58')).toBeVisible();
});
