const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  // The rules live outside this folder and use its libraries.
  modulePaths: ['<rootDir>/node_modules'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^axios$': '<rootDir>/node_modules/axios/dist/browser/axios.cjs',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native.*|.*expo.*|@react-navigation|@shopify|@gorhom|standard-navigation|uuid|pure-rand)/)',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 240_000 };
