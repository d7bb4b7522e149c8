import { releaseSettings } from '../app.json';
import { createFakeBackupFiles } from './backupFiles.fake';
import { createFakeBilling } from './billing.fake';
import { createFakeClock } from './clock.fake';
import { createFakeDeviceLocale } from './deviceLocale.fake';
import { createFakeHaptics } from './haptics.fake';
import { createFakeNotifier } from './notifier.fake';
import { createFakeSplash } from './splash.fake';
import { createFakeStorage } from './storage.fake';

/** Every service except DateTimePicker, which needs React. */
export function createFakeServices(overrides = {}) {
  const clock = overrides.clock ?? createFakeClock();

  return {
    storage: createFakeStorage(),
    notifier: createFakeNotifier({ clock }),
    billing: createFakeBilling({ clock }),
    backupFiles: createFakeBackupFiles(),
    deviceLocale: createFakeDeviceLocale(),
    haptics: createFakeHaptics(),
    splash: createFakeSplash(),
    releaseSettings: { ...releaseSettings, developerEmail: 'help@example.com' },
    ...overrides,
    clock,
  };
}
