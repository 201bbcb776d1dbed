import { createSelector, lruMemoize } from "reselect";

import { isFailed } from "../../sync/mutationOrder";
import { applyMutations } from "../../sync/mutations";

const haveSameIds = (first, second) =>
  first.length === second.length && first.every(({ id }, index) => id === second[index].id);

// Keeps its result while only statuses change, so that sending a mutation replays nothing.
const selectAppliedMutations = createSelector(
  [
    (state) => state.mutations,
    (state) => state.replica.isLoaded && state.orgId,
    (state) => state.replica.pulledMutationIds,
  ],
  (mutations, orgId, pulledIds) =>
    mutations.filter((item) => item.orgId === orgId && !isFailed(item) && !pulledIds.has(item.id)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameIds } },
);

/** What screens show: the server's records with the queued mutations applied on top. */
export const selectRecords = createSelector(
  [(state) => state.replica.records, selectAppliedMutations],
  (records, mutations) => applyMutations(records, mutations),
  { devModeChecks: { identityFunctionCheck: "never" } },
);

export const selectMembersById = (state) => selectRecords(state).members;
export const selectStandardsById = (state) => selectRecords(state).standards;
export const selectChaptersById = (state) => selectRecords(state).chapters;
export const selectRequirementsById = (state) => selectRecords(state).requirements;
export const selectTasksById = (state) => selectRecords(state).tasks;
export const selectEvidenceById = (state) => selectRecords(state).evidence;

export const selectToday = (state) => state.today;
export const selectUserId = (state) => state.userId;
