import { fireEvent, screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  typeText,
  waitForAnimations,
} from '../support/interactions';
import { createHabit } from '../support/records';
import { readStored, renderApp } from '../support/renderApp';

function tapButton(name, timeStamp) {
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp,
    nativeEvent: { pageX: 200, pageY: 600 },
  });
}

test.each([
  { startMs: 1000, delayMs: 150, state: 'running' },
  { startMs: 5000, delayMs: 600, state: 'paused' },
])(
  'a tap on Pause $delayMs ms after Start leaves the session $state',
  async ({ startMs, delayMs, state }) => {
    const services = await renderApp();
    await openTab('Focus');

    tapButton('Start', startMs);
    tapButton('Pause', startMs + delayMs);
    await waitForAnimations();

    expect(readStored(services, 'focusSessions')[0].state).toBe(state);
  },
);

test('two saves of one line at the habit limit add one habit after a purchase', async () => {
  const services = await renderApp({
    data: { tasks: [createHabit(), createHabit(), createHabit()] },
  });
  typeText('New task', 'swim every day');
  const saveButton = screen.getByRole('button', { name: 'Save task' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitForAnimations();
  await pressButton('Subscribe');

  expect(readStored(services, 'tasks')).toHaveLength(4);
});
