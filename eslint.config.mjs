import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Each directory may import only the directories listed before it.
const SERVER_LAYERS = [
  'platform',
  'directory',
  'accounts',
  'publishers',
  'friends',
  'push',
  'actions',
  'events',
  'completions',
  'letters',
  'feeds',
  'moderation',
  'workflows',
].map(name => `./server/${name}`);
const APP_LAYERS = ['utils', 'api', 'store', 'components', 'containers'].map(
  name => `./src/${name}`,
);

function createLayerZones(layers) {
  return layers
    .slice(0, -1)
    .map((target, index) => ({ target, from: layers.slice(index + 1) }));
}

const importZones = [
  ...createLayerZones(SERVER_LAYERS),
  ...createLayerZones(APP_LAYERS),
  {
    target: ['./index.js', './src', './server', './common'],
    from: ['./dev', './test', './bench'],
  },
  { target: ['./src', './common'], from: './server' },
  { target: ['./server', './common'], from: './src' },
  { target: ['./src/components', './src/containers'], from: './src/api' },
  { target: APP_LAYERS, from: './src/device' },
];

export default [
  { ignores: ['android', 'ios', 'dist', 'test-results', 'vendor'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import-x/resolver-next': [createNodeResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    ignores: ['index.js', 'src/**', 'common/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['index.js', 'src/**', 'common/**'],
    languageOptions: { globals: globals['shared-node-browser'] },
  },
  {
    files: ['dev/preview/**', 'test/e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: [
      'index.js',
      'src/**/*.js',
      'dev/preview/**/*.js',
      'test/units/app/**/*.js',
    ],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
];
