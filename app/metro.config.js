const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The domain, the packages and node_modules live at the repository's root.
  watchFolders: [path.resolve(__dirname, '..')],
});
