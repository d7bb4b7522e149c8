const { captureStates } = require('../support/captureStates');

async function openPaywall(app, billingMode) {
  await app.openScenario('sample&free');
  await app.callService('billing', 'setMode', billingMode);
  await app.pressButton('Settings');
  await app.pressButton(/^Plan/);
}

async function subscribeToPlan(app, billingMode) {
  await openPaywall(app, 'ok');
  await app.getControl('radio', /^Yearly/).waitFor();
  await app.callService('billing', 'setMode', billingMode);
  await app.pressButton('Subscribe');
}

captureStates({
  paywall: async app => {
    await app.openScenario('sample&free');
    await app.submitEntry('meditate every day');
    await app.getControl('radio', /^Yearly/).waitFor();
  },
  'paywall-loading': app => openPaywall(app, 'silent'),
  'paywall-unavailable': app => openPaywall(app, 'offline'),
  'paywall-purchasing': app => subscribeToPlan(app, 'silent'),
  'paywall-refused': app => subscribeToPlan(app, 'refuse'),
  'paywall-suspended': app => openPaywall(app, 'suspended'),
  'paywall-pending': app => subscribeToPlan(app, 'pending'),
  'paywall-subscribed': app => subscribeToPlan(app, 'ok'),
  'paywall-plan-switch': async app => {
    await subscribeToPlan(app, 'ok');
    await app.pressButton(/^Switch to Weekly/);
  },
  'paywall-terms': async app => {
    await openPaywall(app, 'ok');
    await app.pressButton('Terms');
    await app.getControl('link', /^Contact/).scrollIntoViewIfNeeded();
  },
  'settings-pending-purchase': async app => {
    await subscribeToPlan(app, 'pending');
    await app.pressButton('Done');
    await app.getText('Manage subscription').scrollIntoViewIfNeeded();
  },
});
