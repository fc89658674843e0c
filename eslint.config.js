import reactNative from '@react-native/eslint-config/flat';

import js from '@eslint/js';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

import { bareText } from './scripts/bare-text-rule.js';

const importGroups = [
  ['^\\u0000'],
  ['^node:'],
  ['^react$', '^react-native$', '^@?react'],
  ['^@?\\w'],
  ['^@consign/'],
  ['^@app/'],
  ['^\\.\\.'],
  ['^\\.'],
];

const source = ['{app,domain,server,packages/*}/src/**/*.{ts,tsx}'];
const tests = ['**/*.{test,stories}.{ts,tsx}'];

const notForUsers = [
  // The command line and the API's description, which are in English.
  'server/src/{commands,operations}/**',
  'server/src/{cli,config,http/create-app}.ts',
  'packages/{bridge,caisse-ap}/**',
  // Sample records, and names that are the same in each language.
  'server/src/**/{sample,practice}-*.ts',
  'app/src/features/settings/time-zones.ts',
  'domain/src/accounts/new-shop-name.ts',
  'domain/src/parcels/{carriers,read-notice}.ts',
  // Keys' names, PDF operators and SQL.
  'domain/src/till/scanner.ts',
  'packages/documents/src/page/**',
  '**/*migration*.ts',
];

export default [
  {
    ignores: [
      '**/dist',
      '**/storybook-static',
      '**/test-results',
      'app/{android,ios}',
      'data',
    ],
  },
  js.configs.recommended,
  ...reactNative.map(part => ({ ...part, basePath: 'app' })),
  ...typescript.configs.recommended,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-void': 'off',
      'simple-import-sort/imports': ['error', { groups: importGroups }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: source,
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.object.name='i18n']:not(:function *)",
          message: 'The language is not known yet: call this in a function.',
        },
      ],
    },
  },
  {
    files: source,
    ignores: [...tests, ...notForUsers],
    plugins: { catalogue: { rules: { 'bare-text': bareText } } },
    rules: { 'catalogue/bare-text': 'error' },
  },
  {
    // Metro, Babel and Jest read their settings as CommonJS.
    files: ['**/*.{js,cjs}'],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
];
