import { createSelector } from "reselect";

import { isFailed } from "../../sync/mutationOrder";
import { applyMutations } from "../../sync/mutations";

/** The queued mutations of the open organisation that its records do not include yet. */
export const selectAppliedMutations = createSelector(
  [
    (state) => state.mutations,
    (state) => state.replica.isLoaded && state.orgId,
    (state) => state.replica.pulledMutationIds,
  ],
  (mutations, orgId, pulledIds) =>
    mutations.filter((item) => item.orgId === orgId && !isFailed(item) && !pulledIds.has(item.id)),
);

const lastReplayByServerRecords = new WeakMap();

/**
 * Continues the last replay when `mutations` only extends it. An edit then costs the same however
 * long the queue is, and a change of status alone keeps the result's identity.
 */
function replayMutations(serverRecords, mutations) {
  const last = lastReplayByServerRecords.get(serverRecords);
  const records = last?.mutations.every(({ id }, index) => id === mutations[index]?.id)
    ? applyMutations(last.records, mutations.slice(last.mutations.length))
    : applyMutations(serverRecords, mutations);
  lastReplayByServerRecords.set(serverRecords, { mutations, records });
  return records;
}

/** What screens show: the server's records with the queued mutations applied on top. */
export const selectRecords = createSelector(
  [(state) => state.replica.records, selectAppliedMutations],
  replayMutations,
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
