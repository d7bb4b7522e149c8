const { expect, test } = require('../support/app');

// The preview's panel stands in for the system's tray, and needs a wide window.
test.use({ viewport: { width: 1100, height: 900 } });

async function deliverReminder(app) {
  await app.openScenario('empty');
  await app.submitEntry('call Ana 11am');
  const panel = app.page.locator('#panel');
  await expect(panel).toContainText('Pending (1)');
  await app.advanceClock(50);
  await expect(panel).toContainText('Delivered (1)');
  return panel;
}

test('Done on a reminder completes its task', async ({ app }) => {
  const panel = await deliverReminder(app);

  await panel.getByRole('button', { name: 'Done' }).click();

  await expect(app.getControl('checkbox', 'call Ana')).toBeHidden();
});

test('In 1 hour schedules the reminder again', async ({ app }) => {
  const panel = await deliverReminder(app);

  await panel.getByRole('button', { name: 'In 1 hour' }).click();

  await expect(panel).toContainText('Jan 11, 12:05 call Ana');
});

test('completing a task withdraws its reminder', async ({ app }) => {
  const panel = await deliverReminder(app);

  await app.pressControl('checkbox', 'call Ana');

  await expect(panel).toContainText('Delivered (0)');
});
