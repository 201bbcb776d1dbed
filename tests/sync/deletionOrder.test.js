import { createCorrectiveTask, createFinding } from "../../dev/stack/auditSetup";
import { selectBlockedChanges } from "../../src/store/selectors/sync";
import { seedAudit } from "../support/seedAudit";
import { waitUntilIdle } from "../support/startApp";
import { createErrorResponse, isUploadRequest, startScenario } from "./support/scenario";

let scenario;
let audit;
let requirement;

beforeEach(async () => {
  scenario = await startScenario();
  audit = await seedAudit(scenario.team);
  requirement = { ...audit.requirements[0], standardId: audit.standardIds[0] };
  await waitUntilIdle();
});

describe("after an edit that links a requirement and waits behind an upload", () => {
  let releaseUpload;

  beforeEach(async () => {
    const { actions, task } = scenario;
    releaseUpload = scenario.holdMatching(isUploadRequest);
    await scenario.addPhoto(task.id);
    await actions.updateTask(task.id, { title: "Edited", requirementIds: [requirement.id] });
  });

  test.each([
    ["deleteRequirement", "id"],
    ["deleteChapter", "chapterId"],
    ["deleteStandard", "standardId"],
  ])("%s is sent after the edit, so both succeed", async (actionName, idField) => {
    await scenario.actions[actionName](requirement[idField]);
    await waitUntilIdle();

    await releaseUpload();

    const { tasks, requirements } = scenario.getServerRecords();
    expect(tasks.get(scenario.task.id)).toMatchObject({ title: "Edited", requirementIds: [] });
    expect(requirements.has(requirement.id)).toBe(false);
  });

  test("the deletion of another requirement does not wait", async () => {
    const { id } = audit.requirements[1];

    await scenario.actions.deleteRequirement(id);
    await waitUntilIdle();

    expect(scenario.getServerRecords().requirements.has(id)).toBe(false);
  });

  test("the deletion is a follower of the upload, so discarding that keeps it", async () => {
    await scenario.actions.deleteRequirement(requirement.id);
    const [upload, ...laterChanges] = scenario.listChanges();

    expect(selectBlockedChanges(scenario.getState(), upload.id)).toEqual({
      dependents: [],
      followers: laterChanges,
    });
  });
});

test("a deletion does not wait for a refused change that uses the requirement", async () => {
  const { actions, task } = scenario;
  scenario.interceptMatching(
    ({ method }) => method === "PATCH",
    () => createErrorResponse(403, "role_forbidden"),
  );
  await actions.updateTask(task.id, { requirementIds: [requirement.id] });

  await actions.deleteRequirement(requirement.id);
  await waitUntilIdle();

  expect(scenario.getServerRecords().requirements.has(requirement.id)).toBe(false);
});

test("a standard is deleted only after the earlier closing of an audit that covers it", async () => {
  const { actions, device } = scenario;
  await scenario.setOffline(true);
  await actions.updateMeeting(audit.meetingIdByType.opening, { done: true });
  await actions.updateMeeting(audit.meetingIdByType.closing, { done: true });
  await actions.closeAudit(audit.id);
  await actions.deleteStandard(requirement.standardId);
  scenario.interceptMatching(
    ({ method }) => method === "PATCH",
    () => createErrorResponse(403, "role_forbidden"),
  );
  await scenario.setOffline(false);
  device.intercept(null);

  await actions.retryMutation(scenario.listChanges()[0].id);
  await waitUntilIdle();

  expect(scenario.getServerRecords().audits.get(audit.id).closedScope).toMatchObject([
    { id: requirement.standardId },
  ]);
});

test("a replacement corrective task waits for a deletion that is behind an upload", async () => {
  const { actions, team } = scenario;
  const finding = await createFinding(team.auditor, audit, { requirementId: requirement.id });
  const values = { title: "Restart the log", assigneeId: team.member.id, dueDate: "2099-01-01" };
  const { id } = await createCorrectiveTask(team.auditor, finding, values);
  await waitUntilIdle();
  const releaseUpload = scenario.holdMatching(isUploadRequest);
  await scenario.addPhoto(id);
  await actions.deleteTask(id);
  const replacementId = await actions.createTask({ ...values, findingId: finding.id });
  await waitUntilIdle();

  await releaseUpload();

  expect(scenario.getServerRecords().findings.get(finding.id).correctiveTaskId).toBe(replacementId);
});
