import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  submitEntry,
  swipeRow,
} from '../support/interactions';
import { readStored, renderApp } from '../support/renderApp';

test('8. tasks work offline, and the paywall says that the store is unavailable', async () => {
  const services = await renderApp({
    prepareServices: ({ billing }) => billing.setMode('offline'),
  });

  await submitEntry('buy milk today');
  await submitEntry('water plants today');
  await pressControl('checkbox', 'buy milk');
  await swipeRow(readStored(services, 'tasks')[1], 'left');
  expect(readStored(services, 'tasks')).toMatchObject([
    { title: 'buy milk', status: 'done' },
  ]);

  await pressButton('Settings');
  await pressButton(/^Plan/);
  expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
});
