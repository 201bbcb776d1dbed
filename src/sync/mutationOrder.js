import { isUpload } from "./mutations";

export const isUnsent = (mutation) => mutation.status.state !== "acknowledged";
export const isFailed = (mutation) => mutation.status.state === "failed";

/** Tracks earlier mutations, and tests whether any of them blocks a later one. */
function createBlockerSet() {
  const scopeIds = new Set();
  const createdIds = new Set();
  const usedIds = new Set();
  return {
    add(mutation) {
      mutation.scopeIds.forEach((id) => scopeIds.add(id));
      mutation.createdIds.forEach((id) => createdIds.add(id));
      // A refused mutation may never be retried, so it does not block the deletion of what it uses.
      if (!isFailed(mutation)) mutation.usedIds.forEach((id) => usedIds.add(id));
    },
    isBlocking: (mutation) =>
      mutation.scopeIds.some((id) => scopeIds.has(id)) ||
      mutation.usedIds.some((id) => createdIds.has(id)) ||
      (mutation.deletedIds ?? []).some((id) => usedIds.has(id)),
  };
}

/** Returns the first queued mutation of a channel that waits for nothing, or undefined. */
export function findSendableMutation(mutations, isUploadChannel) {
  const blockers = createBlockerSet();
  for (const mutation of mutations.filter(isUnsent)) {
    const isCandidate =
      mutation.status.state === "queued" && isUpload(mutation) === isUploadChannel;
    if (isCandidate && !blockers.isBlocking(mutation)) return mutation;
    blockers.add(mutation);
  }
  return undefined;
}

/**
 * Returns the mutations that wait behind `mutationId`, directly or not. `dependents` cannot succeed
 * without a record that it creates; `followers` only come after it.
 */
export function findBlockedMutations(mutations, mutationId) {
  const [blocker, ...laterMutations] = mutations.slice(
    mutations.findIndex(({ id }) => id === mutationId),
  );
  const blockers = createBlockerSet();
  const missingIds = new Set(blocker.createdIds);
  const isMissing = (id) => missingIds.has(id);
  const dependents = [];
  const followers = [];

  blockers.add(blocker);
  for (const mutation of laterMutations.filter(isUnsent)) {
    if (!blockers.isBlocking(mutation)) continue;
    blockers.add(mutation);
    if (mutation.scopeIds.every(isMissing) || mutation.usedIds.some(isMissing)) {
      dependents.push(mutation);
      mutation.createdIds.forEach((id) => missingIds.add(id));
    } else {
      followers.push(mutation);
    }
  }
  return { dependents, followers };
}
