const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Adds the global `setTimeZone(name)`, whose effect ends with the test. A test cannot set `TZ`
 * itself, because Jest gives it a copy of `process.env`. A test file opts in with the docblock
 * `@jest-environment ./test/timeZoneEnvironment.js`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = this.defaultTimeZone;
    }
  }
};
