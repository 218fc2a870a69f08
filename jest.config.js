const shared = {
  roots: ['<rootDir>/tests'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testPathIgnorePatterns: ['/tests/native/', '/node_modules/'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.tsx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'], caller: { name: 'jest' } }],
      },
    },
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      globalSetup: '<rootDir>/tests/support/compileStyles.js',
      setupFiles: ['<rootDir>/tests/support/nativeStandIns.ts', '<rootDir>/tests/support/phoneStyles.ts'],
      resolver: 'react-native-worklets/jest/resolver',
      transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@react-navigation|nativewind))'],
    },
  ],
};
