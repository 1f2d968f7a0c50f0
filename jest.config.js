const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Name prefixes of the packages that are published as ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  'standard-navigation',
  'd3-',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
  },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

// `watchPlugins` is a global option, which a project must not repeat.
function createScreenProject(displayName, { watchPlugins: _, ...preset }) {
  return {
    ...preset,
    ...sharedConfig,
    displayName,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    setupFiles: [...preset.setupFiles, '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-environment.ts', '<rootDir>/test/setup-screens.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup-environment.ts'],
    },
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
  ],
};
