const { captureStates } = require('../support/captureStates');

const ENTRY = 'pay rent friday 9am !high #savings';

async function typeEntry(app, text) {
  await app.openScenario('sample');
  await app.getControl('textbox', 'New task').fill(text);
}

async function dragRow(app, distance) {
  await app.openScenario('sample');
  await app.waitForAnimations();
  await app.dragElement(app.getControl('button', /^Call dentist/), distance);
}

captureStates({
  today: app => app.openScenario('sample'),
  'today-empty': app => app.openScenario('empty'),
  'today-all-done': app => app.openScenario('oneCompletion'),
  'today-crowded': app => app.openScenario('crowded'),
  'today-swipe-postpone': app => dragRow(app, 130),
  'today-swipe-delete': app => dragRow(app, -130),
  'today-undo': async app => {
    await app.openScenario('sample');
    await app.pressControl('checkbox', 'Call dentist');
  },
  entry: app => typeEntry(app, ENTRY),
  'entry-too-long': app => typeEntry(app, 'a long title '.repeat(17)),
  'entry-category-prompt': async app => {
    await app.openScenario('sample');
    await app.submitEntry(ENTRY);
  },
});
