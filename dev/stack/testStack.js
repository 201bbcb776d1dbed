const { randomBytes } = require("node:crypto");
const fs = require("node:fs/promises");
const os = require("node:os");
const path = require("node:path");

const { createServerEnvironment, migrateDatabase, startApiServer } = require("./apiServer");
const { createTemporaryDatabase, runQuery } = require("./database");
const { startMailReceiver } = require("./mailReceiver");
const { findFreePort } = require("./ports");

/**
 * Starts the real API on a free port, with a migrated database, a storage directory and a mail
 * receiver of its own. `stop` removes them all.
 */
async function startTestStack({ corsOrigins = [] } = {}) {
  const cleanupFunctions = [];
  async function stop() {
    while (cleanupFunctions.length > 0) {
      await cleanupFunctions.pop()();
    }
  }

  try {
    const database = await createTemporaryDatabase();
    cleanupFunctions.push(database.drop);

    const storageDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "tickmark-storage-"));
    cleanupFunctions.push(() => fs.rm(storageDirectory, { recursive: true }));

    const mailReceiver = await startMailReceiver();
    cleanupFunctions.push(mailReceiver.stop);

    const env = createServerEnvironment({
      databaseUrl: database.url,
      secretKey: randomBytes(32).toString("hex"),
      storageDirectory,
      smtpPort: mailReceiver.port,
      corsOrigins,
    });
    await migrateDatabase(env);

    const apiServer = await startApiServer({ env, port: await findFreePort() });
    cleanupFunctions.push(apiServer.stop);

    return {
      apiBaseUrl: apiServer.baseUrl,
      env,
      mailReceiver,
      storageDirectory,
      runQuery: (text, values) => runQuery(database.url, text, values),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

module.exports = { startTestStack };
