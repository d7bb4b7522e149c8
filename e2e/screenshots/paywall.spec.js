const { captureStates } = require('../support/captureStates');

async function openPaywall(app, billingMode) {
  await app.openScenario('sample&free');
  await app.callService('billing', 'setMode', billingMode);
  await app.pressButton('Settings');
  await app.pressButton(/^Plan/);
}

async function subscribeToPlan(app, billingMode) {
  await openPaywall(app, billingMode);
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
  'paywall-pending': app => subscribeToPlan(app, 'pending'),
  'paywall-subscribed': app => subscribeToPlan(app, 'ok'),
});
