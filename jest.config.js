/** Packages that ship only ES modules or untranspiled source, which Babel must therefore convert. */
const UNTRANSPILED = [
  'fast-check',
  'pure-rand',
  'commander',
  'cookie',
  'vlq',
  'lucide',
  'jose',
  'kysely',
  'three',
  'i18next',
  'react-i18next',
  'react-native',
  '@react-native',
  '@react-three',
  '@react-navigation',
  '@shopify',
  'expo',
  '@expo',
  'standard-navigation',
];

const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  // Without this, every call to Math crosses the sandbox, and the kernel runs seven times slower.
  sandboxInjectedGlobals: ['Math'],
};

/** `.test.ts` is logic, run under Node. `.test.tsx` is the phone app, run as each platform. */
module.exports = {
  globalSetup: '<rootDir>/test/build-kernel.js',
  testTimeout: 120_000,
  projects: [
    { ...shared, displayName: 'node', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    ...['ios', 'android'].map((platform) => ({
      ...shared,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFiles: ['<rootDir>/test/phone-setup.js'],
      testMatch: ['**/*.test.tsx'],
    })),
  ],
};
