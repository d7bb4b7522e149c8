const { captureStates } = require('../support/captureStates');

async function openStats(app, scenario, rangeName) {
  await app.openScenario(scenario);
  await app.openTab('Stats');
  if (rangeName) {
    await app.pressControl('radio', rangeName);
  }
}

async function scrollToCard(app, cardName) {
  const card = app.page.getByTestId(`${cardName}-card`);
  await card.waitFor();
  await app.waitForAnimations();
  await card.evaluate(element => element.scrollIntoView({ block: 'center' }));
}

function createCardOpener(scenario, rangeName, cardName) {
  return async app => {
    await openStats(app, scenario, rangeName);
    await scrollToCard(app, cardName);
  };
}

function createFocusOpener(rangeName, cardNames) {
  return async app => {
    await openStats(app, 'sample', rangeName);
    for (const cardName of cardNames) {
      await scrollToCard(app, cardName);
      await app.page
        .getByTestId(`${cardName}-card`)
        .getByRole('radio', { name: 'Focus' })
        .click();
    }
  };
}

function createDayOpener(scenario, dayIndex) {
  return async app => {
    await openStats(app, scenario);
    await app.page
      .getByTestId('completed-chart')
      .click({ position: { x: 20 + 41 * dayIndex, y: 60 } });
    await app.pressButton(/^Details for/);
  };
}

captureStates({
  stats: app => openStats(app, 'sample&free'),
  'stats-focus': createCardOpener('sample', '7 days', 'focus'),
  'stats-focus-hours': createFocusOpener('7 days', ['categories', 'hours']),
  'stats-focus-calendar': createFocusOpener('12 months', ['calendar', 'hours']),
  'stats-insights': createCardOpener('sample', '7 days', 'insights'),
  'stats-insights-crowded': createCardOpener('crowded', '7 days', 'insights'),
  'stats-habits': createCardOpener('sample', '7 days', 'habits'),
  'stats-30-days': app => openStats(app, 'sample', '30 days'),
  'stats-30-days-selected': async app => {
    await createCardOpener('sample', '30 days', 'hours')(app);
    await app.page.getByTestId('hours-chart').click();
    await app.page.getByTestId('calendar-chart-0').click();
  },
  'stats-12-months': app => openStats(app, 'sample', '12 months'),
  'stats-12-months-calendar': async app => {
    await createCardOpener('sample', '12 months', 'calendar')(app);
    await app.page.getByTestId('calendar-card').evaluate(element => {
      // Clears the pinned pager.
      element.style.scrollMarginTop = '66px';
      element.scrollIntoView();
    });
  },
  'stats-empty': app => openStats(app, 'empty'),
  'stats-one-completion': app => openStats(app, 'oneCompletion'),
  'stats-focus-only': app => openStats(app, 'focusOnly'),
  'stats-idle-week': app => openStats(app, 'idleWeek'),
  'stats-outlier': createCardOpener('outlier', '7 days', 'completed'),
  'stats-crowded': async app => {
    await createCardOpener('crowded', '12 months', 'habits')(app);
    await app.page
      .getByTestId('categories-chart')
      .click({ position: { x: 80, y: 12 } });
  },
  'stats-ten-years': async app => {
    await openStats(app, 'tenYears', '12 months');
    await app.pressButton('Previous period');
  },
  'stats-day': createDayOpener('sample', 3),
  'stats-day-long': createDayOpener('outlier', 3),
  'stats-day-empty': createDayOpener('idleWeek', 3),
});
