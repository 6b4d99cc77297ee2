import { readdirSync, readFileSync } from 'node:fs';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP = ['src/**', 'App.jsx', 'index.js'];

// A feature may import only those listed before it, so no two can depend on each other.
const FEATURE_ORDER = [
  'calendar',
  'casting',
  'heartRate',
  'downloads',
  'reminders',
  'paywall',
  'account',
  'profile',
  'messages',
  'community',
  'nutrition',
  'workouts',
  'progress',
  'player',
  'live',
  'library',
  'programs',
  'settings',
  'today',
];

function featuresBelow(feature) {
  if (!FEATURE_ORDER.includes(feature)) throw new Error(`Add ${feature} to FEATURE_ORDER.`);
  return FEATURE_ORDER.slice(0, FEATURE_ORDER.indexOf(feature));
}

const mayNotImport = (target, from) => ({ target, from });

const IMPORT_DIRECTIONS = [
  mayNotImport(
    ['src', 'server', 'rules', 'App.jsx', 'index.js'],
    ['dev', 'test', 'scripts', 'bench'],
  ),
  mayNotImport(['src', 'rules'], 'server'),
  mayNotImport(['server', 'rules'], 'src'),
  mayNotImport('src/features', 'src/shell'),
  mayNotImport(['src/shared', 'src/sync'], ['src/shell', 'src/features']),
  mayNotImport(
    ['src/services', 'src/storage'],
    ['src/shell', 'src/features', 'src/shared', 'src/sync'],
  ),
  { ...mayNotImport('src/lib', 'src'), except: ['lib'] },
  mayNotImport('server/services', ['server/features', 'server/http', 'server/admin']),
  mayNotImport('server/db', ['server/services', 'server/features', 'server/http', 'server/admin']),
  ...readdirSync(new URL('src/features', import.meta.url)).map((feature) => ({
    ...mayNotImport(`src/features/${feature}`, 'src/features'),
    except: [feature, ...featuresBelow(feature)],
    message: 'A feature imports only those before it in FEATURE_ORDER.',
  })),
];

const SECOND_LOAD = readFileSync(new URL('src/shell/secondLoad.js', import.meta.url), 'utf8').match(
  /(?<=[{,] )[A-Z]\w+/g,
);

const NOT_IN_SECOND_LOAD = ['screens', 'secondLoad'].map((object) => ({
  object,
  allowProperties: SECOND_LOAD,
  message: 'Export it from secondLoad.js.',
}));

const NOT_IN_HERMES = [
  { property: 'toSorted' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({
  ...restriction,
  message: 'Hermes lacks this, so it would crash on a phone.',
}));

export default [
  { ignores: ['dist', '.cache', 'ios', 'android', '**/.expo'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin, react, 'react-hooks': reactHooks },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@/',
      'import/resolver': {
        alias: {
          map: [
            ['@', './src'],
            ['@fourte/rules', './rules'],
            ['@fourte/server', './server'],
          ],
          extensions: ['.js', '.jsx'],
        },
      },
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_DIRECTIONS }],
      'import/no-unresolved': ['error', { ignore: ['^(?!\\.|@/|@fourte/)'] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@fourte/**', group: 'external' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { ignores: [...APP, 'rules/**'], languageOptions: { globals: globals.node } },
  {
    files: [...APP, 'test/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: { ...globals.browser, process: 'readonly' } },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  {
    files: [...APP, 'rules/**'],
    rules: {
      'import/no-default-export': 'error',
      'no-restricted-globals': ['error', 'Temporal'],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES, ...NOT_IN_SECOND_LOAD],
    },
  },
  {
    files: APP,
    ignores: ['src/shared/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colors come from the theme.',
        },
        { selector: 'Property[key.name="fontSize"]', message: 'Font sizes come from the theme.' },
      ],
    },
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Rules read no clock: take the time as an argument.',
        },
      ],
    },
  },
];
