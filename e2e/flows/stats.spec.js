const { expect, test } = require('../support/app');

async function openChart(app) {
  await app.openScenario('sample');
  await app.openTab('Stats');
  const chart = app.page.getByTestId('completed-chart');
  await chart.hover();
  return chart;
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
  const heading = await page
    .getByTestId('completed-card')
    .getByRole('heading')
    .textContent();
  await app.pressButton('Details for Wednesday, January 6');

  const [, completedCount] = heading.match(/Jan 6(\d+)/);
  await expect(page.getByTestId('day-record-done')).toHaveCount(
    Number(completedCount),
  );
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
  await expect(chart).toHaveAttribute('aria-valuenow', '0');
});

test('the pager stays in view, and pages the cards under it', async ({
  app,
  page,
}) => {
  await openChart(app);

  await page.getByTestId('hours-card').scrollIntoViewIfNeeded();
  await expect(app.getText('7 days · Jan 5 – 11')).toBeInViewport();
  await app.pressButton('Previous period');

  await expect(app.getText('7 days · Dec 29, 2026 – Jan 4')).toBeInViewport();
  await expect(page.getByTestId('summary-card')).not.toBeInViewport();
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
