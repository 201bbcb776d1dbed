import { collectAssignments, findNextReview } from "../../src/domain/assignments";
import { createDraft, EMPTY_RECORDS } from "../../src/domain/records";

function collectFromRecords(recordsByCollection, role = "consultant") {
  const draft = createDraft(EMPTY_RECORDS);
  draft.put("members", { id: "colleague", displayName: "Priya Sharma" });
  Object.entries(recordsByCollection).forEach(([name, record]) => draft.put(name, record));
  return collectAssignments(draft.records, { userId: "user", role });
}

test.each([
  ["consultant", { assigneeId: "user", status: "rejected" }, [1, 0]],
  ["consultant", { assigneeId: "user", status: "submitted" }, [0, 0]],
  ["auditor", { assigneeId: "user", status: "open" }, [0, 0]],
  ["consultant", { assigneeId: "colleague", status: "open" }, [0, 0]],
  ["auditor", { assigneeId: "colleague", status: "submitted" }, [0, 1]],
  ["member", { assigneeId: "colleague", status: "submitted" }, [0, 0]],
])("for role=%s, the task %j gives [taskCount, reviewCount]=%j", (role, task, expectedCounts) => {
  const { tasks, reviews } = collectFromRecords({ tasks: { id: "task", ...task } }, role);
  expect([tasks.length, reviews.length]).toEqual(expectedCounts);
});

test.each([
  ["an attendee", {}, {}, 1],
  ["the lead auditor", { attendeeIds: [] }, { leadAuditorId: "user" }, 1],
  ["anyone else", { attendeeIds: [] }, {}, 0],
  ["an attendee, once done", { done: true }, {}, 0],
  ["an attendee, without a time", { scheduledAt: null }, {}, 0],
  ["an attendee, in a closed audit", {}, { status: "closed" }, 0],
])("a meeting, for %s", (_name, meeting, audit, expectedCount) => {
  const { meetings } = collectFromRecords({
    audits: { id: "audit", status: "planned", leadAuditorId: "colleague", ...audit },
    auditMeetings: {
      id: "meeting",
      auditId: "audit",
      attendeeIds: ["user"],
      scheduledAt: "2027-01-20T10:00:00Z",
      ...meeting,
    },
  });
  expect(meetings).toHaveLength(expectedCount);
});

test("a training session is listed only for those invited", () => {
  const countSessions = (invitedIds) =>
    collectFromRecords({ trainingSessions: { id: "session", invitedIds } }).trainingSessions.length;
  expect([countSessions(["user"]), countSessions(["colleague"])]).toEqual([1, 0]);
});

describe("findNextReview", () => {
  const createReview = (orgId, day) => ({ id: `${orgId}${day}`, orgId, dueDate: `2027-01-${day}` });
  const elsewhere = createReview("hospital", 15);
  const [first, second, third] = [11, 12, 13].map((day) => createReview("lab", day));

  test("takes the next one due in the same organisation", () => {
    expect(findNextReview([elsewhere, first, third], second)).toBe(third);
  });

  test("returns to a skipped one before it leaves the organisation", () => {
    expect(findNextReview([elsewhere, first], third)).toBe(first);
  });

  test("moves to another organisation", () => {
    expect(findNextReview([elsewhere], third)).toBe(elsewhere);
  });

  test("never returns the reviewed task", () => {
    expect(findNextReview([third], third)).toBeNull();
  });
});
