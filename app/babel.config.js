module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@app': `${__dirname}/src` } }],
    '@babel/plugin-transform-export-namespace-from',
    // This one must stay last.
    'react-native-worklets/plugin',
  ],
};
