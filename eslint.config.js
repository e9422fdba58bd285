const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const { readdirSync } = require('node:fs');

// A layer may import only the layers after it.
const LAYERS = [
  'app',
  'features',
  'components',
  'hooks',
  'providers',
  'store',
  'lib',
  'services',
  'utils',
  'constants',
];
const TEST_FILES = ['test/**', '**/__tests__/**'];

function restrictImports(directory, forbiddenDirectories) {
  const patterns = [
    {
      group: [...forbiddenDirectories, 'dev', 'test'].map((name) => `@/${name}/*`),
      message: `${directory}/ must not import this directory; see docs/architecture.md.`,
    },
    { group: ['../*'], message: 'Import other directories through the @/ alias.' },
  ];
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const featureDirectories = readdirSync(`${__dirname}/features`).map((name) => `features/${name}`);

module.exports = defineConfig([
  { ignores: ['server/.*', 'ios', 'android', 'dist', '**/.expo', '**/*.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['server/carrel/admin/static/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and each makes ESLint parse the imported packages.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...LAYERS.map((layer, index) =>
    restrictImports(layer, [
      ...LAYERS.slice(0, index),
      ...(layer === 'services' ? [] : ['services/native']),
    ]),
  ),
  ...featureDirectories.map((directory) =>
    restrictImports(directory, [
      'app',
      'services/native',
      ...featureDirectories.filter((other) => other !== directory),
    ]),
  ),
]);
