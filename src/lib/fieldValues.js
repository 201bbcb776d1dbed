import {
  formatDuration,
  formatInstant,
  formatLongDate,
  formatPercent,
  formatTimeZone,
} from "./format";
import {
  CHECKLIST_RESULT_LABELS,
  PRIORITY_LABELS,
  ROLE_LABELS,
  SECTOR_LABELS,
  SEVERITY_LABELS,
  getRecurrenceLabel,
} from "./labels";

const LABELS_BY_FIELD = {
  priority: PRIORITY_LABELS,
  result: CHECKLIST_RESULT_LABELS,
  role: ROLE_LABELS,
  sector: SECTOR_LABELS,
  severity: SEVERITY_LABELS,
};

const FORMATTER_BY_FIELD = {
  dueDate: formatLongDate,
  startDate: formatLongDate,
  endDate: formatLongDate,
  date: formatInstant,
  scheduledAt: formatInstant,
  durationMin: formatDuration,
  preTestPct: formatPercent,
  postTestPct: formatPercent,
  template: (template) => (template === "custom" ? "Custom" : template),
  timeZone: formatTimeZone,
};

const USER_FIELDS = ["assigneeId", "attendeeIds", "invitedIds", "leadAuditorId", "ownerId"];

const RECORD_NOUN_BY_FIELD = {
  chapterId: "chapter",
  correctiveTaskId: "task",
  requirementId: "requirement",
  requirementIds: "requirement",
  standardIds: "standard",
};

/**
 * Formats the old or new `value` of a changed `field`. `getUserName(id)` names a person;
 * `getRecordName(id)` names another record, or returns undefined for one that is not known.
 * Only a field that holds ids needs them.
 */
export function formatFieldValue(field, value, { getUserName, getRecordName } = {}) {
  if (field === "recurrence") return getRecurrenceLabel(value);
  if (value === null || value.length === 0) return "None";
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (field in LABELS_BY_FIELD) return LABELS_BY_FIELD[field][value];
  if (field in FORMATTER_BY_FIELD) return FORMATTER_BY_FIELD[field](value);
  const ids = [value].flat();
  if (USER_FIELDS.includes(field)) return ids.map((id) => getUserName(id)).join(", ");
  if (field in RECORD_NOUN_BY_FIELD) {
    const missingName = `a deleted ${RECORD_NOUN_BY_FIELD[field]}`;
    return ids.map((id) => getRecordName(id) ?? missingName).join(", ");
  }
  return value.toLocaleString("en");
}
