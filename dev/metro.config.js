const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Python's tools and Playwright create and delete directories faster than Metro can watch them.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](\.venv|\.data|\.git|\.\w+_cache|\.hypothesis|__pycache__|test-results)([\\/]|$)/,
].flat();

module.exports = config;
