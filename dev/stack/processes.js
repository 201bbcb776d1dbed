const { spawn } = require("node:child_process");
const { once } = require("node:events");
const path = require("node:path");

const { ROOT_DIRECTORY, SERVER_DIRECTORY, getPythonPath } = require("./paths");
const { SetupError } = require("./setupError");

function spawnProcess(command, args, { env, ...options }) {
  return spawn(command, args, { stdio: "inherit", env: { ...process.env, ...env }, ...options });
}

/** Starts an executable of node_modules/.bin in the repository root. */
function spawnNodeTool([toolName, ...args], options) {
  const command = path.join(ROOT_DIRECTORY, "node_modules/.bin", toolName);
  return spawnProcess(command, args, { cwd: ROOT_DIRECTORY, ...options });
}

/** Starts `python -m <args>` from the virtual environment, in server/. */
function spawnPythonModule(args, options) {
  return spawnProcess(getPythonPath(), ["-m", ...args], { cwd: SERVER_DIRECTORY, ...options });
}

function isRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

async function waitForSuccess(child) {
  const [exitCode, signal] = await once(child, "exit");
  if (exitCode !== 0) {
    const [command, ...args] = child.spawnargs;
    const commandLine = [path.basename(command), ...args].join(" ");
    throw new SetupError(`\`${commandLine}\` failed with exit status ${exitCode ?? signal}.`);
  }
}

async function stopProcess(child) {
  if (isRunning(child)) {
    child.kill();
    await once(child, "exit");
  }
}

/** Runs `expo export`, which needs no network. */
function runExpoExport(args, buildEnv) {
  const env = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...buildEnv };
  return waitForSuccess(spawnNodeTool(["expo", "export", ...args], { env }));
}

module.exports = {
  isRunning,
  runExpoExport,
  spawnNodeTool,
  spawnPythonModule,
  stopProcess,
  waitForSuccess,
};
