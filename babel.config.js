module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod ships `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
  },
};
