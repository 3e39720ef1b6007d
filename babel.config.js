module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod and htmlparser2 use `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
