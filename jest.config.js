const nodeTransform = [
  'babel-jest',
  {
    configFile: false,
    presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
  },
];

const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  globalSetup: '<rootDir>/dev/testing/jestGlobalSetup.js',
  globalTeardown: '<rootDir>/dev/testing/jestGlobalTeardown.js',
  testTimeout: 90_000,
  // Each worker opens its own connection pools; PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/jestAppSetup.js'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    },
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/backend', '<rootDir>/domain', '<rootDir>/dev'],
      transform: {'\\.(ts|m?js)$': nodeTransform},
    },
  ],
};
