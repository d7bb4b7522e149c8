import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  listRowTitles,
  pressButton,
  pressNotification,
  waitForAnimations,
} from '../support/interactions';
import { createTask, TODAY } from '../support/records';
import { relaunchApp, renderApp } from '../support/renderApp';

const NOTICE_TITLE = "Some data couldn't be read";
const task = createTask({ title: 'Report', dueDate: TODAY });

describe('damaged data', () => {
  const renderDamagedApp = () =>
    renderApp({
      data: { tasks: [task, { title: 'Damaged' }] },
      prepareServices: ({ storage }) => storage.set('focusSessions', '[{"id":'),
    });

  test.each(['1 task or habit', 'All focus sessions'])(
    'the notice lists "%s"',
    async text => {
      await renderDamagedApp();

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('the valid tasks show', async () => {
    await renderDamagedApp();

    await pressButton('OK');

    expect(listRowTitles()).toEqual(['Report']);
  });

  test('the notice stays after a tap on a notification', async () => {
    const services = await renderDamagedApp();

    await pressNotification(services, 'focus');
    await waitForAnimations();

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  test('the notice shows only once', async () => {
    const services = await renderDamagedApp();
    await pressButton('OK');

    await relaunchApp(services);

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test('a free user shares the copy from the notice', async () => {
    const { backupFiles } = await renderDamagedApp();

    await pressButton('Share the copy');

    expect(backupFiles.getSharedFiles()[0].text).toContain('Damaged');
  });

  test('a free user shares the copy from Settings after a restart', async () => {
    const services = await renderDamagedApp();
    await pressButton('OK');
    await relaunchApp(services);
    await pressButton('Settings');

    await pressButton(/^Share damaged data/);

    expect(services.backupFiles.getSharedFiles()[0].text).toContain('Damaged');
  });

  test('a failure to share is reported', async () => {
    const { backupFiles } = await renderDamagedApp();
    backupFiles.setFailure(new Error('ENOSPC'));

    await pressButton('Share the copy');

    expect(screen.getByText(/couldn't be saved or shared/)).toBeOnTheScreen();
  });
});

test('Settings offers no copy while no data is damaged', async () => {
  await renderApp({ data: { tasks: [task] } });

  await pressButton('Settings');

  expect(screen.queryByText('Share damaged data')).toBeNull();
});

test('a value that fails validation is named, and storage is not blamed', async () => {
  const services = await renderApp();
  services.billing.getStatus = async () => ({
    active: true,
    plan: 'decade',
    expiresAt: null,
  });

  await relaunchApp(services);

  expect(screen.getByText(/isn't valid/)).toBeOnTheScreen();
  expect(screen.queryByText(/storage may be full/)).toBeNull();
});

describe('a store from a newer version', () => {
  const reminderTask = createTask({
    dueDate: TODAY,
    dueTime: '18:00',
    reminderOn: true,
  });

  async function renderDowngradedApp() {
    const services = await renderApp({
      data: { tasks: [reminderTask] },
      permission: 'granted',
    });
    services.storage.set('formatVersion', '99');
    await relaunchApp(services);
    return services;
  }

  test('shows the update screen in place of the app', async () => {
    await renderDowngradedApp();

    expect(screen.getByText('Update Sorrel')).toBeOnTheScreen();
    expect(screen.queryByLabelText('New task')).toBeNull();
  });

  test('hides the splash', async () => {
    const { splash } = await renderApp({ data: { formatVersion: 99 } });

    expect(splash.isHidden()).toBe(true);
  });

  test('keeps the scheduled reminders', async () => {
    const { notifier } = await renderDowngradedApp();

    expect(notifier.getPending()).toHaveLength(1);
  });

  test("opens the phone's app store", async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderDowngradedApp();

    await pressButton(/^Open/);

    expect(openURL).toHaveBeenCalledWith(
      expect.stringMatching(/apps\.apple\.com|play\.google\.com/),
    );
  });
});
