import reactNative from '@react-native/eslint-config/flat';

import js from '@eslint/js';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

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
    // Metro, Babel and Jest read their settings as CommonJS.
    files: ['**/*.{js,cjs}'],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
];
