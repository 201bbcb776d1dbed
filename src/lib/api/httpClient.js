import { create as createAxios } from "axios";

import { AppError, rethrowAs } from "../AppError";
import { createIdleTimeout, ignoreFailure } from "../async";

// A request times out on lack of progress, never on its duration, so slow transfers finish.
const IDLE_TIMEOUT_MS = 30_000;

const ATTACHMENT_NAME_PATTERN = /^attachment; filename\*=utf-8''(.+)$/;

const isJson = (data) => typeof data === "object" && data !== null;

/** Anything but the API's own JSON error came from a proxy or a captive portal. */
function createResponseError(status, data, retryAfter) {
  if (isJson(data) && typeof data.code === "string" && typeof data.message === "string") {
    const retryAfterSeconds = Number(retryAfter) || undefined;
    return new AppError(data.code, { ...data, status, retryAfterSeconds });
  }
  if (status === 413) return new AppError("body_too_large", { status });
  return new AppError("network_error", { message: `status=${status} without an API response` });
}

function joinChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Creates the transport behind the API client. Every failure is an AppError.
 * `onOutcome(error | null)` observes each request that `signal` did not cancel.
 */
export function createHttpClient({ services, getToken, signal: clientSignal, onOutcome }) {
  const axios = createAxios({
    baseURL: services.apiBaseUrl,
    adapter: services.httpAdapter,
    validateStatus: null,
  });

  function getAuthHeaders() {
    const token = getToken?.();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function runRequest(signal, transfer) {
    const timeout = createIdleTimeout(IDLE_TIMEOUT_MS, [clientSignal, signal]);
    const reportOutcome = (error) => {
      if (!clientSignal?.aborted && !signal?.aborted) onOutcome?.(error);
    };
    try {
      const result = await transfer(timeout);
      reportOutcome(null);
      return result;
    } catch (cause) {
      const error = cause instanceof AppError ? cause : new AppError("network_error", { cause });
      reportOutcome(error);
      throw error;
    } finally {
      timeout.dispose();
    }
  }

  /** @param {import("./index").RequestOptions & {params?: object}} [options] */
  function request(method, url, data, options = {}) {
    return runRequest(options.signal, async (timeout) => {
      const response = await axios.request({
        method,
        url,
        data,
        params: options.params,
        signal: timeout.signal,
        headers: {
          ...getAuthHeaders(),
          "Idempotency-Key": options.idempotencyKey,
          "Client-Time": options.clientTime,
        },
        onDownloadProgress: timeout.restart,
        onUploadProgress({ progress }) {
          timeout.restart();
          options.onProgress?.(progress ?? 0);
        },
      });
      if (response.status === 204) return null;
      if (response.status < 300 && isJson(response.data)) return response.data;
      throw createResponseError(response.status, response.data, response.headers["retry-after"]);
    });
  }

  /** Calls `onChunk(Uint8Array)` for each part of the body, and then resolves with the response. */
  async function readStream(path, { signal, onChunk }) {
    const response = await services.fetch(`${services.apiBaseUrl}${path}`, {
      headers: getAuthHeaders(),
      signal,
    });
    if (!response.ok) {
      throw createResponseError(response.status, await ignoreFailure(response.json()));
    }
    const reader = response.body.getReader();
    for (let part = await reader.read(); !part.done; part = await reader.read()) {
      onChunk(part.value);
    }
    return response;
  }

  /** Resolves with exactly `sizeBytes` bytes; any other length is not the requested file. */
  function downloadBytes(path, sizeBytes) {
    return runRequest(undefined, async (timeout) => {
      const bytes = new Uint8Array(sizeBytes);
      let receivedCount = 0;
      await readStream(path, {
        signal: timeout.signal,
        onChunk(chunk) {
          timeout.restart();
          bytes.set(chunk, receivedCount);
          receivedCount += chunk.length;
        },
      });
      if (receivedCount !== sizeBytes) {
        throw new Error(`path=${path} returned ${receivedCount} bytes; expected ${sizeBytes}`);
      }
      return bytes;
    });
  }

  /** Resolves with {fileName, bytes}. A captive portal's page is not an attachment. */
  function downloadAttachment(path, { signal }) {
    return runRequest(signal, async (timeout) => {
      const chunks = [];
      const { headers } = await readStream(path, {
        signal: timeout.signal,
        onChunk(chunk) {
          timeout.restart();
          chunks.push(chunk);
        },
      });
      const match = headers.get("Content-Disposition")?.match(ATTACHMENT_NAME_PATTERN);
      if (!match) throw new Error(`path=${path} answered without an attachment`);
      return { fileName: decodeURIComponent(match[1]), bytes: joinChunks(chunks) };
    });
  }

  /** For a body too large for memory: `download({url, headers, signal, onProgress})` stores it. */
  function downloadToFile(path, { signal, download, onProgress }) {
    return runRequest(signal, (timeout) => {
      const transfer = download({
        url: `${services.apiBaseUrl}${path}`,
        headers: getAuthHeaders(),
        signal: timeout.signal,
        onProgress(receivedBytes) {
          timeout.restart();
          onProgress(receivedBytes);
        },
      });
      return rethrowAs("download_failed", transfer);
    });
  }

  return {
    get: (url, params, options) => request("get", url, undefined, { ...options, params }),
    post: (url, data, options) => request("post", url, data, options),
    put: (url, data, options) => request("put", url, data, options),
    patch: (url, data, options) => request("patch", url, data, options),
    delete: (url, options) => request("delete", url, undefined, options),
    readStream,
    downloadBytes,
    downloadAttachment,
    downloadToFile,
  };
}
