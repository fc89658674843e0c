const preset = require('@react-native/jest-preset/jest-preset');

const shared = {
  ...preset,
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  // These are published as ES modules or as Flow, which Babel must turn first.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify|@noble|uuid|immer|react-redux|@reduxjs|react-error-boundary|ibantools|standard-navigation))',
  ],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    '^@app/(.*)$': '<rootDir>/src/$1',
    '^@gorhom/bottom-sheet$':
      '<rootDir>/../node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
};

const platform = (name, testMatch) => ({
  ...shared,
  displayName: name,
  haste: { ...preset.haste, defaultPlatform: name },
  testMatch,
});

module.exports = {
  // This only stops a test that hangs: a first run compiles each screen as it opens.
  testTimeout: 300_000,
  projects: [
    platform('ios', ['<rootDir>/src/**/*.test.ts?(x)']),
    // A file named *.phones.test.tsx runs as both.
    platform('android', ['<rootDir>/src/**/*.phones.test.ts?(x)']),
  ],
};
