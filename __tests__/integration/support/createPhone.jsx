import { createStoredEntries } from '../../../dev/createStoredEntries';
import { createNativeFileSystem } from '../../contracts/native/fileSystem';
import { createNativeMmkv } from '../../contracts/native/mmkv';
import { createNativeNotifications } from '../../contracts/native/notifications';
import { flushPromises, loadPlatform } from '../../contracts/native/platform';
import { createNativeStoreBilling } from '../../contracts/native/storeBilling';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

// Each process loads Testing Library again, inside a test, where it cannot add hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

export const PLATFORMS = ['ios', 'android'];

function createOffsetReader(timeZone) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return epochMs => {
    const [, sign, hours = 0, minutes = 0] = format
      .format(epochMs)
      .match(/GMT(?:([+-])(\d\d):(\d\d))?/);
    return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
  };
}

/** Loading Testing Library and clearing the timers both reset the fake time. */
function runWithTimePreserved(callback) {
  const nowMs = Date.now();
  const result = callback();
  jest.setSystemTime(nowMs);
  return result;
}

/**
 * Runs index.js above models of the native modules. Storage and notifications
 * outlive the process. The phone starts in New York, and `changeTimeZone` changes only
 * the device's zone: Date keeps the old one, as on Hermes.
 * @param {object} [options.data] stored collections
 */
export function createPhone(os, { now, data = {}, ...notificationOptions }) {
  jest.useFakeTimers({ now: new Date(now) });
  const mmkv = createNativeMmkv();
  const fileSystem = createNativeFileSystem();
  fileSystem.module.mkdir(fileSystem.module.RNFSDocumentDirectoryPath);
  Object.entries(createStoredEntries(data)).forEach(([key, text]) =>
    mmkv.instance.set(key, text),
  );
  let readUtcOffset = createOffsetReader('America/New_York');
  let isForeground = false;
  // `runtime` is null with no process, and its `ui` is absent with no screen.
  let runtime = null;

  const getUtcOffset = epochMs => readUtcOffset(epochMs);
  const notifications = createNativeNotifications(os, {
    permission: 'granted',
    ...notificationOptions,
    host: { isForeground: () => isForeground, getUtcOffset, startProcess },
  });

  function startProcess() {
    if (runtime) {
      return;
    }
    const hideSplash = jest.fn(async () => {});
    const { AppRegistry, AppState } = loadPlatform(os, reactNative => ({
      NotifeeApiModule: notifications.connect(reactNative),
      BackgroundTask: notifications.backgroundTaskModule,
      StoreBilling: createNativeStoreBilling(reactNative).module,
      RNFSManager: fileSystem.module,
      DeviceTimeZone: { getUtcOffset },
      RNBootSplash: { hide: hideSplash },
      RNLocalize: { getCountry: () => 'US', uses24HourClock: () => false },
      RNDocumentPicker: {},
      RNHapticFeedback: { trigger() {} },
      RNShare: { getConstants: () => ({}) },
    }));
    require('react-native-mmkv').createMMKV.mockReturnValue(mmkv.instance);
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    const library = runWithTimePreserved(() =>
      require('@testing-library/react-native'),
    );
    require('../../../index');
    const [appName, getRoot] = registerComponent.mock.lastCall;
    runtime = { AppState, appName, Root: getRoot(), hideSplash, library };
  }

  /** Runs `callback` and the promises that follow it, inside `act` with a screen. */
  function runStep(callback) {
    const run = async () => {
      await callback();
      await flushPromises();
    };
    return runtime?.ui ? runtime.ui.act(run) : run();
  }

  function setAppState(appState) {
    isForeground = appState === 'active';
    return runStep(() =>
      runtime.AppState.addEventListener.mock.calls
        .filter(([eventName]) => eventName === 'change')
        .forEach(([, listener]) => listener(appState)),
    );
  }

  /** JavaScript timers run only in the foreground. */
  async function advanceClockTo(epochMs) {
    const durationMs = Math.max(0, epochMs - Date.now());
    if (isForeground) {
      await runStep(() => jest.advanceTimersByTimeAsync(durationMs));
    } else {
      jest.setSystemTime(Date.now() + durationMs);
    }
  }

  return {
    notifications,
    readStored: key => JSON.parse(mmkv.instance.getString(key) ?? '[]'),
    writeStored: (key, text) => mmkv.instance.set(key, text),
    getRuntime: () => runtime,
    leaveApp: () => setAppState('background'),

    /** @returns Testing Library and support/interactions, for this process */
    async openApp() {
      startProcess();
      if (runtime.ui) {
        await setAppState('active');
        return runtime.ui;
      }
      isForeground = true;
      const { library } = runtime;
      library.render(<runtime.Root />);
      runtime.ui = { ...library, ...require('../../support/interactions') };
      await runStep(() => {});
      return runtime.ui;
    },

    killProcess() {
      runtime?.ui?.screen.unmount();
      runWithTimePreserved(jest.clearAllTimers);
      runtime = null;
      isForeground = false;
    },

    /** Fires each alarm up to `timestamp`, one at a time. */
    async waitUntil(timestamp) {
      const endMs = new Date(timestamp).getTime();
      const findNextAlarm = () => notifications.listAlarms()[0];
      while (findNextAlarm()?.at <= endMs) {
        await advanceClockTo(findNextAlarm().at);
        const alarm = findNextAlarm();
        if (alarm?.at <= Date.now()) {
          await runStep(() => notifications.fireAlarm(alarm.id));
        }
      }
      await advanceClockTo(endMs);
    },

    /** Taps the delivered notification named `title`, or one of its buttons. */
    tapNotification(title, actionTitle) {
      const { id } = notifications
        .getDisplayed()
        .findLast(notification => notification.title === title);
      return runStep(() =>
        actionTitle
          ? notifications.emitAction(id, actionTitle)
          : notifications.emitPress(id),
      );
    },

    async changeTimeZone(timeZone) {
      readUtcOffset = createOffsetReader(timeZone);
      if (os === 'android') {
        await runStep(() => notifications.runHeadlessTask('TimeZoneChanged'));
      }
    },
  };
}

/** A phone on which the app has run once, and has since been killed. */
export async function createClosedPhone(os, options) {
  const phone = createPhone(os, options);
  await phone.openApp();
  phone.killProcess();
  return phone;
}
