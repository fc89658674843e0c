const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const sources = path.join(__dirname, 'src/');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The domain, the packages and node_modules live at the repository's root.
  watchFolders: [path.resolve(__dirname, '..')],
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.replace(/^@app\//, () => sources),
        platform,
      ),
  },
});
