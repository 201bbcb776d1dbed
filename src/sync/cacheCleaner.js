import { ignoreFailure } from "../lib/async";
import { isFailed, isUnsent } from "./mutationOrder";
import { QUEUED_STATUS } from "./mutationQueue";
import { removeRecordCache } from "./recordCache";
import { listKeys, readValues, removeKeys } from "./storage";
import {
  getCachePrefix,
  getPreferencesKey,
  getQueuePrefix,
  getRecordCachePrefix,
} from "./storageKeys";

const NOT_A_MEMBER_STATUS = { ...QUEUED_STATUS, state: "failed", errorCode: "not_a_member" };

/** Removes from the device what the user may no longer read. Only `eraseUser` removes unsent work. */
export function createCacheCleaner({ store, services, queue, evidenceFiles, runCacheJob }) {
  const { storage } = services;
  const { userId } = store.getState();

  const removeAcknowledged = (mutations) =>
    ignoreFailure(queue.remove(mutations.filter((mutation) => !isUnsent(mutation))));

  function clearOrganisation(orgId) {
    return runCacheJob(async () => {
      await ignoreFailure(removeRecordCache(storage, getRecordCachePrefix(userId, orgId)));
      await ignoreFailure(evidenceFiles.clearOrganisationCache(orgId));
    });
  }

  /** Clears the organisation and marks its unsent mutations as failed. */
  async function revokeOrganisation(orgId) {
    const mutations = store.getState().mutations.filter((mutation) => mutation.orgId === orgId);
    for (const mutation of mutations.filter(isUnsent)) {
      if (!isFailed(mutation)) queue.setStatus(mutation.id, NOT_A_MEMBER_STATUS);
    }
    await Promise.all([clearOrganisation(orgId), removeAcknowledged(mutations)]);
  }

  /** Queues every job before it returns, so that a cache read that follows finds nothing. */
  function clearOrganisations() {
    return Promise.all(
      (store.getState().organisations ?? []).map(({ id }) => clearOrganisation(id)),
    );
  }

  async function clearAccount() {
    await clearOrganisations();
    await ignoreFailure(
      runCacheJob(async () => removeKeys(storage, await listKeys(storage, getCachePrefix(userId)))),
    );
    await ignoreFailure(evidenceFiles.clearCache());
    await removeAcknowledged(store.getState().mutations);
  }

  /** Removes all that the device holds for the user. */
  async function eraseUser() {
    await clearAccount();
    await Promise.allSettled([
      listKeys(storage, getQueuePrefix(userId)).then((keys) => removeKeys(storage, keys)),
      storage.removeItem(getPreferencesKey(userId)),
      evidenceFiles.clearQueued(),
    ]);
  }

  /** Counts a character of a record as one byte. */
  async function measureCache() {
    const valuesByKey = await readValues(storage, await listKeys(storage, getCachePrefix(userId)));
    const recordBytes = [...valuesByKey.values()].reduce(
      (sum, text) => sum + (text?.length ?? 0),
      0,
    );
    return { recordBytes, fileBytes: await evidenceFiles.measureCache() };
  }

  return {
    clearOrganisation,
    clearOrganisations,
    revokeOrganisation,
    clearAccount,
    eraseUser,
    measureCache: () => runCacheJob(measureCache),
  };
}
