import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { releaseSettings } from '../../app.json';
import { pressButton, pressControl } from '../support/interactions';
import { openPaywall } from '../support/paywall';

const CONTACT_NAME = /^Contact the developer/;

async function openLegalPage(title, options) {
  await openPaywall('ok', options);
  await pressButton(title);
}

beforeEach(() => {
  Linking.openURL.mockResolvedValue();
});

test('the paywall links to the renewal terms', async () => {
  await openLegalPage('Terms');

  expect(screen.getByText('Renewal and cancelling')).toBeOnTheScreen();
});

test.each(['Terms', 'Privacy'])('%s links to the developer', async title => {
  await openLegalPage(title);

  await pressControl('link', CONTACT_NAME);

  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:help@example.com');
});

test('a build without a developer address shows no contact', async () => {
  await openLegalPage('Privacy', {
    prepareServices: services => {
      services.releaseSettings = { ...releaseSettings, developerEmail: '' };
    },
  });

  expect(screen.queryByRole('link', { name: CONTACT_NAME })).toBeNull();
});

test("the terms link to Apple's licence on iOS only", async () => {
  await openLegalPage('Terms');

  expect(screen.queryAllByRole('link', { name: /^Apple/ })).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('a link that no app can open gets a message', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity for the intent'));
  await openLegalPage('Privacy');

  await pressControl('link', CONTACT_NAME);

  expect(screen.getByText(/^Couldn't open mailto:/)).toBeOnTheScreen();
});
