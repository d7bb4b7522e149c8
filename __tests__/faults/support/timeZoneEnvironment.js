const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Gives a test file `setTimeZone`. A test sees only a copy of `process.env`, so
 * it cannot change the zone itself; an environment runs outside that sandbox.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = process.env.TZ;
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
