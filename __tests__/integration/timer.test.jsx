import { createPhone, PLATFORMS } from './support/createPhone';

// The milliseconds matter: iOS drops them from a trigger.
const START_MS = Date.parse('2027-01-11T10:15:00.400-05:00');
const ALERT = { title: 'Focus session complete' };

const getTimeAfter = minuteCount => START_MS + minuteCount * 60000;

/** Starts the default session of 25 minutes. */
async function startSession(os, options) {
  const phone = createPhone(os, { now: START_MS, ...options });
  const ui = await phone.openApp();
  await ui.openTab('Focus');
  await ui.pressButton(/^Start/);
  return phone;
}

describe.each(PLATFORMS)('on %s', os => {
  test('a session outlives a kill, alerts and completes at its end', async () => {
    const phone = await startSession(os);
    const [{ endsAt }] = phone.readStored('focusSessions');
    phone.killProcess();

    await phone.waitUntil(getTimeAfter(90));
    await phone.openApp();

    expect(phone.notifications.alerts).toMatchObject([ALERT]);
    expect(phone.readStored('focusSessions')).toMatchObject([
      {
        state: 'completed',
        activeSeconds: 1500,
        endedAt: endsAt.replace(/\.\d+/, ''),
      },
    ]);
  });

  test('a session that is relaunched midway alerts once', async () => {
    const phone = await startSession(os);
    phone.killProcess();
    await phone.waitUntil(getTimeAfter(24));

    await phone.openApp();
    await phone.waitUntil(getTimeAfter(26));

    expect(phone.notifications.alerts).toMatchObject([ALERT]);
  });

  test('a session keeps its end across a change of time zone', async () => {
    const phone = await startSession(os);
    await phone.leaveApp();
    await phone.changeTimeZone('America/Chicago');
    await phone.openApp();
    await phone.leaveApp();

    await phone.waitUntil(getTimeAfter(26));

    expect(phone.notifications.alerts).toMatchObject([ALERT]);
  });

  test('the alert sounds with no banner in the foreground', async () => {
    const phone = await startSession(os);
    await phone.leaveApp();
    await phone.waitUntil(getTimeAfter(24.9));
    await phone.openApp();

    await phone.waitUntil(getTimeAfter(26));

    expect(phone.notifications.alerts).toMatchObject([
      { ...ALERT, hasBanner: false },
    ]);
  });
});

describe('with inexact alarms on Android', () => {
  async function startInBackground() {
    const phone = await startSession('android', { canScheduleExactly: false });
    await phone.leaveApp();
    return phone;
  }

  test('the alert sounds on time in the foreground, with no late copy', async () => {
    const phone = await startInBackground();
    const [{ endsAt }] = phone.readStored('focusSessions');
    await phone.waitUntil(getTimeAfter(24.9));
    await phone.openApp();

    await phone.waitUntil(getTimeAfter(26));
    await phone.leaveApp();
    await phone.waitUntil(getTimeAfter(90));

    expect(phone.notifications.alerts).toMatchObject([
      { ...ALERT, at: Date.parse(endsAt) },
    ]);
  });

  test('the late alert is dropped once the user has returned', async () => {
    const phone = await startInBackground();
    await phone.waitUntil(getTimeAfter(28));

    await phone.openApp();
    await phone.leaveApp();
    await phone.waitUntil(getTimeAfter(90));

    expect(phone.notifications.alerts).toEqual([]);
  });

  test('the late alert arrives while the user stays away', async () => {
    const phone = await startInBackground();

    await phone.waitUntil(getTimeAfter(90));

    expect(phone.notifications.alerts).toMatchObject([ALERT]);
  });
});
