const { setTimeout: sleep } = require("node:timers/promises");

const { isRunning, spawnPythonModule, stopProcess, waitForSuccess } = require("./processes");
const { SetupError } = require("./setupError");

const STARTUP_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

// stdin stays with the parent, so that Expo receives every key press.
const STDIO = ["ignore", "inherit", "inherit"];

function createServerEnvironment({
  databaseUrl,
  secretKey,
  storageDirectory,
  smtpPort,
  corsOrigins,
}) {
  return {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: secretKey,
    STORAGE_DIRECTORY: storageDirectory,
    SMTP_HOST: "127.0.0.1",
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: "none",
    MAIL_FROM: "tickmark@example.com",
    CORS_ORIGINS: corsOrigins.join(","),
  };
}

function migrateDatabase(env) {
  const args = ["alembic", "--quiet", "upgrade", "head"];
  return waitForSuccess(spawnPythonModule(args, { env, stdio: STDIO }));
}

async function isHealthy(baseUrl) {
  try {
    const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
    return (await fetch(`${baseUrl}/health`, { signal })).ok;
  } catch {
    return false;
  }
}

/** Starts uvicorn, and resolves once /health answers. */
async function startApiServer({ env, port, uvicornArgs = [] }) {
  const child = spawnPythonModule(
    [
      "uvicorn",
      "tickmark.main:create_app",
      "--factory",
      `--port=${port}`,
      "--log-level=warning",
      "--timeout-graceful-shutdown=3",
      // With the 5 s default, a client whose event loop was blocked reuses a closed connection.
      "--timeout-keep-alive=120",
      ...uvicornArgs,
    ],
    { env, stdio: STDIO },
  );
  // Covers the exits that skip `stop`, such as an uncaught error.
  const killChild = () => child.kill();
  process.once("exit", killChild);
  child.once("exit", () => process.off("exit", killChild));

  const baseUrl = `http://127.0.0.1:${port}`;
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(baseUrl))) {
    if (!isRunning(child) || Date.now() > deadline) {
      await stopProcess(child);
      throw new SetupError(`The API did not start on port ${port}; its output is above.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { baseUrl, stop: () => stopProcess(child) };
}

module.exports = { createServerEnvironment, migrateDatabase, startApiServer };
