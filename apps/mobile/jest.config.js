const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map(directory => `<rootDir>/tests/${directory}/**/*.test.js`),
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '\\.svg$': '<rootDir>/tests/support/SvgMock.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/nativeMocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/testingLibrarySetup.js'],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['unit', 'screens', 'acceptance']),
    createProject('android', ['acceptance']),
  ],
  testTimeout: 60000,
};
