import { millisecondsInHour } from "date-fns/constants";

import { selectBlockedChanges } from "../../src/store/selectors/sync";
import { waitUntilIdle } from "../support/startApp";
import {
  advanceTime,
  createErrorResponse,
  isPullRequest,
  isWrite,
  startScenario,
} from "./support/scenario";

const STANDARD = { template: "custom", code: "QMS", title: "Manual", version: "" };
const LONGEST_BACKOFF_MS = 30_000;

let scenario;
let task;
let otherTask;

beforeEach(async () => {
  scenario = await startScenario();
  ({ task, otherTask } = scenario);
});

function createTask(values) {
  const assigneeId = scenario.team.member.id;
  return scenario.actions.createTask({
    title: "New",
    assigneeId,
    dueDate: "2027-02-01",
    ...values,
  });
}

/** Returns the distinct values of `getValue` over all state changes from now on. */
function observeValues(getValue) {
  const values = new Set();
  scenario.auth.store.getState().session.store.subscribe(() => values.add(getValue()));
  return values;
}

describe("order", () => {
  test("queued mutations are sent in the order in which they were made", async () => {
    await scenario.setOffline(true);
    await scenario.actions.addComment(task.id, "1");
    await scenario.actions.addComment(otherTask.id, "2");
    await scenario.actions.addComment(task.id, "3");

    await scenario.setOffline(false);

    expect(scenario.listServerComments()).toEqual(["1", "2", "3"]);
  });

  test("only one request that is not an upload is in flight", async () => {
    scenario.holdMatching(isWrite);

    await scenario.actions.addComment(task.id, "1");
    await scenario.actions.addComment(otherTask.id, "2");
    await waitUntilIdle();

    expect(scenario.countRequests(isWrite)).toBe(1);
  });

  test("a record that is created, edited and deleted offline never reappears", async () => {
    await scenario.setOffline(true);
    const id = await createTask();
    await scenario.actions.updateTask(id, { title: "Edited" });
    await scenario.actions.deleteTask(id);
    const isShownValues = observeValues(() => scenario.getRecords().tasks.has(id));

    await scenario.setOffline(false);

    expect(isShownValues).toEqual(new Set([false]));
    expect(scenario.getServerRecords().tasks.has(id)).toBe(false);
    expect(scenario.getState().mutations).toEqual([]);
  });

  test("a pull that began before the acknowledgement does not revert the edit", async () => {
    const releasePull = scenario.holdMatching(isPullRequest, { isSentFirst: true });
    scenario.actions.syncNow();
    await waitUntilIdle();
    await scenario.actions.updateTask(task.id, { title: "Edited" });
    const titles = observeValues(() => scenario.getRecords().tasks.get(task.id).title);
    await waitUntilIdle();

    await releasePull();

    expect(titles).toEqual(new Set(["Edited"]));
  });
});

describe("a transient failure", () => {
  test("a lost response leaves one record, and the queue continues", async () => {
    scenario.interceptMatching(isWrite, async (_request, send) => {
      scenario.device.intercept(null);
      await send();
      throw new Error("The response was dropped");
    });
    await scenario.actions.addComment(task.id, "1");
    await scenario.actions.addComment(task.id, "2");

    await advanceTime(LONGEST_BACKOFF_MS);

    expect(scenario.listServerComments()).toEqual(["1", "2"]);
  });

  test.each([
    ["the server is down for hours", createErrorResponse(503, "unavailable")],
    ["the server's disk is full", createErrorResponse(503, "storage_unavailable")],
    ["a proxy answers 500", { status: 500, data: "<html>Error</html>", headers: {} }],
    ["a captive portal answers 200", { status: 200, data: "<html>Log in</html>", headers: {} }],
    ["a captive portal answers 403", { status: 403, data: "<html>Log in</html>", headers: {} }],
  ])("the change is kept and sent later when %s", async (_name, response) => {
    scenario.device.intercept(() => response);
    await scenario.actions.addComment(task.id, "Kept");
    await advanceTime(3 * millisecondsInHour);
    expect(scenario.listChanges()).toMatchObject([{ state: "queued" }]);

    scenario.device.intercept(null);
    await advanceTime(LONGEST_BACKOFF_MS);

    expect(scenario.listServerComments()).toEqual(["Kept"]);
  });

  test("a 429 is not sent again before its Retry-After", async () => {
    const response = createErrorResponse(429, "rate_limited", { "retry-after": "120" });
    scenario.interceptMatching(isWrite, () => response);
    await scenario.actions.addComment(task.id, "Kept");

    await advanceTime(119_000);
    expect(scenario.countRequests(isWrite)).toBe(1);
    await advanceTime(1000);

    expect(scenario.countRequests(isWrite)).toBe(2);
  });

  test("the fifth 500 marks the mutation as failed", async () => {
    scenario.interceptMatching(isWrite, () => createErrorResponse(500, "internal_error"));
    await scenario.actions.addComment(task.id, "Kept");

    await advanceTime(millisecondsInHour);

    expect(scenario.countRequests(isWrite)).toBe(5);
    expect(scenario.listChanges()).toMatchObject([
      { state: "failed", errorCode: "internal_error" },
    ]);
  });
});

describe("a refusal", () => {
  beforeEach(async () => {
    scenario.interceptMatching(
      ({ method, path }) => method === "PATCH" || path.endsWith("/standards"),
      () => createErrorResponse(403, "role_forbidden"),
    );
  });

  async function refuseEdit() {
    await scenario.actions.updateTask(task.id, { title: "My title" });
    await waitUntilIdle();
    return scenario.listChanges()[0].id;
  }

  async function queueTaskBehindRefusedStandard() {
    await scenario.setOffline(true);
    const standardId = await scenario.actions.createStandard(STANDARD);
    const chapterId = await scenario.actions.createChapter(standardId, { code: "1", title: "A" });
    const requirement = { code: "1.1", text: "Keep records" };
    const requirementId = await scenario.actions.createRequirement(chapterId, requirement);
    const taskId = await createTask({ requirementIds: [requirementId] });
    await scenario.setOffline(false);
    return taskId;
  }

  test("reverts the screen", async () => {
    await refuseEdit();

    expect(scenario.getRecords().tasks.get(task.id).title).toBe("First task");
  });

  test("is announced with a shortened name", async () => {
    const title = "a".repeat(120);

    await scenario.actions.createStandard({ ...STANDARD, title });
    await waitUntilIdle();

    expect(scenario.listNotices()).toEqual([expect.stringContaining(`“${"a".repeat(40)}…”`)]);
  });

  test("keeps its reason and the input across a restart", async () => {
    await refuseEdit();

    await scenario.restart();

    expect(scenario.listChanges()).toMatchObject([
      { state: "failed", errorCode: "role_forbidden", details: ["Title: My title"] },
    ]);
  });

  test("blocks later changes to the same task only", async () => {
    await refuseEdit();

    await scenario.actions.addComment(task.id, "Same task");
    await scenario.actions.addComment(otherTask.id, "Other task");
    await waitUntilIdle();

    expect(scenario.listServerComments()).toEqual(["Other task"]);
  });

  test("blocks a change that uses a record which it creates", async () => {
    const taskId = await queueTaskBehindRefusedStandard();

    expect(scenario.countRequests(isWrite)).toBe(1);
    expect(scenario.getRecords().tasks.get(taskId).requirementIds).toEqual([]);
  });

  test("is sent again by Retry", async () => {
    const mutationId = await refuseEdit();
    scenario.device.intercept(null);

    await scenario.actions.retryMutation(mutationId);
    await waitUntilIdle();

    expect(scenario.getServerRecords().tasks.get(task.id).title).toBe("My title");
  });

  test("unblocks its followers when it is discarded", async () => {
    const mutationId = await refuseEdit();
    await scenario.actions.addComment(task.id, "Follower");

    await scenario.actions.discardMutation(mutationId);
    await waitUntilIdle();

    expect(scenario.listServerComments()).toEqual(["Follower"]);
  });

  test("is discarded together with the dependents that it lists", async () => {
    await queueTaskBehindRefusedStandard();
    const [{ id }, ...laterChanges] = scenario.listChanges();
    expect(selectBlockedChanges(scenario.getState(), id).dependents).toEqual(laterChanges);

    await scenario.actions.discardMutation(id);

    expect(scenario.listChanges()).toEqual([]);
  });
});
