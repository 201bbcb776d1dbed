import {
  canCloseAudit,
  canMarkMeetingDone,
  getClosingBlockerError,
  getClosingBlockers,
  isClosed,
  MEETING_TYPES,
  startsAudit,
} from "../../domain/audits";
import { buildLiveScope } from "../../domain/checklist";
import { getPermissionError, isActiveWithPermission } from "../../domain/permissions";
import { filterRecords } from "../../domain/records";
import { MEETING_TYPE_LABELS } from "../../lib/labels";
import { createAuditGuard, isEditable } from "./auditGuards";
import { describeChanges } from "./describeChanges";
import { copyWording, removeFindings } from "./findings";
import { getNotFoundError } from "./guards";

const EMPTY_MEETING = { scheduledAt: null, attendeeIds: [], agenda: "", minutes: "", done: false };
const EMPTY_RESULT = { result: null, note: "", chapterId: null, order: null };

const getEditError = createAuditGuard("edit_audits", "audits");
const getRecordingError = createAuditGuard("record_audits", "audits");
const getMeetingError = createAuditGuard("record_audits", "auditMeetings");
const getChecklistError = createAuditGuard("record_audits", "audits", "auditId");

const isPartOf = (auditId) => (record) => record.auditId === auditId;

/** `audit` supplies the values that `changes` omits. */
function getFieldError(records, changes, audit) {
  const { leadAuditorId, standardIds = [] } = changes;
  const { startDate, endDate } = { ...audit, ...changes };
  const leadAuditor = records.members.get(leadAuditorId);
  if (leadAuditorId && !isActiveWithPermission(leadAuditor, "record_audits")) {
    return "invalid_lead_auditor";
  }
  return (
    getNotFoundError(records.standards, standardIds) ??
    (endDate < startDate ? "invalid_date_range" : null)
  );
}

function getClosingError(records, { id }, { actor }) {
  if (!canCloseAudit(actor, records.audits.get(id))) return "role_forbidden";
  const blockers = getClosingBlockers(
    filterRecords(records.auditMeetings, isPartOf(id)),
    filterRecords(records.findings, isPartOf(id)),
  );
  return getClosingBlockerError(blockers);
}

function getMeetingChangeError(records, { id, changes }) {
  const meeting = records.auditMeetings.get(id);
  const isTooEarly =
    changes.done && !canMarkMeetingDone(records.audits.get(meeting.auditId), meeting);
  return (
    getNotFoundError(records.members, changes.attendeeIds ?? []) ??
    (isTooEarly ? "audit_not_started" : null)
  );
}

function getScopeError({ audits, requirements }, { auditId, requirementId }) {
  const requirement = requirements.get(requirementId);
  if (!requirement) return "not_found";
  return audits.get(auditId).standardIds.includes(requirement.standardId) ? null : "out_of_scope";
}

function getAuditMetadata(records, { id, changes }) {
  const { title } = records.audits.get(id);
  return { subjectName: title, scopeIds: [id], usedIds: changes?.standardIds };
}

/** Returns the audit's `closedScope`, and gives each of its results a position in that scope. */
function copyScope(draft, { id, standardIds }) {
  const { checklistResults, requirements } = draft.records;
  for (const result of filterRecords(checklistResults, isPartOf(id))) {
    const requirement = requirements.get(result.requirementId);
    if (!requirement?.applicable || !standardIds.includes(requirement.standardId)) continue;
    const { chapterId, order } = requirement;
    draft.update("checklistResults", result.id, { chapterId, order });
  }
  return buildLiveScope(draft.records, standardIds).map((standard) => ({
    ...standard,
    chapters: standard.chapters.map(({ items: _items, ...chapter }) => chapter),
  }));
}

export function removeStandardFromScopes(draft, standardId) {
  for (const audit of draft.records.audits.values()) {
    if (isClosed(audit) || !audit.standardIds.includes(standardId)) continue;
    const standardIds = audit.standardIds.filter((id) => id !== standardId);
    draft.update("audits", audit.id, { standardIds });
  }
}

export const auditMutations = {
  createAudit: {
    getError: (records, payload, { actor }) =>
      getPermissionError(actor.role, "edit_audits") ?? getFieldError(records, payload),
    getMetadata: (records, { id, title, meetingIds, standardIds }) => ({
      subjectName: title,
      scopeIds: [id],
      createdIds: [id, ...meetingIds],
      usedIds: standardIds,
    }),
    apply(draft, { meetingIds, ...values }, { orgId, userId, clientTime }) {
      if (!draft.records.organisations.has(orgId)) return;
      draft.insert("audits", {
        ...values,
        orgId,
        status: "planned",
        closedScope: null,
        closedBy: null,
        closedAt: null,
        conclusion: "",
        createdBy: userId,
        createdAt: clientTime,
      });
      meetingIds.forEach((id, index) => {
        const type = MEETING_TYPES[index];
        draft.insert("auditMeetings", { id, auditId: values.id, type, ...EMPTY_MEETING });
      });
    },
    send: (api, payload, options) => api.audits.create(options.orgId, payload, options),
    describe: ({ startDate, endDate }) => ({
      action: "Plan audit",
      details: describeChanges({ startDate, endDate }),
    }),
  },

  updateAudit: {
    getError: (records, payload, context) =>
      getEditError(records, payload, context) ??
      getFieldError(records, payload.changes, records.audits.get(payload.id)),
    getMetadata: getAuditMetadata,
    apply(draft, { id, changes }) {
      if (isEditable(draft, "audits", id)) draft.update("audits", id, changes);
    },
    send: (api, { id, changes, baseValues }, options) =>
      api.audits.update(id, { ...changes, baseValues }, options),
    describe: ({ changes }) => ({ action: "Edit audit", details: describeChanges(changes) }),
  },

  deleteAudit: {
    isDeletion: true,
    getError: getEditError,
    getMetadata: getAuditMetadata,
    apply(draft, { id }) {
      if (!isEditable(draft, "audits", id)) return;
      removeFindings(draft, isPartOf(id));
      draft.removeWhere("auditMeetings", isPartOf(id));
      draft.removeWhere("checklistResults", isPartOf(id));
      draft.remove("audits", id);
    },
    send: (api, { id }, options) => api.audits.delete(id, options),
    describe: () => ({ action: "Delete audit" }),
  },

  closeAudit: {
    getError: (records, payload, context) =>
      getRecordingError(records, payload, context) ?? getClosingError(records, payload, context),
    // Closing copies the standards in scope.
    getMetadata: (records, { id }) => ({
      ...getAuditMetadata(records, { id }),
      usedIds: records.audits.get(id).standardIds,
    }),
    apply(draft, { id, conclusion }, { userId, clientTime }) {
      if (!isEditable(draft, "audits", id)) return;
      draft.update("audits", id, {
        status: "closed",
        closedScope: copyScope(draft, draft.records.audits.get(id)),
        closedBy: userId,
        closedAt: clientTime,
        conclusion,
      });
    },
    send: (api, { id, conclusion }, options) => api.audits.close(id, { conclusion }, options),
    describe: ({ conclusion }) => ({ action: "Close audit", details: [conclusion] }),
  },

  updateMeeting: {
    getError: (records, payload, context) =>
      getMeetingError(records, payload, context) ?? getMeetingChangeError(records, payload),
    getMetadata(records, { id }) {
      const { auditId, type } = records.auditMeetings.get(id);
      const subjectName = `${MEETING_TYPE_LABELS[type]}: ${records.audits.get(auditId).title}`;
      return { subjectName, scopeIds: [auditId] };
    },
    apply(draft, { id, changes }) {
      if (!isEditable(draft, "auditMeetings", id)) return;
      draft.update("auditMeetings", id, changes);
      const meeting = draft.records.auditMeetings.get(id);
      if (startsAudit(draft.records.audits.get(meeting.auditId), meeting)) {
        draft.update("audits", meeting.auditId, { status: "in_progress" });
      }
    },
    send: (api, { id, changes, baseValues }, options) =>
      api.audits.updateMeeting(id, { ...changes, baseValues }, options),
    describe: ({ changes }) => ({ action: "Record meeting", details: describeChanges(changes) }),
  },

  setChecklistResult: {
    getError: (records, payload, context) =>
      getChecklistError(records, payload, context) ?? getScopeError(records, payload),
    getMetadata: (records, { auditId, requirementId }) => ({
      subjectName: records.requirements.get(requirementId).code,
      scopeIds: [auditId],
      usedIds: [requirementId],
    }),
    apply(draft, { id, auditId, requirementId, changes }) {
      const requirement = draft.records.requirements.get(requirementId);
      if (!requirement || !isEditable(draft, "audits", auditId)) return;
      draft.insert("checklistResults", { id, auditId, requirementId, ...EMPTY_RESULT });
      draft.update("checklistResults", id, { ...changes, ...copyWording(requirement) });
    },
    send: (api, { auditId, requirementId, changes, baseValues }, options) =>
      api.audits.setChecklistResult(auditId, requirementId, { ...changes, baseValues }, options),
    describe: ({ changes }) => ({ action: "Check requirement", details: describeChanges(changes) }),
  },
};
