import { hasPermission } from "../../src/domain/permissions";
import { COLLECTIONS, EMPTY_RECORDS, filterRecords } from "../../src/domain/records";
import { canReadTaskDetail } from "../../src/domain/tasks";
import { findMember, findUser } from "./access";
import { ApiError } from "./errors";

const PING_INTERVAL_MS = 15_000;

const mapCollections = (getValue) =>
  Object.fromEntries(COLLECTIONS.map((name) => [name, getValue(name)]));

const filterMap = (recordsById, predicate) =>
  new Map([...recordsById].filter(([, record]) => predicate(record)));

export function getReadableRecords(records, actor) {
  const isPermitted = (action) => hasPermission(actor.role, action);
  const isTaskReadable = ({ taskId }) => canReadTaskDetail(actor, records.tasks.get(taskId));
  return {
    ...records,
    invites: filterMap(records.invites, () => isPermitted("read_invites")),
    taskEvents: filterMap(records.taskEvents, isTaskReadable),
    evidence: filterMap(records.evidence, isTaskReadable),
    auditMeetings: filterMap(
      records.auditMeetings,
      ({ attendeeIds }) => isPermitted("read_audit_detail") || attendeeIds.includes(actor.userId),
    ),
    checklistResults: filterMap(records.checklistResults, () => isPermitted("read_audit_detail")),
    feedback: filterMap(
      records.feedback,
      ({ userId }) => isPermitted("read_any_feedback") || userId === actor.userId,
    ),
  };
}

/** A cursor is "role:revision". */
function getSnapshotAtCursor(snapshots, cursor, actor) {
  if (!cursor) return EMPTY_RECORDS;
  const [role, revision] = cursor.split(":");
  if (role !== actor.role || !snapshots[revision]) throw new ApiError("resync_required");
  return snapshots[revision];
}

/** Answers with the difference between what the caller could read at the cursor and can now. */
function getChanges({ database, orgId, records, actor, query, now, utcOffsetMinutes }) {
  const snapshots = database.getSnapshots(orgId);
  const previous = getReadableRecords(getSnapshotAtCursor(snapshots, query.cursor, actor), actor);
  const current = getReadableRecords(records, actor);
  return {
    records: mapCollections((name) =>
      filterRecords(current[name], (record) => record !== previous[name].get(record.id)),
    ),
    deletedIds: mapCollections((name) =>
      [...previous[name].keys()].filter((id) => !current[name].has(id)),
    ),
    cursor: `${actor.role}:${snapshots.length - 1}`,
    hasMore: false,
    remainingCount: 0,
    serverTime: now,
    utcOffsetMinutes,
  };
}

function streamEvents({ database, orgId, user, token }) {
  let pingTimer;
  let unsubscribe;

  function stop() {
    clearInterval(pingTimer);
    unsubscribe();
  }

  function start(controller) {
    const sendEvent = (name) =>
      controller.enqueue(Uint8Array.from(new TextEncoder().encode(`event: ${name}\ndata: {}\n\n`)));
    pingTimer = setInterval(() => sendEvent("ping"), PING_INTERVAL_MS);
    unsubscribe = database.subscribe((changedOrgId) => {
      if (!findUser(database, token) || !findMember(database, orgId, user.id)) {
        stop();
        controller.close();
      } else if (changedOrgId === orgId) {
        sendEvent("changed");
      }
    });
    sendEvent("changed");
  }

  return new ReadableStream({ start, cancel: stop });
}

function streamEvidence({ database, records, actor, params }) {
  if (!records.evidence.has(params.id)) throw new ApiError("not_found");
  if (!getReadableRecords(records, actor).evidence.has(params.id)) {
    throw new ApiError("role_forbidden");
  }
  return new ReadableStream({
    start(controller) {
      controller.enqueue(database.bytesByEvidenceId.get(params.id));
      controller.close();
    },
  });
}

export const SYNC_ROUTES = {
  "GET /orgs/:id/changes": { handle: getChanges },
  "GET /orgs/:id/events": { handle: streamEvents },
  "GET /evidence/:id/content": { handle: streamEvidence },
};
