import {
  createMutationMatcher,
  flattenAssignments,
  overlayAssignments,
} from "../domain/assignments";
import { splitIntoBatches } from "../lib/arrays";
import { coalesceCalls, ignoreFailure } from "../lib/async";
import { isFailed, isUnsent } from "./mutationOrder";
import { removeRecordCache } from "./recordCache";
import { readJson, readValues } from "./storage";
import { getAssignmentCachePrefix } from "./storageKeys";

// With the longest titles, this keeps a value under 1 MB.
const ITEMS_PER_PAGE = 500;

/**
 * Keeps and caches `state.assignments`: `items`, the pending work in all of the user's organisations,
 * and `serverTime`, when the server listed them, or null if it never has.
 */
export function createAssignmentList({ store, api, services, userId, signal, runCacheJob }) {
  const { storage } = services;
  const prefix = getAssignmentCachePrefix(userId);
  const manifestKey = `${prefix}manifest`;
  let localChangeCount = 0;

  const getAssignments = () => store.getState().assignments;

  async function readCache() {
    const { pageCount, serverTime } = await readJson(storage, manifestKey);
    const keys = Array.from({ length: pageCount }, (_, index) => `${prefix}${index}`);
    const valuesByKey = await readValues(storage, keys);
    return { items: keys.flatMap((key) => [...JSON.parse(valuesByKey.get(key))]), serverTime };
  }

  async function writeCache() {
    const { items, serverTime } = getAssignments();
    const pages = splitIntoBatches(items, ITEMS_PER_PAGE);
    await removeRecordCache(storage, prefix);
    for (const [index, page] of pages.entries()) {
      await storage.setItem(`${prefix}${index}`, JSON.stringify(page));
    }
    await storage.setItem(manifestKey, JSON.stringify({ pageCount: pages.length, serverTime }));
  }

  function setAssignments(assignments) {
    if (signal.aborted) return;
    store.setState({ assignments });
    ignoreFailure(runCacheJob(writeCache));
  }

  async function fetchAssignments() {
    const changeCountAtStart = localChangeCount;
    const { mutations } = store.getState();
    const pendingMutations = mutations.filter((item) => isUnsent(item) && !isFailed(item));
    const lists = await api.accounts.listAssignments();
    // A response from before a local change would undo it.
    if (changeCountAtStart !== localChangeCount) return fetchAssignments();
    const items = overlayAssignments(
      flattenAssignments(lists),
      getAssignments().items,
      createMutationMatcher(pendingMutations),
    );
    return { items, serverTime: lists.serverTime };
  }

  async function fetchAndStore() {
    try {
      setAssignments(await fetchAssignments());
      store.setState({ assignmentsError: null });
    } catch (error) {
      store.setState({ assignmentsError: error });
    }
  }

  function replaceItems(items) {
    localChangeCount += 1;
    setAssignments({ ...getAssignments(), items });
  }

  return {
    async loadCache() {
      const assignments = await ignoreFailure(readCache());
      if (assignments) store.setState({ assignments });
    },
    /** Never rejects: a failure is in `state.assignmentsError`. */
    refresh: coalesceCalls(fetchAndStore),
    replaceItems,
    removeOrganisation: (orgId) =>
      replaceItems(getAssignments().items.filter((item) => item.orgId !== orgId)),
  };
}
