const { captureStates } = require('../support/captureStates');

async function openHistory(app, title) {
  await app.openTab('Lists');
  await app.pressButton(/^Habits/);
  await app.pressButton(new RegExp(`^${title}`));
}

function createSampleOpener(title) {
  return async app => {
    await app.openScenario('sample');
    await openHistory(app, title);
  };
}

captureStates({
  'habit-history': createSampleOpener('Read 10 pages'),
  'habit-history-missed-day': async app => {
    await createSampleOpener('Read 10 pages')(app);
    await app.pressButton('Previous month');
    await app.pressControl('radio', /December.*Missed$/);
    await app.getControl('radio', 'Missed').scrollIntoViewIfNeeded();
  },
  'habit-history-weekdays': async app => {
    await createSampleOpener('Stretch')(app);
    await app.page.getByTestId('weekday-chart').scrollIntoViewIfNeeded();
  },
  'habit-history-paused': createSampleOpener('Cold shower'),
  'habit-history-finished': async app => {
    await createSampleOpener('Take antibiotics')(app);
    await app.pressControl('radio', /October 28/);
  },
  'habit-history-later-start': async app => {
    await app.openScenario('empty');
    await app.submitEntry('Swim every day from feb 1');
    await openHistory(app, 'Swim');
  },
});
