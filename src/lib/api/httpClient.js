import { create as createAxios } from "axios";

import { AppError } from "../AppError";
import { createIdleTimeout, ignoreFailure } from "../async";

// A request times out on lack of progress, never on its duration, so slow transfers finish.
const IDLE_TIMEOUT_MS = 30_000;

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

  /** Calls `onChunk(Uint8Array)` for each part of the body, and resolves when the body ends. */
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

  return {
    get: (url, params, options) => request("get", url, undefined, { ...options, params }),
    post: (url, data, options) => request("post", url, data, options),
    put: (url, data, options) => request("put", url, data, options),
    patch: (url, data, options) => request("patch", url, data, options),
    delete: (url, options) => request("delete", url, undefined, options),
    readStream,
    downloadBytes,
  };
}
