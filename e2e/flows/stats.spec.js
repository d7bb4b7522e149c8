const { expect, test } = require('../support/app');

async function openChart(app) {
  await app.openScenario('sample');
  await app.openTab('Stats');
  await app.waitForAnimations();
  return app.page.getByTestId('completed-chart');
}

/** Sends real touch input, which the browser may turn into a scroll. */
async function dispatchTouchSwipe(page, start, offset) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [start]);
  for (let step = 1; step <= 10; step += 1) {
    await dispatchTouch('touchMove', [
      {
        x: start.x + (offset.x * step) / 10,
        y: start.y + (offset.y * step) / 10,
      },
    ]);
  }
  await dispatchTouch('touchEnd', []);
}

test.use({ hasTouch: true });

test('a sideways drag selects a day, which opens its records', async ({
  app,
  page,
}) => {
  const chart = await openChart(app);
  const { x, y } = await chart.boundingBox();

  await dispatchTouchSwipe(page, { x: x + 220, y: y + 60 }, { x: -160, y: 0 });
  await expect(app.getText('Completed · Wed, Jan 6')).toBeVisible();
  const valueText = await chart.getAttribute('aria-valuetext');
  await app.pressButton('Details for Wednesday, January 6');

  const [, completedCount] = valueText.match(/Jan 6, (\d+)/);
  await expect(
    page.getByTestId('day-record').filter({ hasNotText: /Ended|Stopped/ }),
  ).toHaveCount(Number(completedCount));
});

test('a vertical drag on a chart scrolls and selects nothing', async ({
  app,
  page,
}) => {
  const chart = await openChart(app);
  const { x, y } = await chart.boundingBox();

  await dispatchTouchSwipe(page, { x: x + 60, y: y + 100 }, { x: 4, y: -200 });

  await expect
    .poll(async () => (await chart.boundingBox()).y)
    .toBeLessThan(y - 100);
  await expect(chart).toHaveAttribute('aria-valuetext', /^Today/);
});

test('a habit opens from its row, and Back returns to the row', async ({
  app,
}) => {
  await openChart(app);

  await app.pressButton(/^Stretch 24/);
  await app.pressButton('Previous month');
  await expect(app.getText('December 2026')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getControl('button', /^Stretch 24/)).toBeInViewport();
});
