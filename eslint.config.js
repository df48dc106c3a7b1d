const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const BROWSER_GLOBALS = ['window', 'document', 'localStorage', 'indexedDB', '__DEV__'];
const NETWORK_METHODS = ['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'];
const NETWORK_MODULES = ['expo/fetch', 'expo-file-system/legacy', 'expo-updates'];

/** Forbids files in `target` to import from any of the given directories of `src/`. */
function forbidLayers(target, layers) {
  return { target, from: layers.map((layer) => `./src/${layer}`) };
}

const IMPORT_ZONES = [
  { target: './src', from: ['./dev', './test', './scripts'] },
  forbidLayers('./dev', ['infrastructure/device']),
  forbidLayers('./src/AppRoot.tsx', ['infrastructure']),
  forbidLayers('./src/app', ['infrastructure']),
  forbidLayers('./src/features', ['app', 'infrastructure']),
  forbidLayers('./src/components', ['app', 'features', 'infrastructure']),
  forbidLayers('./src/infrastructure', ['app', 'features', 'components']),
  forbidLayers('./src/domain', ['app', 'features', 'components', 'infrastructure', 'theme']),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'dev/public/engines', 'ios', 'android']),
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'test/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@assets,@modules,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,dev,modules,plugins,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{src,modules}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...BROWSER_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property })),
        ...NETWORK_GLOBALS.flatMap((property) => [
          { object: 'globalThis', property },
          { object: 'global', property },
        ]),
      ],
      'no-restricted-imports': ['error', { paths: NETWORK_MODULES }],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo/*', 'expo-*', '@expo/*'] },
      ],
    },
  },
]);
