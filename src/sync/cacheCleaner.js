import { ignoreFailure } from "../lib/async";
import { isFailed, isUnsent } from "./mutationOrder";
import { QUEUED_STATUS } from "./mutationQueue";
import { removeRecordCache } from "./recordCache";
import { listKeys, removeKeys } from "./storage";
import { getCachePrefix, getRecordCachePrefix } from "./storageKeys";

const NOT_A_MEMBER_STATUS = { ...QUEUED_STATUS, state: "failed", errorCode: "not_a_member" };

/** Removes from the device what the user may no longer read. Unsent work is never removed. */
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

  async function clearAccount() {
    for (const { id } of store.getState().organisations ?? []) await clearOrganisation(id);
    await ignoreFailure(
      runCacheJob(async () => removeKeys(storage, await listKeys(storage, getCachePrefix(userId)))),
    );
    await ignoreFailure(evidenceFiles.clearCache());
    await removeAcknowledged(store.getState().mutations);
  }

  return { clearOrganisation, revokeOrganisation, clearAccount };
}
