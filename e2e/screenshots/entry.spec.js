const { captureStates } = require('../support/captureStates');

const typeLine = text => async app => {
  await app.openScenario('sample');
  await app.getControl('textbox', 'New task').fill(text);
};

captureStates({
  'entry-suggestions': typeLine(
    'meet Sam at the old harbour gate friday at 7 #ho',
  ),
  'entry-unapplied': typeLine('buy 1/2 ham at 5pm'),
  'entry-notice': typeLine('book club first monday of the month'),
  'entry-several-times': typeLine('take meds 8am and 8pm every day'),
  'entry-recurrence': typeLine('pay rent on the 1st of every month'),
  'entry-end-date': typeLine('antibiotics every day at 8pm for 7 days'),
});
