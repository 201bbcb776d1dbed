import { selectIsWaiting } from "../../src/store/selectors/sync";
import { waitUntilIdle } from "../support/startApp";
import { isWrite, startScenario } from "../sync/support/scenario";

let scenario;
let task;

beforeEach(async () => {
  scenario = await startScenario();
  ({ task } = scenario);
});

describe("an offline edit", () => {
  beforeEach(async () => {
    await scenario.setOffline(true);
    await scenario.actions.updateTask(task.id, { title: "Edited" });
  });

  test("is shown immediately", () => {
    expect(scenario.getRecords().tasks.get(task.id).title).toBe("Edited");
  });

  test("is marked as waiting until it is sent", async () => {
    expect(selectIsWaiting(scenario.getState(), task.id)).toBe(true);
    await scenario.setOffline(false);
    expect(selectIsWaiting(scenario.getState(), task.id)).toBe(false);
  });
});

test("saving a form sends only the fields that its user changed", async () => {
  await scenario.team.consultant.request("PATCH", `/tasks/${task.id}`, { priority: "high" });
  await waitUntilIdle();

  await scenario.actions.updateTask(task.id, { title: "Edited", priority: task.priority }, task);
  await waitUntilIdle();

  expect(scenario.getServerRecords().tasks.get(task.id)).toMatchObject({
    title: "Edited",
    priority: "high",
  });
});

test("a double tap is refused, not repeated", async () => {
  const { deleteTask } = scenario.actions;

  const results = await Promise.allSettled([deleteTask(task.id), deleteTask(task.id)]);

  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected"]);
});

test("a file over the limit is refused before anything is stored", async () => {
  const file = { ...scenario.device.createPickedFile(), sizeBytes: 30 * 1024 * 1024 };

  await expect(scenario.actions.addEvidence(task.id, file)).rejects.toMatchObject({
    code: "file_too_large",
  });

  expect(await scenario.device.services.queuedFiles.listFiles("")).toEqual([]);
});

test("a photo taken while the system killed the app is added at the next start", async () => {
  const { pickers } = scenario.device.services;
  pickers.takePhoto.mockReturnValueOnce(new Promise(() => {}));
  scenario.actions.pickEvidence(task.id, "camera");
  await waitUntilIdle();
  pickers.getPendingFiles.mockResolvedValueOnce([scenario.device.createPickedFile()]);

  await scenario.restart();

  expect(scenario.listServerFileNames()).toEqual(["photo.jpg"]);
});

test("creating an organisation again after a lost response creates only one", async () => {
  const values = { name: "New Lab", sector: "lab" };
  scenario.interceptMatching(isWrite, async (_request, send) => {
    await send();
    throw new Error("The response was dropped");
  });
  await expect(scenario.actions.createOrganisation(values)).rejects.toThrow();
  scenario.device.intercept(null);

  await scenario.actions.createOrganisation(values);

  expect(await scenario.team.owner.request("GET", "/orgs")).toHaveLength(2);
});

test("an edit keeps the identity of the records that earlier queued edits changed", async () => {
  await scenario.setOffline(true);
  await scenario.actions.updateTask(task.id, { title: "Edited" });
  const editedTask = scenario.getRecords().tasks.get(task.id);

  await scenario.actions.updateTask(scenario.otherTask.id, { title: "Also edited" });

  expect(scenario.getRecords().tasks.get(task.id)).toBe(editedTask);
});
