const { expect, test } = require('../support/app');

async function openList(app, name) {
  await app.openScenario('sample');
  await app.openTab('Lists');
  await app.pressButton(name);
}

test('two deletions in a row are undone one at a time', async ({ app }) => {
  await app.openScenario('sample');
  await app.swipeRow(/^Call dentist/, -140);
  await app.swipeRow(/^Review pull requests/, -140);

  await app.pressButton('Undo');
  await app.pressButton('Undo');

  await expect(app.getText('2 left')).toBeVisible();
});

test('a double tap on a circle completes its task once', async ({ app }) => {
  await app.openScenario('sample');

  await app.doubleTapControl('checkbox', 'Call dentist');

  await expect(app.getText('1 left')).toBeVisible();
});

test('"Move to today" empties Overdue after a week away', async ({ app }) => {
  await app.openScenario('idleWeek');

  await app.pressButton('Move to today');

  await expect(app.getText(/^Overdue/)).toBeHidden();
});

test('holding a day in the Habits list skips it without checking it', async ({
  app,
}) => {
  await app.openScenario('sample');
  await app.pressButton(/^All habits/);

  await app
    .getControl('checkbox', /^Read 10 pages, Today/)
    .click({ delay: 800 });

  await expect(
    app.getControl('checkbox', 'Read 10 pages, Today, skipped'),
  ).toBeVisible();
});

test('search has the focus when it opens, and keeps it', async ({ app }) => {
  await openList(app, 'Search');
  await expect(app.getControl('textbox', 'Search tasks')).toBeFocused();

  await app.page.keyboard.type('pottery', { delay: 30 });

  await expect(
    app.getControl('button', /^Find a birthday gift.*pottery/),
  ).toBeVisible();
});

test('the add button focuses the bar of the Habits list', async ({ app }) => {
  await openList(app, /^Habits/);

  await app.pressButton('Add a task');

  await expect(app.page.getByPlaceholder('Add a daily habit…')).toBeFocused();
});
