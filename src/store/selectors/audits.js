import { createSelector } from "reselect";

import {
  compareByStartDate,
  countOpenMajorFindings,
  findNextAudit,
  MEETING_TYPES,
} from "../../domain/audits";
import {
  buildClosedScope,
  buildLiveScope,
  deriveResultId,
  summariseChecklist,
} from "../../domain/checklist";
import { filterRecords, groupByKeys } from "../../domain/records";
import { EMPTY_ARRAY } from "../../lib/arrays";
import {
  selectChaptersById,
  selectRecords,
  selectRequirementsById,
  selectStandardsById,
  selectTasksById,
  selectToday,
} from "./records";

export const selectAuditsById = (state) => selectRecords(state).audits;
export const selectFindingsById = (state) => selectRecords(state).findings;
export const selectMeetingsById = (state) => selectRecords(state).auditMeetings;
const selectResultsById = (state) => selectRecords(state).checklistResults;

/** A Map from status to audits: the most recent closed one first, and the earliest of the others. */
export const selectAuditsByStatus = createSelector([selectAuditsById], (auditsById) => {
  const audits = [...auditsById.values()].sort(compareByStartDate);
  const auditsByStatus = groupByKeys(audits, ({ status }) => [status]);
  auditsByStatus.get("closed")?.reverse();
  return auditsByStatus;
});

export const selectNextAudit = createSelector([selectAuditsById, selectToday], findNextAudit);

/** The codes of the standards in scope, as one text. A closed audit has its own copy of them. */
export function selectScopeText(state, audit) {
  const standards =
    audit.closedScope ?? audit.standardIds.map((id) => selectStandardsById(state).get(id));
  return standards.flatMap((standard) => standard?.code ?? []).join(", ");
}

const selectMeetingsByAuditId = createSelector([selectMeetingsById], (meetingsById) => {
  const getIndex = ({ type }) => MEETING_TYPES.indexOf(type);
  const meetings = [...meetingsById.values()].sort(
    (first, second) => getIndex(first) - getIndex(second),
  );
  return groupByKeys(meetings, ({ auditId }) => [auditId]);
});

/** In the order of MEETING_TYPES. A Member has only those that they attend. */
export const selectAuditMeetings = (state, auditId) =>
  selectMeetingsByAuditId(state).get(auditId) ?? EMPTY_ARRAY;

// A finding that the server has not numbered yet comes last.
const getSortNumber = ({ number }) => number ?? Number.MAX_SAFE_INTEGER;

const selectSortedFindings = createSelector([selectFindingsById], (findingsById) =>
  [...findingsById.values()].sort((first, second) => getSortNumber(first) - getSortNumber(second)),
);

const selectFindingsByAuditId = createSelector([selectSortedFindings], (findings) =>
  groupByKeys(findings, ({ auditId }) => [auditId]),
);

const selectFindingsByRequirementId = createSelector([selectSortedFindings], (findings) =>
  groupByKeys(findings, ({ requirementId }) => [requirementId]),
);

export const selectAuditFindings = (state, auditId) =>
  selectFindingsByAuditId(state).get(auditId) ?? EMPTY_ARRAY;

export const selectRequirementFindings = (state, requirementId) =>
  selectFindingsByRequirementId(state).get(requirementId) ?? EMPTY_ARRAY;

/** A Map from requirement id to a count. A requirement without such a finding has no entry. */
export const selectOpenMajorFindingCounts = createSelector(
  [selectFindingsById, selectTasksById],
  countOpenMajorFindings,
);

export const selectChecklistResult = (state, auditId, requirementId) =>
  selectResultsById(state).get(deriveResultId(auditId, requirementId));

/** Omits the records whose result and note were both cleared. */
export const selectAuditResults = createSelector(
  [selectResultsById, (state, audit) => audit.id],
  (resultsById, auditId) =>
    filterRecords(resultsById, (item) => item.auditId === auditId && (item.result || item.note)),
);

// Independent of the results, so marking an item does not sort the requirements again.
const selectLiveScope = createSelector(
  [
    selectStandardsById,
    selectChaptersById,
    selectRequirementsById,
    (state, audit) => audit.standardIds,
  ],
  (standards, chapters, requirements, standardIds) =>
    buildLiveScope({ standards, chapters, requirements }, standardIds),
);

const selectClosedScope = createSelector(
  [(state, audit) => audit.closedScope, selectAuditResults],
  buildClosedScope,
);

const selectScope = (state, audit) =>
  audit.closedScope ? selectClosedScope(state, audit) : selectLiveScope(state, audit);

/** Takes the audit's record. See summariseChecklist for the result. */
export const selectChecklist = createSelector(
  [selectScope, selectAuditResults],
  summariseChecklist,
);
