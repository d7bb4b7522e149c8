import { screen } from '@testing-library/react-native';
import { MILLISECONDS_PER_MINUTE } from '../../src/utils/dates';
import {
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import { createDoneTask, createHabit, createTask } from '../support/records';
import {
  advanceTime,
  readStored,
  relaunchApp,
  renderApp,
  suspendApp,
} from '../support/renderApp';

const tasks = [
  createTask({ title: 'Report' }),
  createTask({ title: 'Invoice' }),
  createDoneTask({ title: 'Old invoice' }),
  createHabit({ title: 'Paused invoices', pausedOn: '2027-01-05' }),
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

  test('the task picker searches the open tasks and active habits', async () => {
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

    suspendApp(10 * MILLISECONDS_PER_MINUTE);
    await pressButton('Resume');

    expect(screen.getByText('25:00')).toBeOnTheScreen();
  });

  test('continues after a restart', async () => {
    const services = await startSession();

    await relaunchApp(services, 10 * MILLISECONDS_PER_MINUTE);
    await openTab('Focus');

    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  test('keeps its length for the next after a restart', async () => {
    const services = await openFocus();
    await pressControl('radio', '60 minutes');
    await pressButton('Start');
    await relaunchApp(services, 10 * MILLISECONDS_PER_MINUTE);
    await openTab('Focus');

    await pressButton('Stop');

    expect(screen.getByText('60:00')).toBeOnTheScreen();
  });

  test('keeps its elapsed time when the clock is set back', async () => {
    const services = await startSession();
    suspendApp(10 * MILLISECONDS_PER_MINUTE);
    await advanceTime(1000);

    services.clock.advanceBy(-60 * MILLISECONDS_PER_MINUTE);
    await advanceTime(1000);

    expect(screen.getByText('14:58')).toBeOnTheScreen();
  });

  test('can be linked to another task', async () => {
    const services = await startSession();

    await pressButton('Linked task: Report');
    await pressControl('radio', 'Invoice');

    expect(readStored(services, 'focusSessions')).toMatchObject([
      { state: 'running', taskId: tasks[1].id },
    ]);
  });

  test("counts down in its tab's label on another tab", async () => {
    await startSession();
    await openTab('Today');

    await advanceTime(2000);

    expect(screen.getByTestId('tab-Focus')).toHaveTextContent('24:58');
  });

  test("leaves its tab's name on the Focus tab", async () => {
    await startSession();

    expect(screen.getByTestId('tab-Focus')).toHaveTextContent('Focus');
  });

  test('is saved for the day of its pause when stopped days later', async () => {
    await startSession();
    suspendApp(20 * MILLISECONDS_PER_MINUTE);
    await pressButton('Pause');
    suspendApp(3 * 24 * 60 * MILLISECONDS_PER_MINUTE);

    await pressButton('Stop');

    expect(
      screen.getByText('Saved 20m of focus for Mon, Jan 11'),
    ).toBeOnTheScreen();
  });

  test('is saved with its time when stopped after a minute', async () => {
    await startSession();

    suspendApp(2 * MILLISECONDS_PER_MINUTE);
    await pressButton('Stop');

    expect(screen.getByText('Saved 2m of focus')).toBeOnTheScreen();
  });
});

test('the running view has no Settings button', async () => {
  await renderApp();
  await openTab('Focus');

  await pressButton('Start');

  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
});
