import { coalesceCalls, ignoreFailure } from "../lib/async";
import { createBackoff } from "./backoff";
import { openEventStream } from "./eventStream";
import { isUnsent } from "./mutationOrder";
import { isUpload } from "./mutations";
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

  const getReplica = () => store.getState().replica;

  function updateReplica(changes) {
    if (!signal.aborted) store.setState({ replica: { ...getReplica(), ...changes } });
  }

  /** One state change swaps `pulledMutations` for their result, so nothing flickers. */
  function showRecords({ records, checkpoint }, pulledMutations = []) {
    cursor = checkpoint.cursor;
    updateReplica({
      isLoaded: true,
      records,
      pulledMutationIds: new Set(pulledMutations.map(({ id }) => id)),
      lastSyncedAt: checkpoint.lastSyncedAt,
      utcOffsetMinutes: checkpoint.utcOffsetMinutes,
      progress: null,
      error: null,
    });
  }

  async function showServerDashboard() {
    updateReplica({ serverDashboard: await api.organisations.getDashboard(orgId, { signal }) });
  }

  async function loadCache() {
    const snapshot = await ignoreFailure(runCacheJob(cache.read));
    if (snapshot) showRecords(snapshot);
    else ignoreFailure(showServerDashboard());
  }

  /** After a failed write the mutations stay queued, so a stale cache still shows their effect. */
  async function writeCache(result, pulledMutations) {
    await runCacheJob(() => cache.write(result));
    await queue.remove(pulledMutations);
  }

  /** True once the replica is closed, because `state.replica` is then another organisation's. */
  function isEvidenceInUse(id) {
    const isUploadOfId = (mutation) => isUpload(mutation) && mutation.payload.id === id;
    const { replica, mutations } = store.getState();
    return signal.aborted || replica.records.evidence.has(id) || mutations.some(isUploadOfId);
  }

  async function pull() {
    await queue.load();
    const acknowledged = store
      .getState()
      .mutations.filter((mutation) => mutation.orgId === orgId && !isUnsent(mutation));

    const result = await pullChanges({
      api,
      orgId,
      cursor,
      records: getReplica().records,
      signal,
      onProgress: (progress) => updateReplica({ progress }),
    });
    if (signal.aborted) return;

    clock.correctOffset(result.checkpoint.lastSyncedAt);
    showRecords(result, acknowledged);
    dependencies.onPulled(result.records);
    await ignoreFailure(writeCache(result, acknowledged));
    if (!result.changedIds || result.changedIds.evidence.length > 0) {
      await ignoreFailure(evidenceFiles.pruneCache(orgId, isEvidenceInUse));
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
      // The pull determines the cause: no network, a removed member or an ended session.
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
