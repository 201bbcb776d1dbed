const fs = require("node:fs");
const path = require("node:path");

const { SetupError } = require("./setupError");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : process.env.PATH.split(path.delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new SetupError("Chromium not found: put it on PATH or set CHROMIUM_PATH to its binary.");
  }
  return executablePath;
}

/** Options for Playwright's `chromium.launch`. */
function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-quic",
      "--disable-sync",
      "--no-first-run",
    ],
  };
}

module.exports = { getChromiumLaunchOptions };
