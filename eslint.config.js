const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** The directories of src/ that each directory may import, beside itself. */
const ALLOWED_IMPORTS = {
  app: ['features', 'components', 'state', 'domain'],
  features: [
    'components',
    'theme',
    'state',
    'commands',
    'database',
    'file-formats',
    'services',
    'domain',
  ],
  components: ['theme', 'services', 'domain'],
  theme: ['domain'],
  state: ['commands', 'database', 'services', 'domain'],
  commands: ['database', 'file-formats', 'services', 'domain'],
  database: ['services', 'domain'],
  'file-formats': ['services', 'domain'],
  platform: ['theme', 'services', 'domain'],
  services: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Compose features in a route, or move the shared part to components/ or domain/.',
}));

const toolingZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e', './benchmarks', './scripts'],
  message: 'Receive a fake through Services instead.',
};

const rootZone = {
  target: './src/app-root.tsx',
  from: './src/platform',
  message: 'Only an entry point imports platform/. Receive the adapter through Services.',
};

const HERMES_MESSAGE = 'Hermes does not implement this.';
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'PluralRules', 'DurationFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks these, and they would parse every dependency.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, toolingZone, rootZone] },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a service from the entry point instead.' },
        ...['crypto', 'FinalizationRegistry', 'Temporal'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'Browser-only code belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/platform/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES,
        { object: 'Date', property: 'now', message: 'Use the Clock service.' },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/file-formats/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|rxdb|zustand)',
              message: 'This directory is pure. Take what it needs as an argument.',
            },
          ],
        },
      ],
    },
  },
]);
