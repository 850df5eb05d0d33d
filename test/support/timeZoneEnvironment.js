const { TestEnvironment } = require('jest-environment-node');

// A test's `process.env` is a copy, so only the environment can change the time zone.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Starts each test in Seoul and provides the global `setTimeZone`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent({ name }) {
    if (name === 'setup' || name === 'test_start') setTimeZone('Asia/Seoul');
  }
};
