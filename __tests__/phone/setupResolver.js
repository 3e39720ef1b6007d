const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// Jest takes one resolver, and each of these needs its own.
module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      resolveForReactNative(path, {
        ...narrowed,
        defaultResolver: options.defaultResolver,
      }),
  });
