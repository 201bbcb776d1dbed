const { getChromiumLaunchOptions } = require("../stack/chromium");
const { createTemporaryDatabase } = require("../stack/database");
const { loadEnvironmentFile } = require("../stack/environment");
const { getPythonPath } = require("../stack/paths");
const { spawnNodeTool, spawnPythonModule, waitForSuccess } = require("../stack/processes");
const { SetupError, runScript } = require("../stack/setupError");
const { checkBundles } = require("./checkBundles");

const runNodeTool = (commandLine) => waitForSuccess(spawnNodeTool(commandLine.split(" ")));
const runPythonModule = (commandLine) => waitForSuccess(spawnPythonModule(commandLine.split(" ")));

const STEPS = {
  eslint: () => runNodeTool("eslint --max-warnings 0 ."),
  prettier: () => runNodeTool("prettier --check ."),
  "ruff-check": () => runPythonModule("ruff check ."),
  "ruff-format": () => runPythonModule("ruff format --check ."),
  mypy: () => runPythonModule("mypy"),
  "api-types": () =>
    runNodeTool("openapi-typescript server/openapi.json --output src/lib/api/schema.d.ts --check"),
  // Each process runs an API server; three stay within PostgreSQL's default of 100 connections.
  pytest: () => runPythonModule("pytest --numprocesses=auto --maxprocesses=3 --dist=loadfile"),
  jest: () => runNodeTool("jest"),
  integration: () => runNodeTool("jest --config jest.integration.config.js"),
  bundles: checkBundles,
  e2e: () => runNodeTool("playwright test"),
};

/** Reports a missing prerequisite in one line, before any step prints a stack trace for it. */
async function checkPrerequisites() {
  getPythonPath();
  getChromiumLaunchOptions();
  const database = await createTemporaryDatabase();
  await database.drop();
}

async function runStep(stepName) {
  console.log(`\n== ${stepName}`);
  const startTime = Date.now();
  let isPassed = true;
  try {
    await STEPS[stepName]();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    isPassed = false;
  }
  return { stepName, isPassed, durationSeconds: Math.round((Date.now() - startTime) / 1000) };
}

runScript(async () => {
  loadEnvironmentFile();
  const stepNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
  const unknownName = stepNames.find((stepName) => !Object.hasOwn(STEPS, stepName));
  if (unknownName) {
    throw new SetupError(`Unknown step "${unknownName}". Steps: ${Object.keys(STEPS).join(", ")}.`);
  }
  await checkPrerequisites();

  const results = [];
  for (const stepName of stepNames) {
    results.push(await runStep(stepName));
  }
  console.log("\n== summary");
  for (const { stepName, isPassed, durationSeconds } of results) {
    console.log(`${isPassed ? "passed" : "FAILED"}  ${stepName} (${durationSeconds} s)`);
  }
  process.exitCode = results.every((result) => result.isPassed) ? 0 : 1;
});
