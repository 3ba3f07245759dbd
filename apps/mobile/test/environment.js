const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initSqlJs = require('sql.js');

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // React Native defines `self`. Without it, zrender takes its browser branch and reads `navigator`.
    this.global.self = this.global;
    // Compiling WebAssembly takes real time, which a test with a fake clock cannot wait for.
    this.global.sqlJs = await initSqlJs();
  }
};
