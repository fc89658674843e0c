module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Jest runs CommonJS, which has neither import() nor import.meta.
  env: {
    test: {
      plugins: [
        '@babel/plugin-transform-dynamic-import',
        'transform-import-meta',
      ],
    },
  },
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    // This one must stay last.
    'react-native-worklets/plugin',
  ],
};
