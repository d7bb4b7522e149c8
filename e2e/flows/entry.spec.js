const { expect, test } = require('../support/app');

const getInput = app => app.getControl('textbox', 'New task');

test('Return in the middle of a wrapped line saves it and keeps the focus', async ({
  app,
}) => {
  const title = 'ask the landlord about the broken radiator in the hall';
  await app.openScenario('empty');
  await getInput(app).pressSequentially(title);
  await app.page.keyboard.press('ArrowUp');

  await app.page.keyboard.press('Enter');

  await expect(app.getControl('checkbox', title)).toBeVisible();
  await expect(getInput(app)).toHaveValue('');
  await expect(getInput(app)).toBeFocused();
});

test('the field stops growing after three lines', async ({ app }) => {
  await app.openScenario('empty');
  const getHeight = async () => (await getInput(app).boundingBox()).height;
  const lineHeight = await getHeight();

  await getInput(app).fill('a long title '.repeat(15));

  expect(await getHeight()).toBe(3 * lineHeight);
});

test('a suggestion replaces the applied time', async ({ app }) => {
  await app.openScenario('empty');
  await getInput(app).fill('meet Sam friday at 7');

  await app.pressButton('Use 7:00 PM');

  await expect(app.getControl('button', 'Remove 7:00 PM')).toBeVisible();
});
