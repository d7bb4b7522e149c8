import { screen, within } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import {
  advanceTime,
  readStored,
  renderApp,
  returnToForeground,
  suspendApp,
} from '../support/renderApp';

test('5. a session that ends in the background notifies and counts', async () => {
  const services = await renderApp();
  await openTab('Focus');
  await pressControl('radio', 'Custom');
  typeText('Minutes, from 1 to 180', '1');
  await pressButton('Set length');
  await pressButton('Start');

  suspendApp(58000);
  expect(services.notifier.getDelivered()).toEqual([]);
  suspendApp(2000);
  expect(services.notifier.getDelivered()).toMatchObject([
    { title: 'Focus session complete' },
  ]);
  await returnToForeground();

  expect(
    screen.getByRole('timer', { name: '1 minute, well spent' }),
  ).toBeOnTheScreen();
  expect(readStored(services, 'focusSessions')).toMatchObject([
    { state: 'completed', activeSeconds: 60 },
  ]);
  expect(
    within(screen.getByTestId('focus-total')).getByText('1m'),
  ).toBeOnTheScreen();
});

test('6. a session stopped after 30 seconds is not saved', async () => {
  const services = await renderApp();
  await openTab('Focus');
  await pressButton('Start');

  await advanceTime(30000);
  await pressButton('Stop');

  expect(readStored(services, 'focusSessions')).toEqual([]);
  expect(
    screen.getByText("Under a minute, so it wasn't saved"),
  ).toBeOnTheScreen();
});
