const { captureStates } = require('../support/captureStates');

const FIXED_LISTS = ['Inbox', 'Upcoming', 'Habits', 'Completed'];

async function openList(app, scenario, ...buttonNames) {
  await app.openScenario(scenario);
  await app.openTab('Lists');
  for (const name of buttonNames) {
    await app.pressButton(new RegExp(`^${name}`));
  }
}

FIXED_LISTS.forEach(name =>
  captureStates({
    [`list-${name.toLowerCase()}`]: app => openList(app, 'sample', name),
    [`list-${name.toLowerCase()}-empty`]: app => openList(app, 'empty', name),
  }),
);

captureStates({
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
