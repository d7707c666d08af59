// A time zone with daylight saving time, so that local-date rules are tested away from UTC.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'gifted-charts-core',
];

/** Rendered tests and Expo adapter tests run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/platform/expo/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first rendered test of a run includes the cold transform of React Native.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/{src,test,dev,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/platform/expo/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
