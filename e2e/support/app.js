const playwright = require('@playwright/test');

const START_TIME = new Date('2027-01-11T10:15:00-05:00');
const ANIMATION_MS = 600;
// The page's clock skips this between presses, so that two are never a double tap.
const PRESS_INTERVAL_MS = 350;
// pauseAt rejects a time that the running clock has already passed.
const PAUSE_LEAD_MS = 10000;

function createAppDriver(page, hasFixedTime) {
  // Inactive screens stay in the page, under aria-hidden.
  const getControl = (role, name) =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).last();
  const pressControl = async (role, name) => {
    if (hasFixedTime) {
      await page.clock.fastForward(PRESS_INTERVAL_MS);
    }
    await getControl(role, name).click();
  };

  /** A positive `distance` drags right. The button stays down until `page.mouse.up()`. */
  async function dragElement(locator, distance) {
    // hover() waits until the element has stopped moving.
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    const startX = x + width / 2 - distance / 2;
    await page.mouse.move(startX, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(startX + distance, y + height / 2, { steps: 12 });
  }

  // Playwright's clock stamps an event when it is read, so a running clock would
  // count the first tap's rendering as time between the taps.
  async function doubleTapControl(role, name) {
    const control = getControl(role, name);
    await control.hover();
    await page.clock.pauseAt(
      (await page.evaluate('Date.now()')) + PAUSE_LEAD_MS,
    );
    await control.dblclick({ delay: 40 });
    await page.clock.resume();
  }

  return {
    page,
    doubleTapControl,
    getControl,
    pressControl,
    pressButton: name => pressControl('button', name),
    openTab: name => pressControl('tab', new RegExp(`^${name}`)),
    getText: text =>
      page
        .getByText(text, { exact: typeof text === 'string' })
        .filter({ visible: true })
        .last(),
    // Only for pictures and timings, which need a still frame. A flow waits for its result.
    waitForAnimations: () => page.waitForTimeout(ANIMATION_MS),
    advanceClock: minuteCount =>
      page.evaluate(count => window.preview.advanceClock(count), minuteCount),

    /** @param {string} query a scenario name, optionally followed by `&free` */
    async openScenario(query) {
      await page.goto(`/?scenario=${query}`);
      await getControl('textbox', 'New task').waitFor({ timeout: 90000 });
    },

    /** Calls a method of a fake, then returns the app to the foreground. */
    callService: (...call) =>
      page.evaluate(([serviceName, methodName, ...args]) => {
        window.preview.services[serviceName][methodName](...args);
        window.preview.returnToForeground();
      }, call),

    async submitEntry(text) {
      await getControl('textbox', 'New task').fill(text);
      await page.keyboard.press('Enter');
    },

    dragElement,

    async swipeRow(name, distance) {
      await dragElement(getControl('button', name), distance);
      await page.mouse.up();
    },
  };
}

/** Adds the `app` fixture, which starts on a fixed Monday and fails on a console error. */
const test = playwright.test.extend({
  // Playwright's clock also replaces requestAnimationFrame, which timings need.
  hasFixedTime: [true, { option: true }],
  app: async ({ page, hasFixedTime }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    if (hasFixedTime) {
      await page.clock.setSystemTime(START_TIME);
    }
    await runTest({ ...createAppDriver(page, hasFixedTime), errors });
    playwright.expect(errors).toEqual([]);
  },
});

module.exports = { test, expect: playwright.expect };
