export const ROLE_LABELS = {
  owner: "Owner",
  consultant: "Consultant",
  auditor: "Auditor",
  member: "Member",
};

export const ROLE_DESCRIPTIONS = {
  owner: "Does everything, and manages members and the organisation.",
  consultant:
    "Edits standards, tasks, audits and training, and reviews evidence. Also for quality managers.",
  auditor: "Sees everything, records audits, and accepts or rejects evidence.",
  member: "Completes their own tasks, adds evidence and attends training.",
};

export const SECTOR_LABELS = {
  healthcare: "Healthcare",
  lab: "Lab",
  education: "Education",
  manufacturing: "Manufacturing",
  IT: "IT",
  corporate: "Corporate",
  other: "Other",
};

export const PRIORITY_LABELS = { low: "Low", med: "Medium", high: "High" };

const RECURRENCE_LABELS = {
  weekly: "Weekly",
  monthly: "Monthly",
  quarterly: "Quarterly",
  half_yearly: "Half-yearly",
  yearly: "Yearly",
};

/** `recurrence` is null for a task that does not repeat. */
export function getRecurrenceLabel(recurrence) {
  return RECURRENCE_LABELS[recurrence] ?? "Never";
}

export const TASK_STATUS_LABELS = {
  open: "Open",
  in_progress: "In progress",
  submitted: "Awaiting review",
  accepted: "Accepted",
  rejected: "Rejected",
};

export const REQUIREMENT_STATUS_LABELS = {
  not_started: "Not started",
  in_progress: "In progress",
  compliant: "Compliant",
  non_compliant: "Non-compliant",
  not_applicable: "Not applicable",
};

/** `present` is true, false, or null for someone who is not yet marked. */
export function getPresenceLabel(present) {
  if (present === null) return "Not marked";
  return present ? "Present" : "Absent";
}

export const AUDIT_STATUS_LABELS = {
  planned: "Planned",
  in_progress: "In progress",
  closed: "Closed",
};

export const MEETING_TYPE_LABELS = {
  pre_audit: "Pre-audit",
  internal: "Internal",
  opening: "Opening",
  closing: "Closing",
};

export const SEVERITY_LABELS = { observation: "Observation", minor: "Minor", major: "Major" };

export const CHECKLIST_RESULT_LABELS = { conforming: "Conforming", gap: "Gap" };

export const FIELD_LABELS = {
  name: "Name",
  sector: "Sector",
  timeZone: "Time zone",
  code: "Code",
  title: "Title",
  version: "Version",
  text: "Text",
  chapterId: "Chapter",
  applicable: "Applicable",
  notApplicableReason: "Reason",
  description: "Description",
  requirementIds: "Requirements",
  assigneeId: "Assignee",
  dueDate: "Due date",
  priority: "Priority",
  recurrence: "Repeats",
  rootCause: "Root cause",
  standardIds: "Standards in scope",
  leadAuditorId: "Lead auditor",
  startDate: "First day",
  endDate: "Last day",
  scheduledAt: "Date and time",
  attendeeIds: "Attendees",
  conclusion: "Conclusion",
  agenda: "Agenda",
  minutes: "Minutes",
  done: "Done",
  requirementId: "Requirement",
  severity: "Severity",
  result: "Result",
  note: "Note",
  topic: "Topic",
  trainerName: "Trainer",
  date: "Date",
  durationMin: "Duration",
  invitedIds: "Invited",
  preTestPct: "Pre-test",
  postTestPct: "Post-test",
  effectivenessNote: "Note",
};
