module.exports = {
  displayName: 'phone',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.{js,ts,tsx}'],
};
