const path = require('node:path');

const { includeIgnoreFile } = require('@eslint/compat');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers after it.
const LAYERS = [
  ['src/app', 'src/app-root.tsx'],
  ['src/components'],
  ['src/hooks'],
  ['src/container.ts'],
  ['src/store'],
  ['src/lib'],
  ['src/data', 'src/api', 'src/constants'],
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: app, components, hooks, container, store, lib, data.',
  })),
  {
    target: [...LAYERS.flat(), 'dev'],
    from: 'src/device',
    message: 'Only index.tsx imports src/device. Use the Services in the container.',
  },
  {
    target: ['src', 'index.tsx'],
    from: ['dev', 'test', 'e2e'],
    message: 'The release build must work without dev/, test/ and e2e/.',
  },
];

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const WEB_MESSAGE = 'src/ targets phones only. Put browser code in a stand-in under dev/.';

module.exports = defineConfig([
  includeIgnoreFile(path.join(__dirname, '.gitignore')),
  globalIgnores(['server/', 'src/api/']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['*.{ts,tsx}', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(Program, ExportNamedDeclaration, ExportDefaultDeclaration) > FunctionDeclaration:not([returnType])',
          message: 'A module-level function needs an explicit return type.',
        },
        { selector: 'BinaryExpression > Literal[value="web"]', message: WEB_MESSAGE },
        {
          selector: 'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
          message: WEB_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['index.tsx', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        ...['document', 'localStorage', 'navigator', 'window'].map((name) => ({
          name,
          message: WEB_MESSAGE,
        })),
      ],
    },
  },
  // Playwright requires a destructured first parameter, even in a fixture that uses no other.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
]);
