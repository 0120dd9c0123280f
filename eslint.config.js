const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const HERMES_FILES = [
  '{app,components,constants,content,domain,hooks,legal,locales,packages,services,stores}/**/*.{ts,tsx}',
];

/** From the top layer down. A layer imports only from the layers after it. */
const LAYERS = [
  ['./tests', './scripts'],
  ['./dev'],
  ['./index.ts', './functions'],
  ['./app'],
  ['./components', './hooks'],
  ['./stores'],
  ['./domain', './services'],
  ['./constants', './content', './locales'],
  ['./packages'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const HERMES_MESSAGE = 'Hermes does not implement this.';
const missingInHermes = [
  ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
  ),
  { property: 'toSorted', message: HERMES_MESSAGE },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: {
      // TypeScript reports these, and ESLint would parse every dependency to repeat the check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(otf|ttf|png)$'] }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-empty': 'error',
    },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', 'react-dom', 'react-native-web'],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '**/services/*'] }],
    },
  },
  {
    files: TEST_FILES,
    ignores: ['tests/{benchmark,e2e,screenshots}/**'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
]);
