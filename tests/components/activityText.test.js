import { listEntryDetails } from "../../src/components/activity/detailText";
import { getEntrySentence } from "../../src/components/activity/entrySentences";
import { createEntry } from "../support/activityEntries";

const createChange = (...values) => createEntry("fields_changed", ...values);
const listDetails = (entry) =>
  listEntryDetails(entry, getEntrySentence(entry).statedFields ?? [], (id) => `Name of ${id}`).map(
    ({ label, oldText, newText }) => [label, oldText, newText],
  );

const REMOVAL = { status: ["active", "removed"] };

test.each([
  ["joined as Auditor", createEntry("created", "members", "Meera", { role: [null, "auditor"] })],
  ["changed the role of Ravi", createChange("members", "Ravi", { role: ["member", "owner"] })],
  ["removed Ravi", createChange("members", "Ravi", REMOVAL)],
  ["left", createChange("members", "Meera", REMOVAL, { recordId: "author-id" })],
  ["revoked the invite for a@example.com", createEntry("deleted", "invites", "a@example.com")],
  ["declined the invite for a@example.com", createEntry("declined", "invites", "a@example.com")],
  ["changed “Sign”", createEntry("unknown_type", "tasks", "Sign")],
  [
    "changed the Owner of the organisation “Lab”",
    createChange("organisations", "Lab", { ownerId: ["a", "b"] }),
  ],
  ["deleted the task “Sign”", createEntry("deleted", "tasks", "Sign")],
  [
    "rejected the task “Sign”",
    createChange("tasks", "Sign", { status: ["submitted", "rejected"] }),
  ],
  ["overwrote another edit of the task “Sign”", createEntry("conflict", "tasks", "Sign")],
  [
    "created the task “Sign” and 24 others",
    createEntry("batch_created", "tasks", "Sign", { taskCount: [null, 25] }),
  ],
  [
    "marked requirement 4.2 as not applicable",
    createChange("requirements", "4.2", { applicable: [true, false] }),
  ],
  [
    "changed the severity of finding 2 on COP.1",
    createChange("findings", "Finding 2 on COP.1", { severity: ["major", "minor"] }),
  ],
  ["started the audit “Q1”", createChange("audits", "Q1", { status: ["planned", "in_progress"] })],
  ["closed the audit “Q1”", createChange("audits", "Q1", { status: ["in_progress", "closed"] })],
  [
    "marked the opening meeting as done",
    createChange("audit_meetings", "Opening meeting", { done: [false, true] }),
  ],
])("formats an entry as: %s", (expected, entry) => {
  expect(getEntrySentence(entry).action).toBe(expected);
});

test.each([
  ["severity", ["major", "minor"], ["Severity", "Major", "Minor"]],
  ["dueDate", ["2027-01-14", "2027-02-01"], ["Due date", "Thu 14 Jan 2027", "Mon 1 Feb 2027"]],
  ["assigneeId", ["a", "b"], ["Assignee", "Name of a", "Name of b"]],
  ["attendeeIds", [["a", "b"], []], ["Attendees", "Name of a, Name of b", "None"]],
  ["attendance.a", [true, false], ["Name of a", "Present", "Absent"]],
  ["timeZone", ["UTC", "America/New_York"], ["Time zone", "UTC", "New York"]],
  ["preTestPct", [null, 0], ["Pre-test", null, "0%"]],
  ["durationMin", [45, 90], ["Duration", "45 min", "1 h 30 min"]],
])("formats the values of %s", (field, values, expected) => {
  expect(listDetails(createChange("tasks", "Sign", { [field]: values }))).toEqual([expected]);
});

test("lists a deleted task's values with the entry's labelById", () => {
  const values = { requirementIds: [["a"], null] };
  const entry = createEntry("deleted", "tasks", "Sign", values, { labelById: { a: "4.2" } });
  expect(listDetails(entry)).toEqual([["Requirements", "4.2", null]]);
});

test("omits fields without a label", () => {
  const values = { invitedBy: ["a", "b"], expiresAt: ["2027-01-01T00:00Z", "2027-02-01T00:00Z"] };
  expect(listDetails(createChange("invites", "a@example.com", values))).toEqual([]);
});
