import { closeAudit, createCorrectiveTask, createFinding } from "../../dev/stack/auditSetup";
import { selectDashboard } from "../../src/store/selectors/progress";
import { selectUnsentChanges } from "../../src/store/selectors/sync";
import { startOfflineApp } from "../support/offlineApp";
import { seedTask, seedTeam } from "../support/seed";
import { seedAudit } from "../support/seedAudit";

let team;
let audit;
let requirementId;

beforeEach(async () => {
  team = await seedTeam();
  audit = await seedAudit(team);
  requirementId = audit.requirements[0].id;
});

const getServerRecords = () => team.api.getRecords(team.orgId);

async function seedCorrectiveTask() {
  const finding = await createFinding(team.auditor, audit, { requirementId });
  return createCorrectiveTask(team.auditor, finding, { assigneeId: team.member.id });
}

const createTaskValues = (findingId) => ({
  findingId,
  title: "Restart the log",
  assigneeId: team.member.id,
  dueDate: "2099-01-01",
});

test.each([
  ["pre_audit", "in_progress"],
  ["internal", "planned"],
])("marking type=%s done offline gives status=%s", async (type, expectedStatus) => {
  const app = await startOfflineApp(team, "auditor");

  await app.actions.updateMeeting(audit.meetingIdByType[type], { done: true });

  expect(app.getRecords().audits.get(audit.id).status).toBe(expectedStatus);
});

test.each([
  [
    "audit_not_started",
    "auditor",
    (actions) => actions.updateMeeting(audit.meetingIdByType.closing, { done: true }),
  ],
  ["closing_meeting_required", "auditor", (actions) => actions.closeAudit(audit.id)],
  ["role_forbidden", "auditor", (actions) => actions.deleteAudit(audit.id)],
  [
    "role_forbidden",
    "member",
    (actions) => actions.setChecklistResult(audit.id, requirementId, { result: "gap" }),
  ],
  [
    "invalid_lead_auditor",
    "owner",
    (actions) => actions.updateAudit(audit.id, { leadAuditorId: team.member.id }),
  ],
  [
    "invalid_date_range",
    "owner",
    (actions) => actions.updateAudit(audit.id, { startDate: "2099-01-01" }),
  ],
])("code=%s is raised offline for role=%s", async (code, role, runAction) => {
  const { actions } = await startOfflineApp(team, role);
  await expect(runAction(actions)).rejects.toMatchObject({ code });
});

test.each([
  [
    "corrective_task_exists",
    (actions, task) => actions.createTask(createTaskValues(task.findingId)),
  ],
  ["requirement_locked", (actions, task) => actions.updateTask(task.id, { requirementIds: [] })],
  [
    "requirement_locked",
    (actions, task) =>
      actions.updateFinding(task.findingId, { requirementId: audit.requirements[1].id }),
  ],
])("code=%s protects a corrective task offline", async (code, runAction) => {
  const task = await seedCorrectiveTask();
  const { actions } = await startOfflineApp(team, "owner");
  await expect(runAction(actions, task)).rejects.toMatchObject({ code });
});

test("the corrective task of a closed audit's major finding cannot be deleted", async () => {
  const task = await seedCorrectiveTask();
  await closeAudit(team.owner, audit);
  const { actions } = await startOfflineApp(team, "owner");

  await expect(actions.deleteTask(task.id)).rejects.toMatchObject({
    code: "corrective_task_locked",
  });
});

test("a deleted corrective task can be replaced offline", async () => {
  const { id, findingId } = await seedCorrectiveTask();
  const app = await startOfflineApp(team, "owner");
  await app.actions.deleteTask(id);

  const newTaskId = await app.actions.createTask(createTaskValues(findingId));
  await app.reconnect();

  expect(getServerRecords().findings.get(findingId).correctiveTaskId).toBe(newTaskId);
});

test("a major finding lowers the percentage before it is sent", async () => {
  await seedTask(team, { status: "accepted", requirementIds: [requirementId] });
  const app = await startOfflineApp(team, "auditor");
  expect(selectDashboard(app.getState()).overallPercent).toBe(25);

  await app.actions.createFinding(audit.id, { requirementId, severity: "major", description: "A" });

  expect(selectDashboard(app.getState()).overallPercent).toBe(0);
});

test("closing waits behind a finding that was refused", async () => {
  const app = await startOfflineApp(team, "auditor");
  await app.actions.updateMeeting(audit.meetingIdByType.opening, { done: true });
  await app.actions.updateMeeting(audit.meetingIdByType.closing, { done: true });
  await app.actions.createFinding(audit.id, { requirementId, severity: "minor", description: "A" });
  await app.actions.closeAudit(audit.id);
  await team.owner.request("DELETE", `/requirements/${requirementId}`);

  await app.reconnect();

  expect(selectUnsentChanges(app.getState()).map(({ state }) => state)).toEqual([
    "failed",
    "queued",
  ]);
  expect(getServerRecords().audits.get(audit.id).status).toBe("in_progress");
});

test("a deleted standard leaves the scope offline", async () => {
  const app = await startOfflineApp(team, "owner");

  await app.actions.deleteStandard(audit.standardIds[0]);

  expect(app.getRecords().audits.get(audit.id).standardIds).toEqual([]);
});
