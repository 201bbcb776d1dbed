/** Returns a function that runs async jobs one at a time, in call order. */
export function createSerialRunner() {
  let lastJob = Promise.resolve();
  return function runSerially(job) {
    const result = lastJob.then(job);
    lastJob = ignoreFailure(result);
    return result;
  };
}

/**
 * Wraps `job` so that it never runs twice at once. All calls made during a run share one further
 * run, so a call's promise always belongs to a run that began after the call.
 */
export function coalesceCalls(job) {
  const runSerially = createSerialRunner();
  let nextRun = null;
  return function requestRun() {
    nextRun ??= runSerially(() => {
      nextRun = null;
      return job();
    });
    return nextRun;
  };
}

/** For work that is safe to lose or is retried elsewhere. Resolves with undefined on failure. */
export function ignoreFailure(promise) {
  return promise.catch(() => undefined);
}

/**
 * Returns a signal that aborts when `timeoutMs` pass without a call to `restart`, or when one of
 * `parentSignals` aborts. Call `dispose` when the work ends.
 */
export function createIdleTimeout(timeoutMs, parentSignals = []) {
  const controller = new AbortController();
  const signals = parentSignals.filter(Boolean);
  let timer = setTimeout(abort, timeoutMs);

  function dispose() {
    clearTimeout(timer);
    timer = null;
    signals.forEach((signal) => signal.removeEventListener("abort", abort));
  }

  function abort() {
    dispose();
    controller.abort();
  }

  function restart() {
    if (timer === null) return;
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  }

  signals.forEach((signal) => signal.addEventListener("abort", abort));
  if (signals.some(({ aborted }) => aborted)) abort();
  return { signal: controller.signal, restart, dispose };
}
