import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { readdirSync } from 'node:fs';

const APP_FOLDERS = ['navigation', 'screens', 'components', 'redux', 'shared'].map((name) => `src/${name}`);
const ALL_FOLDERS = [...APP_FOLDERS, 'server', 'sandbox', 'bin', 'scripts', 'test', 'e2e', 'bench'];

const only = (target, allowed) => ({
  target,
  from: ALL_FOLDERS.filter((folder) => folder !== target && !allowed.includes(folder)),
});

const screens = readdirSync(new URL('src/screens', import.meta.url));
const screenName = (entry) => entry.split('.')[0];

/** A feature may import only those before it. */
const FEATURES = [
  'markets',
  'pages',
  'mail',
  'riders',
  'passkeys',
  'guests',
  'places',
  'cards',
  'quotes',
  'rides',
  'flights',
  'payments',
  'messages',
  'questions',
  'statements',
  'tracking',
  'sharing',
  'notices',
  'dispatch',
  'deadlines',
  'booking',
  'account',
  'monitoring',
  'desk',
];

const serverZones = [
  { target: 'server/platform', from: 'server', except: ['platform'] },
  { target: 'server/services', from: 'server', except: ['platform', 'services'] },
  // A folder that is not in the list can import no feature, and none can import it.
  ...readdirSync(new URL('server/features', import.meta.url)).map((name) => ({
    target: `server/features/${name}`,
    from: 'server',
    except: [
      'platform',
      'services',
      ...[...FEATURES.slice(0, Math.max(0, FEATURES.indexOf(name))), name].map((each) => `features/${each}`),
    ],
    message: 'A feature imports only the features before it in eslint.config.js, services and the platform.',
  })),
];

const zones = [
  ...serverZones,
  only('src/navigation', APP_FOLDERS),
  only('src/screens', ['src/components', 'src/redux', 'src/shared']),
  only('src/components', ['src/shared']),
  only('src/redux', ['src/shared']),
  only('src/shared', []),
  only('server', ['src/shared']),
  only('sandbox', []),
  { target: 'src/shared/rules', from: 'src/shared', except: ['rules'] },
  { target: ['server', 'src/shared/text'], from: 'src/shared', except: ['rules', 'text'] },
  {
    target: [
      ...APP_FOLDERS.filter((folder) => folder !== 'src/shared'),
      'src/shared/!(rules)/**',
      'src/shared/*.js',
      'src/shared/rules/*.js',
    ],
    from: 'src/shared/rules/shapes',
    message:
      'The app takes only the types of shapes, from rules/types.js, so that its bundles stay without TypeBox.',
  },
  ...screens.map((screen) => ({
    target: `src/screens/${screen}`,
    from: 'src/screens',
    except: screens.filter((other) => other === 'common' || screenName(other) === screenName(screen)),
    message: 'A screen never imports another screen.',
  })),
];

const APP = ['index.js', 'App.js', 'src/**', 'test/app/**'];

export default [
  { ignores: ['dist/', '.expo/', '.data/', 'android/', 'ios/', 'coverage/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.js', '.web.js'] } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
    },
  },
  { ignores: APP, languageOptions: { globals: globals.node } },
  {
    files: ['server/**', 'sandbox/**', 'bin/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['server/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['selectAll', 'returningAll'].map((property) => ({
          property,
          message: 'Name the columns: a prepared statement over * fails when an upgrade adds one.',
        })),
      ],
    },
  },
  {
    files: APP.map((pattern) => pattern.replace('**', '**/*.{js,cjs}')),
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], ...globals['react-native'], __DEV__: 'readonly' },
    },
    settings: { react: { version: '19' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/shared/{rules,text}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*', 'expo*', 'node:*'] }],
    },
  },
  {
    files: ['src/redux/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@react-navigation/*', 'react-hook-form'] }] },
  },
  { files: ['test/app/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.web.js', '{sandbox,server}/**/browser/**', 'e2e/**', 'bench/app/**'],
    languageOptions: { globals: globals.browser },
  },
];
