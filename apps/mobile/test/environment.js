const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initSqlJs = require('sql.js');

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    // Babel inlines this variable, but does not transform expo-router.
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
    // React Native defines `self`. Without it, zrender takes its browser branch and reads `navigator`.
    this.global.self = this.global;
  }

  async setup() {
    await super.setup();
    // Compiling WebAssembly takes real time, which a test with a fake clock cannot wait for.
    this.global.sqlJs = await initSqlJs();
  }
};
