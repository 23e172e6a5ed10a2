const fs = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Highest layer first. A directory imports from its own layer and from lower layers only.
const LAYERS = [
  ['features'],
  ['components'],
  ['contexts', 'hooks'],
  ['store'],
  ['domain'],
  ['content', 'cube'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const featureZones = fs
  .readdirSync(path.join(__dirname, 'src/features'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
    message: 'A feature imports no other feature; navigate by route name.',
  }));

const serviceZone = {
  target: [...LAYERS.flat(), './src/utils', './src/App.js'],
  from: './src/services',
  message: 'Only entry points import src/services; call useServices().',
};

const devZone = {
  target: ['./index.js', './src', './server', './modules'],
  from: './dev',
  message: 'Production code imports nothing from dev/.',
};

const TEST_FILES = ['**/__tests__/**', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error', 'prefer-const': 'error' },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, serviceZone, devZone] },
      ],
    },
  },
  {
    files: ['src/{cube,domain,store}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  {
    files: [
      '**/*.config.js',
      '{benchmarks,e2e,plugins,scripts,server}/**',
      'dev/{config,server}/**',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, ignores: ['server/**'], languageOptions: { globals: globals.jest } },
]);
