import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'vitest.*.ts'];

/** The `Intl` constructors that Hermes lacks. Tests run on Node, which has them. */
const UNSUPPORTED_INTL_PROPERTIES = [
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'Locale',
  'DurationFormat',
  'supportedValuesOf',
];

const IMPORT_ZONES = [
  {
    target: ['./apps/*/src/!(adapters)/**', './apps/*/src/!(main).{ts,tsx}'],
    from: ['./apps/*/src/adapters/**'],
    message: 'Only an entry point imports an adapter.',
  },
  {
    target: ['./apps/server/src/**/*.routes.ts', './apps/server/src/gateway/**'],
    from: ['./apps/server/src/features/**/*.{queries,tables}.ts'],
    message: 'Routes and the gateway call services.',
  },
  {
    target: ['./apps/server/src/authorization/**', './apps/server/src/**/*.queries.ts'],
    from: ['./apps/server/src/**/*.service.ts'],
    message: 'Permission checks and queries import no service.',
  },
  {
    target: ['./packages/**', './apps/mobile/**'],
    from: ['./apps/server/**'],
    message: 'The app and the server share code only through packages/.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist*/', '**/.expo/', '**/test-results/', '**/migrations/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      // TypeScript and knip check these.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg's types mark the SVG attributes `x` and `y` as deprecated transform shorthands.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      // RTK Query declares an endpoint without an argument or a result with `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true, allowNullish: false }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/(test|dev|dev-server|preview|simulated-watch|watch-simulator|e2e|bench)/',
              message: 'Production code imports no stand-in or test code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_INTL_PROPERTIES.map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' })),
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "BinaryExpression > Literal[value='web']", message: 'The app contains no browser code.' },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // A Vitest or Playwright fixture without dependencies has to destructure nothing.
      'no-empty-pattern': 'off',
      'no-restricted-properties': [
        'error',
        ...['jest', 'vi'].map((object) => ({ object, property: 'mock', message: 'Hand in a stand-in instead.' })),
      ],
    },
  },
  {
    files: ['apps/mobile/test/setup*.ts', 'apps/mobile/test/combined/*.ts'],
    rules: { 'no-restricted-properties': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
);
