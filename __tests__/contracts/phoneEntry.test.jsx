import { createNativeFileSystem } from './native/fileSystem';
import { createNativeMmkv } from './native/mmkv';
import { createNativeNotifications } from './native/notifications';
import { flushPromises, loadPlatform } from './native/platform';
import { createNativeStoreBilling } from './native/storeBilling';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

/** Runs index.js and renders what it registers, with native code stubbed. */
async function launchApp(os) {
  const hideSplash = jest.fn(async () => {});
  const { AppRegistry, NativeModules } = loadPlatform(os, reactNative => ({
    NotifeeApiModule: createNativeNotifications(reactNative).module,
    StoreBilling: createNativeStoreBilling(reactNative).module,
    RNFSManager: createNativeFileSystem().module,
    DeviceTimeZone: { getUtcOffset: () => -300 },
    RNBootSplash: { hide: hideSplash },
    RNLocalize: { getCountry: () => 'US', uses24HourClock: () => false },
    RNDocumentPicker: {},
    RNHapticFeedback: {},
    RNShare: { getConstants: () => ({}) },
  }));
  require('react-native-mmkv').createMMKV.mockReturnValue(
    createNativeMmkv().instance,
  );
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');

  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  const { act, render } = require('@testing-library/react-native/pure');
  const view = render(<Root />);
  await act(flushPromises);
  return { appName, view, hideSplash, NativeModules };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) }));

test.each(['ios', 'android'])('index.js starts the app on %s', async os => {
  const { appName, view, hideSplash, NativeModules } = await launchApp(os);

  expect(appName).toBe('Sorrel');
  expect(view.getByText('Nothing planned. Type a task above.')).toBeTruthy();
  expect(hideSplash).toHaveBeenCalled();
  expect(NativeModules.StoreBilling.getCurrentPurchases).toHaveBeenCalled();
  view.unmount();
});
