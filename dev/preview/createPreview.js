import { MILLISECONDS_PER_MINUTE } from '../../src/utils/dates';
import { createFakeBilling } from '../billing.fake';
import { createFakeClock } from '../clock.fake';
import { createFakeServices } from '../createFakeServices';
import {
  createStoredEntries,
  getBillingStatus,
  PREMIUM_SETTINGS,
} from '../createStoredEntries';
import { FakeDateTimePicker } from '../DateTimePicker.fake';
import { createFakeNotifier } from '../notifier.fake';
import { SCENARIOS } from '../sampleData/scenarios';
import { createFakeStorage } from '../storage.fake';
import { createBrowserBackupFiles } from './browserBackupFiles';

const SNAPSHOT_KEY = 'sorrel.preview';

function createSnapshot(scenario, isFree) {
  if (scenario === 'empty') {
    return { entries: {}, permission: 'undetermined' };
  }
  const data = SCENARIOS[scenario](new Date());
  const settings = isFree ? {} : PREMIUM_SETTINGS;
  return {
    entries: createStoredEntries({ ...data, settings }),
    permission: 'granted',
  };
}

/** `?scenario=name` replaces the saved state once, and `&free` omits Premium. */
function loadSnapshot() {
  const query = new URLSearchParams(location.search);
  const savedText = localStorage.getItem(SNAPSHOT_KEY);
  history.replaceState(null, '', '/');
  return savedText && !query.has('scenario')
    ? JSON.parse(savedText)
    : createSnapshot(query.get('scenario') ?? 'sample', query.has('free'));
}

/** The app's services as fakes whose state survives a reload. */
export function createPreview() {
  const { entries, permission, offsetMs, billingMode } = loadSnapshot();
  const clock = createFakeClock({ offsetMs });
  const services = createFakeServices({
    clock,
    storage: createFakeStorage(entries),
    notifier: createFakeNotifier({ clock, permission }),
    billing: createFakeBilling({
      clock,
      mode: billingMode,
      status: getBillingStatus(entries),
    }),
    backupFiles: createBrowserBackupFiles(),
    DateTimePicker: FakeDateTimePicker,
  });

  // Above the browser's 5 MB quota this throws, and the next load opens the sample.
  window.addEventListener('pagehide', async () => {
    const snapshot = {
      entries: services.storage.getEntries(),
      permission: await services.notifier.getPermission(),
      offsetMs: clock.getOffsetMs(),
      billingMode: services.billing.getMode(),
    };
    localStorage.removeItem(SNAPSHOT_KEY);
    localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  });

  /** react-native-web reports this event as a return to the foreground. */
  function returnToForeground() {
    document.dispatchEvent(new Event('visibilitychange'));
  }

  function advanceClock(minuteCount) {
    clock.advanceBy(minuteCount * MILLISECONDS_PER_MINUTE);
    returnToForeground();
  }

  return { services, returnToForeground, advanceClock };
}
