const {esmOnlyPackages} = require('../support/esmOnlyPackages');

const untranspiled = [
  '[^/]*react-native[^/]*',
  '@gorhom',
  '@react-navigation',
  '@rnmapbox',
  'gifted-charts-core',
  // These give React Native their ES module build.
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  ...esmOnlyPackages,
];

module.exports = {
  displayName: 'phone',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.{js,ts,tsx}'],
  resolver: '<rootDir>/__tests__/phone/setupResolver.js',
  setupFilesAfterEnv: ['<rootDir>/__tests__/phone/setup.js'],
  moduleNameMapper: {'\\.svg$': '<rootDir>/__tests__/phone/doubles/svgFile.ts'},
  transform: {'\\.(mjs|jsx)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};
