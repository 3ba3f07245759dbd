const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Metro loads @gorhom/bottom-sheet from its `react-native` field. Its CommonJS build imports every native module.
function selectEntryPoint(manifest) {
  return manifest.name === '@gorhom/bottom-sheet' ? { ...manifest, main: manifest['react-native'] } : manifest;
}

/** Chains the resolvers that React Native and react-native-worklets publish. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (workletsRequest, workletsOptions) =>
      resolveReactNative(workletsRequest, {
        ...workletsOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectEntryPoint,
      }),
  });
