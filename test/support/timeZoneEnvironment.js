const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimeZone`. Tests get a copy of process.env, so they cannot set TZ. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('Europe/Madrid');
  }
};
