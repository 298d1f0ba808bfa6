const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Lets a dev entry point in `entryDirectory` import the rest of the repository. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(__dirname, '../..')];
  config.resolver.assetExts.push('wasm');
  return config;
};
