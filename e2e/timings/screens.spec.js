const { test } = require('../support/app');

const SCENARIO_NAMES = ['baseline', 'tenfold'];
const RUN_COUNT = 5;
// Only the label of a row lists details after a comma.
const ROW_LABEL = /, /;

/** [label, role, name, whether Back follows], in the order of one tour. */
const STEPS = [
  ['Tick the first row', 'checkbox', /./],
  ['Open the editor', 'button', ROW_LABEL],
  ['Close the editor', 'button', 'Close'],
  ['Lists', 'tab', 'Lists'],
  ['Inbox', 'button', /^Inbox/, true],
  ['Upcoming', 'button', /^Upcoming/, true],
  ['Completed', 'button', /^Completed/, true],
  ['A category', 'button', /^Work/, true],
  ['Habits', 'button', /^Habits/],
  ['One habit', 'button', ROW_LABEL, true],
  ['Focus', 'tab', 'Focus'],
  ['Task picker', 'button', 'Link a task'],
  ['Close the picker', 'button', 'Close'],
  ['Stats, 7 days', 'tab', 'Stats'],
  ['Stats, 30 days', 'radio', '30 days'],
  ['Stats, 12 months', 'radio', '12 months'],
  ['Settings', 'button', 'Settings'],
];

/** Runs in the page: milliseconds from a click to the end of the next paint. */
async function timeClick(element) {
  const startMs = performance.now();
  element.click();
  await new Promise(resolve =>
    requestAnimationFrame(() => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = resolve;
      port2.postMessage(null);
    }),
  );
  return performance.now() - startMs;
}

async function timeTour(app, scenarioName) {
  await app.openScenario(`${scenarioName}&release`);
  const durations = [];
  for (const [, role, name, isFollowedByBack] of STEPS) {
    await app.waitForAnimations();
    durations.push(
      await app.page.getByRole(role, { name }).first().evaluate(timeClick),
    );
    if (isFollowedByBack) {
      await app.pressButton('Back');
    }
  }
  return durations;
}

function getMedian(values) {
  return [...values].sort((first, second) => first - second)[
    Math.floor(values.length / 2)
  ];
}

// A benchmark: it prints the median of each step's first use after a launch.
test.use({ hasFixedTime: false });
test('opens every screen', async ({ app }) => {
  test.setTimeout(0);
  const table = Object.fromEntries(STEPS.map(([label]) => [label, {}]));
  for (const scenarioName of SCENARIO_NAMES) {
    const tours = [];
    while (tours.length < RUN_COUNT) {
      tours.push(await timeTour(app, scenarioName));
    }
    STEPS.forEach(([label], index) => {
      table[label][`${scenarioName} (ms)`] = Math.round(
        getMedian(tours.map(tour => tour[index])),
      );
    });
  }
  console.table(table);
});
