import {
  installFakeTimers,
  openStore,
  openStoreWith,
} from '../../../__tests__/support/launchStore';

installFakeTimers();

test('keeps a changed setting, and the others, across a restart', () => {
  const { actions, services } = openStoreWith();
  actions.updateSettings({ theme: 'dark' });
  actions.updateSettings({ weekStart: 0 });

  expect(openStore(services).getState().settings).toMatchObject({
    theme: 'dark',
    weekStart: 0,
  });
});

test('refuses a default focus length of 0', () => {
  expect(
    openStoreWith().actions.updateSettings({ defaultFocusMin: 0 }),
  ).toEqual({ error: 'focusLengthInvalid' });
});
