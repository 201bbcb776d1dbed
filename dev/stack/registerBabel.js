// Lets a plain Node process require the app's ES modules, compiled with the app's Babel preset.
const path = require("node:path");

const { transformFileSync } = require("@babel/core");

const { ROOT_DIRECTORY } = require("./paths");

const APP_DIRECTORIES = ["src", "tests"].map((name) => path.join(ROOT_DIRECTORY, name, path.sep));
const loadUnchanged = require.extensions[".js"];

require.extensions[".js"] = (module, filePath) => {
  if (APP_DIRECTORIES.some((directory) => filePath.startsWith(directory))) {
    module._compile(transformFileSync(filePath, { cwd: ROOT_DIRECTORY }).code, filePath);
  } else {
    loadUnchanged(module, filePath);
  }
};
