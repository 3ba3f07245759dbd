const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Metro loads @gorhom/bottom-sheet from its `react-native` field. Its CommonJS build imports every native module.
function selectEntryPoint(manifest) {
  return manifest.name === '@gorhom/bottom-sheet' ? { ...manifest, main: manifest['react-native'] } : manifest;
}

/** Chains the resolvers that React Native and react-native-worklets publish. */
function resolveModule(request, options) {
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (workletsRequest, workletsOptions) =>
      resolveReactNative(workletsRequest, {
        ...workletsOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectEntryPoint,
      }),
  });
}

const resolvedPaths = new Map();

// Jest does not cache the result for a name in `moduleNameMapper`, and the preset maps `react-native`.
module.exports = (request, options) => {
  const cacheKey = [request, options.basedir, options.extensions, options.conditions].join('\n');
  if (!resolvedPaths.has(cacheKey)) resolvedPaths.set(cacheKey, resolveModule(request, options));
  return resolvedPaths.get(cacheKey);
};
