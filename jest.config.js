const seeding = '<rootDir>/test/support/seedProperties.ts';

const inNode = {
  testEnvironment: 'node',
  roots: ['src', 'functions/src', 'scripts', 'dev', 'test'].map((name) => `<rootDir>/${name}`),
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  setupFiles: [seeding],
};

const againstEmulators = (name) => ({
  ...inNode,
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  setupFiles: [
    seeding,
    '<rootDir>/test/support/emulators.ts',
    '<rootDir>/test/support/requireIndexes.ts',
  ],
});

/** Packages that ship only ES modules or JSX, by the start of their names. */
const untranspiled = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@?firebase',
  '@reduxjs',
  'immer',
  'react-redux',
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/tmp/'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/app/nativeModules.js',
    '<rootDir>/test/support/datePicker.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(rules|functions|e2e)/'],
    },
    onPhone('ios'),
    onPhone('android'),
    againstEmulators('rules'),
    againstEmulators('functions'),
  ],
};
