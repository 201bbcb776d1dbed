// Each write that works offline is served by the app's own definition of that mutation: a route
// only turns its request back into the mutation's payload.
import { MEETING_TYPES } from "../../src/domain/audits";
import { deriveResultId } from "../../src/domain/checklist";
import { getDateAtOffset } from "../../src/domain/dates";
import { getEvidenceMimeType } from "../../src/domain/evidence";
import { isChangeableInBatch } from "../../src/domain/taskBatches";
import { indexByUserId } from "../../src/domain/training";
import { MUTATION_DEFINITIONS } from "../../src/sync/mutations";
import { createId } from "../stack/createId";
import { ApiError, throwIfError } from "./errors";
import { createNextOccurrence } from "./recurrence";

export function runMutation(context, type, payload) {
  const { database, records, actor, orgId, now, clientTime = now, utcOffsetMinutes } = context;
  const { getError, getMetadata, apply } = MUTATION_DEFINITIONS[type];
  // A task that was written offline yesterday is judged by yesterday's date.
  const earlierMs = Math.min(Date.parse(now), Date.parse(clientTime));
  const today = getDateAtOffset(earlierMs, utcOffsetMinutes);

  throwIfError(getError(records, payload, { actor, orgId, today }));
  const { createdIds = [] } = getMetadata(records, payload);
  if (createdIds.some(database.hasId)) throw new ApiError("id_conflict");
  const mutation = { payload, orgId, userId: actor.userId, clientTime: now };
  database.commit(orgId, (draft) => apply(draft, payload, mutation));
}

/** The route answers with the record in `collection` that the payload's id names, if any. */
function createRoute(type, collection, getPayload, status) {
  return {
    status,
    handle(context) {
      const payload = getPayload(context);
      runMutation(context, type, payload);
      return context.database.getRecords(context.orgId)[collection].get(payload.id);
    },
  };
}

function createPostRoute(type, collection, getDefaults) {
  const getPayload = ({ params, body }) => ({ id: createId(), ...getDefaults(params.id), ...body });
  return createRoute(type, collection, getPayload, 201);
}

function createPatchRoute(type, collection) {
  return createRoute(type, collection, ({ params, body }) => {
    const { eventId = createId(), baseValues: _baseValues, ...changes } = body;
    return { id: params.id, eventId, changes };
  });
}

function createDeleteRoute(type, collection) {
  return createRoute(type, collection, ({ params }) => ({ id: params.id }));
}

const getTaskDefaults = () => ({
  eventId: createId(),
  description: "",
  priority: "med",
  requirementIds: [],
});

const getTaskPayload = ({ params, body }) => ({ id: params.id, eventId: createId(), ...body });

function importRequirements(context) {
  const { records, params, body } = context;
  runMutation(context, "importRequirements", { id: params.id, ...body });
  const countNew = (name) => body[name].filter(({ id }) => !records[name].has(id)).length;
  return {
    createdChapterCount: countNew("chapters"),
    createdRequirementCount: countNew("requirements"),
    updatedRequirementCount: body.requirements.length - countNew("requirements"),
  };
}

function createTasks(context) {
  const tasks = context.body.tasks.map((task) => ({
    id: createId(),
    ...getTaskDefaults(),
    ...task,
  }));
  runMutation(context, "createTasks", { tasks });
  return { createdCount: tasks.length };
}

function updateTasks(context) {
  const { database, orgId, records, body } = context;
  const { tasks: targets, ...changes } = body;
  const tasks = targets.map((target) => ({ eventId: createId(), ...target }));
  runMutation(context, "updateTasks", { tasks, changes });
  const changeableTasks = tasks
    .map(({ id }) => records.tasks.get(id))
    .filter((task) => task && isChangeableInBatch(task, Object.keys(changes)));
  const newTasksById = database.getRecords(orgId).tasks;
  return {
    updatedCount: changeableTasks.filter((task) => newTasksById.get(task.id) !== task).length,
    skippedCount: tasks.length - changeableTasks.length,
  };
}

function transitionTask(context) {
  const { database, orgId, params } = context;
  runMutation(context, "transitionTask", getTaskPayload(context));
  const task = database.getRecords(orgId).tasks.get(params.id);
  if (task.status === "accepted" && task.recurrence) createNextOccurrence(context, task);
  return task;
}

function addComment(context) {
  const payload = getTaskPayload(context);
  runMutation(context, "addComment", payload);
  return context.database.getRecords(context.orgId).taskEvents.get(payload.eventId);
}

function addEvidence(context) {
  const { database, orgId, params, body } = context;
  const { id = createId(), eventId = createId(), fileName, file } = body;
  runMutation(context, "addEvidence", {
    id,
    eventId,
    fileName,
    taskId: params.id,
    mimeType: getEvidenceMimeType({ fileName, mimeType: file.mimeType }),
    sizeBytes: file.buffer.length,
  });
  database.bytesByEvidenceId.set(id, file.buffer);
  return database.getRecords(orgId).evidence.get(id);
}

function getEvidenceRemoval({ records, params, query }) {
  const { taskId, fileName } = records.evidence.get(params.id) ?? {};
  return { id: params.id, eventId: query.eventId ?? createId(), taskId, fileName };
}

function markAttendance(context) {
  const { database, orgId, params, body } = context;
  runMutation(context, "markAttendance", { ...params, ...body });
  return indexByUserId(database.getRecords(orgId).attendance, params.id).get(params.userId);
}

function markGroupPresent(context) {
  const { params, body } = context;
  runMutation(context, "markGroupPresent", { id: params.id, ...body });
  return { markedCount: body.userIds.length };
}

function getChecklistPayload({ params: { id: auditId, requirementId }, body }) {
  const { baseValues: _baseValues, ...changes } = body;
  return { id: deriveResultId(auditId, requirementId), auditId, requirementId, changes };
}

export const MUTATION_ROUTES = {
  "PATCH /orgs/:id": createPatchRoute("updateOrganisation", "organisations"),

  "POST /orgs/:id/standards": createPostRoute("createStandard", "standards", () => ({
    chapters: [],
  })),
  "PATCH /standards/:id": createPatchRoute("updateStandard", "standards"),
  "DELETE /standards/:id": createDeleteRoute("deleteStandard", "standards"),
  "POST /standards/:id/import": { handle: importRequirements },

  "POST /standards/:id/chapters": createPostRoute("createChapter", "chapters", (standardId) => ({
    standardId,
  })),
  "PATCH /chapters/:id": createPatchRoute("updateChapter", "chapters"),
  "DELETE /chapters/:id": createDeleteRoute("deleteChapter", "chapters"),

  "POST /chapters/:id/requirements": createPostRoute(
    "createRequirement",
    "requirements",
    (chapterId) => ({ chapterId }),
  ),
  "PATCH /requirements/:id": createPatchRoute("updateRequirement", "requirements"),
  "DELETE /requirements/:id": createDeleteRoute("deleteRequirement", "requirements"),

  "POST /orgs/:id/tasks": createPostRoute("createTask", "tasks", getTaskDefaults),
  "PATCH /tasks/:id": createPatchRoute("updateTask", "tasks"),
  "DELETE /tasks/:id": createDeleteRoute("deleteTask", "tasks"),
  "POST /orgs/:id/tasks/batch": { status: 201, handle: createTasks },
  "PATCH /orgs/:id/tasks/batch": { handle: updateTasks },
  "POST /tasks/:id/transition": { handle: transitionTask },
  "POST /tasks/:id/comments": { status: 201, handle: addComment },

  "POST /tasks/:id/evidence": { status: 201, handle: addEvidence },
  "DELETE /evidence/:id": createRoute("removeEvidence", "evidence", getEvidenceRemoval),

  "POST /orgs/:id/audits": createPostRoute("createAudit", "audits", () => ({
    meetingIds: MEETING_TYPES.map(createId),
  })),
  "PATCH /audits/:id": createPatchRoute("updateAudit", "audits"),
  "DELETE /audits/:id": createDeleteRoute("deleteAudit", "audits"),
  "POST /audits/:id/close": createRoute("closeAudit", "audits", ({ params, body }) => ({
    id: params.id,
    conclusion: body.conclusion ?? "",
  })),
  "PATCH /audit-meetings/:id": createPatchRoute("updateMeeting", "auditMeetings"),
  "PUT /audits/:id/checklist/:requirementId": createRoute(
    "setChecklistResult",
    "checklistResults",
    getChecklistPayload,
  ),

  "POST /audits/:id/findings": createPostRoute("createFinding", "findings", (auditId) => ({
    auditId,
  })),
  "PATCH /findings/:id": createPatchRoute("updateFinding", "findings"),
  "DELETE /findings/:id": createDeleteRoute("deleteFinding", "findings"),
  "POST /findings/:id/corrective-task": createPostRoute(
    "createCorrectiveTask",
    "tasks",
    (findingId) => ({ ...getTaskDefaults(), findingId }),
  ),

  "POST /orgs/:id/training-sessions": createPostRoute(
    "createTrainingSession",
    "trainingSessions",
    () => ({ invitedIds: [] }),
  ),
  "PATCH /training-sessions/:id": createPatchRoute("updateTrainingSession", "trainingSessions"),
  "DELETE /training-sessions/:id": createDeleteRoute("deleteTrainingSession", "trainingSessions"),
  "PUT /training-sessions/:id/attendance/:userId": { handle: markAttendance },
  "POST /training-sessions/:id/mark-present": { handle: markGroupPresent },
  "POST /training-sessions/:id/feedback": createPostRoute(
    "addFeedback",
    "feedback",
    (sessionId) => ({ sessionId, comment: "" }),
  ),
};
