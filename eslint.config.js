const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const JEST_FILES = ['**/*.test.js', 'test/**'];
const NODE_FILES = ['**/*.config.js', 'e2e/**', 'plugins/**', 'scripts/**', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'coverage/', 'e2e/output/', '**/*.d.ts']),
  js.configs.recommended,
  expoConfig,
  {
    rules: {
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['dev/**', ...NODE_FILES, ...JEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^\\.{1,2}/(.*/)?(dev|test|e2e)/',
              message: 'Production modules must not import from dev/, test/ or e2e/.',
            },
          ],
        },
      ],
    },
  },
  { files: JEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  {
    files: ['dev/**', 'e2e/benchmarks/**', 'scripts/**', 'test/setup.js'],
    rules: { 'no-console': 'off' },
  },
  // Playwright's fixture callback is named `use`, which this rule mistakes for the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
