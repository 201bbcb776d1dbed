const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

/** Metro's settings for an Expo project inside dev/, which imports from the whole repository. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.dirname(__dirname)];
  // Python's tools and Playwright create and delete directories faster than Metro can watch them.
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/](\.venv|\.data|\.git|\.\w+_cache|\.hypothesis|__pycache__|test-results)([\\/]|$)/,
  ].flat();
  return config;
}

module.exports = { createMetroConfig };
