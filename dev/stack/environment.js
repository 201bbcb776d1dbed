const fs = require("node:fs");
const path = require("node:path");

const { ROOT_DIRECTORY } = require("./paths");

/** Loads the repository's git-ignored .env. Variables that are already set take precedence. */
function loadEnvironmentFile() {
  const environmentPath = path.join(ROOT_DIRECTORY, ".env");
  if (fs.existsSync(environmentPath)) {
    process.loadEnvFile(environmentPath);
  }
}

module.exports = { loadEnvironmentFile };
