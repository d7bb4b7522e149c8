import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import { createTask } from '../support/records';
import {
  advanceTime,
  readStored,
  relaunchApp,
  renderApp,
  returnToForeground,
  suspendApp,
} from '../support/renderApp';

const MINUTE_MS = 60000;
const tasks = [
  createTask({ title: 'Report' }),
  createTask({ title: 'Invoice' }),
];

async function openFocus(settings) {
  const services = await renderApp({ data: { tasks, settings } });
  await openTab('Focus');
  return services;
}

async function startSession() {
  const services = await openFocus();
  await pressButton('Link a task');
  await pressControl('radio', 'Report');
  await pressButton('Start');
  return services;
}

async function completeSession() {
  const services = await startSession();
  suspendApp(25 * MINUTE_MS);
  await returnToForeground();
  return services;
}

describe('before a session', () => {
  test('shows the default length', async () => {
    await openFocus({ defaultFocusMin: 40 });

    expect(screen.getByText('40:00')).toBeOnTheScreen();
  });

  test('a preset sets the length', async () => {
    await openFocus();

    await pressControl('radio', '45 minutes');

    expect(screen.getByText('45:00')).toBeOnTheScreen();
  });

  test.each(['0', '181', '2.5', '', 'ten'])(
    'refuses the custom length "%s"',
    async text => {
      await openFocus();
      await pressControl('radio', 'Custom');

      typeText('Minutes, from 1 to 180', text);
      await pressButton('Set length');

      expect(
        screen.getByText('Enter a whole number from 1 to 180.'),
      ).toBeOnTheScreen();
    },
  );

  test('the task picker filters by title', async () => {
    await openFocus();
    await pressButton('Link a task');

    typeText('Search tasks', 'VOICE');

    expect(screen.getByRole('radio')).toHaveTextContent('Invoice');
  });
});

describe('a running session', () => {
  test('counts down each second', async () => {
    await startSession();

    await advanceTime(1000);

    expect(screen.getByText('24:59')).toBeOnTheScreen();
  });

  test('stands still while paused', async () => {
    await startSession();
    await pressButton('Pause');

    suspendApp(10 * MINUTE_MS);
    await pressButton('Resume');

    expect(screen.getByText('25:00')).toBeOnTheScreen();
  });

  test('continues after a restart', async () => {
    const services = await startSession();

    await relaunchApp(services, 10 * MINUTE_MS);
    await openTab('Focus');

    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  test('is saved with its time when stopped after a minute', async () => {
    await startSession();

    suspendApp(2 * MINUTE_MS);
    await pressButton('Stop');

    expect(screen.getByText('Saved 2m of focus')).toBeOnTheScreen();
  });
});

describe('a completed session', () => {
  test('shows after a restart that followed its end', async () => {
    const services = await startSession();

    await relaunchApp(services, 60 * MINUTE_MS);
    await openTab('Focus');

    expect(
      screen.getByRole('timer', { name: '25 minutes, well spent' }),
    ).toBeOnTheScreen();
  });

  test('can mark its task as done', async () => {
    const services = await completeSession();

    await pressControl('checkbox', /Mark as done/);

    expect(readStored(services, 'tasks')[0].status).toBe('done');
  });

  test('offers a break that survives a restart', async () => {
    const services = await completeSession();
    await pressButton('5-min break');

    await relaunchApp(services, 2 * MINUTE_MS);
    await openTab('Focus');

    expect(screen.getByText('03:00')).toBeOnTheScreen();
  });

  test('Finish returns to a timer with the same task', async () => {
    await completeSession();

    await pressButton('Finish');

    expect(
      screen.getByRole('button', { name: 'Linked task: Report' }),
    ).toBeOnTheScreen();
  });
});
