const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Schedules `retry` after exponentially growing, jittered delays. */
export function createBackoff(retry) {
  let failureCount = 0;
  let timer = null;

  function cancel() {
    clearTimeout(timer);
    timer = null;
  }

  return {
    isWaiting: () => timer !== null,
    /** `error.retryAfterSeconds`, if present, is the minimum delay. */
    schedule(error) {
      const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
      const jitteredMs = ceilingMs * (0.5 + Math.random() / 2);
      failureCount += 1;
      cancel();
      timer = setTimeout(
        () => {
          timer = null;
          retry();
        },
        Math.max(jitteredMs, (error?.retryAfterSeconds ?? 0) * 1000),
      );
    },
    reset() {
      cancel();
      failureCount = 0;
    },
  };
}
