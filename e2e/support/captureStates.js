const path = require('node:path');
const { expect, test } = require('./app');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

async function emulateDevice(page, devTools, { width, height, insets }) {
  await page.setViewportSize({ width, height });
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Runs in the page. Keeps a toast or a loading state up for all its pictures. */
function suspendLongTimers() {
  const startTimer = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...args) =>
    delayMs >= 3000 ? 0 : startTimer(callback, delayMs, ...args);
}

/**
 * Runs in the page. Of a control that the window's edge clips, axe reads only
 * part of the text, so its comparison with the label is dropped.
 */
async function runAxe() {
  const { violations } = await window.axe.run('#root');
  const isUnclipped = ({ target }) =>
    window.document.querySelector(target[0]).getBoundingClientRect().bottom <=
    window.innerHeight;
  return violations.map(({ id, impact, nodes }) => ({
    id,
    impact,
    nodes:
      id === 'label-content-name-mismatch' ? nodes.filter(isUnclipped) : nodes,
  }));
}

async function findSeriousViolations(page) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const violations = await page.evaluate(runAxe);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
}

/**
 * Declares a test for each state. It reaches the state once, then writes
 * `<device>-<theme>/<name>.png` for every device and theme, and runs the
 * accessibility scan in both themes.
 * @param {Record<string, (app: object) => Promise<void>>} reachStateByName
 */
function captureStates(reachStateByName) {
  test.use({ deviceScaleFactor: 2 });
  Object.entries(reachStateByName).forEach(([name, reachState]) => {
    test(name, async ({ app, page }) => {
      await page.addInitScript(suspendLongTimers);
      const devTools = await page.context().newCDPSession(page);
      await emulateDevice(page, devTools, DEVICES.phone);
      await reachState(app);
      for (const [deviceName, device] of Object.entries(DEVICES)) {
        await emulateDevice(page, devTools, device);
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await app.waitForAnimations();
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${deviceName}-${colorScheme}/${name}.png`,
          });
          if (deviceName === 'phone') {
            expect.soft(await findSeriousViolations(page)).toEqual([]);
          }
        }
      }
    });
  });
}

module.exports = { captureStates };
