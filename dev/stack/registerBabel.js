// Lets a plain Node process require the app's ES modules, compiled with the app's Babel preset.
const path = require("node:path");

const { transformFileSync } = require("@babel/core");

const { ROOT_DIRECTORY } = require("./paths");

const SOURCE_DIRECTORIES = ["benchmarks", "dev", "src", "tests"];
const loadUnchanged = require.extensions[".js"];

function isProjectModule(filePath) {
  const [directory] = path.relative(ROOT_DIRECTORY, filePath).split(path.sep);
  return SOURCE_DIRECTORIES.includes(directory);
}

require.extensions[".js"] = (module, filePath) => {
  if (isProjectModule(filePath)) {
    module._compile(transformFileSync(filePath, { cwd: ROOT_DIRECTORY }).code, filePath);
  } else {
    loadUnchanged(module, filePath);
  }
};
