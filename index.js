import './global.css';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName, releaseSettings } from './app.json';
import { createBackupFiles } from './src/adapters/backupFiles';
import { createBilling } from './src/adapters/billing';
import { createClock } from './src/adapters/clock';
import { DateTimePicker } from './src/adapters/DateTimePicker';
import { createDeviceLocale } from './src/adapters/deviceLocale';
import { createHaptics } from './src/adapters/haptics';
import { createNotifier } from './src/adapters/notifier';
import { createSplash } from './src/adapters/splash';
import { createStorage } from './src/adapters/storage';
import { getDeviceUtcOffset } from './src/adapters/timeZone';
import { createAppStore } from './src/store/createAppStore';
import { setUtcOffsetSource } from './src/utils/timeZone';

setUtcOffsetSource(getDeviceUtcOffset);

const services = {
  storage: createStorage(),
  clock: createClock(),
  notifier: createNotifier(),
  billing: createBilling(),
  backupFiles: createBackupFiles(),
  deviceLocale: createDeviceLocale(),
  haptics: createHaptics(),
  splash: createSplash(),
  DateTimePicker,
  releaseSettings,
};

// Created outside React: a notification event can start the process with no
// screen, and a second store would overwrite this one's writes.
const store = createAppStore(services);

const Root = () => <App services={services} store={store} />;

AppRegistry.registerComponent(appName, () => Root);
