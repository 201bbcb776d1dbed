import { createParser } from "eventsource-parser";

import { createIdleTimeout, ignoreFailure } from "../lib/async";
import { createBackoff } from "./backoff";

// The server pings every 15 s. A connection that misses two pings has timed out.
const IDLE_TIMEOUT_MS = 35_000;

/**
 * Listens to an organisation's events until the returned function is called, and reconnects with
 * backoff. The server sends `changed` first on every connection.
 */
export function openEventStream({ api, orgId, onConnected, onEvent, onInterrupted }) {
  const controller = new AbortController();
  const backoff = createBackoff(connect);

  async function connect() {
    const timeout = createIdleTimeout(IDLE_TIMEOUT_MS, [controller.signal]);
    const decoder = new TextDecoder();
    let isConnected = false;

    const parser = createParser({
      onEvent({ event }) {
        if (!isConnected) {
          isConnected = true;
          backoff.reset();
          onConnected();
        }
        onEvent(event);
      },
    });

    await ignoreFailure(
      api.organisations.readEvents(orgId, {
        signal: timeout.signal,
        onChunk(chunk) {
          timeout.restart();
          parser.feed(decoder.decode(chunk, { stream: true }));
        },
      }),
    );
    timeout.dispose();
    if (controller.signal.aborted) return;
    backoff.schedule();
    onInterrupted();
  }

  connect();
  return function closeEventStream() {
    controller.abort();
    backoff.reset();
  };
}
