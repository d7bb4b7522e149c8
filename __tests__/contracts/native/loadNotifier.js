import { createNativeFileSystem } from './fileSystem';
import { createNativeNotifications } from './notifications';
import { loadPlatform } from './platform';

export function loadNotifier(os, initialState) {
  const native = createNativeNotifications(os, initialState);
  const fileSystem = createNativeFileSystem();
  fileSystem.module.mkdir(fileSystem.module.RNFSDocumentDirectoryPath);
  const { Linking } = loadPlatform(os, reactNative => ({
    NotifeeApiModule: native.connect(reactNative),
    BackgroundTask: native.backgroundTaskModule,
    RNFSManager: fileSystem.module,
  }));
  Linking.openSettings.mockImplementation(async () =>
    native.openedSettings.push('notifications'),
  );
  const { createNotifier } = require('../../../src/adapters/notifier');
  const notifier = createNotifier();
  notifier.setEventHandler(async () => {});
  return { notifier, native, fileSystem };
}
