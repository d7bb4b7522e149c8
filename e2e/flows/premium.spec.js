const { expect, test } = require('../support/app');

test('a fourth habit waits behind the paywall and is saved after a purchase', async ({
  app,
}) => {
  await app.openScenario('sample&free');

  await app.submitEntry('meditate every day');
  await app.pressButton('Close');
  await expect(app.getControl('textbox', 'New task')).toHaveValue(
    'meditate every day',
  );

  await app.pressButton('Save task');
  await app.pressControl('radio', /^Weekly/);
  await app.pressButton('Subscribe');
  await expect(app.getControl('checkbox', 'meditate')).toBeVisible();

  await app.page.reload();
  await app.pressButton('Settings');
  await expect(app.getText('Weekly Premium')).toBeVisible();
});

test('the paywall recovers when the store comes back', async ({ app }) => {
  await app.openScenario('sample&free');
  await app.callService('billing', 'setMode', 'offline');
  await app.pressButton('Settings');

  await app.pressButton(/^Plan/);
  await expect(app.getText('Store unavailable')).toBeVisible();
  await app.callService('billing', 'setMode', 'ok');
  await app.pressButton('Try again');

  await expect(app.getControl('button', 'Subscribe')).toBeEnabled();
});

test('a lapse locks backups again', async ({ app }) => {
  await app.openScenario('sample');
  await app.pressButton('Settings');

  await app.callService('billing', 'setMode', 'expired');
  await expect(app.getText('Free')).toBeVisible();
  await app.pressButton(/^Export backup/);

  await expect(app.getText(/^Keep a backup/)).toBeVisible();
});

test('a weekly subscriber switches to the yearly plan', async ({ app }) => {
  await app.openScenario('sample&free');
  await app.pressButton('Settings');
  await app.pressButton(/^Plan/);
  await app.pressControl('radio', /^Weekly/);
  await app.pressButton('Subscribe');

  await app.pressButton(/^Switch to Yearly/);

  await expect(app.getControl('heading', 'Yearly Premium')).toBeVisible();
});

test('a reopened paywall waits for the unanswered purchase', async ({
  app,
}) => {
  await app.openScenario('sample&free');
  await app.pressButton('Settings');
  await app.pressButton(/^Plan/);
  await app.getControl('radio', /^Yearly/).waitFor();
  await app.callService('billing', 'setMode', 'silent');
  await app.pressButton('Subscribe');
  await app.pressButton('Close');
  await app.callService('billing', 'setMode', 'ok');

  await app.pressButton(/^Plan/);

  await expect(app.getText(/Your purchase carries on/)).toBeVisible();
  await expect(app.getControl('button', 'Subscribe')).toBeDisabled();
});
