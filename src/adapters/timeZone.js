import { NativeModules } from 'react-native';

/** Minutes east of UTC at `epochMs`, in the zone that the device is in now. */
export function getDeviceUtcOffset(epochMs) {
  return NativeModules.DeviceTimeZone.getUtcOffset(epochMs);
}
