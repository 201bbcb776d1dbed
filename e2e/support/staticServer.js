import { once } from "node:events";
import http from "node:http";

import serveStatic from "serve-static";

export async function startStaticServer(directory) {
  const serveFile = serveStatic(directory);
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
