const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** A folder may import only from its own row and the rows below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['actions'],
  ['services', 'storage'],
  ['widgets', 'modules'],
  ['domain'],
  ['utils', 'constants'],
];
const folders = (names) => names.map((name) => `./${name}`);
const zones = [
  ...LAYERS.slice(1).map((row, index) => ({ target: folders(row), from: folders(LAYERS.slice(0, index + 1).flat()) })),
  {
    target: folders([...LAYERS.slice(0, 5).flat(), 'storage']),
    from: folders(['widgets', 'modules']),
    message: 'Only services/ reaches widgets/ and modules/.',
  },
  { target: folders(LAYERS.flat()), from: folders(['scripts', 'tests', 'e2e', 'plugins']) },
];
const source = LAYERS.flat().map((name) => `${name}/**/*.{ts,tsx}`);

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-*/', 'ios/', 'android/', 'public/reader/', '.expo/'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['*.js', 'plugins/**', 'tests/**', 'e2e/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: source,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      complexity: ['error', 15],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: [...source, 'scripts/**/*.ts', 'plugins/**/*.ts', '*.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['actions/**', 'domain/**', 'utils/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] }] },
  },
  {
    files: ['app/**', 'components/**'],
    ignores: ['app/Root.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['@/actions/*', '@/storage/*'], message: 'Screens compose: go through a hook.' }],
          paths: [
            { name: '@/context/runtime', importNames: ['useRuntime'], message: 'Screens compose: go through a hook.' },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Take `now` as input.' }],
    },
  },
]);
