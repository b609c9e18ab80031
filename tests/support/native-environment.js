const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Exposes what a test cannot reach from inside jest's sandbox: Node's own fetch API, and the process's time zone. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetchApi = { fetch, Headers, Request, Response };
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(INITIAL_TIME_ZONE);
    await super.teardown();
  }
};
