import { once } from "node:events";
import http from "node:http";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";

import { createFakeApi } from "../../dev/fake-api";
import { decodeBody } from "../../dev/fake-api/connection";
import { ignoreFailure } from "../../src/lib/async";

async function readBody(request) {
  const contentType = request.headers["content-type"] ?? "";
  const body = new Response(await buffer(request), { headers: { "Content-Type": contentType } });
  return decodeBody(await (contentType.startsWith("multipart/") ? body.formData() : body.text()));
}

async function serveRequest(api, request, response) {
  const { method, headers } = request;
  const { pathname: path, searchParams } = new URL(request.url, `http://${headers.host}`);
  const query = Object.fromEntries(searchParams);
  const body = await readBody(request);
  const { status, data } = api.handleRequest({ method, path, query, headers, body });

  if (data instanceof ReadableStream) {
    await pipeline(Readable.fromWeb(data), response.writeHead(status));
  } else {
    response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(data));
  }
}

/** Serves the fake API on a loopback port, so that several browsers can share its memory. */
export async function startFakeStack({ corsOrigins: [corsOrigin] }) {
  const api = createFakeApi();
  const server = http.createServer((request, response) => {
    response.setHeader("Access-Control-Allow-Origin", corsOrigin);
    response.setHeader("Access-Control-Allow-Methods", "*");
    response.setHeader("Access-Control-Allow-Headers", "Authorization, *");
    if (request.method === "OPTIONS") response.writeHead(204).end();
    // It rejects when the browser closes the connection, as it does for every event stream.
    else ignoreFailure(serveRequest(api, request, response));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    apiBaseUrl: `http://127.0.0.1:${server.address().port}`,
    mailReceiver: api.mailReceiver,
    stop: () => server.close().closeAllConnections(),
  };
}
