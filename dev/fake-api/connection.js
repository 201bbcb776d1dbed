import { createStore } from "zustand/vanilla";

import { ApiError } from "./errors";

const FAKE_API_BASE_URL = "https://fake-api.invalid";
export const REFUSAL_STATUSES = [401, 403, 413, 500];
export const SLOW_DELAY_MS = 3000;
const SLOW_STEP_COUNT = 10;

/** Returns the error code that the `refusalStatus` switch gives to `request`, or null. */
function getRefusalCode(refusalStatus, { method, headers, body }) {
  if (refusalStatus === 500) return "internal_error";
  if (!headers.authorization) return null;
  if (refusalStatus === 401) return "unauthenticated";
  if (method === "GET") return null;
  if (refusalStatus === 403) return "role_forbidden";
  if (refusalStatus === 413) return body?.file ? "file_too_large" : "body_too_large";
  return null;
}

/** `readFilePart` resolves with the bytes of a value that was appended to the form as a file. */
export async function decodeBody(data, readFilePart = readBlobPart) {
  if (!(data instanceof FormData)) return data ? JSON.parse(data) : undefined;
  const { file, ...fields } = Object.fromEntries(data.entries());
  return { ...fields, file: { mimeType: file.type, buffer: await readFilePart(file) } };
}

export async function readBlobPart(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/**
 * One device's link to the fake API: the `services` to hand to App, and the `switches` store of
 * {isSlow, isOffline, refusalStatus}.
 */
export function createConnection(api, { readFilePart } = {}) {
  const switches = createStore(() => ({ isSlow: false, isOffline: false, refusalStatus: null }));

  function throwIfInterrupted(signal) {
    if (signal?.aborted) throw new Error("The request was aborted");
    if (switches.getState().isOffline) throw new Error("The request failed: isOffline=true");
  }

  async function send(request, { signal, onUploadProgress }) {
    throwIfInterrupted(signal);
    for (let step = 1; step <= SLOW_STEP_COUNT && switches.getState().isSlow; step += 1) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS / SLOW_STEP_COUNT));
      throwIfInterrupted(signal);
      onUploadProgress?.({ progress: step / SLOW_STEP_COUNT });
    }
    const refusalCode = getRefusalCode(switches.getState().refusalStatus, request);
    return refusalCode ? new ApiError(refusalCode).response : api.handleRequest(request);
  }

  async function httpAdapter(config) {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params,
      headers: Object.fromEntries(
        Object.entries(config.headers.toJSON()).map(([name, value]) => [name.toLowerCase(), value]),
      ),
      body: await decodeBody(config.data, readFilePart),
    };
    const { status, data } = await send(request, config);
    return { status, data: JSON.stringify(data), headers: {}, config };
  }

  /** Returns a stream of the same chunks that fails when `signal` aborts or the link goes down. */
  function makeInterruptible(stream, signal) {
    const reader = stream.getReader();
    const cancel = () => reader.cancel();
    const unsubscribe = switches.subscribe(({ isOffline }) => isOffline && cancel());
    signal?.addEventListener("abort", cancel);
    if (signal?.aborted) cancel();

    return new ReadableStream({
      async pull(controller) {
        const { done, value } = await reader.read();
        if (!done) return controller.enqueue(value);
        unsubscribe();
        throwIfInterrupted(signal);
        return controller.close();
      },
    });
  }

  async function fetch(url, { headers, signal }) {
    const path = url.slice(FAKE_API_BASE_URL.length);
    const request = { method: "GET", path, headers: { authorization: headers.Authorization } };
    const { status, data } = await send(request, { signal });
    return status === 200
      ? { ok: true, status, body: makeInterruptible(data, signal) }
      : { ok: false, status, json: async () => data };
  }

  const connectivity = {
    subscribe(listener) {
      listener(!switches.getState().isOffline);
      return switches.subscribe(({ isOffline }) => listener(!isOffline));
    },
  };

  return {
    switches,
    services: { apiBaseUrl: FAKE_API_BASE_URL, httpAdapter, fetch, connectivity },
  };
}
