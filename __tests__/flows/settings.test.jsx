import { screen } from '@testing-library/react-native';
import { APP_VERSION } from '../../src/constants/app';
import { PALETTES } from '../../src/constants/tokens';
import {
  openTab,
  pressButton,
  pressControl,
  toggleSwitch,
  submitEntry,
} from '../support/interactions';
import { openSettings } from '../support/navigation';
import { createTask } from '../support/records';
import {
  readStored,
  renderApp,
  returnToForeground,
} from '../support/renderApp';

const REMINDER_DATA = {
  tasks: [
    createTask({ dueDate: '2027-01-12', dueTime: '09:00', reminderOn: true }),
  ],
};

test('the week start decides what "next week" means', async () => {
  const services = await openSettings({ data: { settings: { weekStart: 1 } } });

  await pressButton(/^Week starts on/);
  await pressControl('radio', 'Sunday');
  await pressButton('Back');
  await submitEntry('plan trip next week');

  expect(readStored(services, 'tasks')[0].dueDate).toBe('2027-01-17');
});

test('the focus length applies to a timer that was already open', async () => {
  await renderApp();
  await openTab('Focus');
  await pressButton('Settings');

  await pressButton(/^Focus length/);
  await pressControl('radio', /^45/);
  await pressButton('Back');

  expect(screen.getByText('45:00')).toBeOnTheScreen();
});

test('the theme applies at once', async () => {
  await openSettings();

  await pressButton(/^Theme/);
  await pressControl('radio', 'Dark');

  expect(screen.getByText('Preferences')).toHaveStyle({
    color: PALETTES.dark.foreground,
  });
});

test('closing a sheet keeps the setting', async () => {
  const services = await openSettings({
    data: { settings: { theme: 'dark' } },
  });

  await pressButton(/^Theme/);
  await pressButton('Close');

  expect(readStored(services, 'settings').theme).toBe('dark');
});

test('the reminders switch cancels the reminders', async () => {
  const { notifier } = await openSettings({
    data: REMINDER_DATA,
    permission: 'granted',
  });

  await toggleSwitch('Reminders');

  expect(notifier.getPending()).toHaveLength(0);
});

test('the reminders switch schedules them again', async () => {
  const data = { ...REMINDER_DATA, settings: { remindersOn: false } };
  const { notifier } = await openSettings({ data, permission: 'granted' });

  await toggleSwitch('Reminders');

  expect(notifier.getPending()).toHaveLength(1);
});

test('a setting that cannot be stored stays as it was', async () => {
  const { storage } = await openSettings();
  storage.failWrites();

  await toggleSwitch('Reminders');

  expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  const options = { data: REMINDER_DATA, permission: 'denied' };

  async function grantInPhoneSettings() {
    const { notifier } = await openSettings(options);
    notifier.setPermission('granted');
    await returnToForeground();
    return notifier;
  }

  test("the banner opens the phone's settings", async () => {
    const { notifier } = await openSettings(options);

    await pressButton('Open phone settings');

    expect(notifier.getOpenedSettings()).toEqual(['notifications']);
  });

  test('a grant clears the banner', async () => {
    await grantInPhoneSettings();

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('a grant schedules the reminders', async () => {
    expect((await grantInPhoneSettings()).getPending()).toHaveLength(1);
  });
});

test('no banner shows before permission was requested', async () => {
  await openSettings({ permission: 'undetermined' });

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

describe('without exact alarms', () => {
  async function revokeExactAlarms() {
    const { notifier } = await openSettings({ permission: 'granted' });
    notifier.setCanScheduleExactly(false);
    await returnToForeground();
    return notifier;
  }

  test('the banner opens its system page', async () => {
    const notifier = await revokeExactAlarms();

    await pressButton('Allow alarms');

    expect(notifier.getOpenedSettings()).toEqual(['exactAlarms']);
  });

  test('a grant clears the banner', async () => {
    (await revokeExactAlarms()).setCanScheduleExactly(true);

    await returnToForeground();

    expect(screen.queryByText('Alerts may arrive late')).toBeNull();
  });
});

test('shows the version', async () => {
  await openSettings();

  expect(screen.getByText(`Sorrel ${APP_VERSION}`)).toBeOnTheScreen();
});

test('says that cloud backups leave the data out', async () => {
  await openSettings();

  expect(screen.getByText(/iCloud and Google backups/)).toBeOnTheScreen();
});

test.each([
  ['Privacy', 'Sorrel collects nothing about you.'],
  ['Terms', 'Renewal and cancelling'],
])('opens the %s page', async (name, expectedText) => {
  await openSettings();

  await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
