const { once } = require("node:events");
const net = require("node:net");

const { SetupError } = require("./setupError");

async function probePort(port, host) {
  const server = net.createServer().listen(port, host);
  await once(server, "listening");
  const boundPort = server.address().port;
  await once(server.close(), "close");
  return boundPort;
}

function findFreePort() {
  return probePort(0, "127.0.0.1");
}

/** The port in the environment variable `variableName`, else `defaultPort`; it must be free. */
async function getConfiguredPort(variableName, defaultPort) {
  const port = process.env[variableName] || defaultPort;
  try {
    return await probePort(Number(port), "0.0.0.0");
  } catch (error) {
    throw new SetupError(
      `Port ${port} is unavailable (${error.code}): free it, or set ${variableName} to another.`,
    );
  }
}

module.exports = { findFreePort, getConfiguredPort };
