import { hasPermission } from "./permissions";
import { filterRecords } from "./records";
import { createTaskTitle } from "./taskBatches";

export const MEETING_TYPES = ["pre_audit", "internal", "opening", "closing"];
export const SEVERITIES = ["observation", "minor", "major"];

const STARTING_MEETING_TYPES = ["pre_audit", "opening"];
const PRIORITY_BY_SEVERITY = { observation: "low", minor: "med", major: "high" };

export function isClosed(audit) {
  return audit.status === "closed";
}

/** Whether `meeting`, as it is after a change, moves `audit` to in_progress. */
export function startsAudit(audit, meeting) {
  return (
    audit.status === "planned" && meeting.done && STARTING_MEETING_TYPES.includes(meeting.type)
  );
}

export function canMarkMeetingDone(audit, meeting) {
  return meeting.type !== "closing" || audit.status !== "planned";
}

export function canCloseAudit(actor, audit) {
  const action = audit.leadAuditorId === actor.userId ? "record_audits" : "edit_audits";
  return hasPermission(actor.role, action);
}

export function listFindingsWithoutTask(findings, severity) {
  return findings.filter((finding) => finding.severity === severity && !finding.correctiveTaskId);
}

/** Returns what an audit with these `meetings` and `findings` lacks before it can be closed. */
export function getClosingBlockers(meetings, findings) {
  return {
    needsClosingMeeting: !meetings.some(({ type, done }) => type === "closing" && done),
    missingTaskCount: listFindingsWithoutTask(findings, "major").length,
  };
}

export function getClosingBlockerError({ needsClosingMeeting, missingTaskCount }) {
  if (needsClosingMeeting) return "closing_meeting_required";
  return missingTaskCount > 0 ? "corrective_task_required" : null;
}

/** A finding is open until its corrective task is accepted, whatever the audit's status. */
export function isFindingOpen(finding, tasksById) {
  return tasksById.get(finding.correctiveTaskId)?.status !== "accepted";
}

/** Returns a Map from requirement id to its number of open major findings, without zeros. */
export function countOpenMajorFindings(findingsById, tasksById) {
  const countByRequirementId = new Map();
  for (const finding of findingsById.values()) {
    if (finding.severity !== "major" || !isFindingOpen(finding, tasksById)) continue;
    const { requirementId } = finding;
    countByRequirementId.set(requirementId, (countByRequirementId.get(requirementId) ?? 0) + 1);
  }
  return countByRequirementId;
}

/** Returns the values that the form for the corrective task of `finding` starts with. */
export function getCorrectiveTaskValues({ requirementId, requirementCode, severity, description }) {
  return {
    title: createTaskTitle({ code: `Correct ${requirementCode}`, text: description }),
    requirementIds: [requirementId],
    priority: PRIORITY_BY_SEVERITY[severity],
  };
}

/** The corrective task of a major finding cannot be deleted once the audit is closed. */
export function isCorrectiveTaskLocked({ findings, audits }, task) {
  const finding = findings.get(task.findingId);
  return finding?.severity === "major" && isClosed(audits.get(finding.auditId));
}

/** Whether `requirementIds` would unlink a corrective `task` from its finding's requirement. */
export function dropsCorrectiveLink({ findings }, task, requirementIds = task.requirementIds) {
  const requirementId = findings.get(task.findingId)?.requirementId;
  return task.requirementIds.includes(requirementId) && !requirementIds.includes(requirementId);
}

export function compareByStartDate(first, second) {
  return `${first.startDate}${first.id}` < `${second.startDate}${second.id}` ? -1 : 1;
}

/** Returns the dashboard's `nextAudit`: the first that is neither closed nor over, or null. */
export function findNextAudit(auditsById, today) {
  const [audit] = filterRecords(
    auditsById,
    (candidate) => !isClosed(candidate) && candidate.endDate >= today,
  ).sort(compareByStartDate);
  if (!audit) return null;
  return { id: audit.id, title: audit.title, startDate: audit.startDate, endDate: audit.endDate };
}
