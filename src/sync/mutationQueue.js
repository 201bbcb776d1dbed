import { rethrowAs } from "../lib/AppError";
import { ignoreFailure } from "../lib/async";
import { findBlockedMutations, isUnsent } from "./mutationOrder";
import { isUpload } from "./mutations";
import { createQueueStorage } from "./queueStorage";

export const QUEUED_STATUS = { state: "queued", serverErrorCount: 0, errorCode: null };

/**
 * Keeps `state.mutations` and its copy on disk consistent. A mutation's `status.state` is queued,
 * sending, acknowledged or failed.
 */
export function createMutationQueue({ store, services, userId, evidenceFiles, onMutationsLost }) {
  const queueStorage = createQueueStorage({ storage: services.storage, userId, onMutationsLost });
  let loadPromise = null;
  let nextSequence = 0;

  const getMutations = () => store.getState().mutations;

  async function readFromDisk() {
    const mutations = await rethrowAs("storage_unreadable", queueStorage.readAll());
    nextSequence = (mutations.at(-1)?.sequence ?? -1) + 1;
    await ignoreFailure(evidenceFiles.deleteOrphans(mutations.filter(isUpload)));
    store.setState({ mutations });
  }

  /** Reads the queue once. A failed read is tried again by the next call. */
  function load() {
    loadPromise ??= readFromDisk().catch((error) => {
      loadPromise = null;
      throw error;
    });
    return loadPromise;
  }

  /** Resolves once the mutation is on disk; only then does it apply. */
  async function add(fields) {
    await load();
    const mutation = {
      ...fields,
      id: services.createId(),
      userId,
      sequence: nextSequence++,
      status: QUEUED_STATUS,
    };
    await rethrowAs("storage_full", queueStorage.add(mutation));
    store.setState({ mutations: [...getMutations(), mutation] });
  }

  function setStatus(id, status) {
    store.setState({
      mutations: getMutations().map((item) => (item.id === id ? { ...item, status } : item)),
    });
    // A lost status only means that the mutation is sent again, with the same idempotency key.
    if (status.state !== "sending") ignoreFailure(queueStorage.writeStatus(id, status));
  }

  async function remove(mutations) {
    if (mutations.length === 0) return;
    const ids = new Set(mutations.map(({ id }) => id));
    await rethrowAs("storage_full", queueStorage.remove([...ids]));
    store.setState({ mutations: getMutations().filter(({ id }) => !ids.has(id)) });
    await ignoreFailure(evidenceFiles.deleteQueued(mutations.filter(isUpload)));
  }

  /** Removes a mutation together with those that need a record that it creates. */
  async function discard(id) {
    const mutation = getMutations().find((item) => item.id === id);
    if (!mutation || !isUnsent(mutation)) return;
    await remove([mutation, ...findBlockedMutations(getMutations(), id).dependents]);
  }

  return { load, add, setStatus, remove, discard };
}
