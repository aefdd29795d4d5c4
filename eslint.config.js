import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const NODE_FOLDERS = ['backend', 'bench', 'e2e', 'fake', 'scripts'];
const SHARED_FOLDERS = ['rules', 'locales'];
// From the top down: each may import only those after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'styles',
  'constants',
];
const BACKEND_LAYERS = ['routes', 'middleware', 'jobs', 'services', 'models'].map(
  (layer) => `backend/${layer}`,
);

const inside = (folders) => folders.map((folder) => `${folder}/**/*.js`);
const downwards = (layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));

const IMPORT_DIRECTIONS = [
  ...downwards(APP_LAYERS),
  ...downwards(BACKEND_LAYERS),
  ...downwards(['backend/services/engine', 'backend/services/ledger']),
  { target: APP_LAYERS, from: [...NODE_FOLDERS, 'rules/requests'] },
  { target: APP_LAYERS, from: 'simulator', except: ['practice/index.js'] },
  { target: 'simulator', from: [...APP_LAYERS, ...NODE_FOLDERS] },
  { target: SHARED_FOLDERS, from: [...APP_LAYERS, ...NODE_FOLDERS, 'simulator'] },
  { target: 'backend', from: [...APP_LAYERS, 'bench', 'e2e', 'fake', 'scripts', 'simulator'] },
];

const NO_CLOCK = 'The rules read no clock: pass the time in.';

export default defineConfig([
  globalIgnores(['data', 'dist', 'dist-*', '.expo', 'test-results', 'playwright-report']),
  js.configs.recommended,
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // This one parses every library that is imported, which takes minutes.
      'import/namespace': 'off',
    },
  },
  {
    ignores: ['**/*.test.js', 'screens/testing/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_DIRECTIONS }] },
  },
  {
    files: [...inside(NODE_FOLDERS), '*.config.{js,cjs}', '**/*.test.js'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: inside([...NODE_FOLDERS, ...SHARED_FOLDERS]),
    // Playwright's fixtures call a function named `use`, which is not React's.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    ignores: inside([...NODE_FOLDERS, ...SHARED_FOLDERS]),
    files: ['**/*.test.js', '**/jest*', '**/test*/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    // Both run inside the app, and a practice room is resumed by running them again.
    files: inside(['rules', 'simulator']),
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', 'Buffer', 'process'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: NO_CLOCK }],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: NO_CLOCK },
      ],
    },
  },
]);
