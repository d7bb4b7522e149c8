import { createNativeNotifications } from './notifications';
import { loadPlatform } from './platform';

export function loadNotifier(os, initialState) {
  let native;
  const { Linking } = loadPlatform(os, reactNative => {
    native = createNativeNotifications(reactNative, initialState);
    return { NotifeeApiModule: native.module };
  });
  Linking.openSettings.mockImplementation(async () =>
    native.openedSettings.push('notifications'),
  );
  const { createNotifier } = require('../../../src/adapters/notifier');
  return { notifier: createNotifier(), native };
}
