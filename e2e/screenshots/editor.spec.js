const { captureStates } = require('../support/captureStates');

async function openEditor(app, rowName) {
  await app.openScenario('sample');
  await app.pressButton(rowName);
}

async function chooseRepeat(app, rowName, optionName) {
  await openEditor(app, rowName);
  await app.pressButton(/^Repeat/);
  await app.pressControl('radio', optionName);
}

captureStates({
  'editor-task': app => openEditor(app, /^Call dentist/),
  'editor-habit': app => openEditor(app, /^Water the plants/),
  'editor-repeat-custom': app => chooseRepeat(app, /^Call dentist/, 'Custom'),
  'editor-repeat-weekly': app =>
    chooseRepeat(app, /^Stretch/, 'Weekly, on chosen days'),
  'editor-repeat-never': app => chooseRepeat(app, /^Stretch/, 'Never'),
  'editor-series': async app => {
    await chooseRepeat(app, /^Call dentist/, 'Every month');
    await app.pressButton('Done');
    await app.pressControl('radio', 'High');
  },
  'editor-long-title': async app => {
    await app.openScenario('crowded');
    await app.pressButton(/^Go through every/);
  },
  'editor-toast': async app => {
    await app.openScenario('sample');
    await app.pressControl('checkbox', 'Call dentist');
    await app.pressButton(/^Stretch/);
  },
  'editor-error': async app => {
    await openEditor(app, /^Call dentist/);
    await app.getControl('textbox', 'Title').fill('');
  },
  'editor-category-picker': async app => {
    await openEditor(app, /^Call dentist/);
    await app.pressButton(/^Category/);
  },
  'editor-discard': async app => {
    await openEditor(app, /^Call dentist/);
    await app.pressControl('radio', 'High');
    await app.pressButton('Close');
  },
  'editor-delete': async app => {
    await openEditor(app, /^Stretch/);
    await app.pressButton('Delete');
  },
});
