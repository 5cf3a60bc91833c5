import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const UI_PACKAGES = ['react', 'react-*', '@react-*/**', 'expo', 'expo-*', '@expo/**', '@reduxjs/**'];
const OUTSIDE_SRC = ['node:*', '**/desktop/**', '**/lab/**'];

/** Imports run one way: features, then components and hooks, then common, then wire. */
const mayNotImport = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: [...OUTSIDE_SRC, ...patterns], message: 'See docs/architecture.md.' }] },
    ],
  },
});
const ABOVE_COMMON = [...UI_PACKAGES, '**/features/**', '**/components/**', '**/hooks/**'];
const ABOVE_DNSSEC = [
  ...ABOVE_COMMON,
  '**/input/**',
  '**/transport/**',
  '**/report/**',
  '**/resolvers/**',
  '**/lookup.js',
];

export default [
  { ignores: ['dist', 'android', 'ios', '.expo', '.cache'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-control-regex': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // It takes any helper that makes an event handler for a read during render.
      'react-hooks/refs': 'off',
      // These misread CommonJS packages.
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
      // Metro picks a platform's file for an import with no extension.
      'import/no-unresolved': ['error', { ignore: ['/cloudStore$'] }],
    },
  },
  { files: ['{desktop,lab,scripts,bench,test,plugins}/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  mayNotImport(['src/features/**'], []),
  mayNotImport(['src/{components,hooks}/**'], ['**/features/**']),
  mayNotImport(['src/common/**'], ABOVE_COMMON),
  mayNotImport(['src/common/dnssec/**'], ABOVE_DNSSEC),
  mayNotImport(['src/common/wire/**'], [...ABOVE_DNSSEC, '**/dnssec/**']),
];
