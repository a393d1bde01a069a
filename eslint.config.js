const expoConfig = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**'];
const NODE_FILES = ['**/*.config.js', '.ci/**', 'benchmarks/**', 'dev/start.js', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['api/schema.d.ts', 'server/', '**/dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  {
    plugins: { 'react-native': reactNative },
    rules: {
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-named-as-default-member': 'off',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    ignores: [...TEST_FILES, ...NODE_FILES, 'dev/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: ['lucide-react-native'] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['dev', 'e2e', 'test'] },
            { target: ['screens', 'components', 'navigation'], from: ['api', 'services'] },
            { target: ['components', 'hooks'], from: 'screens' },
            { target: ['api', 'stores', 'services', 'utils'], from: ['components', 'hooks'] },
            { target: 'utils', from: ['api', 'stores', 'services'] },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  {
    files: ['.ci/**', 'benchmarks/**', 'dev/**', 'e2e/benchmark/**'],
    rules: { 'no-console': 'off' },
  },
  // Playwright names a fixture's callback `use`, which the rule mistakes for React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
