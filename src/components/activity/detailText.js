import { formatFieldValue } from "../../lib/fieldValues";
import { FIELD_LABELS, getPresenceLabel } from "../../lib/labels";

const ATTENDANCE_PREFIX = "attendance.";

// A field without a label, such as an invite's expiry, is internal and is not shown.
const LABEL_BY_FIELD = {
  ...FIELD_LABELS,
  template: "Template",
  role: "Role",
  ownerId: "Owner",
  comment: "Comment",
  correctiveTaskId: "Corrective task",
  createdChapterCount: "New chapters",
  createdRequirementCount: "New requirements",
  updatedRequirementCount: "Existing requirements",
};

export const isAttendanceField = (field) => field.startsWith(ATTENDANCE_PREFIX);

const isEmpty = (value) => value === null || value.length === 0;

/**
 * Formats an entry's changes as [{field, label, oldText, newText}], without `statedFields`. A text is
 * null for a value that did not exist: before it was first set, or after its record was deleted.
 */
export function listEntryDetails({ activityType, changes, labelById }, statedFields, getUserName) {
  const names = { getUserName, getRecordName: (id) => labelById[id] };
  const hasNewValues = ["created", "fields_changed", "conflict", "imported"].includes(activityType);

  function describeChange({ field, oldValue, newValue }) {
    const isAttendance = isAttendanceField(field);
    const formatValue = (value) =>
      isAttendance ? getPresenceLabel(value) : formatFieldValue(field, value, names);
    return {
      field,
      label: isAttendance
        ? getUserName(field.slice(ATTENDANCE_PREFIX.length))
        : LABEL_BY_FIELD[field],
      oldText: isEmpty(oldValue) && activityType !== "conflict" ? null : formatValue(oldValue),
      newText: hasNewValues ? formatValue(newValue) : null,
    };
  }

  return changes
    .filter(({ field }) => field in LABEL_BY_FIELD || isAttendanceField(field))
    .filter(({ field }) => !statedFields.includes(field))
    .map(describeChange);
}
