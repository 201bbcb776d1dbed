import { hasPermission } from "./permissions";
import { filterRecords } from "./records";
import { canReviewTask, canWorkOnTask, compareByDueDate, isToDo } from "./tasks";

// An assignment is an item of GET /me/assignments. Its `kind` names the list that it came in.

export const ASSIGNMENT_KINDS = ["tasks", "reviews", "meetings", "trainingSessions"];

function summariseTask({ id, orgId, title, dueDate, priority, status }) {
  return { id, orgId, title, dueDate, priority, status };
}

function listMeetings({ audits, auditMeetings }, { userId, role }) {
  return Array.from(auditMeetings.values()).flatMap((meeting) => {
    const { id, auditId, type, scheduledAt } = meeting;
    const audit = audits.get(auditId);
    const isLeadAuditor =
      audit.leadAuditorId === userId && hasPermission(role, "read_audit_detail");
    const isExpected = isLeadAuditor || meeting.attendeeIds.includes(userId);
    const isPending = scheduledAt !== null && !meeting.done && audit.status !== "closed";
    if (!isExpected || !isPending) return [];
    return { id, orgId: audit.orgId, auditId, auditTitle: audit.title, type, scheduledAt };
  });
}

/** The lists of GET /me/assignments for one organisation's `records`, past instants included. */
export function collectAssignments(records, actor) {
  const { tasks, members, trainingSessions } = records;
  const isOwnTask = (task) => isToDo(task) && canWorkOnTask(actor, task);
  const isReview = (task) => task.status === "submitted" && canReviewTask(actor, task);
  const isInvited = ({ invitedIds }) => invitedIds.includes(actor.userId);
  return {
    tasks: filterRecords(tasks, isOwnTask).map(summariseTask),
    reviews: filterRecords(tasks, isReview).map((task) => ({
      ...summariseTask(task),
      assigneeName: members.get(task.assigneeId).displayName,
    })),
    meetings: listMeetings(records, actor),
    trainingSessions: filterRecords(trainingSessions, isInvited).map(
      ({ id, orgId, topic, date }) => ({ id, orgId, topic, date }),
    ),
  };
}

export function flattenAssignments(lists) {
  return ASSIGNMENT_KINDS.flatMap((kind) => lists[kind].map((item) => ({ ...item, kind })));
}

/** Takes the assignments that match `isLocal` from `localItems`, and the rest from `serverItems`. */
export function overlayAssignments(serverItems, localItems, isLocal) {
  return [...serverItems.filter((item) => !isLocal(item)), ...localItems.filter(isLocal)];
}

/** Returns a predicate for the assignments that `mutations` create, change or delete. */
export function createMutationMatcher(mutations) {
  const ids = new Set(mutations.flatMap(({ scopeIds, createdIds }) => scopeIds.concat(createdIds)));
  return (item) => ids.has(item.id) || ids.has(item.auditId);
}

/**
 * The review to show after `task`: the next one due in its organisation, else the first that was
 * skipped there, else the first of `reviews` elsewhere. Null when none is left.
 */
export function findNextReview(reviews, task) {
  const others = reviews.filter(({ id }) => id !== task.id);
  const siblings = others.filter(({ orgId }) => orgId === task.orgId);
  return (
    siblings.find((item) => compareByDueDate(item, task) > 0) ?? siblings[0] ?? others[0] ?? null
  );
}
