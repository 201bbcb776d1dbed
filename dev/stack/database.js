const { randomBytes } = require("node:crypto");
const fs = require("node:fs");
const os = require("node:os");

const pg = require("pg");

const { SetupError } = require("./setupError");

const DEFAULT_DATABASE_URL = "postgresql:///tickmark_dev";
const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"];
const CONNECTION_TIMEOUT_MS = 10_000;

const SQLSTATE_INVALID_AUTHORIZATION = "28000";
const SQLSTATE_INVALID_PASSWORD = "28P01";
const SQLSTATE_UNKNOWN_DATABASE = "3D000";
const SQLSTATE_INSUFFICIENT_PRIVILEGE = "42501";

// For a URL without a host or user, libpq (which the server uses) takes the Unix socket and the
// operating system's user name. node-postgres would take TCP and $USER.
pg.defaults.user = os.userInfo().username;
pg.defaults.host =
  SOCKET_DIRECTORIES.find((directory) =>
    fs.existsSync(`${directory}/.s.PGSQL.${process.env.PGPORT ?? 5432}`),
  ) ?? "localhost";

function getDatabaseUrl() {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new SetupError("DATABASE_URL must have the form postgresql://user:password@host/name.");
  }
  return databaseUrl;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function describeConnectionError(error, { user, host, port }) {
  if (error.code === SQLSTATE_INVALID_AUTHORIZATION) {
    return (
      `PostgreSQL refused the role "${user}" (${error.message}). Create it with ` +
      `\`sudo -u postgres createuser --createdb ${user}\`, or set DATABASE_URL.`
    );
  }
  if (error.code === SQLSTATE_INVALID_PASSWORD || error.message.startsWith("SASL")) {
    return `PostgreSQL needs the right password for the role "${user}": put it in DATABASE_URL.`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL refused the connection: ${error.message}.`;
  }
  const reason = error.message || error.code;
  return `Cannot reach PostgreSQL at ${host}:${port} (${reason}): start it, or set DATABASE_URL.`;
}

/** Runs one statement on a connection of its own. */
async function runQuery(databaseUrl, text, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error) => {
      throw error.code === SQLSTATE_UNKNOWN_DATABASE
        ? error
        : new SetupError(describeConnectionError(error, client));
    });
    return await client.query(text, values).catch((error) => {
      throw error.code === SQLSTATE_INSUFFICIENT_PRIVILEGE
        ? new SetupError(
            `PostgreSQL: ${error.message}. As a superuser, run: ALTER ROLE "${client.user}" CREATEDB`,
          )
        : error;
    });
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(databaseUrl, text) {
  return runQuery(replaceDatabaseName(databaseUrl, "postgres"), text);
}

function createDatabase(databaseUrl) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  // template1 has SQL_ASCII encoding on a cluster initialised without a locale.
  const statement = `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`;
  return runMaintenanceQuery(databaseUrl, statement);
}

/** Resolves with whether it created the database. */
async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runQuery(databaseUrl, "SELECT 1");
    return false;
  } catch (error) {
    if (error.code !== SQLSTATE_UNKNOWN_DATABASE) {
      throw error;
    }
    await createDatabase(databaseUrl);
    return true;
  }
}

// DROP DATABASE (FORCE) fails for a role that may not end an autovacuum worker; a plain DROP stops it.
async function dropDatabase(url, databaseName) {
  await runMaintenanceQuery(
    url,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${databaseName}' AND usename = current_user`,
  );
  await runMaintenanceQuery(url, `DROP DATABASE ${databaseName}`);
}

/** An empty database on the server of DATABASE_URL. */
async function createTemporaryDatabase() {
  const databaseName = `tickmark_test_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url, databaseName) };
}

module.exports = {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  getDatabaseName,
  getDatabaseUrl,
  runQuery,
};
