import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const REACT_FILES = ['{apps,dev}/mobile/**/*.{ts,tsx}'];
const HERMES_FILES = [
  '{apps,dev}/mobile/index.tsx',
  '{apps/mobile,dev/mobile,packages/domain}/src/**/*.{ts,tsx}',
];
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const BARREL_IMPORTS = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the submodule. The barrel slows start-up and enlarges the bundle.',
}));

/** A directory of the app can import only from those after it. */
const APP_LAYERS = [
  'app',
  'features',
  'common',
  'navigation',
  'api',
  'state',
  'adapters',
  'ui',
  'i18n',
].map((name) => `apps/mobile/src/${name}`);
const APP_LAYER_ZONES = APP_LAYERS.slice(1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(0, index + 1),
}));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'screenshots']),
  eslint.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'object-shorthand': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['{apps,dev}/mobile/*.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      typescriptEslint.configs.strictTypeChecked,
      typescriptEslint.configs.stylisticTypeChecked,
    ],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-relative-packages': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'never',
        },
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'packages', from: ['apps', 'dev', 'e2e', 'bench'] },
            { target: 'apps', from: ['dev', 'e2e', 'bench'] },
            { target: 'dev', from: ['e2e', 'bench'] },
            { target: 'apps/mobile', from: 'apps/server' },
            { target: 'apps/server', from: 'apps/mobile' },
            ...APP_LAYER_ZONES,
          ],
        },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            {
              group: ['**/test', '**/test/**'],
              message: 'Production code cannot import test code.',
            },
          ],
        },
      ],
    },
  },
  {
    // RTK Query types an endpoint without an argument as `void`.
    files: ['apps/mobile/src/**/*-endpoints.ts'],
    rules: { '@typescript-eslint/no-invalid-void-type': 'off' },
  },
  // A message file holds both languages.
  { files: ['apps/mobile/src/i18n/messages/*'], rules: { 'max-lines': 'off' } },
  { files: REACT_FILES, extends: [reactHooks.configs.flat.recommended] },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'Temporal', message: HERMES_MESSAGE },
        { name: 'Intl', message: 'Intl has no Mongolian data on some devices.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Response', property: 'json', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: TEST_FILES,
    ignores: ['**/*.json'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Asymmetric matchers such as expect.any() have the type `any`.
      '@typescript-eslint/no-unsafe-assignment': 'off',
    },
  },
);
