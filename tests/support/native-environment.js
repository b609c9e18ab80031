const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Saves Node's fetch API, which jest-expo replaces, so that native-setup.ts can restore it for the emulators. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetchApi = { fetch, Headers, Request, Response };
  }
};
