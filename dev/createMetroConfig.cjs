const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../metro.config.cjs');

/** Returns the Metro configuration of a development entry that imports the app from above it. */
module.exports = function createMetroConfig(entryDirectory) {
  const repositoryRoot = path.resolve(__dirname, '..');
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [repositoryRoot];
  config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
  return config;
};
