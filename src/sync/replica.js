import { coalesceCalls, ignoreFailure } from "../lib/async";
import { createBackoff } from "./backoff";
import { openEventStream } from "./eventStream";
import { isUnsent } from "./mutationOrder";
import { pullChanges } from "./pullChanges";
import { createRecordCache } from "./recordCache";
import { getRecordCachePrefix } from "./storageKeys";

/**
 * Keeps `state.replica` equal to the server's records of one organisation: from the cache first,
 * then by pulls. After `close` it changes no state, so a late response reaches nothing.
 */
export function openReplica(orgId, dependencies) {
  const { store, api, services, queue, sender, clock, evidenceFiles, runCacheJob } = dependencies;
  const { userId } = store.getState();
  const cache = createRecordCache(services.storage, getRecordCachePrefix(userId, orgId));
  const controller = new AbortController();
  const { signal } = controller;
  const requestPull = coalesceCalls(pullOrScheduleRetry);
  const backoff = createBackoff(requestPull);
  let cursor;
  let closeEventStream = null;
  // Pulled back from the server, but kept in the queue's storage until the cache has them too.
  let pulledMutations = [];

  const getReplica = () => store.getState().replica;

  function updateReplica(changes, otherState) {
    if (signal.aborted) return;
    store.setState({ ...otherState, replica: { ...getReplica(), ...changes } });
  }

  function showRecords({ records, checkpoint }, otherState) {
    const { lastSyncedAt, utcOffsetMinutes } = checkpoint;
    cursor = checkpoint.cursor;
    updateReplica(
      { isLoaded: true, records, lastSyncedAt, utcOffsetMinutes, progress: null, error: null },
      otherState,
    );
  }

  async function showServerDashboard() {
    updateReplica({ serverDashboard: await api.organisations.getDashboard(orgId, { signal }) });
  }

  async function loadCache() {
    const snapshot = await ignoreFailure(runCacheJob(cache.read));
    if (snapshot) showRecords(snapshot);
    else ignoreFailure(showServerDashboard());
  }

  async function writeCache(result) {
    await runCacheJob(() => cache.write(result));
    await queue.deleteFromDisk(pulledMutations);
    pulledMutations = [];
  }

  async function pull() {
    await queue.load();
    const previousRecords = getReplica().records;
    const acknowledged = store
      .getState()
      .mutations.filter((mutation) => mutation.orgId === orgId && !isUnsent(mutation));

    const result = await pullChanges({
      api,
      orgId,
      cursor,
      records: previousRecords,
      signal,
      onProgress: (progress) => updateReplica({ progress }),
    });
    if (signal.aborted) return;

    clock.correct(result.checkpoint.lastSyncedAt);
    // One state change swaps the mutations for their result, so nothing flickers.
    showRecords(result, { mutations: queue.getMutationsWithout(acknowledged) });
    pulledMutations.push(...acknowledged);
    await ignoreFailure(writeCache(result));
    if (!result.changedIds || result.changedIds.evidence.length > 0) {
      await ignoreFailure(evidenceFiles.deleteRemoved(orgId, previousRecords, result.records));
    }
  }

  async function pullOrScheduleRetry() {
    await cacheLoaded;
    if (signal.aborted) return;
    try {
      await pull();
      backoff.reset();
    } catch (error) {
      updateReplica({ error, progress: null });
      if (!signal.aborted) backoff.schedule(error);
    }
  }

  function handleEvent(event) {
    if (event === "changed") requestPull();
    // A ping with no `changed` before it confirms that the replica is still current.
    else if (!getReplica().error) updateReplica({ lastSyncedAt: clock.getNow() });
  }

  function stopListening() {
    closeEventStream?.();
    closeEventStream = null;
  }

  function startListening() {
    stopListening();
    closeEventStream = openEventStream({
      api,
      orgId,
      onConnected: sender.resume,
      onEvent: handleEvent,
      // The pull finds out why: no network, a removed member or an ended session.
      onInterrupted: requestPull,
    });
  }

  function close() {
    controller.abort();
    backoff.reset();
    stopListening();
  }

  const cacheLoaded = loadCache();
  return { requestPull, startListening, stopListening, close };
}
