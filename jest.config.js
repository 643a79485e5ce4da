const expoPreset = require('jest-expo/jest-preset');

const babelTransform = expoPreset.transform['\\.[jt]sx?$'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/node/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      transform: { '\\.[jt]sx?$': babelTransform },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: [
        '@shopify/react-native-skia/jestSetup.js',
        '<rootDir>/test/support/setupNative.ts',
      ],
      transform: { '\\.mjs$': babelTransform },
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@shopify|lucide-react-native|standard-navigation))',
        ...expoPreset.transformIgnorePatterns.slice(1),
      ],
    },
  ],
};
