const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** A dev entry is an Expo project of its own, which imports the app from the repository root. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(entryDirectory, "../..")];
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/]server[\\/]\.(venv|data)[\\/]/,
  ].flat();
  return config;
};
