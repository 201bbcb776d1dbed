import { createSelector } from "reselect";

import { findBlockedMutations, isFailed } from "../../sync/mutationOrder";
import { isUpload } from "../../sync/mutations";
import { selectUnsentChanges } from "./sync";

function findIdsBehindRefusals(mutations) {
  return new Set(
    mutations.filter(isFailed).flatMap((mutation) => {
      const { dependents, followers } = findBlockedMutations(mutations, mutation.id);
      return [...dependents, ...followers].map(({ id }) => id);
    }),
  );
}

/**
 * The items of selectUnsentChanges, refused ones first. Each also has `isRefused`,
 * `isBehindRefusal` and, for an upload, its `evidence`.
 */
export const selectQueueItems = createSelector(
  [selectUnsentChanges, (state) => state.mutations],
  (changes, mutations) => {
    const blockedIds = findIdsBehindRefusals(mutations);
    const evidenceByMutationId = new Map(
      mutations.filter(isUpload).map(({ id, payload }) => [id, payload]),
    );
    return changes
      .map((change) => ({
        ...change,
        isRefused: change.state === "failed",
        isBehindRefusal: blockedIds.has(change.id),
        evidence: evidenceByMutationId.get(change.id),
      }))
      .sort((first, second) => second.isRefused - first.isRefused);
  },
);

export const selectRefusedChanges = createSelector(
  [selectQueueItems, (state, scopeId) => scopeId],
  (changes, scopeId) =>
    changes.filter(({ isRefused, scopeIds }) => isRefused && scopeIds.includes(scopeId)),
);

/** True when the record exists only in a mutation that the server refused. */
export const selectIsCreationRefused = (state, recordId) =>
  state.mutations.some((mutation) => isFailed(mutation) && mutation.createdIds.includes(recordId));
