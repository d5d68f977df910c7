import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP = './apps/mobile/src';
const API = './services/api/src';

/** Forbids files in `root/layer` to import from each of `root/forbiddenLayers`. */
function createLayerZone(root, layer, forbiddenLayers) {
  return { target: `${root}/${layer}`, from: forbiddenLayers.map(name => `${root}/${name}`) };
}

const uiLayers = ['navigation', 'screens', 'components', 'hooks'];

const importZones = [
  { target: [APP, './apps/mobile/index.js'], from: ['./apps/mobile/dev', './apps/mobile/tests'] },
  { target: [API, './services/api/seeds'], from: ['./services/api/dev', './services/api/tests'] },
  createLayerZone(APP, 'App.js', ['adapters']),
  createLayerZone(APP, 'navigation', ['adapters']),
  createLayerZone(APP, 'screens', ['adapters']),
  createLayerZone(APP, 'components', ['adapters', 'screens']),
  createLayerZone(APP, 'hooks', ['adapters', 'screens']),
  createLayerZone(APP, 'store', ['adapters', ...uiLayers]),
  createLayerZone(APP, 'services', ['adapters', 'store', ...uiLayers]),
  createLayerZone(APP, 'domain', ['adapters', 'services', 'store', ...uiLayers]),
  createLayerZone(API, 'routes', ['db', 'adapters']),
  createLayerZone(API, 'services', ['routes', 'adapters']),
  createLayerZone(API, 'db', ['routes', 'services', 'adapters']),
];

export default [
  { ignores: ['**/dist/', '**/.expo/', 'artifacts/', 'apps/mobile/{android,ios,assets}/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules', '\\.(svg|json|ttf|m4a|html|png)$'] },
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{js,mjs,cjs}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { __DEV__: 'readonly', requestAnimationFrame: 'readonly' },
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**', 'services/api/src/**'],
    rules: { 'no-console': ['error', { allow: ['error'] }] },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser preview behaviour belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react*', 'axios'] }],
    },
  },
  {
    files: ['apps/mobile/{bench,dev,scripts,tests/e2e}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['apps/mobile/tests/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
];
