const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'expo[^/]*',
  'immer',
  'react-redux',
  'standard-navigation',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,functions/src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: [
        '<rootDir>/src/services/native/',
        '<rootDir>/test/(functions|rules)/',
      ],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/{src,test}/**/*.test.tsx',
        '<rootDir>/src/services/native/**/*.test.ts',
      ],
      setupFiles: ['<rootDir>/node_modules/react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.js'],
      moduleNameMapper: {
        // Metro resolves these two specifiers to src/ through the package's `react-native` field.
        '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
    {
      ...sharedOptions,
      displayName: 'emulator',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{functions,rules}/**/*.test.ts'],
    },
  ],
};
