const fs = require("node:fs");
const path = require("node:path");

const { createOutputDirectory } = require("../stack/paths");
const { runExpoExport } = require("../stack/processes");
const { SetupError } = require("../stack/setupError");

const PLATFORMS = ["ios", "android"];

/** `sourcePaths` are a source map's `sources`, which start at the repository root. */
function assertProductionSources(platform, sourcePaths) {
  // Guards the next check against a change in the format of the paths.
  if (!sourcePaths.includes("/App.js")) {
    throw new SetupError(`The source map for platform=${platform} does not list /App.js.`);
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    /^\/(dev|e2e|tests)\//.test(sourcePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new SetupError(`The bundle for platform=${platform} has ${forbiddenPaths.join(", ")}.`);
  }
}

/** Exports the production app for both platforms, and fails if it contains development code. */
async function checkBundles() {
  const outputDirectory = createOutputDirectory("bundles");
  try {
    // The Hermes compiler ships no binary for Linux on Arm.
    await runExpoExport(["--no-bytecode", "--source-maps", "--output-dir", outputDirectory], {
      API_BASE_URL: "https://api.example.com",
    });
    const { fileMetadata } = JSON.parse(
      fs.readFileSync(path.join(outputDirectory, "metadata.json")),
    );
    for (const platform of PLATFORMS) {
      const sourceMapPath = path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
      assertProductionSources(platform, JSON.parse(fs.readFileSync(sourceMapPath)).sources);
    }
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
}

module.exports = { assertProductionSources, checkBundles };
