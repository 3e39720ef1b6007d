const {esmOnlyPackages} = require('./__tests__/support/esmOnlyPackages');

module.exports = {
  testTimeout: 60000,
  // The default leaves a core idle, which on two is half the machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/__tests__/support/loopbackOnly.js'],
      // Looking a global up through Jest's sandbox is slow.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/__tests__/{unit,server}/**/*.test.{js,ts}'],
      transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${esmOnlyPackages.join('|')})/)`,
      ],
    },
    '<rootDir>/__tests__/phone/jest.config.js',
  ],
};
