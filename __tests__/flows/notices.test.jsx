import { screen } from '@testing-library/react-native';
import { createFakeNotifier } from '../../dev/notifier.fake';
import { createReminderId } from '../../src/domain/reminders/notificationIds';
import {
  pressButton,
  pressNotification,
  submitEntry,
} from '../support/interactions';
import { createTask, TODAY } from '../support/records';
import { relaunchApp, renderApp } from '../support/renderApp';

const task = createTask({ title: 'Report', dueDate: TODAY });
const data = { tasks: [task] };
const reminderId = createReminderId({
  taskId: task.id,
  date: TODAY,
  time: '09:00',
});

test('the splash hides once the first screen is ready', async () => {
  const services = await renderApp();

  expect(services.splash.isHidden()).toBe(true);
});

describe('a tap on a notification', () => {
  test('opens its task', async () => {
    const services = await renderApp({ data });

    await pressNotification(services, reminderId);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Report');
  });

  test('opens its task after a cold start', async () => {
    await renderApp({
      data,
      prepareServices: ({ notifier }) => notifier.press(reminderId),
    });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Report');
  });

  test('closes an open dialog first', async () => {
    const services = await renderApp({ data });
    await submitEntry('pay rent #bills');

    await pressNotification(services, reminderId);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Report');
  });

  test('opens the timer', async () => {
    const services = await renderApp({ data });

    await pressNotification(services, 'focus');

    expect(screen.getByRole('heading', { name: 'Focus' })).toBeOnTheScreen();
  });

  test('opens Today for the notice that asks to open the app', async () => {
    const services = await renderApp({ data });
    await pressNotification(services, 'focus');

    await pressNotification(services, 'refill');

    expect(screen.getByRole('checkbox', { name: 'Report' })).toBeOnTheScreen();
  });

  test('says so when its task was deleted', async () => {
    const services = await renderApp();

    await pressNotification(services, reminderId);

    expect(screen.getByText('That task no longer exists')).toBeOnTheScreen();
  });
});

describe('without exact alarms', () => {
  const prepareServices = ({ notifier }) =>
    notifier.setCanScheduleExactly(false);

  test('the first reminder offers the system switch', async () => {
    const services = await renderApp({ prepareServices });
    await submitEntry('call at 4pm');

    await pressButton('Open settings');

    expect(services.notifier.getOpenedSettings()).toEqual(['exactAlarms']);
  });

  test('a declined offer is not repeated', async () => {
    const services = await renderApp({ prepareServices });
    await submitEntry('call at 4pm');
    await pressButton('Not now');

    await relaunchApp(services);

    expect(screen.queryByText('Get alerts on time')).toBeNull();
  });

  test('the offer returns on a new phone that received the data', async () => {
    const services = await renderApp({ prepareServices });
    await submitEntry('call at 4pm');
    await pressButton('Open settings');
    const notifier = createFakeNotifier({
      clock: services.clock,
      permission: 'granted',
      canScheduleExactly: false,
    });

    await relaunchApp({ ...services, notifier });

    expect(screen.getByText('Get alerts on time')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  async function crashEditor() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await renderApp({ data });
    const entries = services.storage.getEntries();
    services.DateTimePicker = () => {
      throw new Error('Simulated render error');
    };
    await pressButton(/^Report/);
    await pressButton(/^Date/);
    console.error.mockRestore();
    return { services, entries };
  }

  test('shows the crash screen and touches no data', async () => {
    const { services, entries } = await crashEditor();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.storage.getEntries()).toEqual(entries);
  });

  test('Retry opens Today again', async () => {
    await crashEditor();

    await pressButton('Retry');

    expect(screen.getByRole('checkbox', { name: 'Report' })).toBeOnTheScreen();
  });
});
