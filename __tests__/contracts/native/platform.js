/**
 * Reloads React Native as `os` with `nativeModules` installed, so that each
 * library's own JavaScript, validators included, runs above the stubs.
 */
export function loadPlatform(os, createNativeModules) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = os;
  Object.assign(reactNative.NativeModules, createNativeModules(reactNative));
  return reactNative;
}

export function createEmitterMethods() {
  return { addListener() {}, removeListeners() {} };
}

/** Requires fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
