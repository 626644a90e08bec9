const PresetEnvironment = require(require('jest-expo/android/jest-preset').testEnvironment);

const INITIAL_TIME_ZONE = process.env.TZ;

function setProcessTimeZone(zone) {
  if (zone === undefined) delete process.env.TZ;
  else process.env.TZ = zone;
}

/**
 * A test sees only a copy of `process.env`, so its assignment to TZ does not reach Node. The environment runs
 * outside that sandbox: it exposes the real assignment, and reverts it after each test.
 */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setProcessTimeZone(INITIAL_TIME_ZONE);
  }
};
