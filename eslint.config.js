import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each server module may import only those before it. */
const SERVER_MODULES = [
  'accounts',
  'photos',
  'businesses',
  'payments',
  'ledger',
  'plans',
  'clients',
  'client-files',
  'forms',
  'bookings',
  'visits',
  'appointments',
  'calendar',
  'walk-ins',
  'lookbook',
  'designs',
  'discovery',
  'notices',
  'money',
  'messages',
  'assistant',
];

const SERVER_LAYERS = [
  'interfaces',
  'db',
  'platform',
  ...SERVER_MODULES.map((name) => `modules/${name}`),
  'workflows',
  'http',
  'adapters',
];
const APP_LAYERS = [
  'interfaces',
  'locales',
  'lib',
  'validations',
  'services',
  'store',
  'hooks',
  'components',
  'screens',
  'app',
];

function oneWay(root, layers) {
  const paths = layers.map((layer) => `${root}/${layer}`);
  return paths.slice(0, -1).map((target, index) => ({ target, from: paths.slice(index + 1) }));
}

const SOURCE = ['apps/**/*.{ts,tsx}', 'packages/**/*.ts', 'dev/**/*.{ts,tsx}', 'bench/**/*.ts'];
const TESTS = ['**/*.test.{ts,tsx}'];
const DEVELOPMENT = 'The product never asks whether it is in development.';

// eslint-plugin-import serializes `languageOptions` at every import, so Expo's list of browser
// globals would double the lint time. tsc reports undefined names instead.
const expoWithoutGlobals = expo.map((config) => ({
  ...config,
  languageOptions: { ...config.languageOptions, globals: {} },
}));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.test-bundles/', 'test-results/']),
  expoWithoutGlobals,
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)),
  },
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['apps/mobile/tsconfig.json', 'test/screens/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
      'import/ignore': ['node_modules'],
      'import/cache': { lifetime: Infinity },
      'import/internal-regex': '^@(assets)?/',
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      // Slow, and tsc checks the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@fullchair/**', group: 'external' }],
          alphabetize: { order: 'asc' },
        },
      ],
      'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['apps', 'packages'], from: ['dev', 'test', 'bench'] },
            { target: 'packages', from: 'apps' },
            { target: 'apps/mobile', from: 'apps/server' },
            ...oneWay('apps/server/src', SERVER_LAYERS),
            ...oneWay('apps/mobile/src', APP_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {
          argsIgnorePattern: '^_',
          ignoreRestSiblings: true,
          enableAutofixRemoval: { imports: true },
        },
      ],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Identifier[name=/^(NODE_ENV|__DEV__)$/]', message: DEVELOPMENT },
        {
          selector: ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal',
          message: 'A string outside <Text> renders on the web but is an error on iOS and Android.',
        },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'location',
        'navigator',
        'localStorage',
        'sessionStorage',
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['apps/mobile/src/**/*.tsx'], rules: { 'react/jsx-no-literals': 'error' } },
  // A Playwright fixture must destructure its first parameter, and its `use` is not a React hook.
  {
    files: ['test/browser/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
);
