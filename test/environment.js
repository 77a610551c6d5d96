const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Clears the timeouts that are pending when a test file ends. RTK Query's cache expiry and running
 * animations would otherwise fire after teardown and keep Jest from exiting.
 */
module.exports = class TimeoutClearingEnvironment extends ReactNativeEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...args) => {
      const timeout = setTimeout(...args);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  async teardown() {
    this.timeouts.forEach((timeout) => clearTimeout(timeout));
    await super.teardown();
  }
};
