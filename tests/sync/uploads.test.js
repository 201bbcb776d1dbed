import { MAX_EVIDENCE_BYTES } from "../../src/domain/limits";
import { selectTaskEvidence } from "../../src/store/selectors/evidence";
import { waitUntilIdle } from "../support/startApp";
import {
  advanceTime,
  createErrorResponse,
  isUploadRequest,
  startScenario,
} from "./support/scenario";

let scenario;
let device;
let task;

beforeEach(async () => {
  scenario = await startScenario({ role: "member" });
  ({ device, task } = scenario);
});

const listUploadStates = () =>
  selectTaskEvidence(scenario.getState(), task.id).map(({ uploadState }) => uploadState);
const getServerStatus = () => scenario.getServerRecords().tasks.get(task.id).status;
const getUploadConfig = () => device.requests.findLast(isUploadRequest).config;

test("edits and a photo are sent after the app is killed and the system purges its cache", async () => {
  await scenario.setOffline(true);
  await scenario.actions.addComment(task.id, "In the basement");
  await scenario.addPhoto(task.id, "boiler.jpg");
  await device.purgeCacheDirectory();
  await scenario.restart();

  await scenario.setOffline(false);

  expect(scenario.listServerComments()).toEqual(["In the basement"]);
  expect(scenario.listServerFileNames()).toEqual(["boiler.jpg"]);
});

test("an upload that was in flight when the app was killed is sent again", async () => {
  scenario.holdMatching(isUploadRequest);
  await scenario.addPhoto(task.id, "boiler.jpg");
  await waitUntilIdle();
  device.intercept(null);

  await scenario.restart();

  expect(scenario.listServerFileNames()).toEqual(["boiler.jpg"]);
});

test("files go from queued through uploading to done, one at a time and in order", async () => {
  await scenario.setOffline(true);
  await scenario.addPhoto(task.id, "1.jpg");
  await scenario.addPhoto(task.id, "2.jpg");
  expect(listUploadStates()).toEqual(["queued", "queued"]);

  const release = scenario.holdMatching(isUploadRequest);
  await scenario.setOffline(false);
  expect(listUploadStates()).toEqual(["uploading", "queued"]);

  await release();
  expect(listUploadStates()).toEqual(["done", "done"]);
  expect(scenario.listServerFileNames()).toEqual(["1.jpg", "2.jpg"]);
});

test("a 25 MB upload that keeps making progress finishes after half an hour", async () => {
  const release = scenario.holdMatching(isUploadRequest);
  const file = device.createPickedFile({ sizeBytes: MAX_EVIDENCE_BYTES });
  await scenario.actions.addEvidence(task.id, file);

  for (let percent = 1; percent <= 100; percent += 1) {
    await advanceTime(18_000);
    getUploadConfig().onUploadProgress({ progress: percent / 100 });
  }
  await release();

  expect(scenario.countRequests(isUploadRequest)).toBe(1);
  expect(listUploadStates()).toEqual(["done"]);
});

test("an upload without progress for 30 s is cancelled and sent again", async () => {
  scenario.holdMatching(isUploadRequest);
  await scenario.addPhoto(task.id, "boiler.jpg");

  await advanceTime(31_000);

  expect(scenario.countRequests(isUploadRequest)).toBe(2);
});

test("a slow upload does not block an edit to another task", async () => {
  scenario.holdMatching(isUploadRequest);
  await scenario.addPhoto(task.id, "boiler.jpg");

  await scenario.actions.addComment(scenario.otherTask.id, "Not waiting");
  await waitUntilIdle();

  expect(scenario.listServerComments()).toEqual(["Not waiting"]);
});

describe("a submission behind two uploads, of which the second fails", () => {
  beforeEach(async () => {
    await scenario.setOffline(true);
    await scenario.addPhoto(task.id, "1.jpg");
    await scenario.addPhoto(task.id, "2.jpg");
    await scenario.actions.submitTask(task.id);
    scenario.interceptMatching(
      (request) => isUploadRequest(request) && request.config.data.get("fileName") === "2.jpg",
      () => createErrorResponse(413, "file_too_large"),
    );
    await scenario.setOffline(false);
  });

  test("waits", () => {
    expect(listUploadStates()).toEqual(["done", "failed"]);
    expect(getServerStatus()).toBe("open");
  });

  test("is sent with the upload by Retry", async () => {
    device.intercept(null);

    await scenario.actions.retryMutation(scenario.listChanges()[0].id);
    await waitUntilIdle();

    expect(scenario.listServerFileNames()).toEqual(["1.jpg", "2.jpg"]);
    expect(getServerStatus()).toBe("submitted");
  });

  test("is sent when the failed file is removed", async () => {
    await scenario.actions.removeEvidence(selectTaskEvidence(scenario.getState(), task.id)[1].id);
    await waitUntilIdle();

    expect(getServerStatus()).toBe("submitted");
  });
});

test("a 413 from a proxy is a refusal", async () => {
  scenario.interceptMatching(isUploadRequest, () => ({ status: 413, data: "<html>", headers: {} }));

  await scenario.addPhoto(task.id, "boiler.jpg");
  await waitUntilIdle();

  expect(listUploadStates()).toEqual(["failed"]);
});

test("an upload whose file is gone fails with that reason", async () => {
  await scenario.setOffline(true);
  await scenario.addPhoto(task.id, "boiler.jpg");
  await device.services.queuedFiles.deletePath("");

  await scenario.setOffline(false);

  expect(scenario.listChanges()).toMatchObject([{ state: "failed", errorCode: "file_missing" }]);
});

test("removing a partly sent file cancels its upload", async () => {
  scenario.holdMatching(isUploadRequest);
  const evidenceId = await scenario.addPhoto(task.id, "boiler.jpg");
  await waitUntilIdle();

  await scenario.actions.removeEvidence(evidenceId);
  await waitUntilIdle();

  expect(getUploadConfig().signal.aborted).toBe(true);
  expect(scenario.getState().mutations).toEqual([]);
});

test("removing a fully sent file deletes it although the server commits it late", async () => {
  let commitUpload;
  scenario.interceptMatching(isUploadRequest, async ({ config }, send) => {
    config.onUploadProgress({ progress: 1 });
    await new Promise((resolve) => (commitUpload = resolve));
    config.signal = undefined;
    return send();
  });
  const evidenceId = await scenario.addPhoto(task.id, "boiler.jpg");
  await waitUntilIdle();

  await scenario.actions.removeEvidence(evidenceId);
  await waitUntilIdle();
  commitUpload();
  await waitUntilIdle();

  expect(scenario.listServerFileNames()).toEqual([]);
});
