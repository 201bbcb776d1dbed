const fs = require("node:fs");
const path = require("node:path");

const { SetupError } = require("./setupError");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/.data");

function getPythonPath() {
  const binaryDirectory = path.join(SERVER_DIRECTORY, ".venv/bin");
  if (!fs.existsSync(path.join(binaryDirectory, "uvicorn"))) {
    throw new SetupError(
      "The server's packages are missing. Run: python3 -m venv server/.venv && " +
        "server/.venv/bin/pip install -r server/requirements-dev.txt",
    );
  }
  return path.join(binaryDirectory, "python");
}

/** A new directory under dev/.data, because `expo export` writes only inside its project. */
function createOutputDirectory(prefix) {
  fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
  return fs.mkdtempSync(path.join(DATA_DIRECTORY, `${prefix}-`));
}

module.exports = {
  DATA_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  createOutputDirectory,
  getPythonPath,
};
