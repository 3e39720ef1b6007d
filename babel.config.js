module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod and htmlparser2 use `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro and Vite load lazy modules themselves; Jest needs them as `require`.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
