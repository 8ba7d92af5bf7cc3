const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright*.config.ts'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = ['sendBeacon', 'downloadFileAsync', 'downloadAsync', 'uploadAsync'];
const TRANSFER_TASK_METHODS = ['createDownloadTask', 'createUploadTask', 'upload'];
const METHODS_MISSING_FROM_HERMES = ['toSorted', 'groupBy', 'formatToParts'];

const UI_LAYERS = ['@/screens/*', '@/components/*', '@/hooks/*', '@/navigation/*'];
const FRAMEWORKS = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-navigation/*'];

function restrictImports(files, forbiddenModules) {
  const patterns = [
    { group: ['**/dev/**', '**/test/**', 'expo/fetch'], message: 'Not part of the release.' },
    { group: forbiddenModules, message: 'Imports point one way; see docs/architecture.md.' },
  ].filter(({ group }) => group.length > 0);
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    },
  },
  {
    // TypeScript and Metro already resolve every import.
    rules: { 'import/namespace': 'off', 'import/no-unresolved': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**', 'modules/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app has no network code.' })),
        { name: 'Iterator', message: 'Hermes has no iterator helpers.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS, ...TRANSFER_TASK_METHODS].map((property) => ({
          property,
          message: 'The app has no network code.',
        })),
        ...METHODS_MISSING_FROM_HERMES.map((property) => ({
          property,
          message: 'Hermes does not implement this method.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no regex v flag.' },
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
          message: 'Hermes has no iterator helpers; spread the iterator into an array first.',
        },
      ],
    },
  },
  restrictImports(['src/**', 'index.ts'], []),
  restrictImports(['src/components/**', 'src/hooks/**'], ['@/screens/*']),
  restrictImports(['src/stores/**'], UI_LAYERS),
  restrictImports(['src/storage/**', 'src/services/**'], [...UI_LAYERS, '@/stores/*']),
  restrictImports(
    ['src/{calculators,cable-packs,reports,watch,i18n}/**'],
    [...UI_LAYERS, '@/stores/*', '@/storage/*', '@/services/*', ...FRAMEWORKS],
  ),
);
