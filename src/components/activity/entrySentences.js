// A sentence is {action, icon, tone, statedFields?}. `action` follows the author's name, and
// `statedFields` are the fields whose change it states, so that the details leave them out.

import { formatCount } from "../../lib/format";
import { ROLE_LABELS } from "../../lib/labels";
import { getEventAppearance } from "../tasks/eventAppearance";
import { isAttendanceField } from "./detailText";

const CREATED = { icon: "plus", tone: "neutral" };
const EDITED = { icon: "pencil-outline", tone: "neutral" };
const DELETED = { icon: "trash-can-outline", tone: "danger" };
const COMPLETED = { icon: "check", tone: "success" };
const MEMBERSHIP = { icon: "account-outline", tone: "info" };

const lowercaseFirstLetter = (text) => text[0].toLowerCase() + text.slice(1);

const SUBJECT_BY_RECORD_TYPE = {
  organisations: (label) => `the organisation “${label}”`,
  members: (label) => `the role of ${label || "a member"}`,
  invites: (label) => `the invite for ${label}`,
  standards: (label) => `the standard “${label}”`,
  chapters: (label) => `the chapter “${label}”`,
  requirements: (label) => `requirement ${label}`,
  tasks: (label) => `the task “${label}”`,
  evidence: (label) => `the evidence “${label}”`,
  audits: (label) => `the audit “${label}”`,
  audit_meetings: (label) => `the ${lowercaseFirstLetter(label)}`,
  findings: lowercaseFirstLetter,
  checklist_results: (label) => `the checklist result for ${label}`,
  training_sessions: (label) => `the training “${label}”`,
  feedback: (label) => `feedback on “${label}”`,
};

const CREATION_VERB_BY_RECORD_TYPE = {
  organisations: "created",
  tasks: "created",
  audits: "planned",
  training_sessions: "planned",
  findings: "recorded",
  checklist_results: "recorded",
  feedback: "gave",
};

function describeJoining({ newValues }) {
  return {
    ...MEMBERSHIP,
    action: `joined as ${ROLE_LABELS[newValues.role]}`,
    statedFields: ["role"],
  };
}

function describeCreation(context) {
  const { recordType, recordLabel, subject, newValues } = context;
  if (recordType === "members") return describeJoining(context);
  if (recordType === "invites") {
    const action = `invited ${recordLabel} as ${ROLE_LABELS[newValues.role]}`;
    return { ...MEMBERSHIP, icon: "email-outline", action, statedFields: ["role"] };
  }
  const icon = recordType === "evidence" ? "paperclip" : CREATED.icon;
  const verb = CREATION_VERB_BY_RECORD_TYPE[recordType] ?? "added";
  return { ...CREATED, icon, action: `${verb} ${subject}` };
}

function describeBatch({ subject, newValues: { taskCount } }) {
  const others = taskCount > 1 ? ` and ${formatCount(taskCount - 1, "other")}` : "";
  return { ...CREATED, action: `created ${subject}${others}` };
}

function describeMemberChange({ recordId, recordLabel, byUserId, subject, newValues }) {
  if (newValues.status === "active") return { ...MEMBERSHIP, action: "joined again" };
  if (newValues.status !== "removed") return { ...MEMBERSHIP, action: `changed ${subject}` };
  const action = recordId === byUserId ? "left" : `removed ${recordLabel || "a member"}`;
  return { ...DELETED, icon: "account-remove-outline", action };
}

function describeStatusChange({ recordType, subject, newValues: { status } }) {
  if (recordType === "audits" && status === "closed") {
    return { ...COMPLETED, icon: "lock-outline", action: `closed ${subject}` };
  }
  // An audit's only other transition is to in_progress, which has the same text as a task's.
  const appearance = getEventAppearance({ eventType: "transition", toStatus: status });
  return { ...appearance, action: `${appearance.action} ${subject}` };
}

function describeChange(context) {
  const { recordType, subject, newValues } = context;
  const { status, applicable, done, severity, correctiveTaskId, ownerId } = newValues;
  if (recordType === "members") return describeMemberChange(context);
  if (recordType === "invites") {
    return { ...MEMBERSHIP, icon: "email-outline", action: `resent ${subject}` };
  }
  if (ownerId) return { ...MEMBERSHIP, action: `changed the Owner of ${subject}` };
  if (status) return describeStatusChange(context);
  if (applicable !== undefined) {
    const action = `marked ${subject} as ${applicable ? "applicable" : "not applicable"}`;
    const icon = applicable ? "restore" : "minus-circle-outline";
    return { icon, tone: "warning", action, statedFields: ["applicable"] };
  }
  if (done) return { ...COMPLETED, action: `marked ${subject} as done`, statedFields: ["done"] };
  if (severity) {
    return { icon: "alert-outline", tone: "warning", action: `changed the severity of ${subject}` };
  }
  if (correctiveTaskId) return { ...CREATED, action: `linked a corrective task to ${subject}` };
  const isAttendance = Object.keys(newValues).some(isAttendanceField);
  return { ...EDITED, action: `${isAttendance ? "marked attendance for" : "edited"} ${subject}` };
}

const DESCRIBER_BY_ACTIVITY_TYPE = {
  created: describeCreation,
  batch_created: describeBatch,
  fields_changed: describeChange,
  conflict: ({ subject }) => {
    const appearance = getEventAppearance({ eventType: "conflict" });
    return { ...appearance, action: `${appearance.action} of ${subject}` };
  },
  imported: ({ subject }) => ({
    ...CREATED,
    icon: "tray-arrow-down",
    action: `imported requirements into ${subject}`,
  }),
  accepted: ({ subject }) => ({
    ...COMPLETED,
    action: `accepted ${subject}`,
    statedFields: ["role"],
  }),
  declined: ({ subject }) => ({ ...MEMBERSHIP, icon: "close", action: `declined ${subject}` }),
  deleted: ({ recordType, subject }) => ({
    ...DELETED,
    action: `${recordType === "invites" ? "revoked" : "deleted"} ${subject}`,
  }),
};

/** Returns the sentence for an `entry` of GET /orgs/{id}/activity. */
export function getEntrySentence(entry) {
  const describeEntry = DESCRIBER_BY_ACTIVITY_TYPE[entry.activityType];
  const formatSubject = SUBJECT_BY_RECORD_TYPE[entry.recordType];
  // A newer server can log types that this version of the app does not define.
  if (!describeEntry || !formatSubject) {
    return { ...EDITED, action: `changed “${entry.recordLabel}”` };
  }
  return describeEntry({
    ...entry,
    subject: formatSubject(entry.recordLabel),
    newValues: Object.fromEntries(entry.changes.map(({ field, newValue }) => [field, newValue])),
  });
}
