const moduleNameMapper = {
  '\\.css$': '<rootDir>/dev/testing/emptyModule.ts',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
  '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

/** Packages that publish ES modules only; Jest must compile them. */
const ES_MODULE_PACKAGES = [
  'p-queue',
  'p-timeout',
  'p-retry',
  'is-network-error',
  'supercluster',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'geojson-vt',
  'birpc',
  'react-error-boundary',
];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@legendapp',
  '@gorhom',
  '@notifee',
  '@dr.pogodin',
  'nativewind',
];

const sharedConfig = {
  moduleNameMapper,
  roots: ['src', 'domain', 'functions/src', 'dev', 'scripts'].map((name) => `<rootDir>/${name}`),
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

const reactNativeConfig = {
  ...sharedConfig,
  transformIgnorePatterns: [
    `/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})`,
  ],
};

module.exports = {
  // The first component test of a run also compiles the modules that React Native loads lazily.
  testTimeout: 90_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.emulator\\.test\\.ts$', '/src/native-modules/'],
    },
    { ...nodeConfig, displayName: 'emulator', testMatch: ['**/*.emulator.test.ts'] },
    {
      ...reactNativeConfig,
      displayName: 'components',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpComponentTests.ts'],
      testMatch: ['**/*.test.tsx'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...reactNativeConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['**/src/native-modules/**/*.test.ts'],
    })),
  ],
};
