const { randomBytes } = require("node:crypto");
const { once } = require("node:events");
const fs = require("node:fs");
const path = require("node:path");

const { loadDemoData } = require("../demo/loadDemoData");
const { loadDemoTrend } = require("../demo/trend");
const { createServerEnvironment, migrateDatabase, startApiServer } = require("../stack/apiServer");
const {
  createDatabaseIfMissing,
  getDatabaseName,
  getDatabaseUrl,
  runQuery,
} = require("../stack/database");
const { loadEnvironmentFile } = require("../stack/environment");
const { startMailReceiver } = require("../stack/mailReceiver");
const { DATA_DIRECTORY } = require("../stack/paths");
const { getConfiguredPort } = require("../stack/ports");
const { spawnNodeTool } = require("../stack/processes");
const { SetupError, runScript } = require("../stack/setupError");
const { insertSnapshots } = require("../stack/snapshots");

/** Persisted, so that sessions survive a restart. */
function getSecretKey() {
  const secretPath = path.join(DATA_DIRECTORY, "secret-key");
  if (!fs.existsSync(secretPath)) {
    fs.writeFileSync(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return fs.readFileSync(secretPath, "utf8");
}

function printMessage({ to, subject, code }) {
  console.log(code ? `Mail to ${to}: code ${code}` : `Mail to ${to}: ${subject}`);
}

async function startBackend({ apiPort, metroPort }) {
  const databaseUrl = getDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  const isNewDatabase = await createDatabaseIfMissing(databaseUrl);

  const storageDirectory = path.join(DATA_DIRECTORY, "storage", databaseName);
  fs.mkdirSync(storageDirectory, { recursive: true });

  // Exists while a new database is being filled, so that an interrupted load is reported.
  const loadMarkerPath = `${storageDirectory}.loading`;
  if (!isNewDatabase && fs.existsSync(loadMarkerPath)) {
    throw new SetupError(`The demo data is incomplete: run \`dropdb ${databaseName}\` and retry.`);
  }

  let isDemoDataLoaded = false;
  const mailReceiver = await startMailReceiver({
    onMessage: (message) => isDemoDataLoaded && printMessage(message),
  });
  const env = createServerEnvironment({
    databaseUrl,
    secretKey: getSecretKey(),
    storageDirectory,
    smtpPort: mailReceiver.port,
    corsOrigins: [`http://localhost:${metroPort}`, `http://127.0.0.1:${metroPort}`],
  });
  await migrateDatabase(env);

  const apiServer = await startApiServer({
    env,
    port: apiPort,
    uvicornArgs: ["--host=0.0.0.0", "--reload", "--reload-dir=tickmark"],
  });
  if (isNewDatabase) {
    console.log("Loading the demo data...");
    fs.writeFileSync(loadMarkerPath, "");
  }
  const stack = { apiBaseUrl: apiServer.baseUrl, mailReceiver };
  await loadDemoData(stack);
  if (isNewDatabase) {
    const runDevQuery = (text, values) => runQuery(databaseUrl, text, values);
    await loadDemoTrend(stack, (orgId, items) => insertSnapshots(runDevQuery, orgId, items));
  }
  fs.rmSync(loadMarkerPath, { force: true });
  isDemoDataLoaded = true;
  return apiServer;
}

runScript(async () => {
  // Exiting runs the "exit" listeners, which stop the child processes.
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => process.exit());
  }
  loadEnvironmentFile();
  const apiPort = await getConfiguredPort("API_PORT", 8000);
  const metroPort = await getConfiguredPort("METRO_PORT", 8081);

  console.log("Starting the API...");
  const apiServer = await startBackend({ apiPort, metroPort });
  console.log(`API: http://localhost:${apiPort}. Demo logins: dev/README.md. Codes print here.`);

  const expo = spawnNodeTool(
    ["expo", "start", "dev", "--port", String(metroPort), ...process.argv.slice(2)],
    { env: { EXPO_PUBLIC_API_PORT: String(apiPort) } },
  );
  process.once("exit", () => expo.kill());

  // Expo puts the terminal in raw mode, so Ctrl-C reaches it as a key press and not as a signal.
  const [exitCode] = await once(expo, "exit");
  await apiServer.stop();
  process.exit(exitCode ?? 0);
});
