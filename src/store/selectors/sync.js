import { createSelector } from "reselect";

import { findBlockedMutations, isFailed, isUnsent } from "../../sync/mutationOrder";
import { describeMutation } from "../../sync/mutations";

export const selectIsOnline = (state) => state.isConnected && state.isServerReachable;

export const selectLoadState = createSelector(
  [
    (state) => state.replica.isLoaded,
    (state) => state.replica.progress,
    (state) => state.replica.error,
  ],
  (isLoaded, progress, error) => {
    if (isLoaded) return { status: "ready", progress: null, error: null };
    return { status: error && progress === null ? "error" : "loading", progress, error };
  },
);

const selectUnsentMutations = createSelector([(state) => state.mutations], (mutations) =>
  mutations.filter(isUnsent),
);

export const selectUnsentCount = (state) => selectUnsentMutations(state).length;

/** The counts cover all of the user's organisations. */
export const selectSyncStatus = createSelector(
  [selectIsOnline, (state) => state.replica.lastSyncedAt, selectUnsentMutations],
  (isOnline, lastSyncedAt, mutations) => {
    const failedCount = mutations.filter(isFailed).length;
    return { isOnline, lastSyncedAt, waitingCount: mutations.length - failedCount, failedCount };
  },
);

function createChange(mutation) {
  const { id, orgId, clientTime, scopeIds, status } = mutation;
  const { state, errorCode } = status;
  return { ...describeMutation(mutation), id, orgId, clientTime, scopeIds, state, errorCode };
}

/** Every unsent or refused change, oldest first, with its `title` and `details`. */
export const selectUnsentChanges = createSelector([selectUnsentMutations], (mutations) =>
  mutations.map(createChange),
);

/**
 * The changes that wait behind `mutationId`. Discarding it discards the `dependents` too, and lets
 * the `followers` be sent.
 */
export const selectBlockedChanges = createSelector(
  [selectUnsentMutations, (state, mutationId) => mutationId],
  (mutations, mutationId) => {
    if (!mutations.some(({ id }) => id === mutationId)) return { dependents: [], followers: [] };
    const { dependents, followers } = findBlockedMutations(mutations, mutationId);
    return { dependents: dependents.map(createChange), followers: followers.map(createChange) };
  },
);

const selectWaitingIds = createSelector([selectUnsentMutations], (mutations) => {
  const ids = new Set();
  for (const { payload, scopeIds, createdIds } of mutations.filter((item) => !isFailed(item))) {
    [payload.id, payload.eventId, ...scopeIds, ...createdIds].forEach((id) => ids.add(id));
  }
  return ids;
});

/** True while a change to the record, or to something inside it, has not reached the server. */
export const selectIsWaiting = (state, recordId) => selectWaitingIds(state).has(recordId);
