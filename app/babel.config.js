module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Jest runs CommonJS, in which screens still load on demand.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    // This one must stay last.
    'react-native-worklets/plugin',
  ],
};
