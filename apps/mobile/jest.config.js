const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** The packages that are published as plain ES modules. Babel would take minutes to convert them, and esbuild seconds. */
const ESBUILD_PACKAGES = [
  '@shopify/flash-list',
  '@wuba/react-native-echarts',
  'echarts',
  'immer',
  'kdbush',
  'lucide-react-native',
  'react-native-reanimated',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'zrender',
];

/** The prefixes of the packages that contain Flow, TypeScript or worklets. */
const BABEL_PACKAGE_PREFIXES = ['react-native', '@react-native', 'expo', '@expo', '@gorhom', '@sentry'];

/** The files of those packages that are already CommonJS. */
const COMMONJS_PATTERNS = [
  '/node_modules/expo-router/build/.*\\.js$',
  '/node_modules/react-native-(svg|screens)/lib/commonjs/.*\\.js$',
];

/** A `.test.ts` file outside src/adapters/ tests code that is the same on both platforms, so it runs once. */
const TEST_MATCHES = {
  iOS: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}', '!**/*.android.test.tsx'],
  Android: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
};

const BABEL_PATTERN = '\\.[jt]sx?$';

function buildProject({ watchPlugins: _watchPlugins, ...preset }) {
  const [babelTransformer, { caller }] = preset.transform[BABEL_PATTERN];
  return {
    ...preset,
    testMatch: TEST_MATCHES[preset.displayName.name],
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: '<rootDir>/test/resolver.js',
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/.*\\.m?js$`]: '<rootDir>/test/esbuild-transformer.js',
      ...preset.transform,
      // With `engine`, Babel applies the transforms of the phone's bundle. Without it, it compiles down to ES5.
      [BABEL_PATTERN]: [babelTransformer, { caller: { ...caller, engine: 'hermes' } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...ESBUILD_PACKAGES, ...BABEL_PACKAGE_PREFIXES].join('|')})`,
      ...COMMONJS_PATTERNS,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Reading a global variable is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object'],
  };
}

module.exports = {
  projects: [iosPreset, androidPreset].map(buildProject),
  // With an empty cache, the first test of a run includes the Babel transform of the whole app, at low priority.
  testTimeout: 600_000,
  // The default leaves one core idle.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
};
