import { loadNotifier } from './native/loadNotifier';

const NOW = new Date(2027, 0, 11, 9).getTime();
const AT = NOW + 60000;
const MARKUP_TITLE = 'Fix <b> &amp; a<b';

async function scheduleAlert(os) {
  const { notifier, native } = loadNotifier(os, { permission: 'granted' });
  await notifier.schedule({ id: 'a', at: AT, title: MARKUP_TITLE, body: '<' });
  return { native, ...native.triggerById.get('a') };
}

async function showCountdown(os) {
  const { notifier, native } = loadNotifier(os, { permission: 'granted' });
  await notifier.showCountdown({ title: 'Q&A', endsAt: AT });
  return { native, displayed: native.getDisplayed() };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('notifier on Android', () => {
  test('escapes text, which the library parses as HTML', async () => {
    const { notification } = await scheduleAlert('android');

    expect(notification.title).toBe('Fix &lt;b&gt; &amp;amp; a&lt;b');
    expect(notification.body).toBe('&lt;');
  });

  test('alerts on a named, high-importance channel with sound', async () => {
    const { native, notification } = await scheduleAlert('android');

    expect(notification.android.smallIcon).toBe('ic_notification');
    expect(
      native.channelById.get(notification.android.channelId),
    ).toMatchObject({
      name: 'Reminders',
      importance: 4,
      sound: 'default',
    });
  });

  test('uses an exact alarm that fires in Doze and opens the app', async () => {
    const { notification, trigger } = await scheduleAlert('android');
    const { AlarmType } = require('react-native-notify-kit');

    expect(trigger.alarmManager.type).toBe(
      AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    );
    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test('keeps its marker out of the directory that moves to a new phone', async () => {
    const { notifier, fileSystem } = loadNotifier('android');
    await notifier.markExactAlarmsExplained();

    expect([...fileSystem.bytesByPath.keys()]).toEqual([
      '/app/documents/exactAlarmsExplained',
    ]);
  });

  test('counts down silently and removes itself at the end', async () => {
    const { native, displayed } = await showCountdown('android');
    const channel = native.channelById.get(displayed[0].android.channelId);

    expect(displayed).toMatchObject([{ id: 'countdown', title: 'Q&amp;A' }]);
    expect(displayed[0].android).toMatchObject({
      ongoing: true,
      autoCancel: false,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: AT,
      timeoutAfter: 60000,
    });
    expect(channel).toMatchObject({ importance: 2, vibration: false });
    expect(channel.sound).toBeUndefined();
  });
});

describe('notifier on iOS', () => {
  test('passes text unchanged', async () => {
    expect((await scheduleAlert('ios')).notification.title).toBe(MARKUP_TITLE);
  });

  test('sounds in the foreground too', async () => {
    expect((await scheduleAlert('ios')).notification.ios).toMatchObject({
      sound: 'default',
      foregroundPresentationOptions: { sound: true, banner: true },
    });
  });

  test('shows no countdown', async () => {
    expect((await showCountdown('ios')).displayed).toEqual([]);
  });

  test('can always schedule exactly', async () => {
    const { notifier } = loadNotifier('ios', { canScheduleExactly: false });

    expect(await notifier.canScheduleExactly()).toBe(true);
  });
});

test('a delivery is an event and not a press, and scheduling is neither', async () => {
  const { notifier, native } = loadNotifier('android', {
    permission: 'granted',
  });
  const listener = jest.fn();
  notifier.subscribeToPress(listener);
  notifier.setEventHandler(listener);

  await notifier.schedule({ id: 'a', at: AT, title: 'Call Ana' });
  await native.fireAlarm('a');

  expect(listener.mock.calls).toEqual([[{ notificationId: 'a' }]]);
});
