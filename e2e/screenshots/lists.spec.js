const { captureStates } = require('../support/captureStates');

const FIXED_LISTS = ['Inbox', 'Upcoming', 'Habits', 'Completed'];

async function openList(app, scenario, ...buttonNames) {
  await app.openScenario(scenario);
  await app.openTab('Lists');
  for (const name of buttonNames) {
    await app.pressButton(new RegExp(`^${name}`));
  }
}

async function searchFor(app, query) {
  await openList(app, 'sample', 'Search');
  await app.getControl('textbox', 'Search tasks').fill(query);
}

FIXED_LISTS.forEach(name =>
  captureStates({
    [`list-${name.toLowerCase()}`]: app => openList(app, 'sample', name),
    [`list-${name.toLowerCase()}-empty`]: app => openList(app, 'empty', name),
  }),
);

captureStates({
  'today-overdue': app => app.openScenario('idleWeek'),
  'today-late-and-undated': async app => {
    await app.openScenario('sample');
    await app.submitEntry('Call the plumber');
    await app.advanceClock(90);
  },
  'today-skipped': async app => {
    await app.openScenario('sample');
    await app.swipeRow(/^Read 10 pages/, 140);
  },
  'delete-series': async app => {
    await openList(app, 'sample', 'Bills');
    await app.swipeRow(/^Pay the mortgage/, -140);
  },
  search: app => searchFor(app, 'morning'),
  'search-many': app => searchFor(app, 'groc'),
  'search-blank': app => searchFor(app, ''),
  'search-no-match': app => searchFor(app, 'kettle'),
  'list-habits-crowded': app => openList(app, 'crowded', 'Habits'),
  lists: app => openList(app, 'sample&free'),
  'lists-empty': app => openList(app, 'empty'),
  'list-category': app => openList(app, 'sample', 'Work'),
  'list-category-by-priority': async app => {
    await openList(app, 'sample', 'Work');
    await app.pressControl('radio', 'Priority');
  },
  'list-category-empty': async app => {
    await openList(app, 'empty', 'New category');
    await app.page.keyboard.type('Garden\n');
    await app.pressButton(/^Garden/);
  },
  'editor-completed': app =>
    openList(app, 'oneCompletion', 'Completed', 'Call dentist'),
  'category-duplicate': async app => {
    await openList(app, 'sample', 'New category');
    await app.page.keyboard.type('work\n');
  },
  'category-edit': app => openList(app, 'sample', 'Work', 'Edit category'),
  'category-delete': app =>
    openList(app, 'sample', 'Work', 'Edit category', 'Delete category'),
});
