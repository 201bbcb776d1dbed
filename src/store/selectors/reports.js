import { createSelector } from "reselect";

import { filterRecords } from "../../domain/records";
import { isUnsent } from "../../sync/mutationOrder";
import { selectAppliedMutations, selectRecords } from "./records";

// Each selector counts the changes that the screens show and the server's report may lack.

const selectRecordId = (state, recordId) => recordId;
const selectWaitingMutations = createSelector([selectAppliedMutations], (mutations) =>
  mutations.filter(isUnsent),
);

function countInScope(mutations, ids) {
  return mutations.filter(({ scopeIds }) => scopeIds.some((id) => ids.has(id))).length;
}

export const selectUnsentAuditCount = createSelector(
  [selectWaitingMutations, selectRecords, (state) => state.replica.records, selectRecordId],
  (mutations, records, serverRecords, auditId) => {
    // The server's findings still name a corrective task that was deleted on this device.
    const taskIds = [records, serverRecords]
      .flatMap(({ findings }) => filterRecords(findings, (item) => item.auditId === auditId))
      .map(({ correctiveTaskId }) => correctiveTaskId);
    const standardIds = records.audits.get(auditId)?.standardIds ?? [];
    return countInScope(mutations, new Set([auditId, ...standardIds, ...taskIds]));
  },
);

export const selectUnsentTrainingCount = (state, sessionId) =>
  countInScope(selectWaitingMutations(state), new Set([sessionId]));

/** Any task or finding can change a requirement's status; only training cannot. */
export const selectUnsentStandardCount = createSelector(
  [selectWaitingMutations, (state) => selectRecords(state).trainingSessions],
  (mutations, sessionsById) => mutations.length - countInScope(mutations, sessionsById),
);
